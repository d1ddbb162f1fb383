import { distance } from "fastest-levenshtein";

import { TOTAL_LABEL_WEIGHTS, TOTAL_WEIGHTS } from "../../data/weights";
import { isSameAmount } from "../arithmetic";
import { isClearlyRead } from "../readConfidence";
import { type Features, scoreFeatures, sortByScore } from "../scoring";
import type { AmountContext } from "./amountContext";
import { filterByRole } from "./amountIndex";
import type { LabeledAmount } from "./labelAmounts";
import { relateTotals } from "./relateTotals";
import { NET_ROLES, PAYMENT_ROLES, TOTAL_ROLES } from "../../data/amountRoles";

type TotalFeatures = Features<keyof typeof TOTAL_WEIGHTS>;

export interface TotalCandidate {
  /** A magnitude; the sign is decided after reconciliation. */
  value: number;
  /** True where `value` is neither printed nor stated, but the result of a sum. */
  isDerived: boolean;
  features: TotalFeatures;
  score: number;
}

/** A label that is not beside its amount counts for this fraction of its weight. */
const DISTANT_LABEL_FACTOR = 0.6;
const MAX_REPETITION_COUNT = 4;
const MIN_TALL_HEIGHT = 1.3;
/** Sums differ from the total by this many minor units through rounding alone. */
const MAX_ROUNDING_UNITS = 5;

/** Proposes every printed amount, and the sums that stand in for a misread total, best first. */
export function proposeTotals(context: AmountContext, taxes: number[]): TotalCandidate[] {
  const { index, facts, itemSums } = context;
  const relations = relateTotals(index, taxes);
  const derivations = [
    relations.netPlusTax,
    relations.paymentMinusChange,
    relations.amountPlusTip,
    itemSums.slice(0, 1),
  ];
  const statedTotals = facts.flatMap(({ total }) => (total === undefined ? [] : Math.abs(total)));
  const printedTotals = index
    .listValues(TOTAL_ROLES)
    .flatMap((value) => filterByRole(index.getOccurrences(value), TOTAL_ROLES).slice(0, 1));
  const largestValue = getLargestValue(
    index.amounts.filter((amount) => amount.role !== "cash" && canBeTotal(amount)),
  );
  const largestItemPrice = getLargestValue(
    index.amounts.filter(
      ({ role, row, end }) => role === null && row.hasWords && end === row.prices.at(-1)?.end,
    ),
  );
  const lastTotal = filterByRole(index.amounts, TOTAL_ROLES).findLast(
    ({ value, row, isMonetary, isAlternative }) =>
      value !== 0 && isMonetary && !isAlternative && row.prices.length === 1,
  );
  const hasLabeledTotal = printedTotals.some(({ value, isMonetary }) => isMonetary && value !== 0);
  const values = new Set([
    ...statedTotals,
    ...index.amounts.map(({ value }) => Math.abs(value)),
    ...derivations.flat(),
  ]);

  const describePrinted = (value: number): TotalFeatures => ({
    ...describeOccurrences(index.getOccurrences(value), context),
    isLargest: value === largestValue,
    isLastTotal: index.getOccurrences(value).some(({ row }) => row === lastTotal?.row),
    isBelowItemPrice: value < largestItemPrice,
    isUnlabeledBesideTotal:
      hasLabeledTotal &&
      index
        .getOccurrences(value)
        .every((amount) => getLabelWeight(amount) <= 0 && amount.row.hasWords),
    equalsPaymentMinusChange: relations.paymentMinusChange.includes(value),
    isRemainingBalance:
      relations.totalMinusPayment.includes(value) &&
      index.hasRole(value, ["due"]) &&
      !relations.paymentMinusChange.includes(value),
    isTendered: relations.totalPlusChange.includes(value),
    isPartOfTotal: relations.totalMinusPart.includes(value),
    equalsItemSum: itemSums.includes(value),
    isAdjustedTotal: relations.adjustments.some(({ after }) => after === value),
    isSuperseded: relations.adjustments.some(({ before }) => before === value),
    includesSuggestedTip:
      relations.amountPlusSuggestedTip.includes(value) && !index.hasRole(value, PAYMENT_ROLES),
  });
  const describeUnprinted = (value: number): TotalFeatures => {
    const similarTotals = printedTotals.filter(
      (amount) =>
        index.getOccurrences(amount.value).length === 1 && isMisreadingOf(amount, value, context),
    );
    return {
      isUnprinted: true,
      derivationCount: derivations.filter((derived) => derived.includes(value)).length,
      resemblesTotal: similarTotals.length > 0,
      resemblesUnclearTotal: similarTotals.some(
        ({ cell, isMonetary }) => !isMonetary || !isClearlyRead(cell),
      ),
    };
  };

  return sortByScore(
    [...values].map((value) => {
      const describe = index.getOccurrences(value).length > 0 ? describePrinted : describeUnprinted;
      const features = {
        ...describe(value),
        isStructured: statedTotals.includes(value),
        isZero: value === 0,
      };
      const isDerived = features.isUnprinted === true && !features.isStructured;
      return { value, isDerived, features, score: scoreFeatures(features, TOTAL_WEIGHTS) };
    }),
  );
}

function describeOccurrences(
  occurrences: LabeledAmount[],
  { currency, taxRowIndexes }: AmountContext,
): TotalFeatures {
  const supporting = occurrences.filter(canBeTotal);
  const rowCount = new Set(supporting.map(({ row }) => row)).size;
  return {
    label: occurrences.reduce((max, amount) => Math.max(max, getLabelWeight(amount)), -Infinity),
    logRowCount: Math.log2(Math.min(MAX_REPETITION_COUNT, Math.max(1, rowCount))),
    isAlsoPayment: [TOTAL_ROLES, PAYMENT_ROLES].every(
      (roles) => filterByRole(occurrences, roles).length > 0,
    ),
    precedesTax:
      occurrences.every(({ role }) => role === null || NET_ROLES.includes(role)) &&
      occurrences.some(({ row }) => taxRowIndexes.has(row.index + 1)),
    isTall: supporting.some(({ cell }) => cell.height >= MIN_TALL_HEIGHT),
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

function canBeTotal(amount: LabeledAmount): boolean {
  return getLabelWeight(amount) >= 0;
}

/** True where one wrong, lost or added digit turns `value` into `amount`. */
function isMisreadingOf(
  amount: LabeledAmount,
  value: number,
  { minorUnit }: AmountContext,
): boolean {
  if (amount.isMonetary && isSameAmount(amount.value, value, MAX_ROUNDING_UNITS * minorUnit))
    return false;
  const printedDigits = String(
    Math.round(Math.abs(amount.value) * 10 ** amount.fractionDigitCount),
  );
  return distance(printedDigits, String(Math.round(value / minorUnit))) <= 1;
}

function getLargestValue(amounts: LabeledAmount[]): number {
  return amounts
    .filter(({ isMonetary, isAlternative }) => isMonetary && !isAlternative)
    .reduce((max, { value }) => Math.max(max, Math.abs(value)), 0);
}
