import type { PhraseList } from "../phraseList";

export const TERM_KINDS = [
  /** Directly precedes the vendor's name: "welcome to", "sold by". */
  "introduction",
  /** Heads the vendor's block, when it is a whole line or ends in a colon: "from". */
  "sellerLabel",
  /** Heads the customer's block: "bill to". */
  "customerLabel",
  /** Names the document or one of its fields: "tax invoice", "cashier". */
  "boilerplate",
  /** Occurs in slogans and sentences, and rarely in names: "your", "please". */
  "prose",
  "street",
  /** Names a building that houses many businesses: "airport", "shopping centre". */
  "venue",
  /** Labels a phone number, a tax number or a company registration. */
  "contact",
  /** Occurs in the legal notice about the issuing company: "registered office". */
  "imprint",
  /** Describes a business without naming it or implying a category: "trading", "shop". */
  "descriptor",
] as const;
export type TermKind = (typeof TERM_KINDS)[number];

export interface VendorTerms extends Record<TermKind, PhraseList> {
  /** Words that stay in lower case inside a name, and that no name ends with. */
  particles: PhraseList;
  /** Words of business names whose accents are lost in upper case or on a receipt printer. */
  accentedWords: PhraseList;
}
