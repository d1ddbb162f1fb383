import { z } from "zod";

import { formatAmountField, parseOptionalAmountField } from "@/src/domain/forms/amountInput";
import { type FieldErrors, reportFieldErrors } from "@/src/domain/forms/fieldError";
import type { LineItemFields } from "@/src/domain/forms/lineItemForm";
import type { DecimalSeparator } from "@/src/domain/locale";

import type { DraftExpense, Expense } from "./expense";
import { expenseItemValuesSchema, formatExpenseItem, parseExpenseItem } from "./expenseItemForm";

const expenseValuesSchema = z.object({
  vendor: z.string(),
  date: z.string(),
  currency: z.string(),
  total: z.string(),
  subtotal: z.string(),
  tax: z.string(),
  tip: z.string(),
  /** A refund is typed in positive amounts and stored in negative ones. */
  isRefund: z.boolean(),
  categoryId: z.string(),
  lineItems: z.array(expenseItemValuesSchema),
  notes: z.string(),
});
export type ExpenseValues = z.infer<typeof expenseValuesSchema>;

/** What the form edits. A draft may lack the date and the total. */
export type DraftFields = Pick<
  DraftExpense,
  Exclude<keyof ExpenseValues, "isRefund" | "lineItems">
> & { lineItems: LineItemFields[] };
export type ExpenseFields = DraftFields & { date: string; total: number };

function applyRefundSign(amount: number, isRefund: boolean): number {
  return isRefund && amount !== 0 ? -amount : amount;
}

function applyRefundSignToItem(item: LineItemFields, isRefund: boolean): LineItemFields {
  return {
    ...item,
    unitPrice: applyRefundSign(item.unitPrice, isRefund),
    amount: applyRefundSign(item.amount, isRefund),
  };
}

export function formatExpense(expense: Expense, decimalSeparator: DecimalSeparator): ExpenseValues {
  const format = { currency: expense.currency, decimalSeparator };
  const isRefund = expense.total !== null && expense.total < 0;
  const formatAmount = (amount: number | null) =>
    amount === null ? "" : formatAmountField(Math.abs(amount), format);
  return {
    vendor: expense.vendor,
    date: expense.date ?? "",
    currency: expense.currency,
    total: formatAmount(expense.total),
    subtotal: formatAmount(expense.subtotal),
    tax: formatAmount(expense.tax),
    tip: formatAmount(expense.tip),
    isRefund,
    categoryId: expense.categoryId,
    lineItems: expense.lineItems.map((item) =>
      formatExpenseItem(applyRefundSignToItem(item, isRefund), format),
    ),
    notes: expense.notes,
  };
}

/** `fields` holds everything that parses, and `errors` says what prevents saving. */
export function parseExpense(
  values: ExpenseValues,
  decimalSeparator: DecimalSeparator,
): { fields: DraftFields; errors: FieldErrors<keyof ExpenseValues> } {
  const format = { currency: values.currency, decimalSeparator };
  const total = parseOptionalAmountField(values.total, format);
  const subtotal = parseOptionalAmountField(values.subtotal, format);
  const tax = parseOptionalAmountField(values.tax, format);
  const tip = parseOptionalAmountField(values.tip, format);
  const items = values.lineItems.map((item) => parseExpenseItem(item, format));
  const itemErrors = items.find((item) => !item.ok)?.errors;

  const isRefund = values.isRefund || (total.value ?? 0) < 0;
  const applySign = (amount: number | null = null) =>
    amount === null ? null : applyRefundSign(Math.abs(amount), isRefund);

  return {
    fields: {
      vendor: values.vendor.trim(),
      date: values.date || null,
      currency: values.currency,
      total: applySign(total.value),
      subtotal: applySign(subtotal.value),
      tax: applySign(tax.value),
      tip: applySign(tip.value),
      categoryId: values.categoryId,
      lineItems: items
        .filter((item) => item.ok)
        .map((item) => applyRefundSignToItem(item.value, isRefund)),
      notes: values.notes.trim(),
    },
    errors: {
      date: values.date === "" ? "required" : undefined,
      total: total.value === null ? "required" : total.error,
      subtotal: subtotal.error,
      tax: tax.error,
      tip: tip.error,
      lineItems: itemErrors?.quantity ?? itemErrors?.unitPrice,
    },
  };
}

export function createExpenseSchema(decimalSeparator: DecimalSeparator) {
  return expenseValuesSchema.transform((values, context): ExpenseFields => {
    const { fields, errors } = parseExpense(values, decimalSeparator);
    reportFieldErrors(context, errors);
    const { date, total } = fields;
    return date === null || total === null ? z.NEVER : { ...fields, date, total };
  });
}
