import { parseIsoDate, parseNumber, parseQuery } from "../fieldValues";
import type { StructuredFacts } from "../structuredFacts";

/** The seller's tax id, then the date as `DDMMYY`. */
const ID_PATTERN = /^TBAI-\w{9}-(\d\d)(\d\d)(\d\d)-/;

/** Parses the verification URL of the three Basque tax authorities. */
export function parseTicketBai(payload: string): StructuredFacts | null {
  const query = parseQuery(payload);
  const idMatch = query.id?.match(ID_PATTERN);
  const total = parseNumber(query.i);
  if (!idMatch || total === undefined) return null;
  const [, day, month, year] = idMatch;
  return {
    source: "ticketBai",
    country: "ES",
    currency: "EUR",
    date: parseIsoDate(`20${year}-${month}-${day}`),
    total,
  };
}
