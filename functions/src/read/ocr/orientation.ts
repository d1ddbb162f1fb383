import type { OcrModels } from "./imageModel";
import { type SampledImage, sampleImage } from "./sampleImage";
import type { TextLine } from "../../evidence";
import { computeMean } from "../../numbers";
import { type GrayImage, rotateImage } from "../image/grayImage";

/** Below 10 degrees, rotated boxes follow the text well enough without a second detection. */
const MAX_SKEW = Math.PI / 18;
/** Sample lines that read this well are not tried upside down. */
const UPRIGHT_CONFIDENCE = 0.93;
/** Sample lines that read this well are not tried sideways. */
const LEGIBLE_CONFIDENCE = 0.85;
/** Most photos are upright, so a tie keeps the image as it is. */
const MIN_ADVANTAGE = 0.04;

/** Rotates `source` to the orientation in which a sample of its lines reads best. */
export async function orientImage(models: OcrModels, source: GrayImage): Promise<SampledImage> {
  let best = await evaluateOrientation(models, source);
  if (best.confidence < LEGIBLE_CONFIDENCE) {
    // The detector can take the columns of sideways monospaced text for lines.
    const sideways = await evaluateOrientation(models, await rotateImage(source, Math.PI / 2));
    if (sideways.confidence > best.confidence + MIN_ADVANTAGE) best = sideways;
  }
  const { leveled, isUpsideDown } = best;
  return isUpsideDown ? sampleImage(models, await rotateImage(leveled.image, Math.PI)) : leveled;
}

async function evaluateOrientation(models: OcrModels, image: GrayImage) {
  const leveled = await levelImage(models, image);
  const confidence = computeMeanConfidence(leveled.sampleLines);
  if (confidence < UPRIGHT_CONFIDENCE) {
    const flippedConfidence = computeMeanConfidence(await readSampleUpsideDown(leveled));
    if (flippedConfidence > confidence + MIN_ADVANTAGE) {
      return { leveled, confidence: flippedConfidence, isUpsideDown: true };
    }
  }
  return { leveled, confidence, isUpsideDown: false };
}

/** Makes the detected lines horizontal. */
async function levelImage(models: OcrModels, image: GrayImage): Promise<SampledImage> {
  const sampled = await sampleImage(models, image);
  const { angle } = sampled.detection;
  if (Math.abs(angle) <= MAX_SKEW) return sampled;
  return sampleImage(models, await rotateImage(image, -angle));
}

function readSampleUpsideDown({ sampleLines, readBox }: SampledImage): Promise<TextLine[]> {
  return Promise.all(sampleLines.map(({ box }) => readBox({ ...box, angle: box.angle + Math.PI })));
}

function computeMeanConfidence(lines: TextLine[]): number {
  return computeMean(lines.map((line) => line.confidence));
}
