import { findItemPrices } from "./findItemPrices";
import { isLabel } from "./isLabel";
import { parseDescription } from "./parseDescription";
import { COLUMN_HEADINGS } from "../../data/items/itemTerms";
import { ADJUSTMENT_ROLES, TOTAL_ROLES } from "../../data/items/labelRoles";
import { splitPhraseList } from "../../data/phraseList";
import type { TaggedAmount, TaggedRow } from "../tag/taggedDocument";
import { foldText } from "../text/foldText";
import { getLetterCoverage } from "../text/letterCoverage";
import { createPhraseMatcher } from "../text/phraseMatcher";

export type RowKind =
  /** Column headings. */
  | "headings"
  /** An item's price, with or without its description. */
  | "item"
  /** A discount or a fee, which counts as an item only where the sum needs it. */
  | "adjustment"
  /** A total, a tax or a payment. */
  | "summary"
  /** Words without a price. */
  | "text"
  /** Neither a description nor a price, such as a barcode, "2 x 4,50" or "Server: Ana". */
  | "other";

export interface ClassifiedRow {
  kind: RowKind;
  row: TaggedRow;
  description: string;
  /** The amounts that can be the item's amount, from left to right. */
  prices: TaggedAmount[];
}

/** The share of a row's letters that column headings must cover. */
const MIN_HEADING_COVERAGE = 0.3;
const MIN_SINGLE_CELL_HEADING_COVERAGE = 0.5;
/** "Server: Ana", "Check #208" */
const FIELD_PATTERN = /:|^\S+ ?#/;

const HEADINGS = new Set(Object.values(COLUMN_HEADINGS).flatMap(splitPhraseList).map(foldText));
const matchHeadings = createPhraseMatcher(
  [...HEADINGS].map((heading) => [heading, heading] as const),
);

export function classifyRow(row: TaggedRow): ClassifiedRow {
  const prices = findItemPrices(row);
  const description = parseDescription(row, prices.at(-1)?.start ?? row.text.length);
  const kind =
    prices.length > 0 ? classifyPricedRow(row, description) : classifyUnpricedRow(row, description);
  return { kind, row, description, prices };
}

function classifyPricedRow(row: TaggedRow, description: string): RowKind {
  if (!isLabel(row, description)) {
    const isField = description !== "" && row.text.includes(`${description}:`);
    return isField || isHeading(description) ? "adjustment" : "item";
  }
  // Neither a zero tax under each item nor a hotel folio's nightly tax ends the table.
  const isZero = row.prices.every(({ value }) => value === 0);
  const isDatedTax = row.role === "tax" && row.dates.length > 0;
  return isZero || isDatedTax || ADJUSTMENT_ROLES.includes(row.role) ? "adjustment" : "summary";
}

function classifyUnpricedRow(row: TaggedRow, description: string): RowKind {
  if (isHeadingRow(row)) return "headings";
  if (isLabel(row, description)) {
    const labelsNextRow = row.role === "amount" && row.amounts.length === 0;
    return labelsNextRow || TOTAL_ROLES.includes(row.role) ? "summary" : "other";
  }
  const isField = row.times.length > 0 || FIELD_PATTERN.test(row.text);
  return description === "" || isField || isHeading(description) ? "other" : "text";
}

function isHeadingRow({ foldedText, cells }: TaggedRow): boolean {
  const headings = matchHeadings(foldedText);
  const minCoverage = cells.length > 1 ? MIN_HEADING_COVERAGE : MIN_SINGLE_CELL_HEADING_COVERAGE;
  return headings.length > 1 && getLetterCoverage(foldedText, headings) >= minCoverage;
}

function isHeading(description: string): boolean {
  return HEADINGS.has(foldText(description));
}
