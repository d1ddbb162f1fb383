import { z } from "zod";

import { UNCERTAIN_FIELDS } from "@/contract/extraction";
import {
  currencySchema,
  daySchema,
  fileUriSchema,
  idSchema,
  minorUnitsSchema,
  nameSchema,
  notesSchema,
  timestampSchema,
} from "@/src/domain/fieldSchemas";
import { lineItemsSchema } from "@/src/domain/lineItem";

import { scanStatusSchema } from "./scanStatus";

const savedExpenseSchema = z.object({
  id: idSchema,
  status: z.literal("saved"),
  /** Empty when unknown. */
  vendor: nameSchema,
  date: daySchema,
  currency: currencySchema,
  subtotal: minorUnitsSchema.nullable(),
  tax: minorUnitsSchema.nullable(),
  tip: minorUnitsSchema.nullable(),
  /** Negative for a refund. */
  total: minorUnitsSchema,
  categoryId: nameSchema,
  notes: notesSchema,
  lineItems: lineItemsSchema,
  sourceType: z.enum(["camera", "photo", "pdf", "manual"]),
  fileUri: fileUriSchema.nullable(),
  thumbUri: fileUriSchema.nullable(),
  extractionModel: nameSchema.nullable(),
  /** The vendor as it was read, so that a correction can be applied to the same misreading. */
  extractedVendor: nameSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const draftExpenseSchema = savedExpenseSchema.extend({
  status: z.literal("draft"),
  date: daySchema.nullable(),
  total: minorUnitsSchema.nullable(),
  scan: scanStatusSchema,
  uncertainFields: z.array(z.enum(UNCERTAIN_FIELDS)),
  /** True when the document named no currency, so `currency` is the user's default. */
  isCurrencyAssumed: z.boolean(),
});

export const expenseSchema = z.discriminatedUnion("status", [
  savedExpenseSchema,
  draftExpenseSchema,
]);

export type SavedExpense = z.infer<typeof savedExpenseSchema>;
export type DraftExpense = z.infer<typeof draftExpenseSchema>;
export type Expense = z.infer<typeof expenseSchema>;
export type SourceType = Expense["sourceType"];

export function listExpenseFiles({ fileUri, thumbUri }: Expense): string[] {
  return [fileUri, thumbUri].filter((uri) => uri !== null);
}
