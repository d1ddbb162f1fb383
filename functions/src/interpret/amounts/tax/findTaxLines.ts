import { type RoleList, TOTAL_ROLES } from "../../../data/amountRoles";
import { TAX_LINE_WEIGHTS } from "../../../data/weights";
import { type Features, scoreFeatures, sortByScore } from "../../scoring";
import type { AmountContext } from "../amountContext";
import { type AmountIndex, listMagnitudes } from "../amountIndex";
import type { LabeledAmount } from "../labelAmounts";
import { findTaxRate } from "./findTaxRate";
import { isTaxBetween } from "./taxArithmetic";

/** One printed tax amount: the whole tax, or the part at one rate. */
export interface TaxLine {
  value: number;
  amount: LabeledAmount;
  percent: number | null;
  /** True where the row also prints the rate and the amount that the tax is on. */
  isVerified: boolean;
  score: number;
}

type TaxLineFeatures = Features<keyof typeof TAX_LINE_WEIGHTS>;

/** These rows also hold a percentage of another amount. */
const NON_TAX_ROLES: RoleList = [
  "discount",
  "tip",
  "suggestion",
  "fee",
  "taxEstimate",
  "withholding",
  "otherFigure",
];

/** Finds tax amounts by their labels, and in tables with columns in any order by arithmetic. */
export function findTaxLines(context: AmountContext): TaxLine[] {
  return context.index.amountsByRow.flatMap((rowAmounts) => {
    const lines = rowAmounts
      .filter(
        ({ role, row }) =>
          !NON_TAX_ROLES.includes(role) && (role === "tax" || !NON_TAX_ROLES.includes(row.role)),
      )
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
  const { row } = amount;
  const value = Math.abs(amount.value);
  const others = listMagnitudes(
    rowAmounts.filter((other) => other.start !== amount.start && other.value !== 0),
  );
  const rate = findTaxRate(amount, others, context);
  const hasOnlyTaxes = rowAmounts.every(
    ({ role, isLabelInline }) => role === "tax" && isLabelInline,
  );

  const features: TaxLineFeatures = {
    bias: true,
    matchesRowRate: rate?.isOnRow === true,
    matchesKnownRate: rate?.isOnRow === false,
    isOnTotalRow: rate !== null && TOTAL_ROLES.includes(row.role),
    completesRowSum: isTaxBetween(value, others, others),
    completesColumnSum: others.length <= 1 && completesColumnSum(amount, context.index),
    isLargestOnRow: !hasOnlyTaxes && others.length > 0 && value > Math.max(...others),
    isRate:
      !rate && others.length > 0 && row.rates.length === 0 && context.regionalRates.includes(value),
    ...describeLabel(amount, context),
  };
  return {
    value,
    amount,
    percent: (rate ?? row.rates[0])?.percent ?? null,
    isVerified: rate?.isOnRow === true,
    score: scoreFeatures(features, TAX_LINE_WEIGHTS),
  };
}

function describeLabel(
  { value, row, role, isLabelInline }: LabeledAmount,
  { regionalRates, taxRowIndexes, localTaxes }: AmountContext,
): TaxLineFeatures {
  return {
    hasInlineLabel: role === "tax" && isLabelInline,
    hasDistantLabel: role === "tax" && !isLabelInline,
    hasAmbiguousLabel: role === "taxOrGross",
    hasMisreadLabel: row.resemblesTax,
    hasRate: role === null && row.rates.some(({ percent }) => percent > 0),
    isOnTaxRow: row.role === "tax" && !isLabelInline,
    isBesideTaxRow:
      role !== "tax" && [-1, 1].some((offset) => taxRowIndexes.has(row.index + offset)),
    isLocalTaxBesideVat: regionalRates.length > 0 && localTaxes.has(value),
  };
}

/** True where an amount just above plus `value` gives a sum just below. */
function completesColumnSum({ row, value }: LabeledAmount, { amountsByRow }: AmountIndex): boolean {
  const above = amountsByRow.slice(Math.max(0, row.index - 2), row.index).flat();
  const below = amountsByRow.slice(row.index + 1, row.index + 3).flat();
  const sums = below.filter((other) => other.role !== null || !other.row.hasWords);
  return isTaxBetween(Math.abs(value), listMagnitudes(above), listMagnitudes(sums));
}
