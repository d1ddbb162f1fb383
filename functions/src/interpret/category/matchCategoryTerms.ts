import { BUILT_IN_CATEGORIES, type BuiltInCategory } from "../../../../contract/extraction";
import { CATEGORY_TERMS_BY_LANGUAGE } from "../../data/categories/languages";
import type { LanguageCode } from "../../data/languages/language";
import { splitPhraseList } from "../../data/phraseList";
import { foldText } from "../text/foldText";
import { createPhraseMatcher } from "../text/phraseMatcher";

const TERM_KINDS = ["businesses", "purchases"] as const;

export interface CategoryTerm {
  phrase: string;
  category: BuiltInCategory;
  kind: (typeof TERM_KINDS)[number];
  language: string;
}

/** Shorter purchase terms of one language are unrelated words in another: "pain", "pan", "vol". */
const MIN_FOREIGN_TERM_LENGTH = 6;

const matchPhrases = createPhraseMatcher<CategoryTerm>(
  Object.entries(CATEGORY_TERMS_BY_LANGUAGE).flatMap(([language, terms]) =>
    BUILT_IN_CATEGORIES.flatMap((category) =>
      TERM_KINDS.flatMap((kind) =>
        splitPhraseList(terms[category][kind]).map(
          (phrase) => [phrase, { phrase, category, kind, language }] as const,
        ),
      ),
    ),
  ),
);

/** Finds the terms in `text`. English terms and kinds of business count in every language. */
export function matchCategoryTerms(text: string, documentLanguage: LanguageCode): CategoryTerm[] {
  return matchPhrases(foldText(text)).flatMap(
    ({ values }) =>
      values.find(({ language }) => language === documentLanguage) ??
      values.find(
        ({ phrase, kind, language }) =>
          language === "en" || kind === "businesses" || phrase.length >= MIN_FOREIGN_TERM_LENGTH,
      ) ??
      [],
  );
}
