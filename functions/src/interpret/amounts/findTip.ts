import { sumAmounts } from "../arithmetic";
import type { AmountContext } from "./amountContext";
import { filterByRole } from "./amountIndex";

/** Returns the tip that is part of `total`. One printed after the total is only a suggestion. */
export function findTip(total: number, tax: number, { index }: AmountContext): number | null {
  const totalRowIndex = index.getOccurrences(total)[0]?.row.index ?? Infinity;
  const isPrinted = (terms: number[]) => index.isPrinted(sumAmounts(terms));
  const tips = filterByRole(index.amounts, ["tip"]).filter(
    ({ value }) => value > 0 && value < total - tax,
  );
  const tip =
    tips.find(({ value }) => isPrinted([total, -value]) || isPrinted([total, -value, -tax])) ??
    tips.findLast(
      ({ row, isLabelInline, isAlternative }) =>
        isLabelInline && !isAlternative && row.index === totalRowIndex - 1,
    );
  return tip?.value ?? null;
}
