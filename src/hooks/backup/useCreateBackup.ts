import { showToast } from "@/src/hooks/showToast";
import { useAsyncTask } from "@/src/hooks/useAsyncTask";
import { useTaskProgress } from "@/src/hooks/useTaskProgress";
import { useText } from "@/src/hooks/useText";

import { useBackupActions } from "./useBackupActions";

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
