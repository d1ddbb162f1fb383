import { computeConvexHull, type Point } from "./geometry";

const PIXEL_THRESHOLD = 0.3;
const MIN_MEAN_PROBABILITY = 0.5;
const MIN_PIXEL_COUNT = 8;

/**
 * Returns the convex hull of each connected component of text in the detector's row-major
 * `probabilities`, which it overwrites.
 */
export function findTextRegions(probabilities: Float32Array, width: number): Point[][] {
  const hulls: Point[][] = [];
  for (let index = 0; index < probabilities.length; index++) {
    if ((probabilities[index] ?? 0) <= PIXEL_THRESHOLD) continue;
    const { corners, pixelCount, probabilitySum } = eraseComponent(probabilities, width, index);
    if (pixelCount >= MIN_PIXEL_COUNT && probabilitySum / pixelCount >= MIN_MEAN_PROBABILITY) {
      hulls.push(computeConvexHull(corners));
    }
  }
  return hulls;
}

/** Scanline flood fill from `seedIndex`. Returns the corners of every horizontal span. */
function eraseComponent(probabilities: Float32Array, width: number, seedIndex: number) {
  const isText = (index: number) => (probabilities[index] ?? 0) > PIXEL_THRESHOLD;
  const corners: Point[] = [];
  let pixelCount = 0;
  let probabilitySum = 0;

  const seeds = [seedIndex];
  for (let seed = seeds.pop(); seed !== undefined; seed = seeds.pop()) {
    if (!isText(seed)) continue;
    const y = Math.floor(seed / width);
    const rowStart = y * width;
    let start = seed;
    while (start > rowStart && isText(start - 1)) start--;
    let end = start;
    for (; end < rowStart + width && isText(end); end++) {
      probabilitySum += probabilities[end] ?? 0;
      probabilities[end] = 0;
      if (y > 0 && isText(end - width)) seeds.push(end - width);
      if (isText(end + width)) seeds.push(end + width);
    }
    pixelCount += end - start;
    for (const x of [start - rowStart, end - rowStart]) corners.push({ x, y }, { x, y: y + 1 });
  }
  return { corners, pixelCount, probabilitySum };
}
