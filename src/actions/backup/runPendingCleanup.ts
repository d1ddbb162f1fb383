import type { ActionContext } from "@/src/actions/actionContext";
import { listMediaFiles, removeMediaFiles } from "@/src/actions/files/mediaFiles";
import { updateSettings } from "@/src/actions/updateSettings";
import { listReferencedFiles, selectUserRecords } from "@/src/domain/backup/userRecords";

/**
 * Removes what a restore or reset left behind: old storage keys, unreferenced media and the cache.
 * It never rejects. After a failure `isCleanupPending` stays set, so the next launch repeats it.
 */
export async function runPendingCleanup(context: ActionContext): Promise<void> {
  if (!context.store.getState().settings.isCleanupPending) return;
  await Promise.allSettled([removeObsoleteData(context)]);
}

async function removeObsoleteData(context: ActionContext): Promise<void> {
  const { store, services } = context;
  // A file is stored before its record, so files are listed before the references are read.
  const storedFiles = await listMediaFiles(context);
  await store.removeOldGenerations();

  const referencedFiles = new Set(listReferencedFiles(selectUserRecords(store.getState())));
  const obsoleteFiles = [...storedFiles].filter((fileUri) => !referencedFiles.has(fileUri));
  const areAllRemoved = await removeMediaFiles(context, obsoleteFiles);
  await services.fileSystem.clearCache();
  if (areAllRemoved) await updateSettings(context, { isCleanupPending: false });
}
