import { data as iso4217 } from "currency-codes";

// Stored amounts depend on these exponents, so the package version is pinned and `Intl`, whose
// data changes with the operating system, is never asked.
const EXPONENT_BY_CURRENCY = new Map(iso4217.map(({ code, digits }) => [code, digits]));

export const CURRENCY_CODES = [...EXPONENT_BY_CURRENCY.keys()];

export function isCurrencyCode(code: string): boolean {
  return EXPONENT_BY_CURRENCY.has(code);
}

/** Returns the ISO 4217 count of minor-unit digits: 2 for EUR, 0 for JPY, 3 for KWD. */
export function getCurrencyExponent(currency: string): number {
  const exponent = EXPONENT_BY_CURRENCY.get(currency);
  if (exponent === undefined) throw new RangeError(`currency "${currency}" is not in ISO 4217`);
  return exponent;
}
