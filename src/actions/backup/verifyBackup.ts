import { ZodError } from "zod";

import type { ActionContext } from "@/src/actions/actionContext";
import { readFile } from "@/src/actions/files/fileStreams";
import { type TaskMonitor, trackProgress } from "@/src/actions/progress";
import type { ByteSource } from "@/src/documents/archive/byteSource";
import {
  hasZipSignature,
  listZipEntries,
  type ZipEntry,
  ZipFormatError,
} from "@/src/documents/archive/zipDirectory";
import {
  BACKUP_PATHS,
  BACKUP_VERSION,
  type BackupManifest,
  type BackupRefusalReason,
  exceedsSizeLimits,
  isUnsafePath,
  manifestHeaderSchema,
  manifestSchema,
  sumUnpackedBytes,
} from "@/src/domain/backup/backupFormat";
import {
  areRecordsConsistent,
  listReferencedFiles,
  type UserRecords,
} from "@/src/domain/backup/userRecords";
import { categorySchema } from "@/src/domain/category";
import { expenseSchema } from "@/src/domain/expenses/expense";
import { businessProfileSchema } from "@/src/domain/invoices/businessProfile";
import { clientSchema } from "@/src/domain/invoices/client";
import { invoiceSchema } from "@/src/domain/invoices/invoice";
import { createRefusal, type Refusal } from "@/src/domain/outcome";

import { type BackupReader, createBackupReader } from "./backupReader";

export interface VerifiedBackup {
  uri: string;
  manifest: BackupManifest;
  records: UserRecords;
  /** The entries of the files that `records` refer to. No other entry is ever extracted. */
  fileEntries: ZipEntry[];
}

type Verification = { ok: true; backup: VerifiedBackup } | Refusal<BackupRefusalReason>;

/** Reads the whole archive at `uri` and validates each record and file. It writes nothing. */
export async function verifyBackup(
  { services }: ActionContext,
  uri: string,
  monitor: TaskMonitor,
): Promise<Verification> {
  try {
    return await readFile(services.fileSystem, uri, (source) => readBackup(uri, source, monitor));
  } catch (error) {
    const isContentError = [ZipFormatError, SyntaxError, ZodError].some(
      (errorClass) => error instanceof errorClass,
    );
    if (isContentError) return createRefusal("damaged");
    throw error;
  }
}

async function readBackup(
  uri: string,
  source: ByteSource,
  monitor: TaskMonitor,
): Promise<Verification> {
  if (!(await hasZipSignature(source))) return createRefusal("foreign");
  const entries = await listZipEntries(source);
  if (entries.some(({ path }) => isUnsafePath(path))) return createRefusal("unsafePath");
  if (!entries.some(({ path }) => path === BACKUP_PATHS.manifest)) return createRefusal("foreign");
  if (exceedsSizeLimits(entries)) return createRefusal("tooLarge");

  const advanceProgress = trackProgress(monitor, sumUnpackedBytes(entries));
  const reader = createBackupReader(source, entries, advanceProgress);
  const manifestJson = await reader.readJson(BACKUP_PATHS.manifest);
  const header = manifestHeaderSchema.safeParse(manifestJson);
  if (!header.success) return createRefusal("foreign");
  if (header.data.version > BACKUP_VERSION) return createRefusal("newerVersion");
  const manifest = manifestSchema.parse(manifestJson);

  const records = await readRecords(reader);
  if (!areRecordsConsistent(records)) return createRefusal("damaged");

  const missingFiles = new Set(manifest.missingFiles);
  const fileEntries: ZipEntry[] = [];
  for (const fileUri of listReferencedFiles(records)) {
    if (!missingFiles.has(fileUri)) fileEntries.push(await reader.verifyEntry(fileUri));
  }
  return { ok: true, backup: { uri, manifest, records, fileEntries } };
}

async function readRecords({ readJson, readJsonLines }: BackupReader): Promise<UserRecords> {
  return {
    profile: businessProfileSchema.parse(await readJson(BACKUP_PATHS.profile)),
    categories: await readJsonLines(BACKUP_PATHS.categories, categorySchema),
    clients: await readJsonLines(BACKUP_PATHS.clients, clientSchema),
    expenses: await readJsonLines(BACKUP_PATHS.expenses, expenseSchema),
    invoices: await readJsonLines(BACKUP_PATHS.invoices, invoiceSchema),
  };
}
