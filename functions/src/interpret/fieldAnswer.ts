import type { Cell } from "./layout/row";

/** The chosen value of one field. */
export interface FieldAnswer<Value> {
  value: Value | null;
  /** Estimated probability, from 0 to 1, that `value` is right. */
  confidence: number;
  /** The cells whose second reading could change the answer. */
  doubtfulCells?: Cell[];
}

/** A field with a lower confidence is listed in `uncertain`. */
export const MIN_CERTAIN_CONFIDENCE = 0.75;

/** The confidence of a value that a clearly read source contradicts. */
export const CONTRADICTED_CONFIDENCE = 0.5;

/** Estimates the probability that at least one of `cells` has no misread character. */
export function estimateReadConfidence(cells: Cell[]): number {
  return (
    1 -
    cells.reduce(
      (errorProbability, { minConfidence }) => errorProbability * (1 - minConfidence) ** 2,
      1,
    )
  );
}
