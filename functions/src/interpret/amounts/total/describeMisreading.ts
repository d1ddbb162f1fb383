import { distance } from "fastest-levenshtein";

import { TOTAL_ROLES } from "../../../data/amountRoles";
import { isSameAmount } from "../../arithmetic";
import { isClearlyRead } from "../../readConfidence";
import type { AmountContext } from "../amountContext";
import type { LabeledAmount } from "../labelAmounts";
import type { TotalFeatures } from "./proposeTotals";

/** Sums differ from the total by this many minor units through rounding alone. */
const MAX_ROUNDING_UNITS = 5;

/** Tells whether a total that is printed only once could be a misreading of `value`. */
export function describeMisreading(
  value: number,
  { index, minorUnit }: AmountContext,
): TotalFeatures {
  const similarTotals = index
    .listValues(TOTAL_ROLES)
    .map(index.getOccurrences)
    .filter((occurrences) => occurrences.length === 1)
    .flat()
    .filter((total) => total.isLabelInline && isMisreadingOf(total, value, minorUnit));
  return {
    resemblesTotal: similarTotals.length > 0,
    resemblesUnclearTotal: similarTotals.some(
      ({ cell, isMonetary }) => !isMonetary || !isClearlyRead(cell),
    ),
  };
}

function isMisreadingOf(printed: LabeledAmount, value: number, minorUnit: number): boolean {
  const magnitude = Math.abs(printed.value);
  const printedDigits = (magnitude * 10 ** printed.fractionDigitCount).toFixed();
  const digits = (value / minorUnit).toFixed();
  const differsByOneDigit = distance(printedDigits, digits) <= 1;
  return printed.isMonetary
    ? differsByOneDigit && !isSameAmount(magnitude, value, MAX_ROUNDING_UNITS * minorUnit)
    : differsByOneDigit || magnitude === Math.trunc(value);
}
