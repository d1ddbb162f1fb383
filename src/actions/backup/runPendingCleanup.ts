import type { ActionContext } from "@/src/actions/actionContext";
import { listMediaFiles } from "@/src/actions/listMediaFiles";
import { yieldToEventLoop } from "@/src/actions/progress";
import { updateSettings } from "@/src/actions/updateSettings";
import { listReferencedFiles, selectUserRecords } from "@/src/domain/backup/userRecords";
import { splitIntoBatches } from "@/src/domain/batches";

const REMOVAL_BATCH_SIZE = 100;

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
  for (const batch of splitIntoBatches(obsoleteFiles, REMOVAL_BATCH_SIZE)) {
    await Promise.all(batch.map((fileUri) => services.media.remove(fileUri)));
    await yieldToEventLoop();
  }
  await services.fileSystem.clearCache();
  await updateSettings(context, { isCleanupPending: false });
}
