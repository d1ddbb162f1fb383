import sharp, { type Sharp } from "sharp";

// libvips would otherwise keep recent documents in its operation cache.
sharp.cache(false);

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
  const degrees = Math.round((angle * 180) / Math.PI);
  return renderPipeline(createPipeline(image).rotate(degrees, { background: "white" }));
}
