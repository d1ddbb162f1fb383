import type { GrayImage } from "./grayImage";
import type { Box } from "../../evidence";
import { clampValue } from "../../numbers";

/** Resamples the rotated `box` of `image` to an upright image of `width` by `height` pixels. */
export function cropBox(image: GrayImage, box: Box, width: number, height: number): GrayImage {
  const cos = Math.cos(box.angle);
  const sin = Math.sin(box.angle);
  // Averaging several samples per pixel prevents aliasing when large text is scaled down.
  const samplesPerAxis = Math.min(4, Math.max(1, Math.round(box.width / width)));
  const sampleWeight = 1 / samplesPerAxis ** 2;
  const stepAlong = box.width / (width * samplesPerAxis);
  const stepAcross = box.height / (height * samplesPerAxis);

  const sums = new Float32Array(width * height);
  for (let sampleRow = 0; sampleRow < height * samplesPerAxis; sampleRow++) {
    const along = (stepAlong - box.width) / 2;
    const across = (sampleRow + 0.5) * stepAcross - box.height / 2;
    let x = box.centerX + along * cos - across * sin;
    let y = box.centerY + along * sin + across * cos;
    const rowOffset = Math.floor(sampleRow / samplesPerAxis) * width;
    for (let index = rowOffset; index < rowOffset + width; index++) {
      let sum = sums[index] ?? 0;
      for (let sample = 0; sample < samplesPerAxis; sample++) {
        sum += sampleBilinear(image, x, y) * sampleWeight;
        x += stepAlong * cos;
        y += stepAlong * sin;
      }
      sums[index] = sum;
    }
  }
  return { pixels: new Uint8Array(sums), width, height };
}

/** Pixel centres are at half-integer coordinates. Points outside take the nearest edge pixel. */
function sampleBilinear({ pixels, width, height }: GrayImage, x: number, y: number): number {
  const column = clampValue(x - 0.5, 0, width - 1.001);
  const row = clampValue(y - 0.5, 0, height - 1.001);
  const left = column | 0;
  const top = row | 0;
  const index = top * width + left;
  const topLeft = pixels[index] ?? 0;
  const bottomLeft = pixels[index + width] ?? 0;
  const upper = topLeft + ((pixels[index + 1] ?? 0) - topLeft) * (column - left);
  const lower = bottomLeft + ((pixels[index + width + 1] ?? 0) - bottomLeft) * (column - left);
  return upper + (lower - upper) * (row - top);
}
