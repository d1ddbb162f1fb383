import type { Invoice } from "@/src/domain/invoices/invoice";
import { decodeUnitPrice, type StoredUnitPrice } from "@/src/domain/lineItem";
import { convertToMajorUnits } from "@/src/domain/money";
import { createLocalizer } from "@/src/i18n/localizer";

export type InvoiceLocalizer = ReturnType<typeof createInvoiceLocalizer>;

/**
 * Formats for a reader in any country: money has its ISO code, as "$" names many currencies, and a
 * date has its month's name, as "03/04" has two readings.
 */
export function createInvoiceLocalizer({
  language,
  regionalFormat,
  currency,
  isProForma,
}: Invoice) {
  const { t, formatDay, formatFixedPoint, formatDecimalText } = createLocalizer(
    language,
    regionalFormat,
  );

  return {
    t,
    title: t(isProForma ? "invoiceDocument.proFormaTitle" : "invoiceDocument.title"),
    formatDecimalText,
    formatDay: (day: string) => formatDay(day, "longDay"),
    formatMoney: (minorUnits: number) =>
      formatFixedPoint(convertToMajorUnits(minorUnits, currency), {
        style: "currency",
        currency,
        currencyDisplay: "code",
      }),
    /** These two omit the currency, which the column heading states. */
    formatAmount: (minorUnits: number) =>
      formatFixedPoint(convertToMajorUnits(minorUnits, currency)),
    formatUnitPrice: (price: StoredUnitPrice) => formatFixedPoint(decodeUnitPrice(price, currency)),
  };
}
