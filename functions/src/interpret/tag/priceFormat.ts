import type { Tokens } from "./tokenizeText";
import { getCurrencyExponent } from "../../../../contract/currency";
import { findMatches } from "../text/findMatches";

/** How a document prints its prices. */
export interface PriceFormat {
  decimalSeparator: "." | "," | null;
  fractionDigitCount: number;
}

const TWO_DECIMALS_PATTERN = /(?<![\d.,])\d+(?:[.,]\d{3})*([.,]) ?\d\d(?![.,]?\d)/g;
const THREE_DIGIT_GROUP_PATTERN = /(?<![\d.,])[1-9]\d{0,2}(?:[.,]\d{3}){1,2}(?![.,/-]?\d)/g;
/** Weights and fuel prices also end in three digits, so groups need this lead over decimals. */
const MIN_GROUPS_PER_DECIMAL = 2;

/** Votes on the format, which decides whether `60.900` has a fraction. */
export function detectPriceFormat(rows: Tokens[]): PriceFormat {
  const text = rows.map(({ maskedText }) => maskedText).join("\n");
  const separators = findMatches(text, TWO_DECIMALS_PATTERN).map((match) => match[1]);
  const groupCount = text.match(THREE_DIGIT_GROUP_PATTERN)?.length ?? 0;
  if (groupCount > separators.length * MIN_GROUPS_PER_DECIMAL) {
    const currencies = rows.flatMap(({ currencySigns }) =>
      currencySigns.flatMap((sign) => sign.currencies),
    );
    const hasThreeDecimals = currencies.some((currency) => getCurrencyExponent(currency) === 3);
    return { decimalSeparator: null, fractionDigitCount: hasThreeDecimals ? 3 : 0 };
  }
  if (separators.length === 0) return { decimalSeparator: null, fractionDigitCount: 2 };
  const commaCount = separators.filter((separator) => separator === ",").length;
  return {
    decimalSeparator: commaCount * 2 > separators.length ? "," : ".",
    fractionDigitCount: 2,
  };
}
