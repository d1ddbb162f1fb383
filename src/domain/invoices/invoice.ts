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
import { languageSchema, regionalFormatSchema } from "@/src/domain/locale";

import { sellerSchema } from "./businessProfile";
import { buyerSchema } from "./client";
import { paperSchema } from "./paper";

/** Holds everything that its PDF shows, so later changes to a client or the profile cannot alter it. */
export const invoiceSchema = z.object({
  id: idSchema,
  number: nameSchema,
  clientId: idSchema,
  seller: sellerSchema,
  buyer: buyerSchema,
  language: languageSchema,
  regionalFormat: regionalFormatSchema,
  paper: paperSchema,
  isProForma: z.boolean(),
  issueDate: daySchema,
  dueDate: daySchema,
  supplyDate: daySchema.nullable(),
  currency: currencySchema,
  lineItems: lineItemsSchema,
  taxRatePct: decimalTextSchema,
  subtotal: minorUnitsSchema,
  taxAmount: minorUnitsSchema,
  total: minorUnitsSchema,
  notes: notesSchema,
  status: z.enum(["unpaid", "paid"]),
  paidAt: timestampSchema.nullable(),
  /** Null from each save until the PDF is first needed. */
  pdfUri: fileUriSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Invoice = z.infer<typeof invoiceSchema>;

/** The logo may be shared with the profile and with other invoices. */
export function listInvoiceFiles({ pdfUri, seller }: Invoice): string[] {
  return [pdfUri, seller.logoUri].filter((uri) => uri !== null);
}
