import { MULTIPLICATION_PATTERN, PER_UNIT_PATTERN } from "./itemPatterns";
import { isOverlapping } from "../layout/row";
import type { TaggedAmount, TaggedRow } from "../tag/taggedDocument";
import { countLetters } from "../text/letterCoverage";
import { getMatchSpan, maskSpans } from "../text/spans";

const MAX_TAX_CLASS = 99;
const MAX_TAX_CLASS_LETTER_COUNT = 3;

/** Returns the prices of `row` that can be an item's amount, from left to right. */
export function findItemPrices(row: TaggedRow): TaggedAmount[] {
  return row.prices.filter(
    (price, index) =>
      !isTaxClass(price, row.prices[index - 1]) &&
      !isUnitPrice(price, row) &&
      !precedesWord(price, row),
  );
}

/** True for the 11 in "4,42 € 11", which is tagged as a price because of the sign before it. */
function isTaxClass({ value, fractionDigitCount }: TaggedAmount, previous?: TaggedAmount): boolean {
  return fractionDigitCount === 0 && previous?.fractionDigitCount === 2 && value <= MAX_TAX_CLASS;
}

function isUnitPrice(price: TaggedAmount, { text }: TaggedRow): boolean {
  const multiplication = MULTIPLICATION_PATTERN.exec(text);
  return (
    (multiplication !== null && isOverlapping(price, getMatchSpan(multiplication))) ||
    text.slice(price.end).search(PER_UNIT_PATTERN) === 0
  );
}

/** True where a word other than a currency follows in the same cell: "0,33 Mineralwasser". */
function precedesWord({ end, cell }: TaggedAmount, { text, currencySigns }: TaggedRow): boolean {
  return (
    countLetters(maskSpans(text, currencySigns).slice(end, cell.end)) > MAX_TAX_CLASS_LETTER_COUNT
  );
}
