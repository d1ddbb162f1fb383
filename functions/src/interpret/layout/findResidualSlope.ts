import type { Box } from "../../evidence";

const SLOPE_STEP = 0.01;
const MAX_STEP_COUNT = 7;
/** Vertical offset, in text heights, at which two lines no longer count as aligned. */
const ALIGNMENT_RANGE = 0.4;
/** The penalty on each step, without which evenly spaced rows could shift by a whole row. */
const STEP_PENALTY = 0.04;

/**
 * Returns the shear that aligns the most lines side by side. Labels and prices are too short for
 * their own angles to show how the paper runs across the gap between them.
 */
export function findResidualSlope(boxes: Box[]): number {
  let best = { slope: 0, alignment: measureAlignment(boxes, 0) + 1 };
  for (let step = -MAX_STEP_COUNT; step <= MAX_STEP_COUNT; step++) {
    const slope = step * SLOPE_STEP;
    const alignment = measureAlignment(boxes, slope) * (1 - STEP_PENALTY * Math.abs(step));
    if (alignment > best.alignment) best = { slope, alignment };
  }
  return best.slope;
}

function measureAlignment(boxes: Box[], slope: number): number {
  const positions = Float64Array.from(
    boxes,
    ({ centerX, centerY }) => centerY - slope * centerX,
  ).sort();
  let alignment = 0;
  let previous = -Infinity;
  for (const position of positions) {
    alignment += Math.max(0, 1 - (position - previous) / ALIGNMENT_RANGE);
    previous = position;
  }
  return alignment;
}
