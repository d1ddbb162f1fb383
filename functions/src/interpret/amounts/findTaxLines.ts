import { TAX_LINE_WEIGHTS } from "../../data/weights";
import { isSameAmount } from "../arithmetic";
import { scoreFeatures, sortByScore } from "../scoring";
import { type AmountContext, MAX_TAX_PERCENT } from "./amountContext";
import type { LabeledAmount } from "./labelAmounts";

/** One printed tax amount: the whole tax, or the part at one rate. */
export interface TaxLine {
  value: number;
  amount: LabeledAmount;
  percent: number | null;
  score: number;
}

/** These rows also hold a percentage of another amount. */
const NON_TAX_ROLES = new Set<LabeledAmount["role"]>([
  "discount",
  "tip",
  "suggestion",
  "fee",
  "taxEstimate",
  "withholding",
  "otherFigure",
]);

/** Finds tax amounts by their labels, and in tables with columns in any order by arithmetic. */
export function findTaxLines(context: AmountContext): TaxLine[] {
  return context.index.amountsByRow.flatMap((rowAmounts) => {
    const lines = rowAmounts
      .filter(({ role, row }) => !NON_TAX_ROLES.has(role) && !NON_TAX_ROLES.has(row.role))
      .map((amount) => scoreTaxLine(amount, rowAmounts, context))
      .filter(({ score }) => score > 0);
    const bestScore = sortByScore(lines)[0]?.score;
    return lines.filter(({ score }) => score === bestScore);
  });
}

function scoreTaxLine(
  amount: LabeledAmount,
  rowAmounts: LabeledAmount[],
  context: AmountContext,
): TaxLine {
  const { row, role, isLabelInline } = amount;
  const value = Math.abs(amount.value);
  const others = rowAmounts
    .filter(({ start }) => start !== amount.start)
    .map((other) => Math.abs(other.value));
  const rowRates = row.rates.map(({ percent }) => percent);
  const verifiedRate = [...rowRates, ...context.regionalRates].find(
    (percent) =>
      value > 0 &&
      others.some((base) =>
        [100, 100 + percent].some((divisor) =>
          isSameAmount(value, (base * percent) / divisor, context.minorUnit),
        ),
      ),
  );
  const isRateOnRow =
    verifiedRate !== undefined &&
    (rowRates.includes(verifiedRate) ||
      (!row.hasWords && row.amounts.some((other) => other.value === verifiedRate)));
  const features = {
    hasInlineLabel: role === "tax" && isLabelInline,
    hasDistantLabel: role === "tax" && !isLabelInline,
    hasAmbiguousLabel: role === "taxOrGross",
    isOnTaxRow: row.role === "tax" && !isLabelInline,
    matchesRowRate: isRateOnRow,
    matchesRegionalRate: verifiedRate !== undefined && !isRateOnRow,
    completesRowSum: isTaxBetween(value, others, others),
    isLargestOnRow: others.some((other) => other > 0) && others.every((other) => other < value),
    completesColumnSum: completesColumnSum(amount, context),
    isBesideTaxRow:
      role !== "tax" && [-1, 1].some((offset) => context.taxRowIndexes.has(row.index + offset)),
    hasRate: role === null && rowRates.length > 0,
    isLevyBesideVat:
      context.regionalRates.length > 0 &&
      row.keywords.some(({ keyword }) => keyword === "localTax"),
    isRate: context.regionalRates.includes(value) && others.length > 1 && !isRateOnRow,
    bias: true,
  };
  return {
    value,
    amount,
    percent: verifiedRate ?? rowRates[0] ?? null,
    score: scoreFeatures(features, TAX_LINE_WEIGHTS),
  };
}

/** True where the amount above plus `amount` gives the amount below, as tax between net and total. */
function completesColumnSum({ row, value }: LabeledAmount, { index }: AmountContext): boolean {
  const listValues = (offsets: number[]) =>
    offsets
      .flatMap((offset) => index.amountsByRow[row.index + offset] ?? [])
      .map((other) => other.value);
  return isTaxBetween(value, listValues([-1, -2]), listValues([1, 2]));
}

function isTaxBetween(tax: number, nets: number[], grosses: number[]): boolean {
  return (
    tax > 0 &&
    nets.some(
      (net) =>
        tax * 100 <= net * MAX_TAX_PERCENT &&
        grosses.some((gross) => isSameAmount(net + tax, gross)),
    )
  );
}
