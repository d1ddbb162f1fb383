import { z } from "zod";

import type { FieldError } from "@/src/domain/forms/fieldError";

// The default pattern rejects international domains such as "müller.example".
const emailSchema = z.email({ pattern: z.regexes.unicodeEmail });

/** An empty field is valid. */
export function findEmailError(text: string): FieldError | undefined {
  const email = text.trim();
  return email === "" || emailSchema.safeParse(email).success ? undefined : "invalidEmail";
}
