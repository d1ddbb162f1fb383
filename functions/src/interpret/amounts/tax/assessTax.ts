import { NET_ROLES } from "../../../data/amountRoles";
import { type Assessment, DOUBT_FACTOR } from "../../fieldAnswer";
import { estimateReadConfidence } from "../../readConfidence";
import { sumProbabilities } from "../../scoring";
import type { AmountContext } from "../amountContext";
import { filterByRole } from "../amountIndex";
import type { Combination } from "../reconcileAmounts";

const CONFIRMING_FEATURES = [
  "netIsLabeled",
  "netIsPrinted",
  "matchesSeveralRates",
  "matchesPrintedRate",
  "matchesRegionalRate",
] as const;

/** Takes the confidence from the score margin, and from the OCR where no sum confirms. */
export function assessTax(
  best: Combination,
  combinations: Combination[],
  { index }: AmountContext,
): Assessment {
  const tax = best.tax.value ?? 0;
  const cells = best.tax.runs.flat().map(({ amount }) => amount.cell);
  const terms = filterByRole(index.amounts, ["tax", ...NET_ROLES]).filter(
    ({ isLabelInline }) => isLabelInline,
  );
  const hasSeparateNet =
    filterByRole(terms, NET_ROLES).length > 0 && !index.hasRole(best.total.value, NET_ROLES);

  let confidence = sumProbabilities(combinations, (other) => (other.tax.value ?? 0) === tax);
  if (tax !== 0 && !isConfirmed(best)) {
    confidence *= hasSeparateNet ? DOUBT_FACTOR : estimateReadConfidence(cells);
  }
  return { confidence, sourceCells: [...cells, ...terms.map(({ cell }) => cell)] };
}

function isConfirmed({ tax, features }: Combination): boolean {
  return (
    tax.isStated ||
    CONFIRMING_FEATURES.some((name) => features[name]) ||
    tax.runs.some((run) => run.every(({ isVerified }) => isVerified))
  );
}
