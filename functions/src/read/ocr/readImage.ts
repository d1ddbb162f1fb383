import { chooseDetectionScale, chooseRetryScale } from "./detectionScale";
import { detectText } from "./detectText";
import type { ImageModel } from "./imageModel";
import { detectLogos, mergeLogo } from "./logos";
import { findTextAngle } from "./orientation";
import { chooseWidthScale, limitToFrameBudget, selectSampleBoxes } from "./recognitionPlan";
import { type BoxReader, createBoxReader } from "./recognizeText";
import type { Box, Page, TextLine } from "../../evidence";
import { type GrayImage, rotateImage } from "../image/grayImage";

/** Below 10 degrees, rotated boxes follow the text well enough without a second detection. */
const MAX_SKEW = Math.PI / 18;
const MIN_LINE_CONFIDENCE = 0.4;

export interface OcrModels {
  detector: ImageModel;
  recognizer: ImageModel;
}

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
  const sourceSurvey = await surveyImage(models, source);
  const angle = await findTextAngle(
    sourceSurvey.readBox,
    sourceSurvey.detection,
    sourceSurvey.sampleLines,
  );
  const { image, readBox, detection, sampleLines } =
    Math.abs(angle) <= MAX_SKEW
      ? sourceSurvey
      : await surveyImage(models, await rotateImage(source, -angle));

  let lines = await readLines(readBox, limitToFrameBudget(detection.boxes, pageIndex), sampleLines);
  for (const box of await detectLogos(models.detector, image, lines)) {
    lines = mergeLogo(lines, await readBox(box));
  }
  return { page: { width: image.width, height: image.height, source: "ocr", lines }, readBox };
}

/** Detects the lines of `image` and reads a sample of them. */
async function surveyImage({ detector, recognizer }: OcrModels, image: GrayImage) {
  let detection = await detectText(detector, image, chooseDetectionScale(image));
  const retryScale = chooseRetryScale(image, detection.boxes);
  if (retryScale !== null) detection = await detectText(detector, image, retryScale);
  const readBox = createBoxReader(recognizer, image);
  const sampleBoxes = selectSampleBoxes(detection.boxes);
  const sampleLines = await Promise.all(sampleBoxes.map((box) => readBox(box)));
  return { image, readBox, detection, sampleLines };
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
