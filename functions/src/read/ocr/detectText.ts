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

const LONG_EDGE = 960;
/** Keeps the text of a long receipt large enough, at the cost of exceeding `LONG_EDGE`. */
const MIN_SHORT_EDGE = 416;
const MAX_LONG_EDGE = 4800;
/** The network halves its input five times. */
const SIZE_MULTIPLE = 32;
/** The network marks a shrunken kernel of each line; this ratio restores the line's extent. */
const UNCLIP_RATIO = 1.6;
/** A shorter kernel, or one further from the page's angle, does not show its own direction. */
const MIN_ORIENTED_ASPECT_RATIO = 4;
const MAX_ANGLE_DEVIATION = Math.PI / 6;

export interface Detection {
  /** Ordered from top to bottom. */
  boxes: Box[];
  /** The dominant direction of the lines, from -π/2 to π/2. */
  angle: number;
}

export async function detectText(detector: ImageModel, image: GrayImage): Promise<Detection> {
  const { width, height } = chooseInputSize(image);
  const probabilities = await detector(await resizeImage(image, width, height));
  const hulls = findTextRegions(probabilities, width).map((hull) =>
    hull.map(({ x, y }) => ({ x: (x * image.width) / width, y: (y * image.height) / height })),
  );
  const angle = computeMeanAngle(hulls.map(fitMinimumAreaBox));
  const boxes = hulls.map((hull) => unclipKernel(fitKernel(hull, angle)));
  return { boxes: boxes.sort((a, b) => a.centerY - b.centerY), angle };
}

function chooseInputSize({ width, height }: GrayImage): { width: number; height: number } {
  const longEdge = Math.max(width, height);
  const scale = Math.min(
    Math.max(LONG_EDGE / longEdge, MIN_SHORT_EDGE / Math.min(width, height)),
    MAX_LONG_EDGE / longEdge,
  );
  const scaleEdge = (edge: number) =>
    Math.max(1, Math.round((edge * scale) / SIZE_MULTIPLE)) * SIZE_MULTIPLE;
  return { width: scaleEdge(width), height: scaleEdge(height) };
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
  return { ...box, width: box.width + growth, height: box.height + growth };
}
