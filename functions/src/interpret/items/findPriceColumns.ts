import type { TaggedAmount } from "../tag/taggedDocument";
import type { ClassifiedRow } from "./classifyRow";

/** The amount of each row that has one in the column. */
export type PriceColumn = Map<ClassifiedRow, number>;

/** In text heights. Tax classes and perspective shift the prices of one column. */
const MAX_COLUMN_OFFSET = 2.5;
const MAX_COLUMN_COUNT = 6;

/** Returns the columns of prices, the rightmost first, ignoring sparsely filled ones. */
export function findPriceColumns(rows: ClassifiedRow[]): PriceColumn[] {
  const columns: PriceColumn[] = [];
  const unassigned = new Set(rows.flatMap(({ prices }) => prices));
  while (unassigned.size > 0 && columns.length < MAX_COLUMN_COUNT) {
    const rightEdge = Math.max(...[...unassigned].map(({ right }) => right));
    const isAligned = ({ right }: TaggedAmount) => Math.abs(rightEdge - right) <= MAX_COLUMN_OFFSET;
    const column: PriceColumn = new Map();
    for (const row of rows) {
      const price = row.prices.findLast((amount) => unassigned.has(amount) && isAligned(amount));
      if (!price) continue;
      unassigned.delete(price);
      column.set(row, price.value);
    }
    columns.push(column);
  }
  const maxSize = Math.max(...columns.map(({ size }) => size));
  return columns.filter(({ size }) => size * 2 >= maxSize);
}
