import type { AmountContext } from "../amountContext";
import type { LabeledAmount } from "../labelAmounts";
import { isTaxOfGross, isTaxOfNet } from "./taxArithmetic";

export interface TaxRate {
  percent: number;
  /** False where the rate is printed on another row, or is only a rate of the country. */
  isOnRow: boolean;
}

/** Returns the rate at which `amount` is the tax on one of `bases`, which may be net or gross. */
export function findTaxRate(
  amount: LabeledAmount,
  bases: number[],
  { printedRates, regionalRates, minorUnit }: AmountContext,
): TaxRate | null {
  const tax = Math.abs(amount.value);
  if (tax === 0 || bases.length === 0) return null;

  const bareRates = listBareRates(amount, regionalRates);
  const rowRates = [...amount.row.rates.map(({ percent }) => percent), ...bareRates];
  const percent = [...rowRates, ...printedRates, ...regionalRates].find((rate) =>
    bases
      .filter((base) => base !== rate || !bareRates.includes(rate))
      .some(
        (base) =>
          isTaxOfNet(tax, base, rate, minorUnit) || isTaxOfGross(tax, base, rate, minorUnit),
      ),
  );
  return percent === undefined ? null : { percent, isOnRow: rowRates.includes(percent) };
}

/** Tax tables often print the rate without a percent sign. */
function listBareRates({ row, start }: LabeledAmount, regionalRates: number[]): number[] {
  const isTableRow = row.role === "tax" || row.resemblesTax || !row.hasWords;
  if (!isTableRow || row.rates.length > 0) return [];
  return regionalRates.filter((percent) =>
    row.amounts.some((other) => other.start !== start && other.value === percent),
  );
}
