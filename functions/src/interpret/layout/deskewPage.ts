import { findResidualSlope } from "./findResidualSlope";
import { normalizeLines } from "./normalizeLines";
import type { PositionedLine } from "./row";
import type { Box, Page } from "../../evidence";
import { computeMedian } from "../../numbers";

/** Lines on each side, in vertical order, that vote on the local slope. */
const SLOPE_NEIGHBOR_COUNT = 12;
/** Distances, in text heights, at which a vote on the local slope counts a quarter. */
const SLOPE_RANGE = { horizontal: 8, vertical: 3 };

/**
 * Returns the page's lines from top to bottom. The page is rotated by its mean angle, then each
 * line is sheared by the slope of its neighbors, since curled paper has no single angle.
 */
export function deskewPage(page: Page, pageIndex: number): PositionedLine[] {
  const lines = normalizeLines(page.lines);
  const boxes = lines.map(({ box }) => box);
  const textHeight = computeMedian(boxes.map(({ height }) => height)) || 1;
  const pageAngle = getMeanAngle(boxes, () => 1);
  const rotatedLines = lines
    .map((line) => ({ ...line, box: transformBox(line.box, pageAngle, textHeight) }))
    .sort((first, second) => first.box.centerY - second.box.centerY);
  const rotatedBoxes = rotatedLines.map(({ box }) => box);
  const pivotX = computeMedian(rotatedBoxes.map(({ centerX }) => centerX));

  const shearedLines = rotatedLines.map((line, index) => ({
    ...line,
    box: shearBox(line.box, getLocalSlope(rotatedBoxes, index, pivotX), pivotX),
  }));
  const residualSlope =
    page.source === "ocr" ? findResidualSlope(shearedLines.map(({ box }) => box)) : 0;

  return shearedLines
    .map(({ text, confidence, minConfidence, alternatives, box, lineIndex }) => ({
      text,
      confidence,
      minConfidence,
      alternatives,
      reference: { pageIndex, lineIndex },
      source: page.source,
      left: box.centerX - box.width / 2,
      right: box.centerX + box.width / 2,
      centerY: shearBox(box, residualSlope, pivotX).centerY,
      height: box.height,
    }))
    .sort((first, second) => first.centerY - second.centerY);
}

function transformBox(box: Box, pageAngle: number, textHeight: number): Box {
  const cosine = Math.cos(pageAngle);
  const sine = Math.sin(pageAngle);
  return {
    centerX: (box.centerX * cosine + box.centerY * sine) / textHeight,
    centerY: (box.centerY * cosine - box.centerX * sine) / textHeight,
    width: box.width / textHeight,
    height: box.height / textHeight,
    angle: box.angle - pageAngle,
  };
}

function shearBox(box: Box, slope: number, pivotX: number): Box {
  return { ...box, centerY: box.centerY - slope * (box.centerX - pivotX) };
}

/** Returns the slope of the text halfway between the box at `index` and `pivotX`. */
function getLocalSlope(boxes: Box[], index: number, pivotX: number): number {
  const box = boxes[index];
  if (!box) return 0;
  const neighbors = boxes.slice(
    Math.max(0, index - SLOPE_NEIGHBOR_COUNT),
    index + SLOPE_NEIGHBOR_COUNT + 1,
  );
  const getProximity = ({ centerX, centerY }: Box) => {
    const horizontalDistance = (centerX - (box.centerX + pivotX) / 2) / SLOPE_RANGE.horizontal;
    const verticalDistance = (centerY - box.centerY) / SLOPE_RANGE.vertical;
    return 1 / (1 + horizontalDistance ** 2 + verticalDistance ** 2) ** 2;
  };
  return Math.tan(getMeanAngle(neighbors, getProximity));
}

/** The angle of a short box is mostly noise, so each box counts by its squared aspect ratio. */
function getMeanAngle(boxes: Box[], getWeight: (box: Box) => number): number {
  let angleSum = 0;
  let weightSum = 0;
  for (const box of boxes) {
    const weight = box.height > 0 ? getWeight(box) * (box.width / box.height) ** 2 : 0;
    angleSum += weight * box.angle;
    weightSum += weight;
  }
  return weightSum > 0 ? angleSum / weightSum : 0;
}
