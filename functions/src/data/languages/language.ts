import type { PhraseList } from "../phraseList";

export type LanguageCode = "en" | "de" | "fr" | "es" | "pt" | "it" | "nl";

/** The meaning of a printed phrase. `amountRoles.ts` combines keywords into the role of a label. */
export type Keyword =
  | "total"
  /** A phrase that names the last of several totals. */
  | "grandTotal"
  /** What remains to be paid, which is zero after payment. */
  | "due"
  /** A word that heads a column as often as it names the total. */
  | "amount"
  | "subtotal"
  | "net"
  | "gross"
  | "tax"
  /** A tax of a city or on lodging: part of US sales tax, but outside VAT. */
  | "localTax"
  /** Tax that is printed for information and is not part of the invoice's arithmetic. */
  | "taxEstimate"
  | "withholding"
  | "including"
  | "excluding"
  | "tip"
  | "suggestion"
  | "fee"
  | "discount"
  | "rounding"
  | "cash"
  | "card"
  | "paid"
  | "change"
  | "count"
  | "unitPrice"
  /** A figure from outside this purchase: loyalty points, an account balance, a conversion. */
  | "otherFigure"
  | "invoice"
  | "creditNote"
  | "date"
  | "issueDate"
  /** A deadline or an expiry. */
  | "dueDate"
  /** The date of an order, a delivery, an arrival or the start of a period. */
  | "startDate"
  | "endDate"
  /** A frequent phrase without a role. It votes on the language and masks keywords inside it. */
  | "neutral";

export interface Language {
  code: LanguageCode;
  keywords: Record<Keyword, PhraseList>;
  /** The spellings of each month, from January to December. */
  months: PhraseList[];
}
