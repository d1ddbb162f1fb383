import type { PriceFormat } from "./priceFormat";
import type { RankedRegion } from "./rankRegions";
import type { Tokens } from "./tokenizeText";
import type { AmountRole } from "../../data/amountRoles";
import type { Keyword, LanguageCode } from "../../data/languages/language";
import type { DateOrder } from "../../data/regions/region";
import type { Cell, Row, Span } from "../layout/row";

export interface TaggedDocument {
  rows: TaggedRow[];
  language: LanguageCode;
  /** ISO 3166-1 alpha-2 code of the most probable country; null when nothing indicates one. */
  country: string | null;
  /** Every region, the most probable first. */
  regions: RankedRegion[];
  priceFormat: PriceFormat;
}

export interface TaggedRow extends Row, Tokens {
  keywords: TaggedKeyword[];
  /** What the row's keywords name, such as the total or the change; null on most item rows. */
  role: AmountRole | null;
  /** True where a priced row without a role has a word that is one letter off a tax label. */
  resemblesTax: boolean;
  /** Every number outside dates, times and rates, from left to right. */
  amounts: TaggedAmount[];
  /** The monetary `amounts`, or a guess at a misread price after a label that needs one. */
  prices: TaggedAmount[];
  /** The dates in the other readings of each cell. Their spans are approximate. */
  alternativeDates: TaggedDate[];
}

export interface TaggedKeyword extends Span {
  keyword: Keyword;
}

export interface TaggedAmount extends Span {
  /** Signed, in major units. */
  value: number;
  fractionDigitCount: number;
  /** True when it is formatted as this document's prices are; false for counts and codes. */
  isMonetary: boolean;
  /** True before a unit, as in "7,50 €/kg". */
  isPerUnit: boolean;
  /** What the adjacent currency sign can stand for; empty without one. */
  currencies: string[];
  /** Other values that the same characters may have, such as those of a second reading. */
  alternativeValues: number[];
  cell: Cell;
  /** Horizontal extent, interpolated within the cell. */
  left: number;
  right: number;
}

export interface TaggedRate extends Span {
  percent: number;
}

export interface TaggedCurrencySign extends Span {
  /** The ISO 4217 codes that the sign can stand for, the most common first. */
  currencies: string[];
  /** True for an ISO 4217 code or a name, which OCR noise does not produce as it does a symbol. */
  isCode: boolean;
}

/** A "loose" format often matches codes too. A "repaired" date is invalid as it was read. */
export type DateQuality = "strict" | "loose" | "repaired";

export interface TaggedDate extends Span {
  /** Every valid interpretation as YYYY-MM-DD: `04/11/2026` has two. */
  readings: { date: string; order: DateOrder }[];
  /** True where a month name or a leading full year settles the order in any country. */
  hasFixedOrder: boolean;
  quality: DateQuality;
}
