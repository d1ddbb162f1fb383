import { z } from "zod";

import { isCurrencyCode } from "../../../../contract/currency";
import { DECIMAL_PATTERN } from "../../../../contract/decimal";
import { MAX_AMOUNT } from "../../../../contract/extraction";

// Each parser returns undefined for a missing or malformed field.

const isoDateSchema = z.iso.date();

/** Parses a number with a decimal point and no grouping. */
export function parseNumber(text = ""): number | undefined {
  const value = Number(text);
  return DECIMAL_PATTERN.test(text) && Math.abs(value) <= MAX_AMOUNT ? value : undefined;
}

/** Returns undefined unless `texts` holds exactly `count` valid numbers. */
export function parseNumbers(texts: string[], count: number): number[] | undefined {
  const values = texts.map((text) => parseNumber(text));
  return values.length === count && values.every((value) => value !== undefined)
    ? values
    : undefined;
}

export function parseIsoDate(text = ""): string | undefined {
  return isoDateSchema.safeParse(text).data;
}

/** Converts `YYYYMMDD` to `YYYY-MM-DD`. */
export function parseCompactDate(text = ""): string | undefined {
  return parseIsoDate(`${text.slice(0, 4)}-${text.slice(4, 6)}-${text.slice(6)}`);
}

export function parseCurrency(text = ""): string | undefined {
  return isCurrencyCode(text) ? text : undefined;
}

export function parseCountry(text = ""): string | undefined {
  return /^[A-Z]{2}$/.test(text) ? text : undefined;
}

/** Collapses white space, which XML keeps from the sender's indentation. */
export function parseName(text = ""): string | undefined {
  return text.replace(/\s+/g, " ").trim() || undefined;
}

/** Returns the query parameters of `url`, whose scheme and host may be missing. */
export function parseQuery(url: string): Partial<Record<string, string>> {
  return Object.fromEntries(new URLSearchParams(url.slice(url.indexOf("?") + 1)));
}
