import type { AmountRole } from "../../data/amountRoles";
import { type Cell, isOverlapping } from "../layout/row";
import { resolveRole } from "../tag/resolveRole";
import type { TaggedAmount, TaggedRow } from "../tag/taggedDocument";

/** Cells that are further apart, in text heights, belong to different blocks of the page. */
const MAX_WORD_GAP = 2;
/** Keywords more characters away from the label's end are part of a sentence before it. */
const MAX_LABEL_LENGTH = 60;

/** Returns the role of the label on the row of `price`, apart from any text further left. */
export function findInlineRole(row: TaggedRow, price: TaggedAmount): AmountRole | null {
  if (price.isPerUnit) return "unitPrice";
  if (row.role === null || row.role === "suggestion") return row.role;

  const previousPriceEnd = row.prices.findLast(({ end }) => end <= price.start)?.end ?? 0;
  const keywords = row.keywords.filter(
    ({ start }) => start >= previousPriceEnd && start < price.start,
  );
  const lastKeyword = keywords.findLast((keyword) => resolveRole([keyword]) !== null);
  if (!lastKeyword) return row.prices.length === 1 ? row.role : null;

  const cellIndex = row.cells.findIndex((cell) => isOverlapping(cell, lastKeyword));
  const labelStart = Math.max(
    findBlockStart(row.cells, cellIndex),
    lastKeyword.end - MAX_LABEL_LENGTH,
  );
  const role = resolveRole(keywords.filter(({ start }) => start >= labelStart));
  // In "TOTAL   3 items   8.00" the count only interrupts the label.
  return role === "count" ? resolveRole(keywords) : role;
}

/** Returns where the run of close cells that ends at `cellIndex` starts in the row's text. */
function findBlockStart(cells: Cell[], cellIndex: number): number {
  const startsBlock = (cell: Cell, index: number) =>
    cell.left - (cells[index - 1]?.right ?? -Infinity) > MAX_WORD_GAP;
  return cells.slice(0, cellIndex + 1).findLast(startsBlock)?.start ?? 0;
}
