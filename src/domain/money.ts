import countryToCurrency from "country-to-currency";

import { getCurrencyExponent, isCurrencyCode } from "@/contract/currency";
import { createDecimal, type Decimal, roundDecimal } from "@/contract/decimal";

import { compareText } from "./text";

export interface Money {
  /** In minor units of `currency`. */
  amount: number;
  currency: string;
}

const CURRENCY_BY_REGION: Partial<Record<string, string>> = countryToCurrency;

/** Rounds halves away from zero. */
export function convertToMinorUnits(majorUnits: Decimal, currency: string): number {
  return Number(roundDecimal(majorUnits, getCurrencyExponent(currency)).coefficient);
}

export function convertToMajorUnits(minorUnits: number, currency: string): Decimal {
  return createDecimal(minorUnits, getCurrencyExponent(currency));
}

export function getRegionCurrency(region: string | null): string {
  const currency = CURRENCY_BY_REGION[region ?? ""];
  return currency !== undefined && isCurrencyCode(currency) ? currency : "USD";
}

/** Orders `defaultCurrency` first and the other codes alphabetically. */
export function compareCurrencies(left: string, right: string, defaultCurrency: string): number {
  if (left === right) return 0;
  if (left === defaultCurrency) return -1;
  if (right === defaultCurrency) return 1;
  return compareText(left, right);
}

/** Returns one sum per currency, as amounts in different currencies are never added. */
export function sumByCurrency(
  records: Iterable<{ total: number; currency: string }>,
  defaultCurrency: string,
): Money[] {
  const sums = new Map<string, number>();
  for (const { total, currency } of records) sums.set(currency, (sums.get(currency) ?? 0) + total);
  return [...sums]
    .map(([currency, amount]) => ({ currency, amount }))
    .sort((left, right) => compareCurrencies(left.currency, right.currency, defaultCurrency));
}
