import {
  computeMeanAngle,
  fitBoxAtAngle,
  fitMinimumAreaBox,
  normalizeAxisAngle,
  type Point,
} from "./geometry";
import type { ImageModel } from "./imageModel";
import { findTextRegions } from "./textRegions";
import type { Box } from "../../evidence";
import { type GrayImage, resizeImage } from "../image/grayImage";

/** The network halves its input five times. */
const SIZE_MULTIPLE = 32;
/** The network marks a shrunken kernel of each line; this ratio restores the line's extent. */
const UNCLIP_RATIO = 1.6;
/** In line heights. A kernel often ends before a thin last character such as "1". */
const EXTRA_WIDTH = 0.2;
/** A shorter kernel, or one further from the page's angle, does not show its own direction. */
const MIN_ORIENTED_ASPECT_RATIO = 4;
const MAX_ANGLE_DEVIATION = Math.PI / 6;

export interface Detection {
  boxes: Box[];
  /** The dominant direction of the lines, from -π/2 to π/2. */
  angle: number;
}

/** `scale` is the factor by which `image` is resized for the network. */
export async function detectText(
  detector: ImageModel,
  image: GrayImage,
  scale: number,
): Promise<Detection> {
  const width = roundToInputSize(image.width * scale);
  const height = roundToInputSize(image.height * scale);
  const probabilities = await detector(await resizeImage(image, width, height));
  const hulls = findTextRegions(probabilities, width).map((hull) =>
    hull.map(({ x, y }) => ({ x: (x * image.width) / width, y: (y * image.height) / height })),
  );
  const angle = computeMeanAngle(hulls.map(fitMinimumAreaBox));
  return { boxes: hulls.map((hull) => unclipKernel(fitKernel(hull, angle))), angle };
}

function roundToInputSize(length: number): number {
  return Math.max(1, Math.round(length / SIZE_MULTIPLE)) * SIZE_MULTIPLE;
}

function fitKernel(hull: Point[], pageAngle: number): Box {
  const box = fitMinimumAreaBox(hull);
  const hasOwnAngle =
    box.width >= MIN_ORIENTED_ASPECT_RATIO * box.height &&
    Math.abs(normalizeAxisAngle(box.angle - pageAngle)) <= MAX_ANGLE_DEVIATION;
  return hasOwnAngle ? box : fitBoxAtAngle(hull, pageAngle);
}

function unclipKernel(box: Box): Box {
  const growth = (UNCLIP_RATIO * box.width * box.height) / (box.width + box.height);
  const height = box.height + growth;
  return { ...box, width: box.width + growth + EXTRA_WIDTH * height, height };
}
