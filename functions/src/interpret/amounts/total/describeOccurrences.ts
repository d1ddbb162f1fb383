import type { TotalFeatures } from "./proposeTotals";
import { NET_ROLES, PAYMENT_ROLES, TOTAL_ROLES } from "../../../data/amountRoles";
import { DISTANT_LABEL_FACTOR, TOTAL_LABEL_WEIGHTS } from "../../../data/weights";
import type { AmountContext } from "../amountContext";
import { type AmountIndex, filterByRole, listMagnitudes } from "../amountIndex";
import type { LabeledAmount } from "../labelAmounts";

/** What each candidate is compared with, computed once for the document. */
interface AmountStatistics {
  largestValue: number;
  largestLabeledTotal: number;
  hasChange: boolean;
}

const MAX_REPETITION_COUNT = 4;
const MIN_TALL_HEIGHT = 1.3;

export function collectStatistics(index: AmountIndex): AmountStatistics {
  const amounts = index.amounts.filter(
    ({ value, isMonetary, isAlternative }) => value !== 0 && isMonetary && !isAlternative,
  );
  const possibleTotals = amounts.filter((amount) => amount.role !== "cash" && canBeTotal(amount));
  const labeledTotals = filterByRole(amounts, TOTAL_ROLES).filter(
    ({ isLabelInline }) => isLabelInline,
  );
  return {
    largestValue: Math.max(0, ...listMagnitudes(possibleTotals)),
    largestLabeledTotal: Math.max(0, ...listMagnitudes(labeledTotals)),
    hasChange: amounts.some(({ role }) => role === "change"),
  };
}

/** Describes how and where `value` is printed. */
export function describeOccurrences(
  value: number,
  { largestValue, largestLabeledTotal, hasChange }: AmountStatistics,
  { index, currency, itemSums, minorUnit, taxRowIndexes }: AmountContext,
): TotalFeatures {
  const occurrences = index.getOccurrences(value);
  const supporting = occurrences.filter(canBeTotal);
  const rows = [...new Set(supporting.map(({ row }) => row))];
  const labelWeight = Math.max(...occurrences.map(getLabelWeight));
  const isUnlabeled = labelWeight <= 0 && occurrences.every(({ row }) => row.hasWords);
  const hasOwnLabel = filterByRole(occurrences, [
    ...TOTAL_ROLES,
    ...PAYMENT_ROLES,
    "rounding",
  ]).some(({ row }) => row.prices.length === 1);
  const isAtMostNet = occurrences.every(({ role }) => role === null || NET_ROLES.includes(role));
  // An item table that takes in a total with an unreadable label sums to twice that total.
  const isBelowItemSums =
    itemSums.length > 0 && itemSums.every((sum) => sum > value && sum !== 2 * value);
  return {
    label: labelWeight,
    logRowCount: Math.log2(Math.min(MAX_REPETITION_COUNT, Math.max(1, rows.length))),
    isAlsoPayment: index.hasRole(value, TOTAL_ROLES) && index.hasRole(value, PAYMENT_ROLES),
    isExactCash: !hasChange && !Number.isInteger(value) && index.hasRole(value, ["cash"]),
    isLargest: value === largestValue,
    isTall: supporting.some(({ cell }) => cell.height >= MIN_TALL_HEIGHT),
    isBelowLabeledTotal: !hasOwnLabel && value < largestLabeledTotal,
    isOneOfSeveralItems: isUnlabeled && isBelowItemSums,
    precedesTax: isAtMostNet && rows.some((row) => taxRowIndexes.has(row.index + 1)),
    isForeignCurrency: occurrences.every(
      ({ currencies }) => currencies.length === 1 && currencies[0] !== currency,
    ),
    lacksFraction:
      minorUnit < 1 &&
      occurrences.every(
        ({ isMonetary, fractionDigitCount }) => isMonetary && fractionDigitCount === 0,
      ),
    isAlternativeReading: occurrences.every(({ isAlternative }) => isAlternative),
    isDamaged: occurrences.every(({ isMonetary }) => !isMonetary),
  };
}

function getLabelWeight({ role, isLabelInline }: LabeledAmount): number {
  return role === null ? 0 : TOTAL_LABEL_WEIGHTS[role] * (isLabelInline ? 1 : DISTANT_LABEL_FACTOR);
}

function canBeTotal(amount: LabeledAmount): boolean {
  return getLabelWeight(amount) >= 0;
}
