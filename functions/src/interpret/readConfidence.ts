import type { Reading } from "../evidence";
import type { Cell } from "./layout/row";

const MIN_CLEAR_CONFIDENCE = 0.8;
/** The error probability of a cell that was read again and never gave the same digits. */
const DISPUTED_ERROR_PROBABILITY = 0.35;

export function isClearlyRead({ minConfidence }: Cell): boolean {
  return minConfidence >= MIN_CLEAR_CONFIDENCE;
}

/** Estimates the probability that a value, printed in each of `cells`, has no misread digit. */
export function estimateReadConfidence(cells: Cell[]): number {
  return 1 - cells.reduce((product, cell) => product * estimateErrorProbability(cell), 1);
}

function estimateErrorProbability(cell: Cell): number {
  const agreeing = cell.alternatives.filter((other) => getDigits(other) === getDigits(cell));
  if (cell.alternatives.length > 0 && agreeing.length === 0) return DISPUTED_ERROR_PROBABILITY;
  const confidence = Math.max(...[cell, ...agreeing].map(({ minConfidence }) => minConfidence));
  // The weakest character of a line is usually outside the value, hence the square.
  return (1 - confidence) ** 2 / (1 + agreeing.length);
}

function getDigits({ text }: Reading): string {
  return text.replace(/O(?=\d)/g, "0").replace(/\D/g, "");
}
