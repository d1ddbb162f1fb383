import { sumAmounts } from "../arithmetic";
import { CONTRADICTED_CONFIDENCE, estimateReadConfidence, type FieldAnswer } from "../fieldAnswer";
import { sumProbabilities } from "../scoring";
import type { TaggedDocument } from "../tag/taggedDocument";
import { type AmountClues, type AmountContext, createAmountContext } from "./amountContext";
import { filterByRole, NET_ROLES, TOTAL_ROLES } from "./amountIndex";
import { type Combination, reconcileAmounts } from "./reconcileAmounts";

export interface AmountAnswers {
  total: FieldAnswer<number>;
  tax: FieldAnswer<number>;
  subtotal: FieldAnswer<number>;
  tip: number | null;
}

export function answerAmounts(document: TaggedDocument, clues: AmountClues): AmountAnswers {
  const context = createAmountContext(document, clues);
  const combinations = reconcileAmounts(context);
  const [best] = combinations;
  if (!best?.total) {
    const absent = { value: null, confidence: 1 };
    return { total: { value: null, confidence: 0 }, tax: absent, subtotal: absent, tip: null };
  }
  const total = best.total.value;
  const tax = best.tax.value;
  const tip = context.index.listValues(["tip"]).find((value) => value > 0 && value < total) ?? null;
  const net = sumAmounts([total, -(tax ?? 0), -(tip ?? 0)]);
  const totalConfidence = sumProbabilities(combinations, (other) => other.total === best.total);
  const taxConfidence = sumProbabilities(
    combinations,
    (other) => (other.tax.value ?? 0) === (tax ?? 0),
  );
  return {
    total: { value: total, confidence: totalConfidence },
    tax: { value: tax, confidence: taxConfidence },
    subtotal: {
      value: tax !== null || context.index.hasRole(net, NET_ROLES) ? net : null,
      confidence: Math.min(totalConfidence, taxConfidence),
    },
    tip,
  };
}
