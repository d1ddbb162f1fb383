import { type Decimal, formatDecimal } from "@/contract/decimal";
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
  const { t, formatDay, formatNumber, formatDecimalText } = createLocalizer(
    language,
    regionalFormat,
  );

  function formatExact(value: Decimal, options?: Intl.NumberFormatOptions): string {
    return formatNumber(Number(formatDecimal(value)), {
      ...options,
      minimumFractionDigits: value.scale,
      maximumFractionDigits: value.scale,
    });
  }

  return {
    t,
    title: t(isProForma ? "invoiceDocument.proFormaTitle" : "invoiceDocument.title"),
    formatDecimalText,
    formatDay: (day: string) => formatDay(day, "longDay"),
    formatMoney: (minorUnits: number) =>
      formatExact(convertToMajorUnits(minorUnits, currency), {
        style: "currency",
        currency,
        currencyDisplay: "code",
      }),
    /** These two omit the currency, which the column heading states. */
    formatAmount: (minorUnits: number) => formatExact(convertToMajorUnits(minorUnits, currency)),
    formatUnitPrice: (price: StoredUnitPrice) => formatExact(decodeUnitPrice(price, currency)),
  };
}
