import { z } from "zod";

import {
  currencySchema,
  daySchema,
  decimalTextSchema,
  fileUriSchema,
  idSchema,
  minorUnitsSchema,
  nameSchema,
  notesSchema,
  timestampSchema,
} from "@/src/domain/fieldSchemas";
import { lineItemsSchema } from "@/src/domain/lineItem";

export const invoiceSchema = z.object({
  id: idSchema,
  number: nameSchema,
  clientId: idSchema,
  issueDate: daySchema,
  dueDate: daySchema,
  currency: currencySchema,
  lineItems: lineItemsSchema,
  taxRatePct: decimalTextSchema,
  subtotal: minorUnitsSchema,
  taxAmount: minorUnitsSchema,
  total: minorUnitsSchema,
  notes: notesSchema,
  status: z.enum(["unpaid", "paid"]),
  paidAt: timestampSchema.nullable(),
  pdfUri: fileUriSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Invoice = z.infer<typeof invoiceSchema>;

export function listInvoiceFiles({ pdfUri }: Invoice): string[] {
  return [pdfUri].filter((uri) => uri !== null);
}
