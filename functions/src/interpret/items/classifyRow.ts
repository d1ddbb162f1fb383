import { findCount } from "./findQuantity";
import { MULTIPLICATION_PATTERN, PER_UNIT_PATTERN } from "./itemPatterns";
import { parseDescription } from "./parseDescription";
import type { AmountRole } from "../../data/amountRoles";
import { COLUMN_HEADINGS } from "../../data/items/itemTerms";
import { splitPhraseList } from "../../data/phraseList";
import { CELL_SEPARATOR, isOverlapping } from "../layout/row";
import type { TaggedAmount, TaggedRow } from "../tag/taggedDocument";
import { foldText } from "../text/foldText";
import { countLetters, getLetterCoverage } from "../text/letterCoverage";
import { createPhraseMatcher } from "../text/phraseMatcher";
import { getMatchSpan } from "../text/spans";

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

export const TOTAL_ROLES: (AmountRole | null)[] = [
  "total",
  "grandTotal",
  "due",
  "subtotal",
  "taxOrGross",
];
const ADJUSTMENT_ROLES: (AmountRole | null)[] = ["discount", "fee", "amount", "unitPrice"];

/** Labels that follow a count of items or a tax class. Other counted rows are items. */
const COUNTED_ROLES = [...TOTAL_ROLES, "tax", "net", "count", "tip"];

/** Below this share of the letters, a keyword is part of an item's name: "birthday card". */
const MIN_LABEL_COVERAGE = 0.5;
/** The keywords of totals, taxes and discounts rarely start or end the name of an item. */
const MIN_DISTINCT_LABEL_COVERAGE = 0.2;
const DISTINCT_ROLES = [
  ...TOTAL_ROLES,
  "tax",
  "taxEstimate",
  "discount",
  "tip",
  "suggestion",
  "paid",
];

const MIN_HEADING_COVERAGE = 0.3;
const MIN_SINGLE_CELL_HEADING_COVERAGE = 0.5;
/** "Server: Ana", "Check #33" */
const FIELD_PATTERN = /:|^\S+ ?#/;

const HEADINGS = new Set(Object.values(COLUMN_HEADINGS).flatMap(splitPhraseList).map(foldText));
const matchHeadings = createPhraseMatcher(
  [...HEADINGS].map((heading) => [heading, heading] as const),
);

export function classifyRow(row: TaggedRow): ClassifiedRow {
  const prices = row.prices.filter(
    (price) => !isTaxClass(price, row) && !isUnitPrice(price, row) && !isInSentence(price, row),
  );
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
  if (isLabel(row, description)) return TOTAL_ROLES.includes(row.role) ? "summary" : "other";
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

/** True where `description` consists largely of keywords, such as "Total" or "Visa". */
function isLabel(row: TaggedRow, description: string): boolean {
  const { role, keywords, text } = row;
  if (role === null || description === "") return false;
  if (findCount(row) !== null && !COUNTED_ROLES.includes(role)) return false;
  const labelWords = keywords
    .map(({ start, end }) => text.slice(start, end).replaceAll(CELL_SEPARATOR, " "))
    .filter((word) => description.includes(word));
  const isAtEdge = labelWords.some((word) =>
    description.split(word).some((rest) => countLetters(rest) === 0),
  );
  const minCoverage =
    isAtEdge && DISTINCT_ROLES.includes(role) ? MIN_DISTINCT_LABEL_COVERAGE : MIN_LABEL_COVERAGE;
  return countLetters(labelWords.join("")) > minCoverage * countLetters(description);
}

/** True for the integer in "4,42 € 11", which the currency sign before it makes look like a price. */
function isTaxClass(amount: TaggedAmount, { prices }: TaggedRow): boolean {
  const previous = prices[prices.indexOf(amount) - 1];
  return (
    amount.fractionDigitCount === 0 && previous?.fractionDigitCount === 2 && amount.value < 100
  );
}

function isUnitPrice(amount: TaggedAmount, { text }: TaggedRow): boolean {
  const multiplication = MULTIPLICATION_PATTERN.exec(text);
  return (
    (multiplication !== null && isOverlapping(amount, getMatchSpan(multiplication))) ||
    text.slice(amount.end).search(PER_UNIT_PATTERN) === 0
  );
}

/** True where a word other than a currency follows in the same cell: "0,33 Mineralwasser". */
function isInSentence({ end, cell, currencies }: TaggedAmount, { foldedText }: TaggedRow): boolean {
  const minLetterCount = currencies.length > 0 ? 7 : 4;
  return foldedText.slice(end, cell.end).replace(/[^a-z]/g, "").length >= minLetterCount;
}
