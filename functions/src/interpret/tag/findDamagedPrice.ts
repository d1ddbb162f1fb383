import type { PriceFormat } from "./priceFormat";
import { listAlternativeValues } from "./tagAmounts";
import type { TaggedAmount } from "./taggedDocument";
import type { Tokens } from "./tokenizeText";
import { getHorizontalExtent, type Row } from "../layout/row";
import { getMatchSpan, maskSpans } from "../text/spans";

/** Digits at the end of a row with a misread or missing separator: 12:50, 12 50, 12.5, 1250. */
const DAMAGED_PRICE_PATTERN =
  /(?<![\d.,:/#-])(\d{1,6})(?:[ :;-](\d\d)|[.,](\d[., ]?\d?)\d?)?[^\d%]{0,2}$/;

/** Guesses a price on a row that should have one. Without a separator both scales are kept. */
export function findDamagedPrice(row: Row & Tokens, format: PriceFormat): TaggedAmount | null {
  const match = DAMAGED_PRICE_PATTERN.exec(maskSpans(row.foldedText, row.dates));
  const cell = row.cells.at(-1);
  if (!match || !cell) return null;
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
