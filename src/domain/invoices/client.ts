import { z } from "zod";

import {
  descriptionSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from "@/src/domain/fieldSchemas";

export const clientSchema = z.object({
  id: idSchema,
  name: nameSchema,
  email: nameSchema.nullable(),
  address: descriptionSchema.nullable(),
  lastUsedAt: timestampSchema,
});
export type Client = z.infer<typeof clientSchema>;
