import { z } from "zod";

import { isAmountInRange } from "@/src/domain/forms/amountInput";
import { reportFieldErrors } from "@/src/domain/forms/fieldError";
import {
  formatLineItem,
  type LineItemFields,
  type LineItemValues,
  lineItemValuesSchema,
  parseLineItem,
} from "@/src/domain/forms/lineItemForm";
import type { DecimalSeparator } from "@/src/domain/locale";
import { convertToMajorUnits } from "@/src/domain/money";

import type { ClientFields } from "./client";
import { clientValuesSchema, formatClient, parseClient } from "./clientForm";
import type { Invoice } from "./invoice";
import { calculateInvoiceTotals, type InvoiceTotals } from "./invoiceTotals";
import { formatTaxRateField, parseTaxRateField } from "./taxRateField";

const invoiceValuesSchema = z.object({
  client: clientValuesSchema,
  number: z.string(),
  currency: z.string(),
  issueDate: z.string(),
  dueDate: z.string(),
  supplyDate: z.string(),
  lineItems: z.array(lineItemValuesSchema).min(1),
  taxRatePct: z.string(),
  notes: z.string(),
  isProForma: z.boolean(),
  /** If false, an edited invoice keeps the seller that it was saved with. */
  usesCurrentProfile: z.boolean(),
});
export type InvoiceValues = z.infer<typeof invoiceValuesSchema>;

export interface InvoiceFields extends Omit<InvoiceValues, "client" | "supplyDate" | "lineItems"> {
  client: ClientFields;
  supplyDate: string | null;
  lineItems: LineItemFields[];
}

export function formatInvoice(invoice: Invoice, decimalSeparator: DecimalSeparator): InvoiceValues {
  const { number, currency, issueDate, dueDate, notes, isProForma } = invoice;
  return {
    client: formatClient({ ...invoice.buyer, language: invoice.language }),
    number,
    currency,
    issueDate,
    dueDate,
    supplyDate: invoice.supplyDate ?? "",
    lineItems: invoice.lineItems.map((item) =>
      formatLineItem(item, { currency, decimalSeparator }),
    ),
    taxRatePct: formatTaxRateField(invoice.taxRatePct, decimalSeparator),
    notes,
    isProForma,
    usesCurrentProfile: true,
  };
}

/** A line or a tax rate that does not parse yet counts as zero. */
export function calculateLiveTotals(
  { lineItems, taxRatePct, currency }: Pick<InvoiceValues, "lineItems" | "taxRatePct" | "currency">,
  decimalSeparator: DecimalSeparator,
): InvoiceTotals {
  const items = lineItems.map((item) => parseLineItem(item, { currency, decimalSeparator }));
  return calculateInvoiceTotals(
    items.filter((item) => item.ok).map((item) => item.value),
    parseTaxRateField(taxRatePct, decimalSeparator).value ?? "0",
  );
}

export function isBlankLineItem({ description, unitPrice }: LineItemValues): boolean {
  return description.trim() === "" && unitPrice.trim() === "";
}

export function createInvoiceFormSchema(decimalSeparator: DecimalSeparator) {
  return invoiceValuesSchema.transform((values, context): InvoiceFields => {
    const client = parseClient(values.client);
    const number = values.number.trim();
    const taxRate = parseTaxRateField(values.taxRatePct, decimalSeparator);
    reportFieldErrors(context, client.errors, ["client"]);
    reportFieldErrors(context, {
      number: number === "" ? "required" : undefined,
      taxRatePct: taxRate.error,
    });
    return {
      ...values,
      client: client.fields,
      number,
      supplyDate: values.supplyDate || null,
      lineItems: parseLineItems(values, decimalSeparator, context),
      taxRatePct: taxRate.value ?? "0",
      notes: values.notes.trim(),
    };
  });
}

/** Drops blank lines. If all lines are blank, the first one is reported as incomplete. */
function parseLineItems(
  values: InvoiceValues,
  decimalSeparator: DecimalSeparator,
  context: z.RefinementCtx,
): LineItemFields[] {
  const { lineItems, currency } = values;
  const { total } = calculateLiveTotals(values, decimalSeparator);
  if (lineItems.every(isBlankLineItem)) {
    reportFieldErrors(context, { unitPrice: "required" }, ["lineItems", 0]);
  } else if (!isAmountInRange(convertToMajorUnits(total, currency))) {
    reportFieldErrors(context, { unitPrice: "tooLarge" }, ["lineItems", 0]);
  }

  return lineItems.flatMap((itemValues, index) => {
    if (isBlankLineItem(itemValues)) return [];
    const item = parseLineItem(itemValues, { currency, decimalSeparator });
    if (!item.ok) reportFieldErrors(context, item.errors, ["lineItems", index]);
    return item.ok ? item.value : [];
  });
}
