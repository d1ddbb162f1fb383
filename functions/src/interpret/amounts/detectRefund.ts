import type { AmountContext } from "./amountContext";
import { filterByRole } from "./amountIndex";
import { NET_ROLES, TOTAL_ROLES } from "../../data/amountRoles";
import { hasKeyword } from "../tag/resolveRole";
import type { TaggedRow } from "../tag/taggedDocument";

/** A title may be followed by the document's number, but not by a sentence. */
const MAX_TITLE_SUFFIX_LENGTH = 22;

/** A refund is only "implied" where the signs do not show it, as on most credit notes. */
export type RefundEvidence = "signed" | "implied" | null;

export function detectRefund(
  total: number,
  rows: TaggedRow[],
  { index, facts }: AmountContext,
): RefundEvidence {
  if (facts.some((fact) => fact.total === total)) return null;
  if (facts.some((fact) => fact.total === -total)) return "signed";

  const occurrences = filterByRole(index.getOccurrences(total), [
    ...TOTAL_ROLES,
    ...NET_ROLES,
    null,
  ]);
  if (index.hasRole(total, TOTAL_ROLES) && occurrences.every(({ value }) => value < 0)) {
    // The only minus sign of a document may be a speck or a dash.
    return index.amounts.filter(({ value }) => value < 0).length > 1 ? "signed" : "implied";
  }

  const firstPricedRowIndex = index.amounts.find(({ role }) => role !== "otherFigure")?.row.index;
  const isImplied =
    occurrences.some(({ row }) => hasKeyword(row, "creditNote")) ||
    rows.slice(0, firstPricedRowIndex).some(hasCreditNoteTitle);
  return isImplied ? "implied" : null;
}

function hasCreditNoteTitle({ keywords, cells }: TaggedRow): boolean {
  return keywords.some(
    ({ keyword, start, end }) =>
      keyword === "creditNote" &&
      cells.some((cell) => cell.start === start && cell.end - end <= MAX_TITLE_SUFFIX_LENGTH),
  );
}
