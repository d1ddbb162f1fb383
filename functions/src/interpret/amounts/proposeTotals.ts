import { TOTAL_LABEL_WEIGHTS, TOTAL_WEIGHTS } from "../../data/weights";
import { sumAmounts } from "../arithmetic";
import { type Features, scoreFeatures, sortByScore } from "../scoring";
import type { AmountContext } from "./amountContext";
import {
  type AmountIndex,
  filterByRole,
  NET_ROLES,
  PAYMENT_ROLES,
  TOTAL_ROLES,
} from "./amountIndex";
import type { LabeledAmount } from "./labelAmounts";

type TotalFeatures = Features<keyof typeof TOTAL_WEIGHTS>;

export interface TotalCandidate {
  /** A magnitude; the sign is decided after reconciliation. */
  value: number;
  features: TotalFeatures;
  score: number;
}

/** A label that is not beside its amount counts for this fraction of its weight. */
const DISTANT_LABEL_FACTOR = 0.5;

/** Proposes every printed amount and the sums that stand in for an unreadable total, best first. */
export function proposeTotals(context: AmountContext): TotalCandidate[] {
  const { index, facts, itemSums } = context;
  const netPayments = combine(index.listValues(PAYMENT_ROLES), index.listValues(["change"]), -1);
  const values = new Set([
    ...facts.flatMap(({ total }) => (total === undefined ? [] : [Math.abs(total)])),
    ...index.amounts.map(({ value }) => Math.abs(value)),
    ...combine(index.listValues(NET_ROLES), index.listValues(["tax"]), 1),
    ...netPayments,
    ...itemSums.slice(0, 1),
  ]);
  const largestValue = index.amounts
    .filter(
      ({ role, isAlternative }) =>
        !isAlternative && (role === null || (role !== "cash" && TOTAL_LABEL_WEIGHTS[role] >= 0)),
    )
    .reduce((max, { value }) => Math.max(max, Math.abs(value)), 0);
  const { adjustedTotals, supersededTotals, suggestedTotals } = relateTotals(index);

  return sortByScore(
    [...values].map((value) => {
      const features: TotalFeatures = {
        ...describeOccurrences(index.getOccurrences(value), context),
        isStructured: facts.some(({ total }) => total !== undefined && Math.abs(total) === value),
        isZero: value === 0,
        isLargest: value === largestValue,
        equalsPaymentMinusChange: netPayments.includes(value),
        equalsItemSum: itemSums.includes(value),
        isAdjustedTotal: adjustedTotals.has(value),
        isSuperseded: supersededTotals.has(value),
        includesSuggestedTip: suggestedTotals.has(value),
      };
      return { value, features, score: scoreFeatures(features, TOTAL_WEIGHTS) };
    }),
  );
}

function describeOccurrences(
  occurrences: LabeledAmount[],
  { currency }: AmountContext,
): TotalFeatures {
  if (occurrences.length === 0) return { isUnprinted: true };
  const supporting = occurrences.filter((amount) => getLabelWeight(amount) >= 0);
  return {
    label: occurrences.reduce((max, amount) => Math.max(max, getLabelWeight(amount)), -Infinity),
    repetition: Math.log2(Math.min(4, Math.max(1, new Set(supporting.map(({ row }) => row)).size))),
    isAlsoPayment:
      filterByRole(occurrences, TOTAL_ROLES).length > 0 &&
      filterByRole(occurrences, PAYMENT_ROLES).length > 0,
    isTall: supporting.some(({ cell }) => cell.height > 1.3),
    isForeignCurrency: occurrences.every(
      ({ currencies }) =>
        currency !== null && currencies.length === 1 && currencies[0] !== currency,
    ),
    isAlternativeReading: occurrences.every(({ isAlternative }) => isAlternative),
    isBareInteger: occurrences.every(({ isMonetary }) => !isMonetary),
  };
}

function getLabelWeight({ role, isLabelInline }: LabeledAmount): number {
  return role === null ? 0 : TOTAL_LABEL_WEIGHTS[role] * (isLabelInline ? 1 : DISTANT_LABEL_FACTOR);
}

/** Finds the totals that follow from an earlier total by a printed tip, fee, discount or rounding. */
function relateTotals(index: AmountIndex) {
  const totals = index.listValues([...TOTAL_ROLES, "amount", "subtotal"]);
  const roundings = index.listValues(["rounding"]);
  const adjustments = [
    ...index.listValues(["tip", "fee"]),
    ...roundings,
    ...[...roundings, ...index.listValues(["discount"])].map((value) => -value),
  ].filter((value) => value !== 0);
  const adjustedTotals = new Set<number>();
  const supersededTotals = new Set<number>();
  for (const total of totals) {
    const firstRowIndex = index.getOccurrences(total)[0]?.row.index ?? 0;
    for (const adjustment of adjustments) {
      const adjusted = sumAmounts([total, adjustment]);
      const laterTotals = filterByRole(index.getOccurrences(adjusted), [
        ...TOTAL_ROLES,
        ...PAYMENT_ROLES,
        "rounding",
      ]);
      if (
        adjusted === 0 ||
        total === 0 ||
        !laterTotals.some(({ row }) => row.index > firstRowIndex)
      )
        continue;
      adjustedTotals.add(adjusted);
      supersededTotals.add(total);
    }
  }
  return {
    adjustedTotals,
    supersededTotals,
    suggestedTotals: new Set(combine(totals, index.listValues(["suggestion"]), 1)),
  };
}

/** Returns each positive `first + sign × second` with two non-zero operands. */
function combine(firstValues: number[], secondValues: number[], sign: 1 | -1): number[] {
  return firstValues
    .flatMap((first) =>
      secondValues
        .filter((second) => first > 0 && second > 0)
        .map((second) => sumAmounts([first, sign * second])),
    )
    .filter((value) => value > 0);
}
