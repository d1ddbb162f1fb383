import { findCurrencySigns } from "./findCurrencySigns";
import { findDates } from "./findDates";
import type { TaggedCurrencySign, TaggedDate, TaggedRate } from "./taggedDocument";
import type { Span } from "../layout/row";
import { findMatches } from "../text/findMatches";
import { foldText } from "../text/foldText";
import { joinPatterns } from "../text/joinPatterns";
import { getMatchSpan, maskSpans } from "../text/spans";

/** The tags that do not depend on the rest of the document. */
export interface Tokens {
  /** The text in lower case without accents. Spans apply to both. */
  foldedText: string;
  /** `foldedText` with its dates, times and rates masked. */
  maskedText: string;
  /** False where the text holds only numbers, signs and short codes. */
  hasWords: boolean;
  dates: TaggedDate[];
  times: Span[];
  rates: TaggedRate[];
  currencySigns: TaggedCurrencySign[];
}

const TIME_PATTERN =
  /(?<!\d)(?:[01]?\d|2[0-3])(?:: ?|h)[0-5]\d(?:: ?[0-5]\d)?(?![.,]?\d)(?: ?[ap]m)?/g;
const RATE_PATTERN = /(?<!\d[.,]?)(\d\d?(?:[.,] ?\d{1,5})?)[ )]?%/g;
const MISREAD_ZERO_PATTERN = joinPatterns("g", [
  // 55,OO
  /(?<=\d[.,/]?o?)o(?=o?(?:[^a-z]|$))/,
  // O.50
  /(?<![a-z])o(?=[.,/]?\d)/,
  // RMO.50, but not No.50
  /(?<![a-z]{3}|n)o(?=[.,]\d\d$)/,
]);
const MISREAD_ONE_PATTERN = /(?<=\d[.,/]?)[il](?=[.,/]?\d)/g;

export function tokenizeText(text: string): Tokens {
  const foldedText = foldText(text);
  const digitText = foldedText.replace(MISREAD_ZERO_PATTERN, "0").replace(MISREAD_ONE_PATTERN, "1");
  const dates = findDates(digitText);
  const textWithoutDates = maskSpans(digitText, dates);
  const times = findMatches(textWithoutDates, TIME_PATTERN).map(getMatchSpan);
  const rates = findMatches(textWithoutDates, RATE_PATTERN).map((match) => ({
    ...getMatchSpan(match),
    percent: Number(match[1]?.replace(/[.,] ?/, ".")),
  }));
  const maskedText = maskSpans(textWithoutDates, [...times, ...rates]);
  const currencySigns = findCurrencySigns(maskedText);
  const hasWords = /[a-z]{3}/.test(maskSpans(maskedText, currencySigns));
  return { foldedText, maskedText, hasWords, dates, times, rates, currencySigns };
}
