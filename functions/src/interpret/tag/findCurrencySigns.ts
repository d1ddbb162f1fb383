import type { TaggedCurrencySign } from "./taggedDocument";
import { CURRENCIES_BY_SIGN, PRINTED_CURRENCY_CODES } from "../../data/currencySigns";
import { splitPhraseList } from "../../data/phraseList";
import { findMatches } from "../text/findMatches";
import { getMatchSpan } from "../text/spans";

const CURRENCIES_BY_TEXT = new Map([
  ...Object.entries(CURRENCIES_BY_SIGN),
  ...splitPhraseList(PRINTED_CURRENCY_CODES).map((code): [string, string[]] => [
    code.toLowerCase(),
    [code],
  ]),
]);

const SIGN_PATTERN = new RegExp(
  [...CURRENCIES_BY_TEXT.keys()]
    .sort((first, second) => second.length - first.length)
    .map((sign) =>
      sign
        .replaceAll("$", "\\$")
        .replace(/^[a-z]/, "(?<![a-z])$&")
        .replace(/[a-z]$/, "$&(?![a-z])"),
    )
    .join("|"),
  "g",
);

/** Two letters are a currency only beside a price or in parentheses: "Fr. 12.50", "(RM)". */
const ABBREVIATION_PATTERN = /^[a-z][a-z/]$/;
const PRICE_AFTER_PATTERN = /^(?:[.:]?\s*-?\d+[.,]\d\d|\))/;
const PRICE_BEFORE_PATTERN = /\d[.,]\d\d $/;

export function findCurrencySigns(text: string): TaggedCurrencySign[] {
  return findMatches(text, SIGN_PATTERN).flatMap((match) => {
    const span = getMatchSpan(match);
    const isCurrency =
      !ABBREVIATION_PATTERN.test(match[0]) ||
      PRICE_AFTER_PATTERN.test(text.slice(span.end)) ||
      PRICE_BEFORE_PATTERN.test(text.slice(0, span.start));
    return isCurrency
      ? [
          {
            ...span,
            currencies: CURRENCIES_BY_TEXT.get(match[0]) ?? [],
            isCode: match[0].length >= 3,
          },
        ]
      : [];
  });
}
