import { getCurrencyExponent } from "@/contract/currency";
import { type Decimal, formatDecimal, roundDecimal, trimDecimal } from "@/contract/decimal";
import { MAX_AMOUNT } from "@/contract/extraction";
import { MAX_EXTRA_PRICE_DIGITS } from "@/src/domain/lineItem";
import type { DecimalSeparator } from "@/src/domain/locale";
import { convertToMajorUnits, convertToMinorUnits } from "@/src/domain/money";

import type { FieldResult } from "./fieldError";
import { formatNumberInput, parseNumberInput } from "./numberInput";

/** The fraction digits that a kind of number is shown with at least, and may have at most. */
export interface Precision {
  minScale: number;
  maxScale: number;
}

export interface AmountFormat {
  currency: string;
  decimalSeparator: DecimalSeparator;
}

export const QUANTITY_PRECISION: Precision = { minScale: 0, maxScale: 6 };

export function getAmountPrecision(currency: string): Precision {
  const exponent = getCurrencyExponent(currency);
  return { minScale: exponent, maxScale: exponent };
}

export function getUnitPricePrecision(currency: string): Precision {
  const exponent = getCurrencyExponent(currency);
  return { minScale: exponent, maxScale: exponent + MAX_EXTRA_PRICE_DIGITS };
}

export function isAmountInRange(value: Decimal): boolean {
  return Math.abs(Number(formatDecimal(value))) <= MAX_AMOUNT;
}

/** Parses a number field. Digits beyond `maxScale` are an error and are never rounded away. */
export function parseDecimalField(
  text: string,
  { minScale, maxScale }: Precision,
  decimalSeparator: DecimalSeparator,
): FieldResult<Decimal> {
  if (text.trim() === "") return { ok: false, error: "required" };
  const parsed = parseNumberInput(text, { decimalSeparator, hasThreeDecimals: minScale === 3 });
  if (!parsed) return { ok: false, error: "invalidNumber" };

  const value = trimDecimal(parsed);
  if (value.scale > maxScale) return { ok: false, error: "tooManyDecimals" };
  const isStorable = isAmountInRange(value) && Number.isSafeInteger(Number(value.coefficient));
  if (!isStorable) return { ok: false, error: "tooLarge" };
  return { ok: true, value: roundDecimal(value, Math.max(value.scale, minScale)) };
}

/** Returns minor units. */
export function parseAmountField(
  text: string,
  { currency, decimalSeparator }: AmountFormat,
): FieldResult<number> {
  const result = parseDecimalField(text, getAmountPrecision(currency), decimalSeparator);
  return result.ok ? { ok: true, value: convertToMinorUnits(result.value, currency) } : result;
}

/** An empty field is null, not zero. */
export function parseOptionalAmountField(
  text: string,
  format: AmountFormat,
): FieldResult<number | null> {
  return text.trim() === "" ? { ok: true, value: null } : parseAmountField(text, format);
}

export function formatAmountField(
  minorUnits: number,
  { currency, decimalSeparator }: AmountFormat,
): string {
  return formatNumberInput(convertToMajorUnits(minorUnits, currency), decimalSeparator);
}
