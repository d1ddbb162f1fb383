import { sumAmounts } from "../../arithmetic";
import { negateCreditNote } from "../creditNote";
import { parseCompactDate, parseNumber } from "../fieldValues";
import type { StructuredFacts } from "../structuredFacts";

const CREDIT_NOTE_TYPE = "NC";
/** Other types, such as pro forma invoices and transport notes, are not expenses. */
const EXPENSE_TYPES = ["FT", "FS", "FR", "ND", CREDIT_NOTE_TYPE];
const CANCELLED_STATE = "A";

/** Parses the Portuguese tax authority's code: `key:value` pairs joined by `*`. */
export function parsePortugalAt(payload: string): StructuredFacts | null {
  if (!payload.startsWith("A:")) return null;
  const pairs = payload.split("*").map((pair) => pair.split(":").map((part) => part.trim()));
  const fields = new Map(pairs.map(([key, value]) => [key, value]));

  const documentType = fields.get("D") ?? "";
  if (!EXPENSE_TYPES.includes(documentType) || fields.get("E") === CANCELLED_STATE) return null;
  const tax = parseNumber(fields.get("N"));
  const total = parseNumber(fields.get("O"));
  if (tax === undefined || total === undefined) return null;

  const facts: StructuredFacts = {
    source: "portugalAt",
    country: "PT",
    currency: "EUR",
    date: parseCompactDate(fields.get("F")),
    subtotal: sumAmounts([total, -tax]),
    tax,
    total,
  };
  return documentType === CREDIT_NOTE_TYPE ? negateCreditNote(facts) : facts;
}
