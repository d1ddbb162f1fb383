import { MAX_AMOUNT } from "../../../../contract/extraction";
import { MIN_TOTAL_SCORE, NO_TOTAL_SCORE, SUM_WEIGHTS } from "../../data/weights";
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

const MAX_TOTAL_COUNT = 12;
const MAX_TAX_COUNT = 16;
/** The best taxes are also added to the net amounts, for a total that is not readable. */
const MAX_ADDED_TAX_COUNT = 3;

/** Scores the best totals and taxes in pairs, and returns the credible pairs, best first. */
export function reconcileAmounts(context: AmountContext): Combination[] {
  const taxLines = findTaxLines(context);
  const taxes = proposeTaxes(taxLines, context).slice(0, MAX_TAX_COUNT);
  const addedTaxes = taxes.slice(0, MAX_ADDED_TAX_COUNT).flatMap(({ value }) => value ?? []);
  const totals = proposeTotals(context, addedTaxes)
    .filter(({ value }) => value <= MAX_AMOUNT)
    .slice(0, MAX_TOTAL_COUNT);

  const checkSums = createSumChecker(context, taxLines);
  const combinations = totals.flatMap((total) =>
    [NO_TAX, ...taxes, ...deriveTaxes(total.value, context)].map((tax) => {
      const features = checkSums(total, tax);
      const score = total.score + tax.score + scoreFeatures(features, SUM_WEIGHTS);
      return { total, tax, features, score };
    }),
  );
  const ranked = addProbabilities(combinations, NO_TOTAL_SCORE);
  return ranked.filter(({ score }) => score >= MIN_TOTAL_SCORE);
}
