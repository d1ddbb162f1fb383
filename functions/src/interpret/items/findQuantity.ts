import { isSameAmount } from "../arithmetic";
import type { TaggedAmount, TaggedRow } from "../tag/taggedDocument";
import { LEADING_COUNT_PATTERN } from "./itemPatterns";

export interface Factors {
  quantity: number;
  unitPrice: number;
}

/** A till rounds or truncates the product to a cent. */
const PRODUCT_TOLERANCE = 0.01;
const MAX_FACTOR_COUNT = 10;

/** Finds two numbers of `row` whose product is `amount`. */
export function findPrintedFactors(row: TaggedRow, amount: number): Factors | null {
  const numbers = row.amounts.filter(({ value }) => value !== 0).slice(-MAX_FACTOR_COUNT);
  const pairs = numbers.flatMap((first, index) =>
    numbers
      .slice(index + 1)
      .filter((second) =>
        isSameAmount(Math.abs(first.value * second.value), Math.abs(amount), PRODUCT_TOLERANCE),
      )
      .map((second) => orderFactors(first, second, Math.sign(amount))),
  );
  return pairs.find(({ quantity }) => quantity !== 1) ?? pairs[0] ?? null;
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

/** The quantity is printed first, unless the second number is the smaller or the only integer. */
function orderFactors(first: TaggedAmount, second: TaggedAmount, sign: number): Factors {
  const isQuantityLast =
    second.value === 1 ||
    (second.fractionDigitCount === 0 &&
      (first.fractionDigitCount > 0 || second.value < first.value));
  const [quantity, unitPrice] = isQuantityLast ? [second, first] : [first, second];
  return { quantity: Math.abs(quantity.value), unitPrice: sign * Math.abs(unitPrice.value) };
}
