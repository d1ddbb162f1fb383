import { findNumbers, type PrintedNumber } from "./findNumbers";
import type { PriceFormat } from "./priceFormat";
import type { TaggedAmount, TaggedCurrencySign } from "./taggedDocument";
import { tokenizeText, type Tokens } from "./tokenizeText";
import { type Cell, getHorizontalExtent, type Row } from "../layout/row";

/** An ungrouped integer with a leading zero or over six digits. */
const CODE_PATTERN = /^(?:0\d+|\d{7,})$/;
const PER_UNIT_PATTERN = /^ ?[^\d\s]{0,3} ?\/ ?(?!eur)[a-z]/;
/** The number of characters by which a price may move between two readings of a cell. */
const MAX_READING_SHIFT = 2;

export function tagAmounts(row: Row & Tokens, format: PriceFormat): TaggedAmount[] {
  return findNumbers(row.maskedText, format).flatMap((number) => {
    const cell = row.cells.find(({ end }) => number.start < end);
    if (!cell) return [];
    return {
      ...number,
      ...getHorizontalExtent(row, number),
      cell,
      isMonetary: isMonetary(number, row, format),
      isPerUnit: PER_UNIT_PATTERN.test(row.maskedText.slice(number.end)),
      currencies: findAdjacentSign(number, row)?.currencies ?? [],
      alternativeValues: listAlternativeValues(number, cell, format),
    };
  });
}

function isMonetary(number: PrintedNumber, tokens: Tokens, format: PriceFormat): boolean {
  const { start, end, fractionDigitCount } = number;
  const textBefore = tokens.maskedText.slice(Math.max(0, start - 2), start);
  const textAfter = tokens.maskedText.slice(end, end + 2);
  if (/\d[.,/-]$/.test(textBefore) || /^[.,/-]\d/.test(textAfter)) return false;
  if (fractionDigitCount >= 2) return fractionDigitCount <= Math.max(2, format.fractionDigitCount);
  if (CODE_PATTERN.test(tokens.maskedText.slice(start, end))) return false;
  // A dash replaces a zero fraction: "24,-".
  if (/^[.,]-/.test(textAfter)) return true;
  const touchesLetter = /[a-z]$/.test(textBefore) || /^[a-z]/.test(textAfter);
  return (
    (format.fractionDigitCount === 0 && !touchesLetter) ||
    findAdjacentSign(number, tokens) !== undefined
  );
}

/** A sign between two numbers belongs to the second: "2 $4.50". */
function findAdjacentSign(
  number: PrintedNumber,
  { maskedText, currencySigns }: Tokens,
): TaggedCurrencySign | undefined {
  return currencySigns.find(({ start, end }) =>
    end <= number.start
      ? /^[\s.:*)]*-?$/.test(maskedText.slice(end, number.start))
      : start - number.end <= 1 &&
        (number.fractionDigitCount > 0 || !/^\s?\d/.test(maskedText.slice(end))),
  );
}

/** Takes from each other reading of `cell` the price at about the same distance from its end. */
export function listAlternativeValues(
  number: PrintedNumber,
  cell: Cell,
  format: PriceFormat,
): number[] {
  const values = cell.alternatives.flatMap(({ text }) => {
    const tokens = tokenizeText(text);
    return findNumbers(tokens.maskedText, format)
      .filter(
        (other) =>
          Math.abs(text.length - other.end - (cell.end - number.end)) <= MAX_READING_SHIFT &&
          isMonetary(other, tokens, format),
      )
      .map(({ value }) => value);
  });
  return [...new Set(values)].filter((value) => value !== number.value);
}
