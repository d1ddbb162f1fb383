import type { KeywordMatch } from "./findKeywords";
import type { LanguageCode } from "../../data/languages/language";
import { LANGUAGES } from "../../data/languages/languages";

/** Each language's votes as a fraction of the leading language's votes. */
export type LanguageShares = Map<LanguageCode, number>;

export function voteOnLanguage(matches: KeywordMatch[]): LanguageShares {
  // The matches of one phrase share their `values` array, so each distinct phrase votes once.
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
