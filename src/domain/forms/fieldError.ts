import type { z } from "zod";

/** A form schema reports one of these as an issue's message, and the field translates it. */
export const FIELD_ERRORS = [
  "required",
  "invalidNumber",
  "tooManyDecimals",
  "tooLarge",
  "notPositive",
  "invalidPercentage",
  "invalidEmail",
  "invalidIban",
  "invalidBic",
  "duplicateName",
  "duplicateNumber",
] as const;
export type FieldError = (typeof FIELD_ERRORS)[number];

export type FieldErrors<Name extends string> = Partial<Record<Name, FieldError>>;

export type FieldResult<Value> =
  | { ok: true; value: Value; error?: undefined }
  | { ok: false; error: FieldError; value?: undefined };

/** Adds each error that is set to a form schema's issues, under `parentPath`. */
export function reportFieldErrors(
  context: z.RefinementCtx,
  errors: FieldErrors<string>,
  parentPath: (string | number)[] = [],
): void {
  for (const [name, error] of Object.entries(errors)) {
    if (error) context.addIssue({ code: "custom", path: [...parentPath, name], message: error });
  }
}
