import { computeCtcLoss } from "./ctcLoss";
import { type Sample, STEPS_PER_DEVIATION } from "./dataset";
import { LinearLayer } from "./linearLayer";
import { createMatrix, loadMatrixProducts, type Matrix } from "./matrix";
import type { Random } from "./random";
import { FEATURE_COUNT } from "../scripts/models/frozenRecognizer";
import { ALPHABET } from "../src/read/ocr/alphabet";

const HIDDEN_COUNT = 160;
/** The output layer sees a frame and its two neighbours. */
export const WINDOW_SIZE = 3;
const DROPOUT_RATE = 0.2;

/** Features → linear → ReLU → convolution over frames → corrections to the stock logits. */
export interface Head {
  hiddenLayer: LinearLayer;
  outputLayer: LinearLayer;
}

/** The output layer starts at zero, so the untrained head reads exactly as the stock network. */
export async function createHead(random: Random): Promise<Head> {
  const products = await loadMatrixProducts();
  const hiddenLayer = new LinearLayer(products, FEATURE_COUNT, HIDDEN_COUNT);
  const { values } = hiddenLayer.weights;
  const bound = Math.sqrt(3 / FEATURE_COUNT);
  values.set(values.map(() => random.sampleUniform(-bound, bound)));
  const outputLayer = new LinearLayer(products, WINDOW_SIZE * HIDDEN_COUNT, ALPHABET.length);
  return { hiddenLayer, outputLayer };
}

/** Takes one gradient step and returns the summed loss of `batch`. */
export async function trainOnBatch(
  { hiddenLayer, outputLayer }: Head,
  batch: Sample[],
  learningRate: number,
  random: Random,
): Promise<number> {
  const input = stackFeatures(batch, random);
  const hidden = await hiddenLayer.computeOutput(input);
  const windowRows = listWindowRows(batch);
  const windows = gatherActivations(hidden, windowRows);
  const corrections = await outputLayer.computeOutput(windows);

  const { loss, gradient } = computeBatchLoss(batch, corrections);
  const windowGradient = await outputLayer.computeInputGradient(gradient);
  const hiddenGradient = scatterGradient(windowGradient, hidden, windowRows);
  await outputLayer.updateParameters(windows, gradient, learningRate);
  await hiddenLayer.updateParameters(input, hiddenGradient, learningRate);
  return loss;
}

/** One row per frame. Dropout removes the same features from all frames of a line. */
function stackFeatures(batch: Sample[], random: Random): Matrix {
  const frameCount = batch.reduce((sum, sample) => sum + countFrames(sample), 0);
  const input = createMatrix(frameCount, FEATURE_COUNT);
  const keptScale = 1 / (STEPS_PER_DEVIATION * (1 - DROPOUT_RATE));
  let offset = 0;
  for (const { features } of batch) {
    const scales = new Float32Array(FEATURE_COUNT).map(() =>
      random.sampleBoolean(DROPOUT_RATE) ? 0 : keptScale,
    );
    for (let index = 0; index < features.length; index++) {
      input.values[offset++] = (features[index] ?? 0) * (scales[index % scales.length] ?? 0);
    }
  }
  return input;
}

/** For each frame and window position, the batch row that it reads, or null outside the line. */
function listWindowRows(batch: Sample[]): (number | null)[] {
  const rows = [];
  let row = 0;
  for (const frameCount of batch.map(countFrames)) {
    for (let frame = 0; frame < frameCount; frame++, row++) {
      rows.push(frame > 0 ? row - 1 : null, row, frame < frameCount - 1 ? row + 1 : null);
    }
  }
  return rows;
}

/** Applies ReLU and lays each frame's window out as one row. */
function gatherActivations(hidden: Matrix, windowRows: (number | null)[]): Matrix {
  const windows = createMatrix(hidden.rowCount, WINDOW_SIZE * HIDDEN_COUNT);
  windowRows.forEach((row, slot) => {
    if (row === null) return;
    for (let unit = 0; unit < HIDDEN_COUNT; unit++) {
      const value = hidden.values[row * HIDDEN_COUNT + unit] ?? 0;
      windows.values[slot * HIDDEN_COUNT + unit] = Math.max(0, value);
    }
  });
  return windows;
}

/** The backward pass of `gatherActivations`. */
function scatterGradient(windowGradient: Matrix, hidden: Matrix, windowRows: (number | null)[]) {
  const gradient = createMatrix(hidden.rowCount, HIDDEN_COUNT);
  windowRows.forEach((row, slot) => {
    if (row === null) return;
    for (let unit = 0; unit < HIDDEN_COUNT; unit++) {
      const index = row * HIDDEN_COUNT + unit;
      if ((hidden.values[index] ?? 0) <= 0) continue;
      const term = windowGradient.values[slot * HIDDEN_COUNT + unit] ?? 0;
      gradient.values[index] = (gradient.values[index] ?? 0) + term;
    }
  });
  return gradient;
}

function computeBatchLoss(batch: Sample[], corrections: Matrix) {
  const gradient = createMatrix(corrections.rowCount, corrections.columnCount);
  let loss = 0;
  let offset = 0;
  for (const { text, stockLogits } of batch) {
    const logits = stockLogits.slice();
    for (let index = 0; index < logits.length; index++) {
      logits[index] = (logits[index] ?? 0) + (corrections.values[offset + index] ?? 0);
    }
    const labels = [...text].map((character) => ALPHABET.indexOf(character));
    const result = computeCtcLoss(logits, ALPHABET.length, labels);
    if (result) {
      loss += result.loss;
      gradient.values.set(result.gradient, offset);
    }
    offset += logits.length;
  }
  return { loss, gradient };
}

function countFrames(sample: Sample): number {
  return sample.features.length / FEATURE_COUNT;
}
