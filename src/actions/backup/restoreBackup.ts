import type { ActionContext } from "@/src/actions/actionContext";
import { readFile, writeFileInChunks } from "@/src/actions/files/fileStreams";
import { type AdvanceProgress, type TaskMonitor, trackProgress } from "@/src/actions/progress";
import type { ScanContext } from "@/src/actions/scan/scanQueue";
import { type ByteSource, readChunks } from "@/src/documents/archive/byteSource";
import { updateCrc32 } from "@/src/documents/archive/crc32";
import type { ZipEntry } from "@/src/documents/archive/zipDirectory";
import { readZipEntry } from "@/src/documents/archive/zipEntryReader";
import { sumUnpackedBytes } from "@/src/domain/backup/backupFormat";
import { renameReferencedFiles } from "@/src/domain/backup/userRecords";
import { MEDIA_DIRECTORY } from "@/src/domain/fieldSchemas";

import { replaceUserRecords } from "./replaceUserRecords";
import { writeRestoreBaseline } from "./restoreBaseline";
import { runPendingCleanup } from "./runPendingCleanup";
import type { VerifiedBackup } from "./verifyBackup";

/**
 * Adds the backup's files beside the current ones, then switches the records in one write. A
 * failure, a cancellation or a crash before that write leaves the current records and files intact.
 */
export async function restoreBackup(
  context: ScanContext,
  backup: VerifiedBackup,
  monitor: TaskMonitor,
): Promise<void> {
  await writeRestoreBaseline(context);
  try {
    const newFileUris = await readFile(context.services.fileSystem, backup.uri, (source) =>
      restoreFiles(context, source, backup.fileEntries, monitor),
    );
    const records = renameReferencedFiles(backup.records, newFileUris);
    // Numbers that were issued after the backup was made have reached clients, so they stay used.
    const nextInvoiceNo = Math.max(
      records.profile.nextInvoiceNo,
      context.store.getState().profile.nextInvoiceNo,
    );
    const profile = { ...records.profile, nextInvoiceNo };
    await replaceUserRecords(context, { ...records, profile }, backup.manifest.createdAt);
  } finally {
    await runPendingCleanup(context);
  }
  void context.scanQueue.run();
}

/** Returns the `fileUri` at which each entry's content is now stored, by the entry's path. */
async function restoreFiles(
  context: ActionContext,
  source: ByteSource,
  entries: readonly ZipEntry[],
  monitor: TaskMonitor,
): Promise<Map<string, string>> {
  const advanceProgress = trackProgress(monitor, sumUnpackedBytes(entries));
  const fileUris = new Map<string, string>();
  for (const entry of entries) {
    fileUris.set(entry.path, await restoreFile(context, source, entry, advanceProgress));
  }
  monitor.onProgress(1);
  return fileUris;
}

/** Never overwrites a file: an identical one is reused, and a different one keeps its name. */
async function restoreFile(
  { services }: ActionContext,
  source: ByteSource,
  entry: ZipEntry,
  advanceProgress: AdvanceProgress,
): Promise<string> {
  const { fileSystem, media, createId } = services;
  const existingUri = await media.get(entry.path);
  if (existingUri && (await readFile(fileSystem, existingUri, (file) => hasContent(file, entry)))) {
    await advanceProgress(entry.size);
    return entry.path;
  }

  const suffix = entry.path.slice(entry.path.lastIndexOf("."));
  const fileUri = existingUri ? `${MEDIA_DIRECTORY}/${createId()}${suffix}` : entry.path;
  await writeFileInChunks(fileSystem, `document/${fileUri}`, (writeChunk) =>
    readZipEntry(source, entry, async (chunk) => {
      await writeChunk(chunk);
      await advanceProgress(chunk.length);
    }),
  );
  return fileUri;
}

async function hasContent(file: ByteSource, entry: ZipEntry): Promise<boolean> {
  if (file.size !== entry.size) return false;
  let crc32 = 0;
  await readChunks(file, async (chunk) => {
    crc32 = updateCrc32(crc32, chunk);
  });
  return crc32 === entry.crc32;
}
