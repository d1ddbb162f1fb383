import type { PriceFormat } from "./priceFormat";
import { listAlternativeValues } from "./tagAmounts";
import type { TaggedAmount } from "./taggedDocument";
import type { Tokens } from "./tokenizeText";
import { type Cell, getHorizontalExtent, type Row } from "../layout/row";
import { getMatchSpan, maskSpans } from "../text/spans";

/** Digits at the end of a row with a misread or missing separator: 12:50, 12 50, 12.5, 1250. */
const DAMAGED_PRICE_PATTERN =
  /(?<![\d.,:/#-])(\d{1,6})(?:[ :;-](\d\d)|[.,](\d[., ]?\d?)\d?)?[^\d%]{0,2}$/;
const GROUPED_PATTERN = /\d[.,]\d{3}\D{0,2}$/;

/** Guesses a price on a row that should have one, but has none in the document's format. */
export function findDamagedPrice(
  row: Row & Tokens,
  amounts: TaggedAmount[],
  format: PriceFormat,
): TaggedAmount | null {
  const cell = row.cells.at(-1);
  const lastAmount = amounts.findLast((amount) => amount.cell === cell) ?? null;
  if (!cell) return null;
  if (cell.source === "textLayer") {
    const isInSentence = /[a-z]{4}/.test(row.maskedText.slice(cell.start));
    return isInSentence ? null : lastAmount;
  }
  const isGroupedInteger = lastAmount?.fractionDigitCount === 0 && GROUPED_PATTERN.test(row.text);
  return isGroupedInteger ? lastAmount : restoreSeparator(row, cell, format);
}

/** Without any separator, both 1250 and 12.50 are kept. */
function restoreSeparator(row: Row & Tokens, cell: Cell, format: PriceFormat): TaggedAmount | null {
  const match = DAMAGED_PRICE_PATTERN.exec(maskSpans(row.foldedText, row.dates));
  if (!match) return null;
  const [, integerDigits = "", misseparatedDigits, separatedDigits] = match;
  const fractionDigits = misseparatedDigits ?? separatedDigits?.replace(/\D/, "") ?? "";
  const number = {
    ...getMatchSpan(match),
    value: Number(`${integerDigits}.${fractionDigits}`),
    fractionDigitCount: fractionDigits.length,
  };
  const lacksSeparator = fractionDigits === "" && integerDigits.length > 2;
  return {
    ...number,
    ...getHorizontalExtent(row, number),
    cell,
    isMonetary: false,
    isPerUnit: false,
    currencies: [],
    alternativeValues: [
      ...new Set([
        ...(lacksSeparator ? [number.value / 100] : []),
        ...listAlternativeValues(number, cell, format),
      ]),
    ],
  };
}
