import { z } from "zod";

export const LANGUAGES = ["en", "es", "fr", "pt", "de"] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** The device's conventions for numbers and dates, which do not follow the chosen language. */
export const regionalFormatSchema = z.object({
  /** A BCP 47 language and optional region, such as "de-CH". */
  localeTag: z.string().regex(/^[a-z]{2,3}(-[A-Z]{2})?$/),
  region: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .nullable(),
  decimalSeparator: z.enum([".", ","]),
});
export type RegionalFormat = z.infer<typeof regionalFormatSchema>;
export type DecimalSeparator = RegionalFormat["decimalSeparator"];
