import { interpretEvidence } from "@/functions/src/interpret/interpretEvidence";

import { createEvidence } from "../createEvidence";
import { OPTIONS } from "../interpretText";

/** Returns the line items of a photographed `text` as [description, quantity, unit price, amount]. */
export function readLineItems(text: string) {
  const evidence = createEvidence(text.split("\n").map((row) => ({ text: row, confidence: 0.98 })));
  const { lineItems } = interpretEvidence(evidence, OPTIONS).result;
  return lineItems.map((item) => [item.description, item.quantity, item.unitPrice, item.amount]);
}
