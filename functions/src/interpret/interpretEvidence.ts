import { type ExtractionResult, UNCERTAIN_FIELDS } from "../../../contract/extraction";
import type { Evidence, LineReference } from "../evidence";
import { answerAmounts } from "./amounts/answerAmounts";
import { answerCurrency } from "./currency/answerCurrency";
import { answerDate } from "./date/answerDate";
import type { Assessment } from "./fieldAnswer";
import { layOutRows } from "./layout/layOutRows";
import { parseStructuredSources } from "./structured/parseStructuredSources";
import { tagDocument } from "./tag/tagDocument";

export interface InterpretationOptions {
  /** ISO 3166-1 alpha-2 code of the device's region. */
  region: string | null;
  /** `YYYY-MM-DD`. */
  today: string;
}

export interface Interpretation {
  result: Omit<ExtractionResult, "model">;
  /** Lines whose second reading, in `TextLine.alternatives`, could change `result`. */
  linesToReread: LineReference[];
}

/** A field with a lower confidence is listed in `uncertain`. */
const MIN_CERTAIN_CONFIDENCE = 0.75;
/** The lines behind a field with a lower confidence are read again. */
const MIN_SETTLED_CONFIDENCE = 0.9;
const MAX_REREAD_LINE_COUNT = 6;

export function interpretEvidence(
  evidence: Evidence,
  { region, today }: InterpretationOptions,
): Interpretation {
  const facts = parseStructuredSources(evidence);
  const declaredCountry = facts.find(({ country }) => country)?.country ?? null;
  const document = tagDocument(layOutRows(evidence.pages), { region, declaredCountry });

  const vendor = { name: facts.find((fact) => fact.vendor)?.vendor ?? null, confidence: 0 };
  const date = answerDate(document, facts, today);
  const currency = answerCurrency(document, facts);
  const { total, tax, subtotal, tip } = answerAmounts(document, {
    facts,
    itemSums: [],
    currency: currency.value,
  });

  const fields = { vendor, date, currency, subtotal, tax, total };
  return {
    result: {
      vendor: vendor.name,
      date: date.value,
      currency: currency.value,
      subtotal: subtotal.value,
      tax: tax.value,
      tip,
      total: total.value,
      suggestedCategory: "Other",
      lineItems: [],
      confidence: total.confidence,
      uncertain: UNCERTAIN_FIELDS.filter(
        (name) => fields[name].confidence < MIN_CERTAIN_CONFIDENCE,
      ),
    },
    linesToReread: listLinesToReread([date, total, tax]),
  };
}

function listLinesToReread(fields: Assessment[]): LineReference[] {
  const cells = fields
    .filter(({ confidence }) => confidence < MIN_SETTLED_CONFIDENCE)
    .flatMap(({ sourceCells = [] }) => sourceCells)
    .filter(({ minConfidence }) => minConfidence < 1);
  return [...new Set(cells)].slice(0, MAX_REREAD_LINE_COUNT).map(({ reference }) => reference);
}
