import { z } from "zod";

import { isCurrencyCode } from "@/contract/currency";
import { DECIMAL_PATTERN } from "@/contract/decimal";

// These limits keep every storage bucket far below the size that Android can read back.
export const MAX_NAME_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 500;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_LINE_ITEMS = 200;

export const idSchema = z.guid();
export const daySchema = z.iso.date();
export const timestampSchema = z.iso.datetime();
export const currencySchema = z.string().refine(isCurrencyCode);
export const minorUnitsSchema = z.int();
export const decimalTextSchema = z.string().regex(DECIMAL_PATTERN);
export const nameSchema = z.string().max(MAX_NAME_LENGTH);
export const descriptionSchema = z.string().max(MAX_DESCRIPTION_LENGTH);
export const notesSchema = z.string().max(MAX_NOTES_LENGTH);

export const MEDIA_DIRECTORY = "media";

/** "bin" is an image that could not be decoded and is stored unchanged. */
const MEDIA_EXTENSIONS = ["jpg", "png", "pdf", "bin"] as const;
export type MediaExtension = (typeof MEDIA_EXTENSIONS)[number];

/** Relative to the document directory, whose absolute path changes with each iOS update. */
export const fileUriSchema = z
  .string()
  .regex(new RegExp(`^${MEDIA_DIRECTORY}/[0-9a-f-]{36}\\.(${MEDIA_EXTENSIONS.join("|")})$`));

export function isPdfFile(fileUri: string): boolean {
  return fileUri.endsWith(".pdf");
}
