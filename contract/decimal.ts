/** An exact decimal number, equal to `coefficient` × 10^−`scale`. */
export interface Decimal {
  coefficient: bigint;
  scale: number;
}

/** Canonical decimal text: an optional minus, digits, and an optional point with digits. */
export const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;

// More digits than any currency or quantity uses, and few enough to drop binary rounding noise.
const FLOAT_FRACTION_DIGITS = 6;

export function createDecimal(coefficient: number | bigint, scale = 0): Decimal {
  return { coefficient: BigInt(coefficient), scale };
}

export function parseDecimal(text: string): Decimal {
  if (!DECIMAL_PATTERN.test(text)) throw new SyntaxError(`"${text}" is not a canonical decimal`);
  const [integerDigits = "", fractionDigits = ""] = text.split(".");
  return { coefficient: BigInt(integerDigits + fractionDigits), scale: fractionDigits.length };
}

export function convertNumberToDecimal(value: number): Decimal {
  return trimDecimal(parseDecimal(value.toFixed(FLOAT_FRACTION_DIGITS)));
}

/** Returns canonical text with exactly `scale` fraction digits. */
export function formatDecimal({ coefficient, scale }: Decimal): string {
  const sign = coefficient < 0n ? "-" : "";
  const digits = (coefficient < 0n ? -coefficient : coefficient)
    .toString()
    .padStart(scale + 1, "0");
  return scale === 0 ? sign + digits : `${sign}${digits.slice(0, -scale)}.${digits.slice(-scale)}`;
}

/** Removes trailing zeros from the fraction: 1.50 becomes 1.5. */
export function trimDecimal({ coefficient, scale }: Decimal): Decimal {
  while (scale > 0 && coefficient % 10n === 0n) {
    coefficient /= 10n;
    scale -= 1;
  }
  return { coefficient, scale };
}

export function multiplyDecimals(left: Decimal, right: Decimal): Decimal {
  return { coefficient: left.coefficient * right.coefficient, scale: left.scale + right.scale };
}

/** Returns `value` with exactly `scale` fraction digits, rounding halves away from zero. */
export function roundDecimal(value: Decimal, scale: number): Decimal {
  const factor = BigInt(`1${"0".repeat(Math.abs(value.scale - scale))}`);
  if (value.scale <= scale) return { coefficient: value.coefficient * factor, scale };
  const half = value.coefficient < 0n ? -factor / 2n : factor / 2n;
  return { coefficient: (value.coefficient + half) / factor, scale };
}
