import { NET_ROLES } from "../../data/amountRoles";
import { sumAmounts } from "../arithmetic";
import { DOUBT_FACTOR, type FieldAnswer } from "../fieldAnswer";
import { type AmountClues, createAmountContext } from "./amountContext";
import { detectRefund } from "./detectRefund";
import { findTip } from "./findTip";
import { reconcileAmounts } from "./reconcileAmounts";
import type { TaggedDocument } from "../tag/taggedDocument";
import { assessTax } from "./tax/assessTax";
import { assessTotal } from "./total/assessTotal";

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

  const refund = detectRefund(total, document.rows, context);
  const applySign = (magnitude: number | null) => (refund && magnitude ? -magnitude : magnitude);
  const totalAssessment = assessTotal(best, combinations, context);
  const taxAssessment = assessTax(best, combinations, context);
  return {
    total: {
      ...totalAssessment,
      value: applySign(total),
      confidence: totalAssessment.confidence * (refund === "implied" ? DOUBT_FACTOR : 1),
    },
    tax: { value: applySign(tax), ...taxAssessment },
    subtotal: {
      value: applySign(subtotal),
      confidence:
        subtotal === null ? 1 : Math.min(totalAssessment.confidence, taxAssessment.confidence),
    },
    tip: applySign(tip),
  };
}
