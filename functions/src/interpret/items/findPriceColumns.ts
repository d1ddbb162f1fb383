import type { ClassifiedRow } from "./classifyRow";

/** The amount of each row that has one in the column. */
export type PriceColumn = Map<ClassifiedRow, number>;

/** In text heights. Tax classes and perspective shift the prices of one column. */
const MAX_COLUMN_OFFSET = 2.5;
const MAX_COLUMN_COUNT = 6;

/** A cell whose decimal separator OCR lost or misread, with its tax class: "249 B", "28:00". */
const DAMAGED_PRICE_PATTERN = /^[$€£]?(\d{1,3})[:; ]?(\d\d)\D{0,3}$/;

/** Returns the columns of prices, the rightmost first, ignoring sparsely filled ones. */
export function findPriceColumns(rows: ClassifiedRow[]): PriceColumn[] {
  const columns: PriceColumn[] = [];
  const unassignedPrices = new Set(rows.flatMap(({ prices }) => prices));
  while (unassignedPrices.size > 0 && columns.length < MAX_COLUMN_COUNT) {
    const minRight =
      Math.max(...[...unassignedPrices].map(({ right }) => right)) - MAX_COLUMN_OFFSET;
    const column: PriceColumn = new Map();
    for (const row of rows) {
      const price = row.prices.findLast(
        (amount) => unassignedPrices.has(amount) && amount.right >= minRight,
      );
      if (!price) continue;
      unassignedPrices.delete(price);
      column.set(row, price.value);
    }
    columns.push(new Map([...column, ...findDamagedPrices(rows, column, minRight)]));
  }
  const maxSize = Math.max(...columns.map(({ size }) => size));
  return columns.filter(({ size }) => size * 2 >= maxSize);
}

/** Reads the digits that stand in `column`, directly above or below one of its prices. */
function findDamagedPrices(
  rows: ClassifiedRow[],
  column: PriceColumn,
  minRight: number,
): PriceColumn {
  const hasDecimalPrice = (row?: ClassifiedRow) =>
    row && column.has(row) && row.prices.at(-1)?.fractionDigitCount === 2;
  const damagedPrices: PriceColumn = new Map();
  for (const [index, row] of rows.entries()) {
    if (!hasDecimalPrice(rows[index - 1]) && !hasDecimalPrice(rows[index + 1])) continue;
    const price = parseDamagedPrice(row, minRight);
    if (price !== null) damagedPrices.set(row, price);
  }
  return damagedPrices;
}

function parseDamagedPrice(
  { row, prices, description }: ClassifiedRow,
  minRight: number,
): number | null {
  if (prices.length > 0 || description === "" || row.role !== null) return null;
  const cell = row.cells.find(({ right, confidence }) => right >= minRight && confidence < 1);
  const match = DAMAGED_PRICE_PATTERN.exec(cell?.text ?? "");
  return match && Number(`${match[1]}.${match[2]}`);
}
