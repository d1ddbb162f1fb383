import type { ActionContext } from "@/src/actions/actionContext";
import { listMediaFiles, removeMediaFiles } from "@/src/actions/files/mediaFiles";
import { updateSettings } from "@/src/actions/updateSettings";
import { listReferencedFiles, selectUserRecords } from "@/src/domain/backup/userRecords";

import {
  readRestoreBaseline,
  removeRestoreBaseline,
  type RestoreBaseline,
} from "./restoreBaseline";

const EMPTY_BASELINE: RestoreBaseline = { fileUris: [], storageKeys: [] };

/**
 * Removes what a restore or reset left behind: old storage keys, unreferenced media and the cache.
 * It never rejects. After a failure, the next launch repeats it.
 */
export async function runPendingCleanup(context: ActionContext): Promise<void> {
  await Promise.allSettled([removeObsoleteData(context)]);
}

async function removeObsoleteData(context: ActionContext): Promise<void> {
  const { store, services } = context;
  const { isCleanupPending } = store.getState().settings;
  const baseline = isCleanupPending ? EMPTY_BASELINE : await readRestoreBaseline(context);
  if (!baseline) return;

  // A file is stored before its record, so files are listed before the references are read.
  const storedFiles = await listMediaFiles(context);
  await store.removeOldGenerations(baseline.storageKeys);

  const referencedFiles = listReferencedFiles(selectUserRecords(store.getState()));
  const keptFiles = new Set([...referencedFiles, ...baseline.fileUris]);
  const obsoleteFiles = [...storedFiles].filter((fileUri) => !keptFiles.has(fileUri));
  const areAllRemoved = await removeMediaFiles(context, obsoleteFiles);
  await services.fileSystem.clearCache();
  if (!areAllRemoved) return;

  await removeRestoreBaseline(context);
  await updateSettings(context, { isCleanupPending: false });
}
