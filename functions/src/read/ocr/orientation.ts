import type { Detection } from "./detectText";
import type { BoxReader } from "./recognizeText";
import type { TextLine } from "../../evidence";
import { computeMean } from "../numbers";

/** Sample lines that read this well are not tried upside down. */
const UPRIGHT_CONFIDENCE = 0.92;
/** Most photos are upright, so a tie keeps the image as it is. */
const MIN_FLIP_ADVANTAGE = 0.04;

/** The direction in which the page's text runs, in radians, over the full circle. */
export async function findTextAngle(
  readBox: BoxReader,
  detection: Detection,
  sampleLines: TextLine[],
): Promise<number> {
  const confidence = computeMean(sampleLines.map((line) => line.confidence));
  if (confidence >= UPRIGHT_CONFIDENCE) return detection.angle;
  const flippedLines = await Promise.all(
    sampleLines.map(({ box }) => readBox({ ...box, angle: box.angle + Math.PI })),
  );
  const flippedConfidence = computeMean(flippedLines.map((line) => line.confidence));
  const isFlipped = flippedConfidence > confidence + MIN_FLIP_ADVANTAGE;
  return isFlipped ? detection.angle + Math.PI : detection.angle;
}
