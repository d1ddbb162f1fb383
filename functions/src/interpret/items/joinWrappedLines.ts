import type { ClassifiedRow } from "./classifyRow";
import { LEADING_CODE_PATTERN, LEADING_COUNT_PATTERN } from "./itemPatterns";

/** In text heights. */
const MAX_INDENT_DIFFERENCE = 1;
/** In characters: the padding between a description and the next column. */
const COLUMN_PADDING = 4;

/** Completes the description of `row` with the unpaired text rows directly above and below it. */
export function joinWrappedLines(
  row: ClassifiedRow,
  above: ClassifiedRow | undefined,
  below: ClassifiedRow | undefined,
): string {
  const lines = [row];
  if (above?.kind === "text" && isSecondLine(row, above)) lines.unshift(above);
  if (below?.kind === "text" && !startsItem(below) && isContinuation(below, row)) lines.push(below);
  return lines.map(({ description }) => description).join(" ");
}

function startsItem({ row }: ClassifiedRow): boolean {
  return LEADING_COUNT_PATTERN.test(row.text) || LEADING_CODE_PATTERN.test(row.text);
}

/** True where `row` lacks the count or the capital letter with which `upper` starts the item. */
function isSecondLine({ row, kind, description }: ClassifiedRow, upper: ClassifiedRow): boolean {
  if (!row.text.startsWith(description)) return false;
  return startsItem(upper) || (kind === "text" && /^\p{Ll}/u.test(description));
}

/** True where `lower` starts under the description and its first word did not fit behind it. */
function isContinuation(lower: ClassifiedRow, { row, description }: ClassifiedRow): boolean {
  const cellIndex = row.cells.findIndex(({ text }) => text.includes(description));
  const cell = row.cells[cellIndex];
  if (!cell || lower.row.dates.length > 0) return false;
  const characterWidth = (cell.right - cell.left) / cell.text.length;
  const descriptionLeft = cell.left + characterWidth * cell.text.indexOf(description);
  const freeWidth = (row.cells[cellIndex + 1]?.left ?? cell.right) - cell.right;
  const [firstWord = ""] = lower.description.split(" ");
  return (
    Math.abs(lower.row.left - descriptionLeft) <= MAX_INDENT_DIFFERENCE &&
    freeWidth < characterWidth * (firstWord.length + COLUMN_PADDING)
  );
}
