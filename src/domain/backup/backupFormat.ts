import { z } from "zod";

import { fileUriSchema, timestampSchema } from "@/src/domain/fieldSchemas";

export const BACKUP_FORMAT = "plumslip-backup";
export const BACKUP_VERSION = 1;

/** The entries beside the media files, whose paths are their `fileUri`. */
export const BACKUP_PATHS = {
  manifest: "manifest.json",
  profile: "profile.json",
  categories: "categories.jsonl",
  clients: "clients.jsonl",
  expenses: "expenses.jsonl",
  invoices: "invoices.jsonl",
} as const;

export const MAX_BACKUP_GIGABYTES = 32;
/** The records, unlike the files, are held in memory during a restore. */
export const MAX_RECORD_MEGABYTES = 256;

/** The fields that every version keeps. */
export const manifestHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});

export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: timestampSchema,
  /** Files that a record refers to, but that were not on the device. */
  missingFiles: z.array(fileUriSchema),
});
export type BackupManifest = z.infer<typeof manifestSchema>;

export type BackupRefusalReason =
  "foreign" | "damaged" | "newerVersion" | "unsafePath" | "tooLarge";

/** True for an absolute path, a drive letter or a ".." segment. */
export function isUnsafePath(path: string): boolean {
  return /^([/\\]|[a-z]:)/i.test(path) || path.split(/[/\\]/).includes("..");
}

interface SizedEntry {
  path: string;
  /** The unpacked byte count. */
  size: number;
}

export function sumUnpackedBytes(entries: readonly SizedEntry[]): number {
  return entries.reduce((sum, { size }) => sum + size, 0);
}

export function exceedsSizeLimits(entries: readonly SizedEntry[]): boolean {
  const recordPaths: string[] = Object.values(BACKUP_PATHS);
  const recordEntries = entries.filter(({ path }) => recordPaths.includes(path));
  return (
    sumUnpackedBytes(entries) > MAX_BACKUP_GIGABYTES * 1e9 ||
    sumUnpackedBytes(recordEntries) > MAX_RECORD_MEGABYTES * 1e6
  );
}
