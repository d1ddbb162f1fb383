import { CATEGORY_TERMS_BY_LANGUAGE } from "../../data/categories/languages";
import { type PhraseList, splitPhraseList } from "../../data/phraseList";
import { REGIONS } from "../../data/regions/regions";
import { VENDOR_TERMS_BY_LANGUAGE } from "../../data/vendors/languages";
import { PAYMENT_PROVIDERS } from "../../data/vendors/thirdParties";
import { TERM_KINDS, type TermKind } from "../../data/vendors/vendorTerms";
import { foldText } from "../text/foldText";
import { createPhraseMatcher, type PhraseMatch } from "../text/phraseMatcher";

export type MatchKind = TermKind | "business" | "paymentProvider" | "place";
export type TermMatch = PhraseMatch<MatchKind>;

/** Kinds that also count as part of a compound word, such as "Hauptstraße" or "Stadtbäckerei". */
const COMPOUND_KINDS: MatchKind[] = ["street", "business", "boilerplate"];

const matchPhrases = createPhraseMatcher([
  ...Object.values(VENDOR_TERMS_BY_LANGUAGE).flatMap((terms) =>
    TERM_KINDS.flatMap((kind) => createEntries(terms[kind], kind)),
  ),
  ...Object.values(CATEGORY_TERMS_BY_LANGUAGE)
    .flatMap((terms) => Object.values(terms))
    .flatMap(({ businesses }) => createEntries(businesses, "business")),
  ...REGIONS.flatMap(({ places = "" }) => createEntries(places, "place")),
  ...createEntries(PAYMENT_PROVIDERS, "paymentProvider"),
]);

/** Finds the terms of all languages, since names and headers often mix them. */
export function matchTerms(text: string): TermMatch[] {
  return matchPhrases(foldText(text)).filter(
    ({ isWholeWord, values }) =>
      isWholeWord || values.some((kind) => COMPOUND_KINDS.includes(kind)),
  );
}

export function filterTerms(terms: TermMatch[], ...kinds: MatchKind[]): TermMatch[] {
  return terms.filter(({ values }) => values.some((kind) => kinds.includes(kind)));
}

export function hasTerm(terms: TermMatch[], ...kinds: MatchKind[]): boolean {
  return filterTerms(terms, ...kinds).length > 0;
}

/** Returns the fraction of the letters of `text` that `terms` cover. */
export function getCoverage(text: string, terms: TermMatch[]): number {
  const coveredText = terms.map(({ start, end }) => text.slice(start, end)).join("");
  return countLetters(coveredText) / Math.max(1, countLetters(text));
}

export function countLetters(text: string): number {
  return text.replace(/\P{L}/gu, "").length;
}

function createEntries(phrases: PhraseList, kind: MatchKind): [string, MatchKind][] {
  return splitPhraseList(phrases).map((phrase) => [phrase, kind]);
}
