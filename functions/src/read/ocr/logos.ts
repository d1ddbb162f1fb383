import { chooseDetectionScale } from "./detectionScale";
import { detectText } from "./detectText";
import type { ImageModel } from "./imageModel";
import type { Box, TextLine } from "../../evidence";
import { computeMedian } from "../../numbers";
import type { GrayImage } from "../image/grayImage";

/** At its usual scale the detector misses very large letters, or breaks them into fragments. */
const RELATIVE_SCALES = [0.27, 0.4];
const HEADER_LINE_COUNT = 4;
/** Relative to the page's median line height. */
const MIN_LOGO_HEIGHT = 1.4;
const MAX_COVERED_WIDTH_SHARE = 0.8;
const MIN_CONFIDENCE_TO_ADD = 0.7;
const HIGH_CONFIDENCE = 0.9;
/** Large text without a word is usually a handwritten filing number. */
const WORD_PATTERN = /\p{L}{3}/u;

/** Finds large text at the top of the page that `lines`, ordered top to bottom, do not cover. */
export async function detectLogos(
  detector: ImageModel,
  image: GrayImage,
  lines: TextLine[],
): Promise<Box[]> {
  const firstBodyLine = lines[HEADER_LINE_COUNT];
  if (!firstBodyLine) return [];
  const height = Math.ceil(firstBodyLine.box.centerY);
  const header = { ...image, height, pixels: image.pixels.subarray(0, image.width * height) };
  const detections = await Promise.all(
    RELATIVE_SCALES.map((scale) =>
      detectText(detector, header, scale * chooseDetectionScale(image)),
    ),
  );

  const minHeight = MIN_LOGO_HEIGHT * computeMedian(lines.map((line) => line.box.height));
  return detections
    .flatMap((detection) => detection.boxes)
    .filter((box) => {
      const coveredWidth = findFragments(lines, box)
        .filter(isConfident)
        .reduce((sum, line) => sum + line.box.width, 0);
      const isInHeader = box.centerY + box.height / 2 < height;
      return (
        isInHeader && box.height >= minHeight && coveredWidth < MAX_COVERED_WIDTH_SHARE * box.width
      );
    });
}

/** Puts `logo` in place of its fragments, if it reads better or holds more text than they do. */
export function mergeLogo(lines: TextLine[], logo: TextLine): TextLine[] {
  const fragments = findFragments(lines, logo.box);
  const minConfidence = fragments.length > 0 ? HIGH_CONFIDENCE : MIN_CONFIDENCE_TO_ADD;
  if (logo.confidence < minConfidence || !WORD_PATTERN.test(logo.text)) return lines;
  // A single extra letter is usually an emblem beside the name.
  const minExtraLength = fragments.every(isConfident) ? 2 : 0;
  if (countAlphanumerics([logo]) < countAlphanumerics(fragments) + minExtraLength) return lines;
  return [...lines.filter((line) => !fragments.includes(line)), logo].sort(
    (a, b) => a.box.centerY - b.box.centerY,
  );
}

function findFragments(lines: TextLine[], logoBox: Box): TextLine[] {
  return lines.filter(
    ({ box }) =>
      Math.abs(box.centerX - logoBox.centerX) < Math.max(box.width, logoBox.width) / 2 &&
      Math.abs(box.centerY - logoBox.centerY) < logoBox.height / 3,
  );
}

function isConfident(line: TextLine): boolean {
  return line.confidence >= HIGH_CONFIDENCE;
}

function countAlphanumerics(lines: TextLine[]): number {
  return lines.flatMap((line) => line.text.match(/[\p{L}\d]/gu) ?? []).length;
}
