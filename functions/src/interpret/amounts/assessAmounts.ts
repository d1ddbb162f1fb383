import { type Assessment, CONTRADICTED_CONFIDENCE } from "../fieldAnswer";
import { estimateReadConfidence, isClearlyRead } from "../readConfidence";
import { sumProbabilities } from "../scoring";
import type { AmountContext } from "./amountContext";
import { filterByRole } from "./amountIndex";
import type { Combination } from "./reconcileAmounts";
import { NET_ROLES, TOTAL_ROLES } from "../../data/amountRoles";

const TAX_CONFIRMATIONS = [
  "netIsLabeled",
  "netIsPrinted",
  "matchesSeveralRates",
  "matchesPrintedRate",
  "matchesRegionalRate",
] as const;

/** Takes the confidence from the lead over other totals, and from the OCR where no sum confirms it. */
export function assessTotal(
  best: Combination,
  combinations: Combination[],
  { index, facts }: AmountContext,
): Assessment {
  const { value, features } = best.total;
  const cells = index.getOccurrences(value).map(({ cell }) => cell);
  const labeledCells = filterByRole(index.amounts, TOTAL_ROLES).map(({ cell }) => cell);
  const isConfirmed =
    features.isStructured ||
    features.equalsPaymentMinusChange ||
    features.equalsItemSum ||
    features.isAdjustedTotal ||
    best.features.netIsLabeled ||
    best.features.netIsPrinted;
  const sourcesDisagree = features.isStructured
    ? features.isUnprinted && labeledCells.some(isClearlyRead)
    : features.isUnprinted || facts.some(({ total }) => total !== undefined);
  const lead = sumProbabilities(combinations, ({ total }) => total === best.total);
  return {
    confidence:
      lead *
      (sourcesDisagree ? CONTRADICTED_CONFIDENCE : isConfirmed ? 1 : estimateReadConfidence(cells)),
    sourceCells: [...cells, ...labeledCells],
  };
}

export function assessTax(
  best: Combination,
  combinations: Combination[],
  { index }: AmountContext,
): Assessment {
  const cells = best.tax.runs.flat().map(({ amount }) => amount.cell);
  const isConfirmed =
    TAX_CONFIRMATIONS.some((name) => best.features[name]) ||
    best.tax.runs.some((run) => run.every(({ isVerified }) => isVerified));
  const lead = sumProbabilities(
    combinations,
    ({ tax }) => (tax.value ?? 0) === (best.tax.value ?? 0),
  );
  const nets = filterByRole(index.amounts, NET_ROLES).filter(({ isLabelInline }) => isLabelInline);
  const sumsDisagree =
    !isConfirmed &&
    (best.tax.isDerived ||
      (cells.length > 0 &&
        best.tax.value !== 0 &&
        nets.length > 0 &&
        !index.hasRole(best.total.value, NET_ROLES)));
  const readConfidence = isConfirmed || cells.length === 0 ? 1 : estimateReadConfidence(cells);
  return {
    confidence: lead * (sumsDisagree ? CONTRADICTED_CONFIDENCE : readConfidence),
    sourceCells: [
      ...cells,
      ...[...filterByRole(index.amounts, ["tax"]), ...nets].map(({ cell }) => cell),
    ],
  };
}
