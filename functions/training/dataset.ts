import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { deserialize, serialize } from "node:v8";

import { BODY_STYLE, type LineStyle } from "./lineStyles";
import { Random } from "./random";
import { renderLine } from "./syntheticImage";
import { generateText } from "./syntheticText";
import {
  FEATURE_COUNT,
  FEATURES,
  loadFrozenRecognizer,
  STOCK_LOGITS,
} from "../scripts/models/frozenRecognizer";
import { encodeImageModel } from "../scripts/models/grayInput";
import { createNode } from "../scripts/models/onnxGraph";
import { clampValue } from "../src/numbers";
import { ALPHABET } from "../src/read/ocr/alphabet";
import { type ImageModel, loadImageModel } from "../src/read/ocr/imageModel";
import { PACKAGE_DIRECTORY } from "../src/read/ocr/modelFiles";

/** Features are stored as int8, in this many steps per standard deviation. */
export const STEPS_PER_DEVIATION = 16;
const SHARD_SIZE = 2000;
const STATISTICS_LINE_COUNT = 400;
const MIN_DEVIATION = 0.01;
const FRAME_LENGTH = FEATURE_COUNT + ALPHABET.length;
const CACHE_DIRECTORY = path.join(PACKAGE_DIRECTORY, ".cache", "training");

/** One synthetic line after the frozen network. Both arrays have one row per frame. */
export interface Sample {
  text: string;
  features: Int8Array;
  stockLogits: Float32Array;
}

export type FeatureStatistics = { mean: number; deviation: number }[];

export async function loadDataset(styles: LineStyle[]) {
  const model = await loadFeatureModel();
  const statistics = await computeCached("statistics", () => measureFeatures(model));
  const samples: Sample[] = [];
  for (const style of styles) {
    for (let index = 0; index < style.lineCount / SHARD_SIZE; index++) {
      const shardName = `${style.name}${index + 1}`;
      const random = new Random(style.firstSeed + index);
      const shard = await computeCached(shardName, () =>
        generateShard(model, statistics, style, random),
      );
      samples.push(...shard);
      console.log(`Loaded shard ${shardName}`);
    }
  }
  return { samples, statistics };
}

async function computeCached<T>(name: string, compute: () => Promise<T>): Promise<T> {
  const filePath = path.join(CACHE_DIRECTORY, `${name}.bin`);
  if (existsSync(filePath)) return deserialize(await readFile(filePath));
  const value = await compute();
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(filePath, serialize(value));
  return value;
}

/** Each output row is a frame's features followed by its stock logits. */
async function loadFeatureModel(): Promise<ImageModel> {
  const graph = await loadFrozenRecognizer();
  graph.nodes.push(
    createNode("Concat", [FEATURES, STOCK_LOGITS], "channels", { axis: 1 }),
    createNode("Transpose", ["channels"], "frames", { perm: [0, 2, 3, 1] }),
  );
  return loadImageModel(encodeImageModel(graph, "frames"), 1);
}

async function generateLine(model: ImageModel, style: LineStyle, random: Random) {
  const text = generateText(style.maxTextLength, random);
  const output = await model(await renderLine(text, style, random));
  const frames = Array.from({ length: output.length / FRAME_LENGTH }, (_, index) =>
    output.subarray(index * FRAME_LENGTH, (index + 1) * FRAME_LENGTH),
  );
  return { text, frames };
}

async function measureFeatures(model: ImageModel): Promise<FeatureStatistics> {
  const random = new Random(0);
  const frames: Float32Array[] = [];
  for (let count = 0; count < STATISTICS_LINE_COUNT; count++) {
    frames.push(...(await generateLine(model, BODY_STYLE, random)).frames);
  }
  return Array.from({ length: FEATURE_COUNT }, (_, featureIndex) => {
    const values = frames.map((frame) => frame[featureIndex] ?? 0);
    const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
    const variance = values.reduce((sum, value) => sum + (value - mean) ** 2, 0) / values.length;
    return { mean, deviation: Math.max(Math.sqrt(variance), MIN_DEVIATION) };
  });
}

async function generateShard(
  model: ImageModel,
  statistics: FeatureStatistics,
  style: LineStyle,
  random: Random,
) {
  const samples: Sample[] = [];
  while (samples.length < SHARD_SIZE) {
    const { text, frames } = await generateLine(model, style, random);
    const features = new Int8Array(frames.length * FEATURE_COUNT);
    const stockLogits = new Float32Array(frames.length * ALPHABET.length);
    frames.forEach((frame, frameIndex) => {
      statistics.forEach(({ mean, deviation }, index) => {
        const steps = Math.round((((frame[index] ?? 0) - mean) / deviation) * STEPS_PER_DEVIATION);
        features[frameIndex * FEATURE_COUNT + index] = clampValue(steps, -127, 127);
      });
      stockLogits.set(frame.subarray(FEATURE_COUNT), frameIndex * ALPHABET.length);
    });
    samples.push({ text, features, stockLogits });
  }
  return samples;
}
