// Amounts are in major units because the currency is unknown until the end. No currency has more
// than three fraction digits, so arithmetic is exact on integer thousandths.
const SCALE = 1000;

export function sumAmounts(amounts: readonly number[]): number {
  return amounts.reduce((sum, amount) => sum + Math.round(amount * SCALE), 0) / SCALE;
}

export function isSameAmount(first: number, second: number, tolerance = 0): boolean {
  return Math.round(Math.abs(first - second) * SCALE) <= Math.round(tolerance * SCALE);
}
