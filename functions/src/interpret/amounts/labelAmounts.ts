import type { AmountRole } from "../../data/amountRoles";
import { getHorizontalExtent } from "../layout/row";
import { resolveRole } from "../tag/resolveRole";
import type { TaggedAmount, TaggedKeyword, TaggedRow } from "../tag/taggedDocument";

/** A price with the role that its label gives it. */
export interface LabeledAmount extends TaggedAmount {
  row: TaggedRow;
  role: AmountRole | null;
  /** False where the label is a column heading or stands on a neighboring row. */
  isLabelInline: boolean;
  /** True where `value` is one of the `alternativeValues`. */
  isAlternative: boolean;
}

/** A tax table has a row for each of up to four rates, and one for their sum. */
const MAX_HEADING_DISTANCE = 5;
/** Largest horizontal gap between an amount and its column heading, in text heights. */
const MAX_HEADING_GAP = 1;
/** An integer counts as a price after these labels: "TOTAL 450". */
const INTEGER_PRICE_ROLES = new Set<AmountRole | null>(["total", "grandTotal", "due", "subtotal"]);

/** Returns the prices of each row, each with its nearest label. */
export function labelAmounts(rows: TaggedRow[]): LabeledAmount[][] {
  return rows.map((row) =>
    listPrices(row).flatMap((amount, index, prices) => {
      const inlineRole = findInlineRole(row, amount, prices[index - 1]?.end ?? 0);
      const role =
        inlineRole ??
        (prices.length === 1 ? findNeighborRole(rows, row) : null) ??
        findHeadingRole(rows, row, amount);
      return [amount.value, ...amount.alternativeValues].map((value) => ({
        ...amount,
        value,
        row,
        role,
        isLabelInline: inlineRole !== null,
        isAlternative: value !== amount.value,
      }));
    }),
  );
}

function listPrices(row: TaggedRow): TaggedAmount[] {
  const prices = row.amounts.filter(({ isMonetary }) => isMonetary);
  if (prices.length > 0 || !INTEGER_PRICE_ROLES.has(row.role)) return prices;
  if (row.keywords.some(({ keyword }) => keyword === "count")) return [];
  return row.amounts.filter(({ end }) => end === row.text.length);
}

function findInlineRole(
  row: TaggedRow,
  amount: TaggedAmount,
  labelStart: number,
): AmountRole | null {
  const keywords = row.keywords.filter(({ start }) => start >= labelStart && start < amount.start);
  const isOnlyPrice = row.amounts.every((other) => other === amount || !other.isMonetary);
  return resolveRole(keywords) ?? (isOnlyPrice ? row.role : null);
}

function isLabelOnly(row: TaggedRow): boolean {
  return row.role !== null && listPrices(row).length === 0;
}

/** A label may stand above its amount, and skew can move it to either neighboring row. */
function findNeighborRole(rows: TaggedRow[], row: TaggedRow): AmountRole | null {
  if (row.hasWords) return null;
  const [above, below] = [rows[row.index - 1], rows[row.index + 1]];
  if (below && isLabelOnly(below) && below.centerY - row.centerY < 0.8 * row.height)
    return below.role;
  return above && isLabelOnly(above) ? above.role : null;
}

function findHeadingRole(
  rows: TaggedRow[],
  row: TaggedRow,
  amount: TaggedAmount,
): AmountRole | null {
  const heading = rows
    .slice(Math.max(0, row.index - MAX_HEADING_DISTANCE), row.index)
    .findLast((other) => listPrices(other).length === 0);
  if (!heading) return null;
  const center = (amount.left + amount.right) / 2;
  const columns = splitIntoColumns(heading)
    .filter(
      ({ left, right }) =>
        left - amount.right < MAX_HEADING_GAP && amount.left - right < MAX_HEADING_GAP,
    )
    .map(({ left, right, role }) => ({ role, distance: Math.abs((left + right) / 2 - center) }))
    .sort((first, second) => first.distance - second.distance);
  return columns[0]?.role ?? null;
}

/** A cell with three or more keywords is several headings that OCR joined. */
function splitIntoColumns(heading: TaggedRow) {
  return heading.cells
    .flatMap((cell): TaggedKeyword[][] => {
      const keywords = heading.keywords.filter(
        ({ start }) => start >= cell.start && start < cell.end,
      );
      return keywords.length > 2 ? keywords.map((keyword) => [keyword]) : [keywords];
    })
    .flatMap((keywords) => {
      const [first, last] = [keywords[0], keywords.at(-1)];
      if (!first || !last) return [];
      return [
        {
          ...getHorizontalExtent(heading, { start: first.start, end: last.end }),
          role: resolveRole(keywords),
        },
      ];
    });
}
