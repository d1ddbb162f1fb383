import { z } from "zod";

import {
  currencySchema,
  descriptionSchema,
  fileUriSchema,
  nameSchema,
} from "@/src/domain/fieldSchemas";

/** The part of the profile that an invoice prints. Each invoice keeps its own copy. */
export const sellerSchema = z.object({
  name: nameSchema,
  address: descriptionSchema,
  email: nameSchema,
  taxId: nameSchema,
  logoUri: fileUriSchema.nullable(),
  /** In electronic format: upper case, without spaces. */
  iban: nameSchema,
  bic: nameSchema,
  paymentDetails: descriptionSchema,
  footer: descriptionSchema,
});
export type Seller = z.infer<typeof sellerSchema>;

export const businessProfileSchema = sellerSchema.extend({
  defaultCurrency: currencySchema,
  nextInvoiceNo: z.int().positive(),
});
export type BusinessProfile = z.infer<typeof businessProfileSchema>;

export function createEmptyProfile(defaultCurrency: string): BusinessProfile {
  return {
    name: "",
    address: "",
    email: "",
    taxId: "",
    logoUri: null,
    iban: "",
    bic: "",
    paymentDetails: "",
    footer: "",
    defaultCurrency,
    nextInvoiceNo: 1,
  };
}

export function getSeller(profile: BusinessProfile): Seller {
  return sellerSchema.parse(profile);
}

export function isSameSeller(left: Seller, right: Seller): boolean {
  return sellerSchema.keyof().options.every((name) => left[name] === right[name]);
}
