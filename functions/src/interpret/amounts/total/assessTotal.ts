import { PAYMENT_ROLES, TOTAL_ROLES } from "../../../data/amountRoles";
import { type Assessment, DOUBT_FACTOR } from "../../fieldAnswer";
import { estimateReadConfidence, isClearlyRead } from "../../readConfidence";
import { sumProbabilities } from "../../scoring";
import type { AmountContext } from "../amountContext";
import { filterByRole } from "../amountIndex";
import type { Combination } from "../reconcileAmounts";

/** Takes the confidence from the lead over other totals, and from the OCR where no sum confirms. */
export function assessTotal(
  best: Combination,
  combinations: Combination[],
  { index, facts, unreadTotalRows }: AmountContext,
): Assessment {
  const { value, isDerived, features } = best.total;
  const cells = index.getOccurrences(value).map(({ cell }) => cell);
  const labeledCells = filterByRole(index.amounts, TOTAL_ROLES).map(({ cell }) => cell);
  const sourcesDisagree = features.isStructured
    ? features.isUnprinted && labeledCells.some(isClearlyRead)
    : facts.some(({ total }) => total !== undefined);

  const lastRowIndex = index.getOccurrences(value).at(-1)?.row.index ?? -1;
  const unreadCells = unreadTotalRows
    .filter((row) => row.index > lastRowIndex)
    .flatMap((row) => row.cells.slice(-1));
  const precedesUnreadTotal =
    unreadCells.length > 0 &&
    !features.isStructured &&
    !index.hasRole(value, [...TOTAL_ROLES, ...PAYMENT_ROLES]);

  // The total that includes a tip is often handwritten.
  const precedesTip =
    cells.length > 0 &&
    filterByRole(index.amounts, ["tip"]).some(
      (tip) =>
        tip.value > 0 &&
        tip.value < value &&
        tip.row.index > lastRowIndex &&
        tip.row.rates.length === 0,
    );

  let confidence = sumProbabilities(combinations, ({ total }) => total === best.total);
  if (isDerived || sourcesDisagree || precedesUnreadTotal || precedesTip)
    confidence *= DOUBT_FACTOR;
  else if (!isConfirmed(best)) confidence *= estimateReadConfidence(cells);
  return { confidence, sourceCells: [...cells, ...labeledCells, ...unreadCells] };
}

function isConfirmed({ total, features }: Combination): boolean {
  const { isStructured, equalsPaymentMinusChange, equalsItemSum, isAdjustedTotal } = total.features;
  return [
    isStructured,
    equalsPaymentMinusChange,
    equalsItemSum,
    isAdjustedTotal,
    features.netIsLabeled,
    features.netIsPrinted,
  ].some(Boolean);
}
