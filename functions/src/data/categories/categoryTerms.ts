import type { BuiltInCategory } from "../../../../contract/extraction";
import type { PhraseList } from "../phraseList";

export type CategoryTerms = Record<
  BuiltInCategory,
  {
    /** Kinds of business, as they appear in a vendor's name: "bakery", "hotel". */
    businesses: PhraseList;
    /** What such a business sells, and the vocabulary of its receipts: "croissant", "check in". */
    purchases: PhraseList;
  }
>;
