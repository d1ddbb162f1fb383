import { parseName, parseNumber } from "../fieldValues";
import type { StructuredFacts } from "../structuredFacts";

/** Parses a SEPA credit transfer request. Its amount is optional, and is the balance to pay. */
export function parseEpcPayment(payload: string): StructuredFacts | null {
  const [serviceTag, , , scheme, , payee, iban, amount = ""] = payload.split(/\r?\n/);
  if (serviceTag !== "BCD" || scheme !== "SCT" || !iban) return null;
  return {
    source: "epcPayment",
    vendor: parseName(payee),
    currency: "EUR",
    total: parseNumber(amount.replace(/^EUR/, "")),
  };
}
