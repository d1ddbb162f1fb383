import { parseIsoDate, parseNumber, parseQuery } from "../fieldValues";
import type { StructuredFacts } from "../structuredFacts";

/** Parses the Spanish tax agency's verification URL. `fecha` is `DD-MM-YYYY`. */
export function parseSpainVerifactu(payload: string): StructuredFacts | null {
  if (!payload.includes("/ValidarQR")) return null;
  const query = parseQuery(payload);
  const total = parseNumber(query.importe);
  if (total === undefined) return null;
  return {
    source: "spainVerifactu",
    country: "ES",
    currency: "EUR",
    date: parseIsoDate(query.fecha?.split("-").reverse().join("-")),
    total,
  };
}
