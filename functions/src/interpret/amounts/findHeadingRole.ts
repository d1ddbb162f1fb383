import type { AmountRole, RoleList } from "../../data/amountRoles";
import { type Bounds, type Cell, getHorizontalExtent, isOverlapping } from "../layout/row";
import { resolveRole } from "../tag/resolveRole";
import type { TaggedAmount, TaggedRow } from "../tag/taggedDocument";

type Extent = Pick<Bounds, "left" | "right">;

/** A tax table has a row for each of up to four rates, and one for their sum. */
const MAX_HEADING_DISTANCE = 5;
/** Largest horizontal gap between an amount and its column heading, in text heights. */
const MAX_HEADING_GAP = 1;
/** Over a row with words, any other heading belongs to the item table: "Total" is the line's. */
const TAX_TABLE_ROLES: RoleList = ["net", "tax", "taxEstimate"];
const CAPTION_ROLES: RoleList = ["grandTotal", "due", "paid"];

/** Returns the role of the column heading above `price`. */
export function findHeadingRole(
  rows: TaggedRow[],
  row: TaggedRow,
  price: TaggedAmount,
): AmountRole | null {
  const heading = rows
    .slice(Math.max(0, row.index - MAX_HEADING_DISTANCE), row.index)
    .findLast(({ prices, hasWords }) => prices.length === 0 && hasWords);
  if (
    !heading?.role ||
    (row.prices.length === 1 && (row.hasWords || heading.index < row.index - 1))
  ) {
    return null;
  }

  // A boxed form aligns headings left and amounts right, so only their order relates them.
  const cell =
    heading.cells.length === row.cells.length && row.cells.length === row.prices.length
      ? heading.cells[row.cells.indexOf(price.cell)]
      : findNearest(heading.cells, price);
  const role = cell ? getCellRole(heading, cell, row, price) : null;
  return !row.hasWords || TAX_TABLE_ROLES.includes(role) ? role : null;
}

/** Returns the role of a caption such as "Amount due" just above a price that stands alone. */
export function findCaptionRole(
  rows: TaggedRow[],
  row: TaggedRow,
  price: TaggedAmount,
): AmountRole | null {
  const rowsAbove = rows.slice(Math.max(0, row.index - 2), row.index);
  const roles = rowsAbove
    .slice(rowsAbove.findLastIndex(({ prices }) => prices.length > 0) + 1)
    .map((above) => {
      const cell = findNearest(above.cells, price);
      return cell ? getCellRole(above, cell, row, price) : null;
    });
  const isOnItemRow = row.hasWords && row.prices.length > 1;
  return roles.findLast((role) => !isOnItemRow && CAPTION_ROLES.includes(role)) ?? null;
}

/** A cell that spans several prices is several headings that OCR joined. */
function getCellRole(
  heading: TaggedRow,
  cell: Cell,
  row: TaggedRow,
  price: TaggedAmount,
): AmountRole | null {
  const keywords = heading.keywords.filter((keyword) => isOverlapping(keyword, cell));
  if (row.prices.filter((other) => getGap(cell, other) < 0).length <= 1) {
    return resolveRole(keywords);
  }
  const nearest = findNearest(
    keywords.map((keyword) => ({ ...keyword, ...getHorizontalExtent(heading, keyword) })),
    price,
  );
  return nearest ? resolveRole([nearest]) : null;
}

function findNearest<Column extends Extent>(columns: Column[], price: Extent): Column | undefined {
  return columns
    .filter((column) => getGap(column, price) < MAX_HEADING_GAP)
    .sort((first, second) => getGap(first, price) - getGap(second, price))[0];
}

/** Negative where the extents overlap. */
function getGap(first: Extent, second: Extent): number {
  return Math.max(first.left, second.left) - Math.min(first.right, second.right);
}
