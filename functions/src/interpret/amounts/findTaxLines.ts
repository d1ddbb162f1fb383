import { type RoleList, TOTAL_ROLES } from "../../data/amountRoles";
import { TAX_LINE_WEIGHTS } from "../../data/weights";
import { type Features, scoreFeatures, sortByScore } from "../scoring";
import type { AmountContext } from "./amountContext";
import type { LabeledAmount } from "./labelAmounts";
import { isTaxBetween, isTaxOfGross, isTaxOfNet } from "./taxArithmetic";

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
  const { index, regionalRates, minorUnit } = context;
  const value = Math.abs(amount.value);
  const others = listMagnitudes(rowAmounts.filter(({ start }) => start !== amount.start));
  const listNeighbors = (offsets: number[]) =>
    offsets.flatMap((offset) => index.amountsByRow[row.index + offset] ?? []);
  const sumsBelow = listNeighbors([1, 2]).filter((other) => other.role || !other.row.hasWords);

  // Tables often print the rate without a percent sign.
  const rowRates = [
    ...row.rates.map(({ percent }) => percent),
    ...regionalRates.filter(
      (percent) =>
        (row.role === "tax" || row.resemblesTax || !row.hasWords) &&
        row.amounts.some((other) => other.start !== amount.start && other.value === percent),
    ),
  ];
  const matchesRate = (percent: number) =>
    value > 0 &&
    others.some(
      (base) =>
        (base !== percent || row.rates.length > 0) &&
        (isTaxOfNet(value, base, percent, minorUnit) ||
          isTaxOfGross(value, base, percent, minorUnit)),
    );
  const rowRate = rowRates.find(matchesRate);
  const knownRate = [...context.printedRates, ...regionalRates].find(matchesRate);

  const hasOwnLabels = rowAmounts.every(
    ({ role, isLabelInline }) => role === "tax" && isLabelInline,
  );

  const features: TaxLineFeatures = {
    ...describeLabel(amount, context),
    bias: true,
    hasRate: amount.role === null && row.rates.some(({ percent }) => percent > 0),
    isOnTotalRow: knownRate !== undefined && TOTAL_ROLES.includes(row.role),
    matchesRowRate: rowRate !== undefined,
    matchesKnownRate: rowRate === undefined && knownRate !== undefined,
    completesRowSum: isTaxBetween(value, others, others),
    completesColumnSum:
      others.length <= 1 &&
      isTaxBetween(value, listMagnitudes(listNeighbors([-1, -2])), listMagnitudes(sumsBelow)),
    isLargestOnRow:
      !hasOwnLabels && others.some((other) => other > 0) && others.every((other) => other < value),
    isRate: regionalRates.includes(value) && others.length > 0 && rowRates.length === 0,
  };
  return {
    value,
    amount,
    percent: rowRate ?? knownRate ?? rowRates[0] ?? null,
    isVerified: rowRate !== undefined,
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
    isOnTaxRow: row.role === "tax" && !isLabelInline,
    isBesideTaxRow:
      role !== "tax" && [-1, 1].some((offset) => taxRowIndexes.has(row.index + offset)),
    isLocalTaxBesideVat: regionalRates.length > 0 && localTaxes.has(value),
  };
}

function listMagnitudes(amounts: LabeledAmount[]): number[] {
  return amounts.map(({ value }) => Math.abs(value));
}
