import { getCurrencyExponent } from "@/contract/currency";
import { convertNumberToDecimal, formatDecimal } from "@/contract/decimal";
import type { ExtractionResult } from "@/contract/extraction";
import { MAX_DESCRIPTION_LENGTH, MAX_LINE_ITEMS, MAX_NAME_LENGTH } from "@/src/domain/fieldSchemas";
import { createLineItemRecords } from "@/src/domain/forms/lineItemForm";
import { encodeUnitPrice } from "@/src/domain/lineItem";
import { convertToMinorUnits } from "@/src/domain/money";

import type { DraftExpense } from "./expense";

/** Fills `draft` from `result`. This is where the wire's major units become minor units. */
export function applyExtraction(
  draft: DraftExpense,
  result: ExtractionResult,
  createId: () => string,
): DraftExpense {
  const currency = result.currency ?? draft.currency;
  const vendor = result.vendor?.slice(0, MAX_NAME_LENGTH) ?? null;
  const convertAmount = (amount: number) =>
    convertToMinorUnits(convertNumberToDecimal(amount), currency);
  const convertOptionalAmount = (amount: number | null) =>
    amount === null ? null : convertAmount(amount);

  // 12.40 does not fit a default currency without decimals, so the rounded amount is flagged.
  const roundedFields = (["subtotal", "tax", "total"] as const).filter(
    (field) => convertNumberToDecimal(result[field] ?? 0).scale > getCurrencyExponent(currency),
  );

  const lineItems = result.lineItems.slice(0, MAX_LINE_ITEMS).map((item) => ({
    id: createId(),
    description: item.description.slice(0, MAX_DESCRIPTION_LENGTH),
    quantity: formatDecimal(convertNumberToDecimal(item.quantity)),
    ...encodeUnitPrice(convertNumberToDecimal(item.unitPrice), currency),
    amount: convertAmount(item.amount),
  }));

  return {
    ...draft,
    scan: { state: "extracted" },
    vendor: vendor ?? "",
    extractedVendor: vendor,
    date: result.date,
    currency,
    isCurrencyAssumed: result.currency === null,
    subtotal: convertOptionalAmount(result.subtotal),
    tax: convertOptionalAmount(result.tax),
    tip: convertOptionalAmount(result.tip),
    total: convertOptionalAmount(result.total),
    categoryId: result.suggestedCategory,
    uncertainFields: [...new Set([...result.uncertain, ...roundedFields])],
    extractionModel: result.model.slice(0, MAX_NAME_LENGTH),
    lineItems: createLineItemRecords(lineItems, "expense", draft.id),
  };
}
