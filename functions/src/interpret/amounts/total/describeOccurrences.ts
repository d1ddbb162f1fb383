import { NET_ROLES, PAYMENT_ROLES, TOTAL_ROLES } from "../../../data/amountRoles";
import { DISTANT_LABEL_FACTOR, TOTAL_LABEL_WEIGHTS } from "../../../data/weights";
import type { TaggedRow } from "../../tag/taggedDocument";
import type { AmountContext } from "../amountContext";
import { type AmountIndex, filterByRole, listMagnitudes } from "../amountIndex";
import type { LabeledAmount } from "../labelAmounts";
import type { TotalFeatures } from "./proposeTotals";

/** The figures of the whole document that each candidate is compared with. */
interface AmountStatistics {
  largestValue: number;
  largestItemPrice: number;
  lastTotalRow: TaggedRow | undefined;
}

const MAX_REPETITION_COUNT = 4;
const MIN_TALL_HEIGHT = 1.3;

export function collectStatistics(index: AmountIndex): AmountStatistics {
  const amounts = index.amounts.filter(
    ({ value, isMonetary, isAlternative }) => value !== 0 && isMonetary && !isAlternative,
  );
  const getLargest = (predicate: (amount: LabeledAmount) => boolean) =>
    Math.max(0, ...listMagnitudes(amounts.filter(predicate)));
  return {
    largestValue: getLargest((amount) => amount.role !== "cash" && getLabelWeight(amount) >= 0),
    largestItemPrice: getLargest(isItemPrice),
    lastTotalRow: filterByRole(amounts, TOTAL_ROLES)
      .map(({ row }) => row)
      .findLast(({ prices }) => prices.length === 1),
  };
}

/** Describes how and where `value` is printed. */
export function describeOccurrences(
  value: number,
  { largestValue, largestItemPrice, lastTotalRow }: AmountStatistics,
  { index, currency, itemSums, minorUnit, taxRowIndexes }: AmountContext,
): TotalFeatures {
  const occurrences = index.getOccurrences(value);
  const labelWeight = Math.max(...occurrences.map(getLabelWeight));
  const supporting = occurrences.filter((amount) => getLabelWeight(amount) >= 0);
  const rows = [...new Set(supporting.map(({ row }) => row))];
  const isAtMostNet = occurrences.every(({ role }) => role === null || NET_ROLES.includes(role));
  const isUnlabeled = labelWeight <= 0 && occurrences.every(({ row }) => row.hasWords);
  return {
    label: labelWeight,
    logRowCount: Math.log2(Math.min(MAX_REPETITION_COUNT, Math.max(1, rows.length))),
    isAlsoPayment: index.hasRole(value, TOTAL_ROLES) && index.hasRole(value, PAYMENT_ROLES),
    isLargest: value === largestValue,
    isLastTotal: rows.some((row) => row === lastTotalRow),
    isTall: supporting.some(({ cell }) => cell.height >= MIN_TALL_HEIGHT),
    isBelowItemPrice: value < largestItemPrice,
    isUnlabeledBesideTotal: isUnlabeled && lastTotalRow !== undefined,
    isOneOfSeveralItems:
      isUnlabeled &&
      occurrences.length === 1 &&
      itemSums.length > 0 &&
      itemSums.every((sum) => sum > value && sum !== 2 * value),
    lacksFraction:
      minorUnit < 1 &&
      occurrences.every(
        ({ isMonetary, fractionDigitCount }) => isMonetary && fractionDigitCount === 0,
      ),
    precedesTax: isAtMostNet && rows.some((row) => taxRowIndexes.has(row.index + 1)),
    isForeignCurrency: occurrences.every(
      ({ currencies }) => currencies.length === 1 && currencies[0] !== currency,
    ),
    isAlternativeReading: occurrences.every(({ isAlternative }) => isAlternative),
    isDamaged: occurrences.every(({ isMonetary }) => !isMonetary),
  };
}

function getLabelWeight({ role, isLabelInline }: LabeledAmount): number {
  return role === null ? 0 : TOTAL_LABEL_WEIGHTS[role] * (isLabelInline ? 1 : DISTANT_LABEL_FACTOR);
}

function isItemPrice({ role, row, end }: LabeledAmount): boolean {
  return role === null && row.hasWords && end === row.prices.at(-1)?.end;
}
