import type { ActionContext } from "@/src/actions/actionContext";
import { listMediaFiles, streamMediaFile } from "@/src/actions/files/mediaFiles";
import { writeZipFile } from "@/src/actions/files/sharedFiles";
import { type AdvanceProgress, type TaskMonitor, trackProgress } from "@/src/actions/progress";
import { updateSettings } from "@/src/actions/updateSettings";
import { ZIP_MIME_TYPE, type ZipInput } from "@/src/documents/archive/zipWriter";
import {
  BACKUP_FORMAT,
  BACKUP_PATHS,
  BACKUP_VERSION,
  type BackupManifest,
} from "@/src/domain/backup/backupFormat";
import { listReferencedFiles, selectUserRecords } from "@/src/domain/backup/userRecords";
import { splitIntoBatches } from "@/src/domain/batches";
import { getCategory } from "@/src/domain/category";
import { getLocalDay } from "@/src/domain/dates";
import { createFileName } from "@/src/domain/fileName";
import { createLocalizer } from "@/src/i18n/localizer";

/** About as many bytes as one receipt, which is one unit of work. */
const RECORDS_PER_WORK_UNIT = 200;

export interface BackupFile {
  uri: string;
  manifest: BackupManifest;
}

/** Writes all records, and the files that they refer to, into a ZIP file in the cache. */
export async function createBackup(
  context: ActionContext,
  monitor: TaskMonitor,
): Promise<BackupFile> {
  const state = context.store.getState();
  const now = context.services.getNow();
  const records = selectUserRecords(state);
  const storedFiles = await listMediaFiles(context);
  const referencedFiles = listReferencedFiles(records);
  const fileUris = referencedFiles.filter((fileUri) => storedFiles.has(fileUri));

  const manifest: BackupManifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: now.toISOString(),
    missingFiles: referencedFiles.filter((fileUri) => !storedFiles.has(fileUri)),
  };
  const valuesByPath: Record<string, readonly object[]> = {
    [BACKUP_PATHS.manifest]: [manifest],
    [BACKUP_PATHS.profile]: [records.profile],
    [BACKUP_PATHS.categories]: records.categories,
    [BACKUP_PATHS.clients]: records.clients,
    [BACKUP_PATHS.invoices]: records.invoices,
    // The app shows a deleted category as Other, whereas a restore would refuse its id.
    [BACKUP_PATHS.expenses]: records.expenses.map((expense) => ({
      ...expense,
      categoryId: getCategory(records.categories, expense.categoryId).id,
    })),
  };

  const recordWorkUnits = Object.values(valuesByPath).flat().length / RECORDS_PER_WORK_UNIT;
  const advanceProgress = trackProgress(monitor, recordWorkUnits + fileUris.length);
  const recordInputs = Object.entries(valuesByPath).map(([path, values]) =>
    createJsonLinesInput(path, values, advanceProgress),
  );
  const fileInputs = fileUris.map((fileUri): ZipInput => ({
    path: fileUri,
    writeContent: (writeChunk) => streamMediaFile(context, fileUri, writeChunk, advanceProgress),
  }));

  const { t } = createLocalizer(state.settings.language, context.services.regionalFormat);
  const fileName = createFileName(t("backup.create.fileName", { date: getLocalDay(now) }), "zip");
  return { uri: await writeZipFile(context, fileName, [...recordInputs, ...fileInputs]), manifest };
}

/** The share sheet does not report whether the user saved the file, so the date is always stored. */
export async function shareBackup(
  context: ActionContext,
  { uri, manifest }: BackupFile,
): Promise<void> {
  await context.services.sharing.shareFile(uri, ZIP_MIME_TYPE);
  await updateSettings(context, { lastBackupAt: manifest.createdAt });
}

function createJsonLinesInput(
  path: string,
  values: readonly object[],
  advanceProgress: AdvanceProgress,
): ZipInput {
  return {
    path,
    async writeContent(writeChunk) {
      for (const batch of splitIntoBatches(values, RECORDS_PER_WORK_UNIT)) {
        const lines = batch.map((value) => `${JSON.stringify(value)}\n`);
        await writeChunk(new TextEncoder().encode(lines.join("")));
        await advanceProgress(batch.length / RECORDS_PER_WORK_UNIT);
      }
    },
  };
}
