import type { BoxReader } from "./recognizeText";
import type { Box, Reading } from "../../evidence";

/** `margin` is added to the box's width, in line heights, to recover a clipped first or last digit. */
const CROP_VARIANTS = [
  { margin: 0.7, heightScale: 0.9, widthScale: 0.9 },
  { margin: 0.4, heightScale: 0.8, widthScale: 1 },
];

/** Reads the same line from other crops, which the recognizer misreads in other ways. */
export function rereadLine(readBox: BoxReader, box: Box): Promise<Reading[]> {
  return Promise.all(
    CROP_VARIANTS.map(async ({ margin, heightScale, widthScale }) => {
      const size = { width: box.width + margin * box.height, height: box.height * heightScale };
      const { text, confidence, minConfidence } = await readBox({ ...box, ...size }, widthScale);
      return { text, confidence, minConfidence };
    }),
  );
}
