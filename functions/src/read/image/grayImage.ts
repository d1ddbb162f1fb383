import sharp, { type Sharp } from "sharp";

// libvips would otherwise keep recent documents in its operation cache.
sharp.cache(false);

/** The canvas around a long strip at 45 degrees is many times larger than the strip. */
const MAX_CANVAS_PIXELS = 20_000_000;

/** Row-major pixels, one byte each. */
export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export function createPipeline({ pixels, width, height }: GrayImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

export async function renderPipeline(pipeline: Sharp): Promise<GrayImage> {
  const { data, info } = await pipeline
    .toColourspace("b-w")
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function resizeImage(image: GrayImage, width: number, height: number): Promise<GrayImage> {
  return renderPipeline(createPipeline(image).resize(width, height, { fit: "fill" }));
}

/** Rotates clockwise by `angle` radians, on a white canvas that holds the whole result. */
export function rotateImage(image: GrayImage, angle: number): Promise<GrayImage> {
  const { width, height } = image;
  const cos = Math.abs(Math.cos(angle));
  const sin = Math.abs(Math.sin(angle));
  const canvasPixelCount = (width * cos + height * sin) * (width * sin + height * cos);
  const scale = Math.min(1, Math.sqrt(MAX_CANVAS_PIXELS / canvasPixelCount));
  const pipeline = createPipeline(image)
    .resize(Math.ceil(width * scale), Math.ceil(height * scale), { fit: "fill" })
    .rotate(Math.round((angle * 180) / Math.PI), { background: "white" });
  return renderPipeline(pipeline);
}
