import { z } from "zod";

import {
  descriptionSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from "@/src/domain/fieldSchemas";
import { languageSchema } from "@/src/domain/locale";

/** The part of a client that an invoice prints. Each invoice keeps its own copy. */
export const buyerSchema = z.object({
  name: nameSchema,
  email: nameSchema.nullable(),
  address: descriptionSchema.nullable(),
  taxId: nameSchema.nullable(),
});
export type Buyer = z.infer<typeof buyerSchema>;

export const clientSchema = buyerSchema.extend({
  id: idSchema,
  /** The language of this client's next invoice and of reminders. */
  language: languageSchema,
  lastUsedAt: timestampSchema,
});
export type Client = z.infer<typeof clientSchema>;

export type ClientFields = Omit<Client, "id" | "lastUsedAt">;
