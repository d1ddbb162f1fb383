import type { Cell } from "./layout/row";

const MIN_CLEAR_CONFIDENCE = 0.8;

export function isClearlyRead({ minConfidence }: Cell): boolean {
  return minConfidence >= MIN_CLEAR_CONFIDENCE;
}

/** Estimates the probability that a value, printed in each of `cells`, has no misread digit. */
export function estimateReadConfidence(cells: Cell[]): number {
  // The weakest character of a line is usually outside the value, hence the cube.
  return 1 - cells.reduce((product, { minConfidence }) => product * (1 - minConfidence) ** 3, 1);
}
