import { isSameAmount } from "../arithmetic";
import { LEADING_COUNT_PATTERN, MEASURE_PATTERN } from "./itemPatterns";
import type { TaggedAmount, TaggedRow } from "../tag/taggedDocument";

export interface Factors {
  quantity: number;
  unitPrice: number;
}

/** A till rounds or truncates the product to a cent. */
const PRODUCT_TOLERANCE = 0.01;
const MAX_FACTOR_COUNT = 10;

/** Finds two numbers whose product is `amount`, preferably in one row and in `itemRows`. */
export function findPrintedFactors(
  amount: number,
  itemRows: TaggedRow[],
  nearbyRows: TaggedRow[],
): Factors | null {
  const ownPairs = listFactorPairs(amount, itemRows);
  const nearbyPairs = [...nearbyRows.map((row) => [row]), nearbyRows].flatMap((rows) =>
    listFactorPairs(amount, rows),
  );
  // Any printed 1 times the amount itself is a pair too, so other quantities come first.
  return (
    [...ownPairs, ...nearbyPairs].find(({ quantity }) => quantity !== 1) ?? ownPairs[0] ?? null
  );
}

function listFactorPairs(amount: number, rows: TaggedRow[]): Factors[] {
  const numbers = rows.flatMap((row) =>
    row.amounts
      .slice(-MAX_FACTOR_COUNT)
      .map((number) => ({ value: Math.abs(number.value), number, row })),
  );
  const pairs: Factors[] = [];
  for (const [index, first] of numbers.entries()) {
    for (const second of numbers.slice(index + 1)) {
      if (!isSameAmount(first.value * second.value, Math.abs(amount), PRODUCT_TOLERANCE)) continue;
      const [quantity, unitPrice] =
        rankAsQuantity(second) > rankAsQuantity(first) ? [second, first] : [first, second];
      pairs.push({ quantity: quantity.value, unitPrice: Math.sign(amount) * unitPrice.value });
    }
  }
  return pairs;
}

/** Returns the count at the start of `row`, or else in a column of its own. */
export function findCount(row: TaggedRow): number | null {
  const countCell = row.cells.slice(0, -1).findLast(({ text }) => /^[1-9]\d?$/.test(text));
  const count = countCell?.text ?? LEADING_COUNT_PATTERN.exec(row.text)?.[1];
  return count === undefined ? null : Number(count);
}

/** Divides `amount` by `count`. A count that leaves a fraction of a cent is part of the name. */
export function deriveFactors(amount: number, count: number): Factors {
  const unitPrice = Math.round((amount / count) * 100) / 100;
  return isSameAmount(unitPrice * count, amount)
    ? { quantity: count, unitPrice }
    : { quantity: 1, unitPrice: amount };
}

/** Ranks a measure such as "0,540 kg" highest, then small integers, and prices lowest. */
function rankAsQuantity({ number, row }: { number: TaggedAmount; row: TaggedRow }): number {
  if (row.text.slice(number.start).search(MEASURE_PATTERN) === 0) return 2;
  return number.fractionDigitCount === 0 || number.value === 1 ? 1 / Math.abs(number.value) : 0;
}
