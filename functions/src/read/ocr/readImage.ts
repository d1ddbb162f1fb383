import type { OcrModels } from "./imageModel";
import { detectLogos, mergeLogo } from "./logos";
import { orientImage } from "./orientation";
import { chooseWidthScale, limitToFrameBudget } from "./recognitionPlan";
import type { BoxReader } from "./recognizeText";
import type { Box, Page, TextLine } from "../../evidence";
import type { GrayImage } from "../image/grayImage";

const MIN_LINE_CONFIDENCE = 0.4;

export interface OcrPage {
  page: Page;
  /** Reads from the upright pixels that the boxes of `page` refer to. */
  readBox: BoxReader;
}

/** Reads the image of a page in any rotation. */
export async function readImage(
  models: OcrModels,
  source: GrayImage,
  pageIndex: number,
): Promise<OcrPage> {
  const { image, readBox, detection, sampleLines } = await orientImage(models, source);
  const boxes = limitToFrameBudget(detection.boxes, pageIndex);
  let lines = await readLines(readBox, boxes, sampleLines);
  for (const box of await detectLogos(models.detector, image, lines)) {
    lines = mergeLogo(lines, await readBox(box));
  }
  return { page: { width: image.width, height: image.height, source: "ocr", lines }, readBox };
}

/** Returns the legible lines from top to bottom. */
async function readLines(readBox: BoxReader, boxes: Box[], sampleLines: TextLine[]) {
  const lines: TextLine[] = [];
  for (const box of boxes) {
    const sampleLine = sampleLines.find((line) => line.box === box);
    const line = sampleLine ?? (await readBox(box, chooseWidthScale(box, sampleLines)));
    if (line.confidence >= MIN_LINE_CONFIDENCE) lines.push(line);
  }
  return lines.sort((a, b) => a.box.centerY - b.box.centerY);
}
