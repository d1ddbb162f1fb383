import type { ExtractedLineItem } from "../../../../contract/extraction";

export type StructuredSource =
  | "facturX"
  | "ubl"
  | "portugalAt"
  | "germanyTse"
  | "austriaRksv"
  | "spainVerifactu"
  | "ticketBai"
  | "brazilNfce"
  | "mexicoCfdi"
  | "swissQrBill"
  | "epcPayment";

/** What one embedded XML file or QR code states. Amounts are major units, negative for refunds. */
export interface StructuredFacts {
  source: StructuredSource;
  vendor?: string;
  /** `YYYY-MM-DD`. */
  date?: string;
  /** `YYYY-MM`, where the source has no day. */
  month?: string;
  /** ISO 4217 code. */
  currency?: string;
  /** ISO 3166-1 alpha-2 code of the seller. */
  country?: string;
  /** Net of tax. */
  subtotal?: number;
  tax?: number;
  /** `tax` and `subtotal` were computed from rates, so the printed values may be a cent off. */
  isTaxDerived?: boolean;
  total?: number;
  lineItems?: ExtractedLineItem[];
}
