import { sumAmounts } from "../arithmetic";
import type { FieldAnswer } from "../fieldAnswer";
import type { TaggedDocument } from "../tag/taggedDocument";
import { type AmountClues, createAmountContext } from "./amountContext";
import { NET_ROLES } from "./amountIndex";
import { assessTax, assessTotal } from "./assessAmounts";
import { findTip } from "./findTip";
import { isRefund } from "./isRefund";
import { reconcileAmounts } from "./reconcileAmounts";

export interface AmountAnswers {
  total: FieldAnswer<number>;
  tax: FieldAnswer<number>;
  subtotal: FieldAnswer<number>;
  tip: number | null;
}

const NO_AMOUNTS: AmountAnswers = {
  total: { value: null, confidence: 0 },
  tax: { value: null, confidence: 1 },
  subtotal: { value: null, confidence: 1 },
  tip: null,
};

export function answerAmounts(document: TaggedDocument, clues: AmountClues): AmountAnswers {
  const context = createAmountContext(document, clues);
  const combinations = reconcileAmounts(context);
  const [best] = combinations;
  if (!best) return NO_AMOUNTS;

  const total = best.total.value;
  const tax = best.tax.value;
  const tip = findTip(total, tax ?? 0, context);
  const net = sumAmounts([total, -(tax ?? 0), -(tip ?? 0)]);
  const subtotal = tax !== null || context.index.hasRole(net, NET_ROLES) ? net : null;

  const sign = isRefund(total, document.rows, context) ? -1 : 1;
  const applySign = (magnitude: number | null) => (magnitude ? sign * magnitude : magnitude);
  const totalAssessment = assessTotal(best, combinations, context);
  const taxAssessment = assessTax(best, combinations, context);
  return {
    total: { value: applySign(total), ...totalAssessment },
    tax: { value: applySign(tax), ...taxAssessment },
    subtotal: {
      value: applySign(subtotal),
      confidence:
        subtotal === null ? 1 : Math.min(totalAssessment.confidence, taxAssessment.confidence),
    },
    tip: applySign(tip),
  };
}
