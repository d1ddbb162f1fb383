import type { Keyword, LanguageCode } from "../../data/languages/language";
import { LANGUAGES } from "../../data/languages/languages";
import { splitPhraseList } from "../../data/phraseList";
import { createPhraseMatcher, type PhraseMatch } from "../text/phraseMatcher";
import type { TaggedKeyword } from "./taggedDocument";

export type KeywordMatch = PhraseMatch<{ keyword: Keyword; language: LanguageCode }>;

/** Each language's votes as a fraction of the leading language's votes. */
export type LanguageShares = Map<LanguageCode, number>;

/** Shorter keywords of one language are ordinary words or abbreviations in another: "bar". */
const MIN_FOREIGN_KEYWORD_LENGTH = 6;
const MIN_LANGUAGE_SHARE = 0.4;

/** Finds the phrases of all languages, since the document's language is voted on from them. */
export const matchKeywords = createPhraseMatcher(
  LANGUAGES.flatMap(({ code, keywords }) =>
    (Object.keys(keywords) as Keyword[]).flatMap((keyword) =>
      splitPhraseList(keywords[keyword]).map(
        (phrase) => [phrase, { keyword, language: code }] as const,
      ),
    ),
  ),
);

export function voteOnLanguage(matches: KeywordMatch[]): LanguageShares {
  // A phrase's `values` array is shared by its matches, so each distinct phrase votes once.
  const phrases = [
    ...new Set(matches.filter(({ isWholeWord }) => isWholeWord).map(({ values }) => values)),
  ];
  const votes = LANGUAGES.map(({ code }) => ({
    code,
    count: 1 + phrases.filter((values) => values.some(({ language }) => language === code)).length,
  }));
  const maxCount = Math.max(...votes.map(({ count }) => count));
  return new Map(votes.map(({ code, count }) => [code, count / maxCount]));
}

/** Keeps the matches that fit the document's languages. English labels appear in every country. */
export function selectKeywords(
  matches: KeywordMatch[],
  languageShares: LanguageShares,
): TaggedKeyword[] {
  const getShare = (language: LanguageCode) => languageShares.get(language) ?? 0;
  return matches.flatMap(({ values, start, end }) => {
    const meaning = values
      .toSorted((first, second) => getShare(second.language) - getShare(first.language))
      .find(
        ({ language }) =>
          language === "en" ||
          getShare(language) >= MIN_LANGUAGE_SHARE ||
          end - start >= MIN_FOREIGN_KEYWORD_LENGTH,
      );
    return meaning && meaning.keyword !== "neutral"
      ? [{ keyword: meaning.keyword, start, end }]
      : [];
  });
}
