import { showToast } from "./showToast";
import { useAsyncTask } from "./useAsyncTask";
import { useBackupActions } from "./useBackupActions";
import { useTaskProgress } from "./useTaskProgress";
import { useText } from "./useText";

/** Writes a backup and opens the share sheet with it. */
export function useCreateBackup() {
  const { t } = useText();
  const { createBackup, shareBackup } = useBackupActions();
  const { progress, runWithProgress } = useTaskProgress();

  const { run, isRunning } = useAsyncTask(async () => {
    const backupFile = await runWithProgress(createBackup);
    if (!backupFile) return;
    await shareBackup(backupFile);
    const missingCount = backupFile.manifest.missingFiles.length;
    if (missingCount > 0) showToast("warning", t("backup.missingFiles", { count: missingCount }));
  }, "backup.create.failed");

  return { startBackup: run, isRunning, progress };
}
