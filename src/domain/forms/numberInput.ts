import { isCurrencyCode } from "@/contract/currency";
import { type Decimal, formatDecimal, parseDecimal } from "@/contract/decimal";
import type { DecimalSeparator } from "@/src/domain/locale";

const CURRENCY_SYMBOL = /[a-z]{0,2}\$|[€£¥₹₩₺₽₪₫฿₱₴₦]|zł|kč|\b(?:kr|fr)\b\.?|kr$/i;
const MINUS_SIGN = /^[-−–]\s*|\s*[-−–]$/;
// "12,-" is how German and Swiss prices say that there are no cents.
const DASH_FOR_ZERO_CENTS = /[.,][-–]{1,2}$/;
/** Accounting formats put a negative number in parentheses. */
const PARENTHESIZED = /^\( ?(.*?) ?\)$/;
const NUMBER_PARTS = /^(.*?)(?:([.,])(\d*))?$/;
// Groups of three digits, or of two as in India, with one kind of separator.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., '])(?:\d{2,3}\1)*\d{3}$/;

interface NumberInputOptions {
  decimalSeparator: DecimalSeparator;
  /** Reads a lone separator before three digits as the decimal point in any region. */
  hasThreeDecimals?: boolean;
}

/** Parses a typed or pasted number with either decimal separator. Returns null if malformed. */
export function parseNumberInput(text: string, options: NumberInputOptions): Decimal | null {
  const signed = removeCurrency(text)
    .replace(/\s+/g, " ")
    .replace(/’/g, "'")
    .trim()
    .replace(PARENTHESIZED, "-$1")
    .replace(DASH_FOR_ZERO_CENTS, "");
  const sign = MINUS_SIGN.test(signed) ? "-" : "";
  const unsigned = signed.replace(MINUS_SIGN, "");
  if (!/\d/.test(unsigned)) return null;
  if (isGroupedInteger(unsigned, options)) return parseDecimal(sign + removeGrouping(unsigned));

  const [, integer = "", separator, fraction] = NUMBER_PARTS.exec(unsigned) ?? [];
  const isIntegerValid = /^\d*$/.test(integer) || GROUPED_INTEGER.test(integer);
  if (!isIntegerValid || (separator && integer.includes(separator))) return null;
  return parseDecimal(`${sign}0${removeGrouping(integer)}${fraction ? `.${fraction}` : ""}`);
}

/** Writes `value` without grouping, so that parsing the text again gives the same value. */
export function formatNumberInput(value: Decimal, decimalSeparator: DecimalSeparator): string {
  return formatDecimal(value).replace(".", decimalSeparator);
}

function removeCurrency(text: string): string {
  return text
    .replace(/[a-z]{3}/i, (letters) => (isCurrencyCode(letters.toUpperCase()) ? " " : letters))
    .replace(CURRENCY_SYMBOL, " ");
}

function isGroupedInteger(
  text: string,
  { decimalSeparator, hasThreeDecimals }: NumberInputOptions,
) {
  if (!GROUPED_INTEGER.test(text)) return false;
  const isAmbiguous = /^\d+[.,]\d{3}$/.test(text);
  return !isAmbiguous || (!hasThreeDecimals && !text.includes(decimalSeparator));
}

function removeGrouping(text: string): string {
  return text.replace(/\D/g, "");
}
