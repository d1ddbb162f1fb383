import type { AmountRole } from "../../data/amountRoles";
import { COLUMN_HEADINGS } from "../../data/items/itemTerms";
import { splitPhraseList } from "../../data/phraseList";
import { isOverlapping, type Span } from "../layout/row";
import type { TaggedAmount, TaggedRow } from "../tag/taggedDocument";
import { createPhraseMatcher } from "../text/phraseMatcher";
import { getMatchSpan } from "../text/spans";
import { MULTIPLICATION_PATTERN, PER_UNIT_PATTERN } from "./itemPatterns";
import { parseDescription } from "./parseDescription";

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
  /** Neither words nor a price, such as a barcode or "2 x 4,50". */
  | "figures";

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

/** Below this share of the letters, a keyword is part of an item's name: "birthday card". */
const MIN_LABEL_COVERAGE = 0.6;
/** The keywords of totals, taxes and discounts are rare in the names of items. */
const MIN_DISTINCT_LABEL_COVERAGE = 0.2;
const DISTINCT_ROLES = [...TOTAL_ROLES, "tax", "taxEstimate", "discount", "tip", "suggestion"];
const MIN_HEADING_COUNT = 2;

const matchHeadings = createPhraseMatcher(
  Object.values(COLUMN_HEADINGS)
    .flatMap(splitPhraseList)
    .map((heading) => [heading, heading] as const),
);

export function classifyRow(row: TaggedRow): ClassifiedRow {
  const prices = row.amounts.filter(
    (amount) => amount.isMonetary && !isUnitPrice(amount, row) && !isInSentence(amount, row),
  );
  const description = parseDescription(row, prices.at(-1)?.start ?? row.text.length);
  return { kind: getRowKind(row, description, prices.length > 0), row, description, prices };
}

function getRowKind(row: TaggedRow, description: string, hasPrice: boolean): RowKind {
  if (!hasPrice && hasHeadings(row)) return "headings";
  if (description !== "" && isLabel(row)) {
    if (!hasPrice && !TOTAL_ROLES.includes(row.role)) return "figures";
    return ADJUSTMENT_ROLES.includes(row.role) ? "adjustment" : "summary";
  }
  if (hasPrice) return "item";
  return description === "" ? "figures" : "text";
}

function hasHeadings(row: TaggedRow): boolean {
  const headings = matchHeadings(row.foldedText);
  return headings.length >= MIN_HEADING_COUNT && getLetterCoverage(row, headings) >= 0.4;
}

function isLabel(row: TaggedRow): boolean {
  if (row.role === null) return false;
  const minCoverage = DISTINCT_ROLES.includes(row.role)
    ? MIN_DISTINCT_LABEL_COVERAGE
    : MIN_LABEL_COVERAGE;
  return getLetterCoverage(row, [...row.keywords, ...row.currencySigns]) > minCoverage;
}

function getLetterCoverage({ foldedText }: TaggedRow, spans: Span[]): number {
  const count = (text: string) => text.replace(/[^a-z]/g, "").length;
  return (
    count(spans.map(({ start, end }) => foldedText.slice(start, end)).join("")) /
    Math.max(1, count(foldedText))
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
