import sharp, { type Metadata } from "sharp";

import { type GrayImage, renderPipeline } from "./grayImage";
import { ExtractionError } from "../../extractionError";

/** Limit on the sum over all slices, checked in the headers before any pixel is decoded. */
const MAX_INPUT_PIXELS = 52_000_000;
/** A progressive JPEG or interlaced PNG cannot be scaled down until all of it is in memory. */
const MAX_PROGRESSIVE_PIXELS = 26_000_000;
/** libvips buffers hundreds of whole rows. */
const MAX_INPUT_WIDTH = 16_000;
/** A larger page is scaled down while it is decoded. */
const MAX_PAGE_PIXELS = 8_000_000;

/** Decodes one image, or the slices of one image from top to bottom, applying EXIF orientation. */
export async function decodeSlices(files: Uint8Array[]): Promise<GrayImage> {
  const headers = await Promise.all(files.map(readHeader));
  const widths = headers.map((header) => header.autoOrient.width);
  const pixelCount = headers.reduce((sum, { width, height }) => sum + width * height, 0);
  const isProgressive = headers.some((header) => header.isProgressive);
  enforceLimit("area", pixelCount, isProgressive ? MAX_PROGRESSIVE_PIXELS : MAX_INPUT_PIXELS);
  enforceLimit("width", Math.max(...widths, ...headers.map(({ width }) => width)), MAX_INPUT_WIDTH);

  const scale = Math.min(1, Math.sqrt(MAX_PAGE_PIXELS / pixelCount));
  const width = Math.ceil(scale * Math.min(...widths));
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

function readHeader(file: Uint8Array): Promise<Metadata> {
  return sharp(file, { limitInputPixels: false }).metadata().catch(throwCorruptImage);
}

function enforceLimit(dimension: string, pixelCount: number, limit: number): void {
  if (pixelCount <= limit) return;
  const message = `The image's ${dimension} is ${pixelCount} pixels; the limit is ${limit}.`;
  throw new ExtractionError("tooManyPixels", message);
}

function throwCorruptImage(): never {
  throw new ExtractionError("corruptFile", "The image data is truncated or invalid.");
}
