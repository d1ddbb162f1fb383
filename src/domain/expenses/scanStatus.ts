import { z } from "zod";

/** Failures that the queue retries by itself. */
const TRANSIENT_FAILURES = ["network", "busy", "timeout", "server"] as const;
export type TransientFailure = (typeof TRANSIENT_FAILURES)[number];

/** Failures of the file itself, which another upload would repeat. */
export const PERMANENT_FAILURES = [
  "emptyFile",
  "fileTooLarge",
  "unsupportedType",
  "corruptFile",
  "passwordProtected",
  "tooManyPages",
  "tooManyPixels",
  "nothingReadable",
  "conversionFailed",
  "fileMissing",
  "badRequest",
] as const;
export type PermanentFailure = (typeof PERMANENT_FAILURES)[number];

export const scanStatusSchema = z.discriminatedUnion("state", [
  /** In the queue. `failure` is the outcome of the last attempt. */
  z.object({ state: z.literal("waiting"), failure: z.enum(TRANSIENT_FAILURES).nullable() }),
  /** Over the quota. Uploaded only after Retry or a purchase. */
  z.object({ state: z.literal("held") }),
  z.object({ state: z.literal("rejected"), failure: z.enum(PERMANENT_FAILURES) }),
  z.object({ state: z.literal("extracted") }),
  /** The user chose manual entry or has edited the draft. */
  z.object({ state: z.literal("manual") }),
]);
export type ScanStatus = z.infer<typeof scanStatusSchema>;
