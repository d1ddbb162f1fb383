import { MAX_AMOUNT } from "../../../../contract/extraction";
import type { Span } from "../layout/row";
import { getMatchSpan } from "../text/spans";
import type { PriceFormat } from "./priceFormat";

export interface PrintedNumber extends Span {
  /** Signed, in major units. */
  value: number;
  fractionDigitCount: number;
}

const NUMBER_PATTERN = new RegExp(
  [
    // 1,234.56  1.234,56  1'234.56  1,23,456.00  60.900
    /[1-9]\d{0,2}(?:(?:,\d\d)*(?:,\d{3})+(?:\.\d{1,3})?|(?:\.\d{3})+(?:,\d{1,3}|\.\d\d)?|(?:'\d{3})+(?:[.,]\d\d)?)(?!\d)/,
    // 1 234,56
    /[1-9]\d{0,2}(?: \d{3})+,\d\d(?!\d)/,
    // 8€00, and 80 .91 with a space that OCR inserted
    /\d+(?:€|\s[.,]\s?|[.,]\s[.,]?|[.,]{2})\d\d(?![.,]?\d)/,
    // ,12
    /(?<![a-z\d.,])[.,]\d\d(?![.,]?\d)/,
    /\d+(?:[.,]\d+)?/,
  ]
    .map(({ source }) => source)
    .join("|"),
  "g",
);

const MINUS_BEFORE_PATTERN = /(?<![\w-])-(?: ?(?:[$€£]|r\$|rm) ?)?$|(?:[$€£]|rm|^|\t) ?- ?$/;
const MINUS_AFTER_PATTERN = /^(?: ?[€£])?-(?![\d-])/;

export function findNumbers(text: string, format: PriceFormat): PrintedNumber[] {
  return [...text.matchAll(NUMBER_PATTERN)].flatMap((match) => {
    const span = getMatchSpan(match);
    const fractionDigitCount = countFractionDigits(match[0], format);
    const magnitude = Number(`${match[0].replace(/\D/g, "")}e-${fractionDigitCount}`);
    if (magnitude > MAX_AMOUNT) return [];
    const value = magnitude > 0 && hasMinusSign(text, span) ? -magnitude : magnitude;
    return [{ ...span, value, fractionDigitCount }];
  });
}

function countFractionDigits(numberText: string, format: PriceFormat): number {
  const [, integerPart = "", separator, lastDigits = ""] =
    /^(.*)([.,€]) ?(\d+)$/.exec(numberText) ?? [];
  if (lastDigits.length !== 3 || !/^[1-9]\d{0,2}(\D|$)/.test(integerPart)) return lastDigits.length;
  const earlierSeparator = /\D/.exec(integerPart)?.[0];
  const isDecimal = earlierSeparator
    ? separator !== earlierSeparator
    : separator === format.decimalSeparator || format.fractionDigitCount === 3;
  return isDecimal ? 3 : 0;
}

function hasMinusSign(text: string, { start, end }: Span): boolean {
  return (
    text.includes("-") &&
    (MINUS_BEFORE_PATTERN.test(text.slice(0, start)) || MINUS_AFTER_PATTERN.test(text.slice(end)))
  );
}
