import type { StructuredFacts } from "./structuredFacts";
import { sumAmounts } from "../arithmetic";

// Every QR format that has tax data uses a currency with two decimals.
const CENTS_PER_UNIT = 100;
const BASIS_POINTS_PER_PERCENT = 100;
const BASIS_POINTS_PER_WHOLE = 10_000;

type Totals = Pick<StructuredFacts, "subtotal" | "tax" | "isTaxDerived" | "total">;

function roundHalfAwayFromZero(value: number): number {
  return Math.sign(value) * Math.round(Math.abs(value));
}

function convertToCents(amount: number): number {
  return roundHalfAwayFromZero(amount * CENTS_PER_UNIT);
}

/** Returns the tax at `percent` that is added to a net `amount` or contained in a gross one. */
export function calculateTax(amount: number, percent: number, basis: "net" | "gross"): number {
  const rate = Math.round(percent * BASIS_POINTS_PER_PERCENT);
  const divisor = BASIS_POINTS_PER_WHOLE + (basis === "gross" ? rate : 0);
  return roundHalfAwayFromZero((convertToCents(amount) * rate) / divisor) / CENTS_PER_UNIT;
}

export function createDerivedTotals(total: number, taxes: number[]): Totals {
  const tax = sumAmounts(taxes);
  return { subtotal: sumAmounts([total, -tax]), tax, isTaxDerived: true, total };
}

/** `percents` has one rate per amount. A used band whose rate is null leaves the tax unknown. */
export function sumGrossBands(grossAmounts: number[], percents: (number | null)[]): Totals {
  const total = sumAmounts(grossAmounts);
  const hasUnknownRate = grossAmounts.some(
    (amount, index) => amount !== 0 && percents[index] === null,
  );
  if (hasUnknownRate) return { total };
  const taxes = grossAmounts.map((amount, index) =>
    calculateTax(amount, percents[index] ?? 0, "gross"),
  );
  return createDerivedTotals(total, taxes);
}
