import { formatDecimal, parseDecimal, trimDecimal } from "@/contract/decimal";
import type { FieldResult } from "@/src/domain/forms/fieldError";
import { formatNumberInput, parseNumberInput } from "@/src/domain/forms/numberInput";
import type { DecimalSeparator } from "@/src/domain/locale";

const MAX_RATE_SCALE = 4;

/** Returns the percentage as decimal text. An empty field is 0 %. */
export function parseTaxRateField(
  text: string,
  decimalSeparator: DecimalSeparator,
): FieldResult<string> {
  if (text.trim() === "") return { ok: true, value: "0" };
  // A rate has no thousands, so "9.975" is a fraction in every region.
  const parsed = parseNumberInput(text.replace("%", ""), {
    decimalSeparator,
    hasThreeDecimals: true,
  });
  if (!parsed) return { ok: false, error: "invalidNumber" };

  const rate = trimDecimal(parsed);
  if (rate.scale > MAX_RATE_SCALE) return { ok: false, error: "tooManyDecimals" };
  const value = formatDecimal(rate);
  const isInRange = Number(value) >= 0 && Number(value) <= 100;
  return isInRange ? { ok: true, value } : { ok: false, error: "invalidPercentage" };
}

export function formatTaxRateField(taxRatePct: string, decimalSeparator: DecimalSeparator): string {
  return taxRatePct === "0" ? "" : formatNumberInput(parseDecimal(taxRatePct), decimalSeparator);
}
