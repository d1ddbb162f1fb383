import type { TaggedRow } from "../tag/taggedDocument";
import type { AmountContext } from "./amountContext";
import { filterByRole, TOTAL_ROLES } from "./amountIndex";

/** A title may be followed by the document's number, but not by a sentence. */
const MAX_TITLE_SUFFIX_LENGTH = 22;

/** True where `total` is money returned. Credit notes often print positive amounts. */
export function isRefund(
  total: number,
  rows: TaggedRow[],
  { index, facts }: AmountContext,
): boolean {
  const stated = facts.find((fact) => fact.total !== undefined && Math.abs(fact.total) === total);
  if (stated?.total) return stated.total < 0;

  const occurrences = filterByRole(index.getOccurrences(total), TOTAL_ROLES);
  const firstPricedRowIndex = index.amounts.find(({ role }) => role !== "otherFigure")?.row.index;
  return (
    (occurrences.length > 0 && occurrences.every(({ value }) => value < 0)) ||
    occurrences.some(({ row }) => row.keywords.some(({ keyword }) => keyword === "creditNote")) ||
    rows.slice(0, firstPricedRowIndex).some(hasCreditNoteTitle)
  );
}

function hasCreditNoteTitle({ keywords, cells }: TaggedRow): boolean {
  return keywords.some(
    ({ keyword, start, end }) =>
      keyword === "creditNote" &&
      cells.some((cell) => cell.start === start && cell.end - end <= MAX_TITLE_SUFFIX_LENGTH),
  );
}
