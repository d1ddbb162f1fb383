import { PAYMENT_ROLES, TOTAL_ROLES } from "../../../data/amountRoles";
import { type Assessment, DOUBT_FACTOR } from "../../fieldAnswer";
import { estimateReadConfidence, isClearlyRead } from "../../readConfidence";
import { sumProbabilities } from "../../scoring";
import type { AmountContext } from "../amountContext";
import { type AmountIndex, filterByRole } from "../amountIndex";
import type { Combination } from "../reconcileAmounts";
import type { TotalCandidate } from "./proposeTotals";

/** An amount without a label for a total or a payment needs a larger score margin. */
const UNLABELED_FACTOR = 0.95;

/** Each tells why an amount is not the total, although it is labeled as one. */
const EXPLAINING_FEATURES = [
  "isForeignCurrency",
  "includesSuggestedTip",
  "isTendered",
  "isDamaged",
  "isAlternativeReading",
] as const;

/** Takes the confidence from the score margin, and from the OCR where no sum confirms. */
export function assessTotal(
  best: Combination,
  combinations: Combination[],
  context: AmountContext,
): Assessment {
  const { index, facts, unreadTotalRows } = context;
  const { value, isDerived, features } = best.total;
  const cells = index.getOccurrences(value).map(({ cell }) => cell);
  const labeledCells = filterByRole(index.amounts, TOTAL_ROLES).map(({ cell }) => cell);
  const isContradicted = features.isStructured
    ? features.isUnprinted && labeledCells.some(isClearlyRead)
    : facts.some(({ total }) => total !== undefined) ||
      hasConflictingLabel(best.total, combinations, index) ||
      failsSums(best, context);

  const lastRowIndex = index.getOccurrences(value).at(-1)?.row.index ?? -1;
  const unreadCells = unreadTotalRows
    .filter((row) => row.index > lastRowIndex)
    .flatMap((row) => row.cells.slice(-1));
  const isUnlabeled =
    !features.isStructured && !index.hasRole(value, [...TOTAL_ROLES, ...PAYMENT_ROLES]);
  const replacesUnreadTotal = isUnlabeled && unreadTotalRows.length > 0;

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
  if (isUnlabeled) confidence *= UNLABELED_FACTOR;
  if (isDerived || isContradicted || replacesUnreadTotal || precedesTip) confidence *= DOUBT_FACTOR;
  else if (!isConfirmed(best)) confidence *= estimateReadConfidence(cells);
  return { confidence, sourceCells: [...cells, ...labeledCells, ...unreadCells] };
}

/** True where a larger total or card payment is unexplained, or the labeled total is zero. */
function hasConflictingLabel(
  { value, features }: TotalCandidate,
  combinations: Combination[],
  index: AmountIndex,
): boolean {
  if (features.isAdjustedTotal || features.equalsPaymentMinusChange) return false;
  if (index.hasRole(0, ["total", "grandTotal"]) && !index.hasRole(value, TOTAL_ROLES)) return true;
  const largerAmounts = [...new Set(combinations.map(({ total }) => total))]
    .filter(
      (other) => other.value > value && !EXPLAINING_FEATURES.some((name) => other.features[name]),
    )
    .flatMap((other) => index.getOccurrences(other.value));
  return filterByRole(largerAmounts, [...TOTAL_ROLES, "card"]).some(
    ({ isLabelInline, alternativeValues }) => isLabelInline && !alternativeValues.includes(value),
  );
}

/** True where neither items, subtotal nor tax rate give a total that is read only once. */
function failsSums(best: Combination, { index, itemSums }: AmountContext): boolean {
  const [occurrence, repetition] = index.getOccurrences(best.total.value);
  const { matchesSeveralRates, matchesPrintedRate, matchesRegionalRate } = best.features;
  return (
    occurrence?.cell.source === "ocr" &&
    !repetition &&
    itemSums.length + index.listValues(["subtotal"]).length > 0 &&
    ![isConfirmed(best), matchesSeveralRates, matchesPrintedRate, matchesRegionalRate].some(Boolean)
  );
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
