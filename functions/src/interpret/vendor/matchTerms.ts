import { BUSINESS_TERMS } from "./genericWords";
import { type PhraseList, splitPhraseList } from "../../data/phraseList";
import { REGIONS } from "../../data/regions/regions";
import { VENDOR_TERMS_BY_LANGUAGE } from "../../data/vendors/languages";
import { PAYMENT_PROVIDERS } from "../../data/vendors/thirdParties";
import { TERM_KINDS, type TermKind } from "../../data/vendors/vendorTerms";
import { isOverlapping } from "../layout/row";
import { foldText } from "../text/foldText";
import { createFuzzyMatcher } from "../text/fuzzyMatcher";
import { countLetters, getLetterCoverage } from "../text/letterCoverage";
import { createPhraseMatcher, type PhraseMatch } from "../text/phraseMatcher";

export type MatchKind = TermKind | "business" | "paymentProvider" | "place";
export type TermMatch = PhraseMatch<MatchKind>;

/** Kinds that also count as part of a compound word, such as "Hauptstraße" or "Stadtbäckerei". */
const MIN_COMPOUND_PART_LENGTHS: Partial<Record<MatchKind, number>> = {
  street: 3,
  business: 5,
  boilerplate: 7,
  paymentProvider: 7,
};

/** Shorter terms are often one edit away from a name. */
const MIN_FUZZY_LENGTH = 7;

const ENTRIES = [
  ...Object.values(VENDOR_TERMS_BY_LANGUAGE).flatMap((terms) =>
    TERM_KINDS.flatMap((kind) => createEntries(terms[kind], kind)),
  ),
  ...BUSINESS_TERMS.map((term) => [term, "business"] as const),
  ...REGIONS.flatMap(({ places = "" }) => createEntries(places, "place")),
  ...createEntries(PAYMENT_PROVIDERS, "paymentProvider"),
];
const matchPhrases = createPhraseMatcher(ENTRIES);
const matchMisreadPhrases = createFuzzyMatcher(
  ENTRIES.filter(([phrase, kind]) => kind !== "place" && countLetters(phrase) >= MIN_FUZZY_LENGTH),
);

/** Finds the terms of all languages, since names and headers often mix them. */
export function matchTerms(text: string): TermMatch[] {
  return matchPhrases(foldText(text)).filter((term) => term.isWholeWord || isCompoundPart(term));
}

/** Also finds terms with one misread letter, which is slower. */
export function matchTermsApproximately(text: string): TermMatch[] {
  const terms = matchTerms(text);
  for (const match of matchMisreadPhrases(foldText(text))) {
    if (!terms.some((term) => isOverlapping(term, match))) terms.push(match);
  }
  return terms;
}

export function filterTerms(terms: TermMatch[], ...kinds: MatchKind[]): TermMatch[] {
  return terms.filter(({ values }) => values.some((kind) => kinds.includes(kind)));
}

export function hasTerm(terms: TermMatch[], ...kinds: MatchKind[]): boolean {
  return filterTerms(terms, ...kinds).length > 0;
}

/** Returns the fraction of the letters of `text` that terms of `kinds` cover. */
export function getTermCoverage(
  { text, terms }: { text: string; terms: TermMatch[] },
  ...kinds: MatchKind[]
): number {
  return getLetterCoverage(text, filterTerms(terms, ...kinds));
}

function isCompoundPart({ values, start, end }: TermMatch): boolean {
  return values.some((kind) => end - start >= (MIN_COMPOUND_PART_LENGTHS[kind] ?? Infinity));
}

function createEntries(phrases: PhraseList, kind: MatchKind): [string, MatchKind][] {
  return splitPhraseList(phrases).map((phrase) => [phrase, kind]);
}
