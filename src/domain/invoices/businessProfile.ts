import { z } from "zod";

import {
  currencySchema,
  descriptionSchema,
  fileUriSchema,
  nameSchema,
} from "@/src/domain/fieldSchemas";

export const businessProfileSchema = z.object({
  name: nameSchema,
  address: descriptionSchema,
  taxId: nameSchema,
  logoUri: fileUriSchema.nullable(),
  defaultCurrency: currencySchema,
  nextInvoiceNo: z.int().positive(),
});
export type BusinessProfile = z.infer<typeof businessProfileSchema>;

export function createEmptyProfile(defaultCurrency: string): BusinessProfile {
  return { name: "", address: "", taxId: "", logoUri: null, defaultCurrency, nextInvoiceNo: 1 };
}
