import { z } from "zod";

import { isCurrencyCode } from "./currency";

/** Names of the multipart parts that `extractDocument` accepts. */
export const PART_NAMES = {
  /** One image or PDF, or repeated for the slices of a long receipt, top to bottom. */
  file: "file",
  installId: "installId",
  /** "true" or "false". Honoured only together with a verified `purchaseProof`. */
  priority: "priority",
  /** Optional ISO 3166-1 alpha-2 code of the device's region. */
  region: "region",
  /** Optional JSON that matches `purchaseProofSchema`. */
  purchaseProof: "purchaseProof",
} as const;

/** Limit on the sum of all `file` parts. */
export const MAX_UPLOAD_MEGABYTES = 10;
export const MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024;
export const MAX_PDF_PAGES = 5;
export const MAX_IMAGE_SLICES = 5;
/** The app downscales each uploaded image or slice to this long edge, in pixels. */
export const MAX_UPLOAD_EDGE = 2000;
export const REQUEST_TIMEOUT_MS = 60_000;

export const BUILT_IN_CATEGORIES = [
  "Meals",
  "Travel",
  "Transport",
  "Office",
  "Software",
  "Utilities",
  "Equipment",
  "Other",
] as const;
export type BuiltInCategory = (typeof BUILT_IN_CATEGORIES)[number];

/** The fields that `ExtractionResult.uncertain` can name. */
export const UNCERTAIN_FIELDS = ["vendor", "date", "currency", "subtotal", "tax", "total"] as const;
export type UncertainField = (typeof UNCERTAIN_FIELDS)[number];

/** Largest magnitude in major units. Its minor units stay a safe integer in every currency. */
export const MAX_AMOUNT = 99_999_999_999;

const amountSchema = z.number().min(-MAX_AMOUNT).max(MAX_AMOUNT);

const extractedLineItemSchema = z.object({
  description: z.string(),
  quantity: amountSchema,
  unitPrice: amountSchema,
  amount: amountSchema,
});
export type ExtractedLineItem = z.infer<typeof extractedLineItemSchema>;

/** Amounts are in major units, because the currency, and so its exponent, may be null. */
export const extractionResultSchema = z.object({
  vendor: z.string().nullable(),
  date: z.iso.date().nullable(),
  currency: z.string().refine(isCurrencyCode).nullable(),
  /** Net of tax and tip. */
  subtotal: amountSchema.nullable(),
  tax: amountSchema.nullable(),
  tip: amountSchema.nullable(),
  total: amountSchema.nullable(),
  suggestedCategory: z.enum(BUILT_IN_CATEGORIES),
  lineItems: z.array(extractedLineItemSchema),
  confidence: z.number().min(0).max(1),
  uncertain: z.array(z.enum(UNCERTAIN_FIELDS)),
  model: z.string(),
});
export type ExtractionResult = z.infer<typeof extractionResultSchema>;

export const HTTP_STATUS_BY_ERROR_CODE = {
  badRequest: 400,
  emptyFile: 400,
  methodNotAllowed: 405,
  fileTooLarge: 413,
  unsupportedType: 415,
  corruptFile: 422,
  passwordProtected: 422,
  tooManyPages: 422,
  tooManyPixels: 422,
  nothingReadable: 422,
  busy: 429,
  internal: 500,
  timeout: 504,
} as const;
export type ExtractionErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const EXTRACTION_ERROR_CODES = Object.keys(
  HTTP_STATUS_BY_ERROR_CODE,
) as ExtractionErrorCode[];

export const errorResponseSchema = z.object({
  error: z.object({ code: z.enum(EXTRACTION_ERROR_CODES), message: z.string() }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** Any other status rejects the file itself, so the same upload would fail again. */
export function isRetryableStatus(status: number): boolean {
  return status === 429 || status >= 500;
}
