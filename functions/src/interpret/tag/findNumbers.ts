import type { PriceFormat } from "./priceFormat";
import { MAX_AMOUNT } from "../../../../contract/extraction";
import type { Span } from "../layout/row";
import { findMatches } from "../text/findMatches";
import { joinPatterns } from "../text/joinPatterns";
import { getMatchSpan } from "../text/spans";

export interface PrintedNumber extends Span {
  /** Signed, in major units. */
  value: number;
  fractionDigitCount: number;
}

/** The first alternative that matches at a position wins. */
const NUMBER_PATTERN = joinPatterns("g", [
  // 1,234.56 and 1,23,456.00
  /[1-9]\d{0,2}(?:,\d\d)*(?:,\d{3})+(?:\.\d{1,3}|,\d\d)?(?!\d)/,
  // 1.234,56 and 47.300
  /[1-9]\d{0,2}(?:\.\d{3})+(?:,\d{1,3}|\.\d\d)?(?!\d)/,
  // 1'234.56
  /[1-9]\d{0,2}(?:'\d{3})+(?:[.,]\d\d)?(?!\d)/,
  // 1 234,56
  /[1-9]\d{0,2}(?: \d{3})+,\d\d(?!\d)/,
  // 1 234.56 and 1 234 €, but not a quantity before a price: "Lamp 1 234.56"
  /(?<=^|\t|[:$€£] ?)[1-9]\d{0,2}(?: \d{3})+(?:\.\d\d(?!\d)|(?= ?€))/,
  /[1-9]\d{0,2}(?: \d{3})+\.\d\d(?= ?€)/,
  // 6€00, 7'50, 8·20, and 53 .27 with a space that OCR inserted
  /\d+(?:[€'·]| [.,] ?|[.,]\s[.,]?|[.,]{2})\d\d(?![.,]?\d)/,
  // ,12
  /(?<![a-z\d.,])[.,]\d\d(?![.,]?\d)/,
  /\d+(?:[.,]\d+)?/,
]);

/** The number of characters on each side of a number that can hold its sign. */
const SIGN_RANGE = 8;
const MINUS_BEFORE_PATTERN = joinPatterns("", [
  // -4.50, -$4.50 and -USD 4.50, but neither a hyphen nor a leader of dashes
  /(?<![\w:-])-(?:[a-z$€£]{1,3} ?| [$€£])?$/,
  // $-4.50
  /(?:[$€£]|\t[a-z]{2,3})-$/,
  // - 4.50 at the start of a cell
  /(?:^|\t)- $/,
]);
const MINUS_AFTER_PATTERN = /^(?: ?[€£])?-(?![\d-])/;

export function findNumbers(text: string, format: PriceFormat): PrintedNumber[] {
  return findMatches(text, NUMBER_PATTERN).flatMap((match) => {
    const span = getMatchSpan(match);
    const fractionDigitCount = countFractionDigits(match[0], format);
    const magnitude = Number(`${match[0].replace(/\D/g, "")}e-${fractionDigitCount}`);
    if (magnitude > MAX_AMOUNT) return [];
    const value = magnitude > 0 && isNegative(text, span) ? -magnitude : magnitude;
    return [{ ...span, value, fractionDigitCount }];
  });
}

/** Three digits after the last separator are a fraction only if that is the decimal separator. */
function countFractionDigits(numberText: string, format: PriceFormat): number {
  const [, integerPart = "", separator, lastDigits = ""] =
    /^(.*)([.,€'·])\s?(\d+)$/.exec(numberText) ?? [];
  if (lastDigits.length !== 3 || !/^[1-9]\d{0,2}(\D|$)/.test(integerPart)) return lastDigits.length;
  const earlierSeparator = /\D/.exec(integerPart)?.[0];
  const isDecimal = earlierSeparator
    ? separator !== earlierSeparator
    : separator === format.decimalSeparator || format.fractionDigitCount === 3;
  return isDecimal ? 3 : 0;
}

function isNegative(text: string, { start, end }: Span): boolean {
  const before = text.slice(Math.max(0, start - SIGN_RANGE), start);
  const after = text.slice(end, end + SIGN_RANGE);
  const isInParentheses =
    /(?:^|\t)\(\$?$/.test(before) && /^\)(?:$|\t)/.test(after) && text[end - 3] === ".";
  return MINUS_BEFORE_PATTERN.test(before) || MINUS_AFTER_PATTERN.test(after) || isInParentheses;
}
