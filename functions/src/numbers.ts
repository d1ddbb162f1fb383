/** Returns 0 for an empty list. */
export function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value / values.length, 0);
}

/** Returns the upper median, or 0 for an empty list. */
export function computeMedian(values: number[]): number {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}

export function clampValue(value: number, min: number, max: number): number {
  if (value < min) return min;
  return value > max ? max : value;
}
