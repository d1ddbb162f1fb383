import { MAX_AMOUNT } from "../../../../contract/extraction";
import { NO_TOTAL_SCORE, SUM_WEIGHTS } from "../../data/weights";
import { addProbabilities, scoreFeatures } from "../scoring";
import type { AmountContext } from "./amountContext";
import { createSumChecker, type SumFeatures } from "./checkSums";
import { findTaxLines } from "./tax/findTaxLines";
import { deriveTaxes, NO_TAX, proposeTaxes, type TaxCandidate } from "./tax/proposeTaxes";
import { proposeTotals, type TotalCandidate } from "./total/proposeTotals";

export interface Combination {
  total: TotalCandidate;
  tax: TaxCandidate;
  features: SumFeatures;
  score: number;
  probability: number;
}

const MAX_CANDIDATE_COUNT = 8;

/** Scores the best totals and taxes in combination, and returns the combinations best first. */
export function reconcileAmounts(context: AmountContext): Combination[] {
  const taxLines = findTaxLines(context);
  const taxes = proposeTaxes(taxLines, context).slice(0, 2 * MAX_CANDIDATE_COUNT);
  const checkSums = createSumChecker(context, taxLines);
  const combinations = proposeTotals(
    context,
    taxes.slice(0, 3).map(({ value }) => value ?? 0),
  )
    .filter(({ value }) => value <= MAX_AMOUNT)
    .slice(0, MAX_CANDIDATE_COUNT)
    .flatMap((total) =>
      [NO_TAX, ...taxes, ...deriveTaxes(total.value, context)].map((tax) => {
        const features = checkSums(total, tax);
        return {
          total,
          tax,
          features,
          score: total.score + tax.score + scoreFeatures(features, SUM_WEIGHTS),
        };
      }),
    );
  return addProbabilities(combinations, NO_TOTAL_SCORE).filter(
    ({ score }) => score > NO_TOTAL_SCORE,
  );
}
