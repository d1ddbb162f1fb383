import { countFrames } from "./recognizeText";
import type { Box, TextLine } from "../../evidence";
import { clampValue, computeMedian } from "../../numbers";

const SAMPLE_LINE_COUNT = 7;
/** A line of this many frames holds a few words, whereas digits can also be read upside down. */
const SAMPLE_FRAME_COUNT = 48;

/** CTC needs two frames per character to separate doubled characters; more only cost time. */
const TARGET_FRAMES_PER_CHARACTER = 2.1;
const MIN_WIDTH_SCALE = 0.7;
const MAX_WIDTH_SCALE = 1.3;
/** Shorter lines are mostly amounts, which keep their full width. */
const MIN_SCALED_FRAME_COUNT = 30;

/** A typical receipt has 1,500 frames. A later page with far more holds terms and conditions. */
const FIRST_PAGE_FRAME_BUDGET = 24_000;
const LATER_PAGE_FRAME_BUDGET = 5_000;

/** The boxes that are read first, to measure the page's orientation and character width. */
export function selectSampleBoxes(boxes: Box[]): Box[] {
  const getDistance = (box: Box) => Math.abs(countFrames(box) - SAMPLE_FRAME_COUNT);
  return boxes.toSorted((a, b) => getDistance(a) - getDistance(b)).slice(0, SAMPLE_LINE_COUNT);
}

/** Compresses a wide typeface, which saves time, and stretches a condensed one. */
export function chooseWidthScale(box: Box, sampleLines: TextLine[]): number {
  const framesPerCharacter = sampleLines
    .filter((line) => line.text.length >= 8)
    .map((line) => countFrames(line.box) / line.text.length);
  if (framesPerCharacter.length < SAMPLE_LINE_COUNT / 2) return 1;
  const minScale = countFrames(box) < MIN_SCALED_FRAME_COUNT ? 1 : MIN_WIDTH_SCALE;
  const scale = TARGET_FRAMES_PER_CHARACTER / computeMedian(framesPerCharacter);
  return clampValue(scale, minScale, MAX_WIDTH_SCALE);
}

/** Drops the longest lines of a dense page, which are small print rather than labels or amounts. */
export function limitToFrameBudget(boxes: Box[], pageIndex: number): Box[] {
  const frameBudget = pageIndex === 0 ? FIRST_PAGE_FRAME_BUDGET : LATER_PAGE_FRAME_BUDGET;
  let frameCount = 0;
  return boxes
    .toSorted((a, b) => countFrames(a) - countFrames(b))
    .filter((box) => {
      frameCount += countFrames(box);
      return frameCount <= frameBudget;
    });
}
