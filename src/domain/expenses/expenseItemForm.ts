import { z } from "zod";

import {
  type AmountFormat,
  formatAmountField,
  parseAmountField,
} from "@/src/domain/forms/amountInput";
import { reportFieldErrors } from "@/src/domain/forms/fieldError";
import {
  formatLineItem,
  type LineItemFields,
  type LineItemResult,
  lineItemValuesSchema,
  parseLineItem,
} from "@/src/domain/forms/lineItemForm";

export const expenseItemValuesSchema = lineItemValuesSchema.extend({
  /**
   * The amount on the receipt, which a till may round differently from quantity × price. It becomes
   * null when the user changes the line's numbers.
   */
  printedAmount: z.string().nullable(),
});
export type ExpenseItemValues = z.infer<typeof expenseItemValuesSchema>;

export function formatExpenseItem(item: LineItemFields, format: AmountFormat): ExpenseItemValues {
  return { ...formatLineItem(item, format), printedAmount: formatAmountField(item.amount, format) };
}

export function parseExpenseItem(values: ExpenseItemValues, format: AmountFormat): LineItemResult {
  const item = parseLineItem(values, format);
  if (!item.ok || values.printedAmount === null) return item;
  const amount = parseAmountField(values.printedAmount, format);
  if (!amount.ok) return { ok: false, errors: { unitPrice: amount.error } };
  return { ok: true, value: { ...item.value, amount: amount.value } };
}

export function createExpenseItemSchema(format: AmountFormat) {
  return expenseItemValuesSchema.superRefine((values, context) => {
    const item = parseExpenseItem(values, format);
    if (!item.ok) reportFieldErrors(context, item.errors);
  });
}
