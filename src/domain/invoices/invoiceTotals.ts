import { createDecimal, multiplyDecimals, parseDecimal, roundDecimal } from "@/contract/decimal";

import type { Invoice } from "./invoice";

export type InvoiceTotals = Pick<Invoice, "subtotal" | "taxAmount" | "total">;

const ONE_PERCENT = parseDecimal("0.01");

/** The editor shows this result live and the record stores it for the list and the PDF. */
export function calculateInvoiceTotals(
  lineItems: readonly { amount: number }[],
  taxRatePct: string,
): InvoiceTotals {
  const subtotal = lineItems.reduce((sum, { amount }) => sum + amount, 0);
  const taxRate = multiplyDecimals(parseDecimal(taxRatePct), ONE_PERCENT);
  const exactTax = multiplyDecimals(createDecimal(subtotal), taxRate);
  const taxAmount = Number(roundDecimal(exactTax, 0).coefficient);
  return { subtotal, taxAmount, total: subtotal + taxAmount };
}
