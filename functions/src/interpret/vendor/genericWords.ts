import { createNameKey } from "./nameKey";
import { CATEGORY_TERMS_BY_LANGUAGE } from "../../data/categories/languages";
import { splitPhraseList } from "../../data/phraseList";
import { VENDOR_TERMS_BY_LANGUAGE } from "../../data/vendors/languages";

/** Kinds of business in every language: "bakery", "hôtel". */
export const BUSINESS_TERMS = Object.values(CATEGORY_TERMS_BY_LANGUAGE)
  .flatMap((termsByCategory) => Object.values(termsByCategory))
  .flatMap(({ businesses }) => splitPhraseList(businesses));

/** The keys of the words that many businesses have in their names. */
export const GENERIC_KEYS = new Set(
  [
    ...BUSINESS_TERMS,
    ...Object.values(VENDOR_TERMS_BY_LANGUAGE).flatMap(({ descriptor }) =>
      splitPhraseList(descriptor),
    ),
  ].map(createNameKey),
);
