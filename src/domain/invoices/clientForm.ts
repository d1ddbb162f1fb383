import { z } from "zod";

import { type FieldErrors, reportFieldErrors } from "@/src/domain/forms/fieldError";
import { type Language, languageSchema } from "@/src/domain/locale";

import type { ClientFields } from "./client";
import { findEmailError } from "./emailField";

export const clientValuesSchema = z.object({
  name: z.string(),
  email: z.string(),
  address: z.string(),
  taxId: z.string(),
  language: languageSchema,
});
export type ClientValues = z.infer<typeof clientValuesSchema>;

export function createEmptyClientValues(language: Language): ClientValues {
  return { name: "", email: "", address: "", taxId: "", language };
}

export function formatClient({
  name,
  email,
  address,
  taxId,
  language,
}: ClientFields): ClientValues {
  return { name, email: email ?? "", address: address ?? "", taxId: taxId ?? "", language };
}

export function parseClient(values: ClientValues): {
  fields: ClientFields;
  errors: FieldErrors<keyof ClientValues>;
} {
  const name = values.name.trim();
  return {
    fields: {
      name,
      email: values.email.trim() || null,
      address: values.address.trim() || null,
      taxId: values.taxId.trim() || null,
      language: values.language,
    },
    errors: { name: name === "" ? "required" : undefined, email: findEmailError(values.email) },
  };
}

export const clientFormSchema = clientValuesSchema.transform((values, context) => {
  const { fields, errors } = parseClient(values);
  reportFieldErrors(context, errors);
  return fields;
});
