// Trains the recognizer's head on synthetic lines. docs/ocr.md lists the fonts and word lists.
import { writeFile } from "node:fs/promises";

import { loadDataset } from "./dataset";
import { encodeHead } from "./encodeHead";
import { createHead, trainOnBatch } from "./headNetwork";
import { BODY_STYLE, HEADING_STYLE } from "./lineStyles";
import { Random } from "./random";
import { HEAD_PATH } from "../scripts/models/recognizer";

const EPOCH_COUNT = 4;
const BATCH_SIZE = 32;
const PEAK_LEARNING_RATE = 0.001;

async function trainHead(): Promise<void> {
  const { samples, statistics } = await loadDataset([HEADING_STYLE, BODY_STYLE]);
  const random = new Random(0);
  const head = await createHead(random);
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const shuffledSamples = random.shuffleItems(samples);
    let loss = 0;
    for (let start = 0; start < samples.length; start += BATCH_SIZE) {
      const progress = (epoch + start / samples.length) / EPOCH_COUNT;
      const learningRate = (PEAK_LEARNING_RATE * (1 + Math.cos(Math.PI * progress))) / 2;
      const batch = shuffledSamples.slice(start, start + BATCH_SIZE);
      loss += await trainOnBatch(head, batch, learningRate, random);
    }
    console.log(`Epoch ${epoch + 1}: mean CTC loss ${(loss / samples.length).toFixed(3)}`);
  }
  await writeFile(HEAD_PATH, encodeHead(head, statistics));
}

void trainHead();
