import { type Decimal, formatDecimal } from "@/contract/decimal";
import { decodeUnitPrice, type StoredUnitPrice } from "@/src/domain/lineItem";
import type { RegionalFormat } from "@/src/domain/locale";
import { convertToMajorUnits, getRegionCurrency } from "@/src/domain/money";

/** Currencies whose symbol no other currency shares. */
const UNIQUE_SYMBOL_CURRENCIES = ["EUR", "GBP", "BRL", "INR"];

export function createNumberFormats({ localeTag, region }: RegionalFormat) {
  const symbolCurrencies = [...UNIQUE_SYMBOL_CURRENCIES, getRegionCurrency(region)];
  // Constructing a formatter is slow on Hermes.
  const formatters = new Map<string, Intl.NumberFormat>();

  function formatNumber(value: number, options: Intl.NumberFormatOptions = {}): string {
    const key = JSON.stringify(options);
    const formatter = formatters.get(key) ?? new Intl.NumberFormat(localeTag, options);
    formatters.set(key, formatter);
    return formatter.format(value);
  }

  /** Shows exactly `value.scale` fraction digits. */
  function formatFixedPoint(value: Decimal, options?: Intl.NumberFormatOptions): string {
    return formatNumber(Number(formatDecimal(value)), {
      ...options,
      minimumFractionDigits: value.scale,
      maximumFractionDigits: value.scale,
    });
  }

  function formatMajorUnits(value: Decimal, currency: string): string {
    return formatFixedPoint(value, {
      style: "currency",
      currency,
      currencyDisplay: symbolCurrencies.includes(currency) ? "symbol" : "code",
    });
  }

  return {
    formatNumber,
    formatFixedPoint,

    formatMoney: (minorUnits: number, currency: string) =>
      formatMajorUnits(convertToMajorUnits(minorUnits, currency), currency),

    formatUnitPrice: (price: StoredUnitPrice, currency: string) =>
      formatMajorUnits(decodeUnitPrice(price, currency), currency),

    /** Formats stored decimal text, such as a quantity or a tax rate. */
    formatDecimalText: (text: string) => formatNumber(Number(text), { maximumFractionDigits: 6 }),
  };
}
