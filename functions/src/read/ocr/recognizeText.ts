import { decodeFrames } from "./ctcDecoder";
import type { ImageModel } from "./imageModel";
import type { Box, TextLine } from "../../evidence";
import { cropBox } from "../image/cropBox";
import type { GrayImage } from "../image/grayImage";

export const LINE_HEIGHT = 48;
/** The recognizer emits one frame per this many pixel columns. */
export const FRAME_WIDTH = 8;
const MIN_FRAME_COUNT = 4;
const MAX_FRAME_COUNT = 300;

/** Reads the boxes one at a time, because padding a batch to one width costs more than it saves. */
export async function recognizeBoxes(
  recognizer: ImageModel,
  image: GrayImage,
  boxes: Box[],
  widthScale = 1,
): Promise<TextLine[]> {
  const lines: TextLine[] = [];
  for (const box of boxes) {
    const frameCount = Math.round(
      (widthScale * LINE_HEIGHT * box.width) / box.height / FRAME_WIDTH,
    );
    const width = FRAME_WIDTH * Math.min(Math.max(frameCount, MIN_FRAME_COUNT), MAX_FRAME_COUNT);
    const probabilities = await recognizer(cropBox(image, box, width, LINE_HEIGHT));
    lines.push({ ...decodeFrames(probabilities), box });
  }
  return lines;
}
