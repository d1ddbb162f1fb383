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
const MIN_GROUPS_PER_DECIMAL = 1.5;

/** Votes on the format, which decides whether `47.300` has a fraction. */
export function detectPriceFormat(rows: Tokens[]): PriceFormat {
  const text = rows.map(({ maskedText }) => maskedText).join("\n");
  const separators = findMatches(text, TWO_DECIMALS_PATTERN).map((match) => match[1]);
  const groups = text.match(THREE_DIGIT_GROUP_PATTERN) ?? [];
  const minGroupCount = separators.length * MIN_GROUPS_PER_DECIMAL + 1;
  if (groups.length >= minGroupCount && rows.some(hasThreeDecimalCurrency)) {
    return { decimalSeparator: null, fractionDigitCount: 3 };
  }
  // Prices in thousands mostly end in zero; weights and fuel prices do not.
  if (groups.filter((group) => group.endsWith("0")).length >= minGroupCount) {
    return { decimalSeparator: null, fractionDigitCount: 0 };
  }
  if (separators.length === 0) return { decimalSeparator: null, fractionDigitCount: 2 };
  const commaCount = separators.filter((separator) => separator === ",").length;
  return {
    decimalSeparator: commaCount * 2 > separators.length ? "," : ".",
    fractionDigitCount: 2,
  };
}

function hasThreeDecimalCurrency({ currencySigns }: Tokens): boolean {
  return currencySigns.some(({ currencies }) =>
    currencies.some((code) => getCurrencyExponent(code) === 3),
  );
}
