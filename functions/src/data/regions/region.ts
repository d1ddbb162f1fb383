import type { LanguageCode } from "../languages/language";
import type { PhraseList } from "../phraseList";

export type DateOrder = "dayFirst" | "monthFirst" | "yearFirst";

export const DEFAULT_DATE_ORDERS = { dayFirst: 0.98, monthFirst: 0.015, yearFirst: 0.005 };

/** How a country's documents are recognized, and the conventions that they follow. */
export interface Region {
  /** ISO 3166-1 alpha-2. */
  code: string;
  /** Log-odds that a document comes from here before any clue is seen; 0 when omitted. */
  prior?: number;
  languages: LanguageCode[];
  /** Probability of each order in a numeric date; `DEFAULT_DATE_ORDERS` when omitted. */
  dateOrders?: Record<DateOrder, number>;
  /** Omitted where both separators are common or prices have no fraction. */
  decimalSeparator?: "." | ",";
  /** True where prices are printed without a fraction, whatever ISO 4217 allows. */
  hasIntegerPrices?: boolean;
  /** Current and recent VAT or sales tax rates, in percent. */
  taxRates?: number[];
  callingCode?: number;
  /** The top-level domain, where it is not `code` in lower case. */
  domain?: string;
  /** Names of tax numbers, legal forms and payment systems that no other country prints. */
  terms?: PhraseList;
  /** Places and other words that a foreign document may also mention. */
  places?: PhraseList;
  /** Formats that identify the country. Patterns match folded text. */
  uniquePatterns?: RegExp[];
  /** Formats that a few countries share, such as five-digit postcodes. */
  sharedPatterns?: RegExp[];
}
