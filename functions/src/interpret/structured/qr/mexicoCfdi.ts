import { parseNumber, parseQuery } from "../fieldValues";
import type { StructuredFacts } from "../structuredFacts";

/** Parses a Mexican invoice's verification URL, which states neither date nor currency. */
export function parseMexicoCfdi(payload: string): StructuredFacts | null {
  const { re: sellerTaxId, rr: buyerTaxId, tt: totalText } = parseQuery(payload);
  const total = parseNumber(totalText);
  if (sellerTaxId === undefined || buyerTaxId === undefined || total === undefined) return null;
  return { source: "mexicoCfdi", country: "MX", total };
}
