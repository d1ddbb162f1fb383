import { z } from "zod";

import { type Decimal, formatDecimal, multiplyDecimals, parseDecimal } from "@/contract/decimal";
import {
  calculateLineAmount,
  decodeUnitPrice,
  encodeUnitPrice,
  type LineItem,
} from "@/src/domain/lineItem";

import {
  type AmountFormat,
  getUnitPricePrecision,
  isAmountInRange,
  parseDecimalField,
  QUANTITY_PRECISION,
} from "./amountInput";
import type { FieldErrors } from "./fieldError";
import { formatNumberInput } from "./numberInput";

/** A line item as it is typed, on an expense or an invoice. */
export const lineItemValuesSchema = z.object({
  id: z.string(),
  description: z.string(),
  quantity: z.string(),
  unitPrice: z.string(),
  /** Makes the price negative, as number pads have no minus key. */
  isDiscount: z.boolean(),
});
export type LineItemValues = z.infer<typeof lineItemValuesSchema>;

export type LineItemFields = Omit<LineItem, "parentId" | "parentType" | "sort">;

export type LineItemResult =
  | { ok: true; value: LineItemFields }
  | { ok: false; errors: FieldErrors<"quantity" | "unitPrice"> };

export function createEmptyLineItemValues(id: string): LineItemValues {
  return { id, description: "", quantity: "1", unitPrice: "", isDiscount: false };
}

export function formatLineItem(
  item: LineItemFields,
  { currency, decimalSeparator }: AmountFormat,
): LineItemValues {
  const price = decodeUnitPrice({ ...item, unitPrice: Math.abs(item.unitPrice) }, currency);
  return {
    id: item.id,
    description: item.description,
    quantity: formatNumberInput(parseDecimal(item.quantity), decimalSeparator),
    unitPrice: formatNumberInput(price, decimalSeparator),
    isDiscount: item.unitPrice < 0,
  };
}

export function parseLineItem(
  values: LineItemValues,
  { currency, decimalSeparator }: AmountFormat,
): LineItemResult {
  const quantity = parseDecimalField(values.quantity, QUANTITY_PRECISION, decimalSeparator);
  const typedPrice = parseDecimalField(
    values.unitPrice,
    getUnitPricePrecision(currency),
    decimalSeparator,
  );
  if (!quantity.ok || !typedPrice.ok) {
    return { ok: false, errors: { quantity: quantity.error, unitPrice: typedPrice.error } };
  }

  const price = values.isDiscount ? applyNegativeSign(typedPrice.value) : typedPrice.value;
  if (!isAmountInRange(multiplyDecimals(quantity.value, price))) {
    return { ok: false, errors: { unitPrice: "tooLarge" } };
  }
  return {
    ok: true,
    value: {
      id: values.id,
      description: values.description.trim(),
      quantity: formatDecimal(quantity.value),
      ...encodeUnitPrice(price, currency),
      amount: calculateLineAmount(quantity.value, price, currency),
    },
  };
}

function applyNegativeSign({ coefficient, scale }: Decimal): Decimal {
  return { coefficient: coefficient > 0n ? -coefficient : coefficient, scale };
}

/** Returns the stored form of `items`, in their order. */
export function createLineItemRecords(
  items: readonly LineItemFields[],
  parentType: LineItem["parentType"],
  parentId: string,
): LineItem[] {
  return items.map((item, index) => ({ ...item, parentId, parentType, sort: index }));
}
