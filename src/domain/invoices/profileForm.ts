import { friendlyFormatIBAN, isValidBIC, isValidIBAN } from "ibantools";
import { z } from "zod";

import { parseDecimalField, type Precision } from "@/src/domain/forms/amountInput";
import { type FieldResult, reportFieldErrors } from "@/src/domain/forms/fieldError";
import type { DecimalSeparator } from "@/src/domain/locale";

import type { BusinessProfile } from "./businessProfile";
import { findEmailError } from "./emailField";
import { MAX_SEQUENCE_NUMBER } from "./invoiceNumber";

const INTEGER_PRECISION: Precision = { minScale: 0, maxScale: 0 };

/** Regions whose law requires certified software, or the tax authority's system, for invoices. */
const CERTIFICATION_REGIONS = ["PT", "ES", "BR"];

const profileValuesSchema = z.object({
  name: z.string().trim(),
  address: z.string().trim(),
  email: z.string().trim(),
  taxId: z.string().trim(),
  iban: z.string(),
  bic: z.string(),
  paymentDetails: z.string().trim(),
  footer: z.string().trim(),
  nextInvoiceNo: z.string(),
});
export type ProfileValues = z.infer<typeof profileValuesSchema>;
export type ProfileFields = Pick<BusinessProfile, keyof ProfileValues>;

export function requiresCertification(region: string | null): boolean {
  return region !== null && CERTIFICATION_REGIONS.includes(region);
}

export function formatProfile(profile: BusinessProfile): ProfileValues {
  return profileValuesSchema.parse({
    ...profile,
    iban: formatIban(profile.iban),
    nextInvoiceNo: String(profile.nextInvoiceNo),
  });
}

/** Returns `text` in groups of four characters. */
export function formatIban(text: string): string {
  return friendlyFormatIBAN(normalizeBankCode(text)) ?? "";
}

/** Accepts a code as it is copied from a statement: in any case, grouped, and with its label. */
export function normalizeBankCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/^\s*(IBAN|BIC|SWIFT)\b/, "")
    .replace(/[^A-Z0-9]/g, "");
}

export function parseSequenceField(
  text: string,
  decimalSeparator: DecimalSeparator,
): FieldResult<number> {
  const result = parseDecimalField(text, INTEGER_PRECISION, decimalSeparator);
  if (!result.ok) return result;
  const value = Number(result.value.coefficient);
  if (value <= 0) return { ok: false, error: "notPositive" };
  return value > MAX_SEQUENCE_NUMBER ? { ok: false, error: "tooLarge" } : { ok: true, value };
}

export function createProfileFormSchema(decimalSeparator: DecimalSeparator) {
  return profileValuesSchema.transform((values, context): ProfileFields => {
    const iban = normalizeBankCode(values.iban);
    const bic = normalizeBankCode(values.bic);
    const sequence = parseSequenceField(values.nextInvoiceNo, decimalSeparator);
    reportFieldErrors(context, {
      email: findEmailError(values.email),
      iban: iban === "" || isValidIBAN(iban) ? undefined : "invalidIban",
      bic: bic === "" || isValidBIC(bic) ? undefined : "invalidBic",
      nextInvoiceNo: sequence.error,
    });
    return sequence.ok ? { ...values, iban, bic, nextInvoiceNo: sequence.value } : z.NEVER;
  });
}
