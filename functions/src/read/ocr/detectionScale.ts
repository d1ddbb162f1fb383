import type { Box } from "../../evidence";
import { computeMedian } from "../../numbers";
import type { GrayImage } from "../image/grayImage";

// Sizes in pixels of the detector's input.
const LONG_EDGE = 960;
/** Keeps the text of a long receipt large enough, at the cost of exceeding `LONG_EDGE`. */
const MIN_SHORT_EDGE = 416;
const MAX_LONG_EDGE = 6400;
/** The detector's time and memory are linear in its input pixels. */
const MAX_PIXEL_COUNT = 1_800_000;
const MIN_LINE_HEIGHT = 19;
const TARGET_LINE_HEIGHT = 24;

/** Enlarging a small image further makes its text too blurred to detect. */
const MAX_UPSCALE = 2;
const MIN_RETRY_GAIN = 1.25;

export function chooseDetectionScale(image: GrayImage): number {
  const longEdge = Math.max(image.width, image.height);
  const shortEdge = Math.min(image.width, image.height);
  return limitScale(image, Math.max(LONG_EDGE / longEdge, MIN_SHORT_EDGE / shortEdge));
}

/** Returns a larger scale if `boxes` were so small that adjacent lines merge, or else null. */
export function chooseRetryScale(image: GrayImage, boxes: Box[]): number | null {
  const firstScale = chooseDetectionScale(image);
  const lineHeight = computeMedian(boxes.map((box) => box.height));
  if (boxes.length === 0 || lineHeight * firstScale >= MIN_LINE_HEIGHT) return null;
  const retryScale = limitScale(image, TARGET_LINE_HEIGHT / lineHeight);
  return retryScale >= MIN_RETRY_GAIN * firstScale ? retryScale : null;
}

function limitScale({ width, height }: GrayImage, scale: number): number {
  const areaLimit = Math.sqrt(MAX_PIXEL_COUNT / (width * height));
  return Math.min(scale, areaLimit, MAX_LONG_EDGE / Math.max(width, height), MAX_UPSCALE);
}
