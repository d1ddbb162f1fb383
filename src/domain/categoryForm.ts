import { z } from "zod";

import type { FieldError } from "./forms/fieldError";
import { createSearchKey } from "./text";

export const MAX_CATEGORY_NAME_LENGTH = 40;

export interface CategoryValues {
  name: string;
}

/** `usedNames` are the other categories' names as the user sees them. */
export function createCategoryFormSchema(usedNames: readonly string[]) {
  const usedKeys = usedNames.map(createSearchKey);
  return z.object({
    name: z
      .string()
      .trim()
      .min(1, "required" satisfies FieldError)
      .refine(
        (name) => !usedKeys.includes(createSearchKey(name)),
        "duplicateName" satisfies FieldError,
      ),
  });
}
