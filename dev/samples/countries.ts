export interface Country {
  localeTag: string;
  currency: string;
  /** False where tax is added at the till. */
  isTaxIncluded: boolean;
  labels: { date: string; subtotal: string; tax: string; total: string; footer: string };
}

export const COUNTRIES = {
  US: {
    localeTag: "en-US",
    currency: "USD",
    isTaxIncluded: false,
    labels: {
      date: "Date",
      subtotal: "Subtotal",
      tax: "Sales tax",
      total: "TOTAL",
      footer: "Thank you",
    },
  },
  GB: {
    localeTag: "en-GB",
    currency: "GBP",
    isTaxIncluded: true,
    labels: { date: "Date", subtotal: "Net", tax: "VAT", total: "TOTAL", footer: "Thank you" },
  },
  FR: {
    localeTag: "fr-FR",
    currency: "EUR",
    isTaxIncluded: true,
    labels: { date: "Date", subtotal: "Total HT", tax: "TVA", total: "TOTAL TTC", footer: "Merci" },
  },
  DE: {
    localeTag: "de-DE",
    currency: "EUR",
    isTaxIncluded: true,
    labels: { date: "Datum", subtotal: "Netto", tax: "MwSt", total: "SUMME", footer: "Danke" },
  },
  ES: {
    localeTag: "es-ES",
    currency: "EUR",
    isTaxIncluded: true,
    labels: { date: "Fecha", subtotal: "Base", tax: "IVA", total: "TOTAL", footer: "Gracias" },
  },
  PT: {
    localeTag: "pt-PT",
    currency: "EUR",
    isTaxIncluded: true,
    labels: { date: "Data", subtotal: "Base", tax: "IVA", total: "TOTAL", footer: "Obrigado" },
  },
  JP: {
    localeTag: "en-JP",
    currency: "JPY",
    isTaxIncluded: true,
    labels: { date: "Date", subtotal: "Net", tax: "Tax", total: "TOTAL", footer: "Thank you" },
  },
} satisfies Record<string, Country>;

export type CountryCode = keyof typeof COUNTRIES;
