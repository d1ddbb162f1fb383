import {
  type ExtractionResult,
  UNCERTAIN_FIELDS,
  type UncertainField,
} from "../../../contract/extraction";
import type { Evidence, LineReference } from "../evidence";
import { answerAmounts } from "./amounts/answerAmounts";
import { suggestCategory } from "./category/suggestCategory";
import { answerCurrency } from "./currency/answerCurrency";
import { answerDate } from "./date/answerDate";
import type { Assessment } from "./fieldAnswer";
import { proposeItemTables } from "./items/proposeItemTables";
import { selectLineItems } from "./items/selectLineItems";
import { layOutRows } from "./layout/layOutRows";
import { parseStructuredSources } from "./structured/parseStructuredSources";
import { tagDocument } from "./tag/tagDocument";
import { findVendor } from "./vendor/findVendor";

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

/** A field with a lower confidence is listed in `uncertain`. A wrong total costs the most. */
const MIN_CONFIDENCES: Record<UncertainField, number> = {
  vendor: 0.8,
  date: 0.9,
  currency: 0.8,
  subtotal: 0.8,
  tax: 0.8,
  total: 0.92,
};
/** The lines behind a field with a lower confidence are read again. */
const MIN_SETTLED_CONFIDENCE = 0.92;
const MAX_REREAD_LINE_COUNT = 6;
/** Lower-ranked item tables are usually payment or tax rows. */
const MAX_ITEM_TABLE_COUNT = 3;

/** Runs the stages from laying out the lines to answering each field. */
export function interpretEvidence(
  evidence: Evidence,
  { region, today }: InterpretationOptions,
): Interpretation {
  const facts = parseStructuredSources(evidence);
  const declaredCountry = facts.find((fact) => fact.country)?.country ?? null;
  const document = tagDocument(layOutRows(evidence.pages), { region, declaredCountry });

  const vendor = findVendor(document, facts.find((fact) => fact.vendor)?.vendor ?? null);
  const date = answerDate(document, facts, today);
  const currency = answerCurrency(document, facts);

  const itemTables = proposeItemTables(document);
  const itemSums = itemTables
    .slice(0, MAX_ITEM_TABLE_COUNT)
    .filter(({ items }) => items.length > 1)
    .map(({ sum }) => Math.abs(sum));
  const { total, tax, subtotal, tip } = answerAmounts(document, {
    facts,
    itemSums,
    currency: currency.value,
  });
  const amounts = { subtotal: subtotal.value, tax: tax.value, tip, total: total.value };
  const lineItems =
    facts.find((fact) => fact.lineItems?.length)?.lineItems ?? selectLineItems(itemTables, amounts);

  const fields = { vendor, date, currency, subtotal, tax, total };
  return {
    result: {
      vendor: vendor.name,
      date: date.value,
      currency: currency.value,
      ...amounts,
      suggestedCategory: suggestCategory(document, vendor, lineItems),
      lineItems,
      confidence: combineConfidences([date, currency, total]),
      uncertain: UNCERTAIN_FIELDS.filter((name) => fields[name].confidence < MIN_CONFIDENCES[name]),
    },
    linesToReread: listLinesToReread([date, total, tax]),
  };
}

/** Returns the probability that all of `fields` are right, to two decimals. */
function combineConfidences(fields: Assessment[]): number {
  return Math.round(fields.reduce((product, { confidence }) => product * confidence, 100)) / 100;
}

function listLinesToReread(fields: Assessment[]): LineReference[] {
  const cells = fields
    .filter(({ confidence }) => confidence < MIN_SETTLED_CONFIDENCE)
    .flatMap(({ sourceCells = [] }) => sourceCells)
    .filter(({ source }) => source === "ocr");
  return [...new Set(cells)].slice(0, MAX_REREAD_LINE_COUNT).map(({ reference }) => reference);
}
