import { decodeFrames } from "./ctcDecoder";
import type { ImageModel } from "./imageModel";
import type { Box, TextLine } from "../../evidence";
import { clampValue } from "../../numbers";
import { cropBox } from "../image/cropBox";
import type { GrayImage } from "../image/grayImage";

export const LINE_HEIGHT = 48;
/** The recognizer emits one frame per this many pixel columns. Its cost is linear in frames. */
export const FRAME_WIDTH = 8;
const MIN_FRAME_COUNT = 4;
const MAX_FRAME_COUNT = 300;

/** `widthScale` stretches or compresses the box's pixels horizontally. */
export type BoxReader = (box: Box, widthScale?: number) => Promise<TextLine>;

/** Boxes are read one at a time, because padding a batch to one width costs more than it saves. */
export function createBoxReader(recognizer: ImageModel, image: GrayImage): BoxReader {
  return async (box, widthScale = 1) => {
    const crop = cropBox(image, box, countFrames(box, widthScale) * FRAME_WIDTH, LINE_HEIGHT);
    return { ...decodeFrames(await recognizer(crop)), box };
  };
}

export function countFrames({ width, height }: Box, widthScale = 1): number {
  const frameCount = Math.round((widthScale * width * LINE_HEIGHT) / (height * FRAME_WIDTH));
  return clampValue(frameCount, MIN_FRAME_COUNT, MAX_FRAME_COUNT);
}
