import sharp from "sharp";

import { type GrayImage, renderPipeline } from "./grayImage";
import { ExtractionError } from "../../extractionError";

/** Limit on the sum over all slices, checked in the headers before any pixel is decoded. */
export const MAX_INPUT_PIXELS = 52_000_000;
/** A larger page is scaled down while it is decoded. */
const MAX_PAGE_PIXELS = 8_000_000;

/** Decodes one image, or the slices of one image from top to bottom, applying EXIF orientation. */
export async function decodeSlices(files: Uint8Array[]): Promise<GrayImage> {
  const slices = await Promise.all(files.map(readHeader));
  const pixelCount = slices.reduce((sum, { width, height }) => sum + width * height, 0);
  if (pixelCount > MAX_INPUT_PIXELS) {
    throw new ExtractionError(
      "tooManyPixels",
      `The image has ${pixelCount} pixels; the limit is ${MAX_INPUT_PIXELS}.`,
    );
  }

  const scale = Math.min(1, Math.sqrt(MAX_PAGE_PIXELS / pixelCount));
  const width = Math.ceil(scale * Math.min(...slices.map((slice) => slice.width)));
  const slicePixels = [];
  for (const file of files) {
    const pipeline = sharp(file, { autoOrient: true, failOn: "error", ignoreIcc: true })
      .flatten({ background: "white" })
      .resize({ width });
    const image = await renderPipeline(pipeline).catch(throwCorruptImage);
    slicePixels.push(image.pixels);
  }
  const pixels = Buffer.concat(slicePixels);
  return { pixels, width, height: pixels.length / width };
}

async function readHeader(file: Uint8Array): Promise<{ width: number; height: number }> {
  const image = sharp(file, { limitInputPixels: false });
  const metadata = await image.metadata().catch(throwCorruptImage);
  return metadata.autoOrient;
}

function throwCorruptImage(): never {
  throw new ExtractionError("corruptFile", "The image data is truncated or invalid.");
}
