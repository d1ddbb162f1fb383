import { getHorizontalExtent, type Row } from "../layout/row";
import { findNumbers, type PriceFormat, type PrintedNumber } from "./findNumbers";
import type { TaggedAmount } from "./taggedDocument";
import type { Tokens } from "./tokenizeText";

/** Integers with more digits and no grouping are codes. */
const MAX_UNGROUPED_DIGIT_COUNT = 6;

export function tagAmounts(row: Row & Tokens, format: PriceFormat): TaggedAmount[] {
  return findNumbers(row.maskedText, format).flatMap((number) => {
    const cell = row.cells.find(({ end }) => number.start < end);
    if (!cell) return [];
    return [
      {
        ...number,
        ...getHorizontalExtent(row, number),
        cell,
        isMonetary: isMonetary(number, row, format),
      },
    ];
  });
}

function isMonetary(
  number: PrintedNumber,
  { maskedText, currencySigns }: Tokens,
  format: PriceFormat,
): boolean {
  const { start, end, fractionDigitCount } = number;
  const isPartOfCode =
    /\d[.,/-]$|#$/.test(maskedText.slice(Math.max(0, start - 2), start)) ||
    /^[.,/-]\d/.test(maskedText.slice(end, end + 2));
  if (isPartOfCode) return false;
  if (fractionDigitCount >= 2)
    return fractionDigitCount === 2 || fractionDigitCount === format.fractionDigitCount;
  const digits = maskedText.slice(start, end);
  if (/^\d+$/.test(digits) && (digits.length > MAX_UNGROUPED_DIGIT_COUNT || /^0\d/.test(digits)))
    return false;
  const hasSign = currencySigns.some((sign) =>
    /^ ?$/.test(
      sign.end <= start
        ? maskedText.slice(sign.end, start)
        : maskedText.slice(end, sign.start) + (/^ ?\d/.test(maskedText.slice(sign.end)) ? "x" : ""),
    ),
  );
  return hasSign || format.fractionDigitCount === 0;
}
