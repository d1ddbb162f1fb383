import { findCaptionRole, findHeadingRole } from "./findHeadingRole";
import { findInlineRole } from "./findInlineRole";
import { type AmountRole, TOTAL_ROLES } from "../../data/amountRoles";
import type { TaggedAmount, TaggedRow } from "../tag/taggedDocument";

/** A price with the role that its label gives it. */
export interface LabeledAmount extends TaggedAmount {
  row: TaggedRow;
  role: AmountRole | null;
  /** False where the label stands on another row or is shared by several prices. */
  isLabelInline: boolean;
  /** True where `value` is one of the `alternativeValues`. */
  isAlternative: boolean;
}

/** Rows whose centers are closer than this fraction of their height overlap on the paper. */
const MAX_SKEWED_ROW_OFFSET = 0.8;

type Label = Pick<LabeledAmount, "role" | "isLabelInline">;

/** Returns the prices of each row, each with its nearest label. */
export function labelAmounts(rows: TaggedRow[]): LabeledAmount[][] {
  return rows.map((row) =>
    row.prices.flatMap((price) => {
      const label = findLabel(rows, row, price);
      return [price.value, ...price.alternativeValues].map((value) => ({
        row,
        ...price,
        ...label,
        value,
        isAlternative: value !== price.value,
      }));
    }),
  );
}

function findLabel(rows: TaggedRow[], row: TaggedRow, price: TaggedAmount): Label {
  if (isTableFooter(row)) {
    const isLargest = row.prices.every(({ value }) => Math.abs(value) <= Math.abs(price.value));
    return { role: isLargest ? row.role : findHeadingRole(rows, row, price), isLabelInline: false };
  }
  const inlineRole = findInlineRole(row, price);
  if (inlineRole) return { role: inlineRole, isLabelInline: true };
  return {
    role:
      findNeighborRole(rows, row) ??
      findHeadingRole(rows, row, price) ??
      findCaptionRole(rows, row, price),
    isLabelInline: false,
  };
}

/** True where one word for total precedes the sums of several columns. */
function isTableFooter({ role, prices, keywords }: TaggedRow): boolean {
  const [firstPrice, secondPrice] = prices;
  if (!firstPrice || !secondPrice || !TOTAL_ROLES.includes(role)) return false;
  return keywords.every(({ start }) => start < firstPrice.start);
}

/** A label may stand above its amount, and skew can move it to either neighboring row. */
function findNeighborRole(rows: TaggedRow[], row: TaggedRow): AmountRole | null {
  if (row.hasWords || row.prices.length > 1) return null;
  const below = rows[row.index + 1];
  const overlapsBelow =
    below &&
    below.pageIndex === row.pageIndex &&
    below.centerY - row.centerY < MAX_SKEWED_ROW_OFFSET * row.height;
  const neighbors = [overlapsBelow ? below : undefined, rows[row.index - 1]];
  return (
    neighbors.find((other) => other?.role && other.prices.length === 0 && other.cells.length <= 2)
      ?.role ?? null
  );
}
