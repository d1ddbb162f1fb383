import type { LineReference, Page, Reading } from "../../evidence";

/** A range of `Row.text`; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

/**
 * A position on the deskewed page. The unit is the page's median text height, so body text has a
 * `height` near 1 at any resolution.
 */
export interface Bounds {
  left: number;
  right: number;
  centerY: number;
  height: number;
}

/** A line of the evidence after deskewing. */
export interface PositionedLine extends Reading, Bounds {
  reference: LineReference;
  source: Page["source"];
  alternatives: Reading[];
}

export type Cell = PositionedLine & Span;

/** The lines that were printed side by side, from left to right. */
export interface Row extends Bounds {
  /** Index among the rows of all pages. */
  index: number;
  pageIndex: number;
  /** The cells' texts, joined by `CELL_SEPARATOR`. */
  text: string;
  cells: Cell[];
}

export const CELL_SEPARATOR = "\t";

export function isOverlapping(first: Span, second: Span): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Interpolates where `span` was printed, assuming characters of equal width within a cell. */
export function getHorizontalExtent(row: Row, span: Span): Pick<Bounds, "left" | "right"> {
  const getX = (offset: number) => {
    const cell = row.cells.find(({ end }) => offset <= end);
    if (!cell) return row.right;
    return cell.left + ((cell.right - cell.left) * (offset - cell.start)) / cell.text.length;
  };
  return { left: getX(span.start), right: getX(span.end) };
}
