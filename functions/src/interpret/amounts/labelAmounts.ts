import { findHeadingRole } from "./findHeadingRole";
import type { AmountRole } from "../../data/amountRoles";
import { resolveRole } from "../tag/resolveRole";
import type { TaggedAmount, TaggedRow } from "../tag/taggedDocument";

/** A price with the role that its label gives it. */
export interface LabeledAmount extends TaggedAmount {
  row: TaggedRow;
  role: AmountRole | null;
  /** False where the label is a column heading or stands on a neighboring row. */
  isLabelInline: boolean;
  /** True where `value` is one of the `alternativeValues`. */
  isAlternative: boolean;
}

/** Rows whose centers are closer than this fraction of their height overlap on the paper. */
const MAX_SKEWED_ROW_OFFSET = 0.8;

/** Returns the prices of each row, each with its nearest label. */
export function labelAmounts(rows: TaggedRow[]): LabeledAmount[][] {
  return rows.map((row) =>
    row.prices.flatMap((price, index) => {
      const inlineRole = findInlineRole(row, price, row.prices[index - 1]?.end ?? 0);
      const role = inlineRole ?? findNeighborRole(rows, row) ?? findHeadingRole(rows, row, price);
      return [price.value, ...price.alternativeValues].map((value) => ({
        ...price,
        value,
        row,
        role,
        isLabelInline: inlineRole !== null,
        isAlternative: value !== price.value,
      }));
    }),
  );
}

function findInlineRole(
  row: TaggedRow,
  price: TaggedAmount,
  labelStart: number,
): AmountRole | null {
  if (row.role === "suggestion") return row.role;
  if (price.isPerUnit) return "unitPrice";
  const keywords = row.keywords.filter(({ start }) => start >= labelStart && start < price.start);
  return resolveRole(keywords) ?? (row.prices.length === 1 ? row.role : null);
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
