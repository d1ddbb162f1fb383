import { findCurrencySigns } from "./findCurrencySigns";
import { findDates } from "./findDates";
import { restoreDigits } from "./restoreDigits";
import type { TaggedCurrencySign, TaggedDate, TaggedRate } from "./taggedDocument";
import type { Span } from "../layout/row";
import { findMatches } from "../text/findMatches";
import { foldText } from "../text/foldText";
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

export function tokenizeText(text: string): Tokens {
  const foldedText = foldText(text);
  const digitText = restoreDigits(foldedText);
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
