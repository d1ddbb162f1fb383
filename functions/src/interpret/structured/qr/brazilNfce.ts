import { parseIsoDate, parseNumber, parseQuery } from "../fieldValues";
import type { StructuredFacts } from "../structuredFacts";

/** State, year, month, seller's CNPJ, document model 65, and 22 digits that number the receipt. */
const ACCESS_KEY_PATTERN = /^\d\d(\d\d)(0[1-9]|1[0-2])[\dA-Z]{12}\d\d65\d{22}$/;
/** Only a receipt issued offline has this many parts, among them the day and the total. */
const OFFLINE_PART_COUNT = 8;

/** Parses a Brazilian consumer receipt's URL. Version 1 has named parameters in place of `p`. */
export function parseBrazilNfce(payload: string): StructuredFacts | null {
  const query = parseQuery(payload);
  const parts = query.p?.split("|") ?? [];
  const keyMatch = (query.chNFe ?? parts[0])?.match(ACCESS_KEY_PATTERN);
  if (!keyMatch) return null;

  const month = `20${keyMatch[1]}-${keyMatch[2]}`;
  const facts: StructuredFacts = { source: "brazilNfce", country: "BR", currency: "BRL" };
  if (parts.length !== OFFLINE_PART_COUNT) {
    return { ...facts, month, total: parseNumber(query.vNF) };
  }
  const [, , , day, total] = parts;
  return { ...facts, date: parseIsoDate(`${month}-${day}`), total: parseNumber(total) };
}
