import { detectText } from "./detectText";
import type { ImageModel } from "./imageModel";
import { recognizeBoxes } from "./recognizeText";
import type { Box, Page, TextLine } from "../../evidence";
import { type GrayImage, rotateImage } from "../image/grayImage";

export interface OcrModels {
  detector: ImageModel;
  recognizer: ImageModel;
}

export interface OcrPage {
  page: Page;
  /** The upright pixels that the boxes of `page` refer to. */
  image: GrayImage;
}

const MAX_SKEW = Math.PI / 18;
const MIN_LINE_CONFIDENCE = 0.4;

export async function readImage(models: OcrModels, source: GrayImage): Promise<OcrPage> {
  let image = source;
  let detection = await detectText(models.detector, image);
  const sample = selectSample(detection.boxes);
  let sampleLines = await recognizeBoxes(models.recognizer, image, sample);
  let angle = detection.angle;
  if (computeMeanConfidence(sampleLines) < 0.9) {
    const flipped = sample.map((box) => ({ ...box, angle: box.angle + Math.PI }));
    const flippedLines = await recognizeBoxes(models.recognizer, image, flipped);
    if (computeMeanConfidence(flippedLines) > computeMeanConfidence(sampleLines) + 0.05)
      angle += Math.PI;
  }
  if (Math.abs(angle) > MAX_SKEW) {
    image = await rotateImage(image, -angle);
    detection = await detectText(models.detector, image);
    sampleLines = [];
  }
  const remaining = detection.boxes.filter((box) => !sample.includes(box));
  const lines = [...sampleLines, ...(await recognizeBoxes(models.recognizer, image, remaining))]
    .filter((line) => line.confidence >= MIN_LINE_CONFIDENCE)
    .sort((a, b) => a.box.centerY - b.box.centerY);
  return { page: { width: image.width, height: image.height, source: "ocr", lines }, image };
}

function selectSample(boxes: Box[]): Box[] {
  const distance = (box: Box) => Math.abs(box.width / box.height - 7);
  return boxes.toSorted((a, b) => distance(a) - distance(b)).slice(0, 6);
}

function computeMeanConfidence(lines: TextLine[]): number {
  return lines.reduce((sum, line) => sum + line.confidence, 0) / lines.length;
}
