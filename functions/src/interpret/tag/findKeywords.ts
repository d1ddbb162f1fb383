import type { TaggedKeyword } from "./taggedDocument";
import type { LanguageShares } from "./voteOnLanguage";
import type { Keyword, LanguageCode } from "../../data/languages/language";
import { LANGUAGES } from "../../data/languages/languages";
import { splitPhraseList } from "../../data/phraseList";
import { isOverlapping } from "../layout/row";
import { createFuzzyMatcher } from "../text/fuzzyMatcher";
import { createPhraseMatcher, type PhraseMatch } from "../text/phraseMatcher";
import { maskSpans } from "../text/spans";

export type KeywordMatch = PhraseMatch<{ keyword: Keyword; language: LanguageCode }>;

/** Shorter keywords of one language are ordinary words or abbreviations in another: "bar". */
const MIN_FOREIGN_KEYWORD_LENGTH = 6;
const MIN_LANGUAGE_SHARE = 0.5;

/** Only the label of a price is searched for misread letters. */
const PRICE_PATTERN = /\d[.,] ?\d\d/;
/** The keywords that are recognized with one misread letter, and the length that this needs. */
const MIN_FUZZY_LENGTHS: Partial<Record<Keyword, number>> = {
  total: 5,
  change: 6,
  subtotal: 7,
  grandTotal: 8,
  due: 7,
  tax: 8,
  including: 8,
  excluding: 8,
  discount: 8,
  rounding: 8,
  cash: 7,
};

const ENTRIES = LANGUAGES.flatMap(({ code, keywords }) =>
  (Object.keys(keywords) as Keyword[]).flatMap((keyword) =>
    splitPhraseList(keywords[keyword]).map(
      (phrase) => [phrase, { keyword, language: code }] as const,
    ),
  ),
);
const matchExactly = createPhraseMatcher(ENTRIES);
const matchFuzzily = createFuzzyMatcher(
  ENTRIES.filter(
    ([phrase, { keyword }]) => phrase.length >= (MIN_FUZZY_LENGTHS[keyword] ?? Infinity),
  ),
);

const matchTaxFuzzily = createFuzzyMatcher(ENTRIES.filter(([, { keyword }]) => keyword === "tax"));

/** Finds the phrases of all languages, since the document's language is voted on from them. */
export function matchKeywords(foldedText: string): KeywordMatch[] {
  let matches = matchExactly(foldedText);
  if (!PRICE_PATTERN.test(foldedText)) return matches;

  for (const fuzzyMatch of matchFuzzily(foldedText)) {
    // "suh total" replaces "total", but not "tax total", whose letters are all matched.
    const unmatchedText = maskSpans(foldedText, matches).slice(fuzzyMatch.start, fuzzyMatch.end);
    if (/[a-z]{2}/.test(unmatchedText)) {
      matches = [...matches.filter((match) => !isOverlapping(match, fuzzyMatch)), fuzzyMatch];
    }
  }
  return matches.sort((first, second) => first.start - second.start);
}

/** Tax labels are too short to accept with a misread letter, unless a sum confirms the tax. */
export function resemblesTaxLabel(foldedText: string): boolean {
  return matchTaxFuzzily(foldedText).some(({ start, end }) => end - start >= 3);
}

/** Keeps the matches that fit the document's languages. English labels appear in every country. */
export function selectKeywords(
  matches: KeywordMatch[],
  languageShares: LanguageShares,
): TaggedKeyword[] {
  const getShare = (language: LanguageCode) => languageShares.get(language) ?? 0;
  return matches.flatMap(({ values, start, end }) => {
    const isLong = end - start >= MIN_FOREIGN_KEYWORD_LENGTH;
    const meaning = values
      .toSorted((first, second) => getShare(second.language) - getShare(first.language))
      .find(
        ({ language }) => isLong || language === "en" || getShare(language) >= MIN_LANGUAGE_SHARE,
      );
    return meaning && meaning.keyword !== "neutral" ? { keyword: meaning.keyword, start, end } : [];
  });
}
