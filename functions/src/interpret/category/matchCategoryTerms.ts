import { BUILT_IN_CATEGORIES, type BuiltInCategory } from "../../../../contract/extraction";
import { CATEGORY_TERMS_BY_LANGUAGE } from "../../data/categories/languages";
import type { LanguageCode } from "../../data/languages/language";
import { splitPhraseList } from "../../data/phraseList";
import { foldText } from "../text/foldText";
import { createPhraseMatcher, type PhraseMatch } from "../text/phraseMatcher";

const TERM_KINDS = ["businesses", "purchases"] as const;

export interface CategoryTerm {
  phrase: string;
  category: BuiltInCategory;
  kind: (typeof TERM_KINDS)[number];
  language: string;
}

/** Shorter purchase terms of one language are unrelated words in another: "pain", "pan", "vol". */
const MIN_FOREIGN_TERM_LENGTH = 6;

/** Shorter purchase terms start or end unrelated words by chance: "table" in "portable". */
const MIN_COMPOUND_PART_LENGTH = 6;

const TERMS: CategoryTerm[] = Object.entries(CATEGORY_TERMS_BY_LANGUAGE).flatMap(
  ([language, terms]) =>
    BUILT_IN_CATEGORIES.flatMap((category) =>
      TERM_KINDS.flatMap((kind) =>
        splitPhraseList(terms[category][kind]).map((phrase) => ({
          phrase,
          category,
          kind,
          language,
        })),
      ),
    ),
);

const matchPhrases = createPhraseMatcher(
  TERMS.flatMap((term) => [[term.phrase, term] as const, [`${term.phrase}s`, term] as const]),
);

/** Finds the terms in `text`, also in the plural and as parts of compound words. */
export function matchCategoryTerms(text: string, documentLanguage: LanguageCode): CategoryTerm[] {
  return matchPhrases(foldText(text))
    .filter((match) => match.isWholeWord || isCompoundPart(match))
    .flatMap(
      ({ values }) =>
        values.find(({ language }) => language === documentLanguage) ??
        values.find(isInternational) ??
        [],
    );
}

function isCompoundPart({ start, end, values }: PhraseMatch<CategoryTerm>): boolean {
  return (
    end - start >= MIN_COMPOUND_PART_LENGTH || values.some(({ kind }) => kind === "businesses")
  );
}

function isInternational({ phrase, kind, language }: CategoryTerm): boolean {
  return language === "en" || kind === "businesses" || phrase.length >= MIN_FOREIGN_TERM_LENGTH;
}
