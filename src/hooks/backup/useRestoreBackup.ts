import { useState } from "react";

import type { VerifiedBackup } from "@/src/actions/backup/verifyBackup";
import type { BackupRefusalReason } from "@/src/domain/backup/backupFormat";
import { showToast } from "@/src/hooks/showToast";
import { useAsyncTask } from "@/src/hooks/useAsyncTask";
import { useServices } from "@/src/hooks/useSession";
import { useTaskProgress } from "@/src/hooks/useTaskProgress";
import { useText } from "@/src/hooks/useText";

import { useBackupActions } from "./useBackupActions";

/** The steps of a restore: pick a file, verify it, confirm, replace the records. */
export function useRestoreBackup() {
  const { t } = useText();
  const { pickers, fileSystem } = useServices();
  const { verifyBackup, restoreBackup } = useBackupActions();
  const verification = useTaskProgress();
  const restoration = useTaskProgress();
  const [pendingBackup, setPendingBackup] = useState<VerifiedBackup | null>(null);
  const [refusalReason, setRefusalReason] = useState<BackupRefusalReason | null>(null);

  const pickTask = useAsyncTask(async () => {
    const [uri] = await pickers.pickAnyFile();
    if (uri === undefined) return;
    const result = await verification.runWithProgress((monitor) => verifyBackup(uri, monitor));
    if (result?.ok) {
      setPendingBackup(result.backup);
      return;
    }
    setRefusalReason(result?.reason ?? null);
    await fileSystem.removeTemporaryFile(uri);
  }, "backup.restore.failed");

  const confirmTask = useAsyncTask(async (backup: VerifiedBackup) => {
    setPendingBackup(null);
    await restoration.runWithProgress(async (monitor) => {
      await restoreBackup(backup, monitor);
      showToast("success", t("backup.restore.done"));
    });
  }, "backup.restore.failed");

  function discardBackup({ uri }: VerifiedBackup) {
    setPendingBackup(null);
    fileSystem.removeTemporaryFile(uri).catch(console.error);
  }

  return {
    pickBackup: pickTask.run,
    /** Includes the time that the picker takes to copy a large file. */
    isPicking: pickTask.isRunning,
    verifyProgress: verification.progress,
    refusalReason,
    dismissRefusal: () => setRefusalReason(null),
    pendingBackup,
    discardBackup,
    confirmRestore: confirmTask.run,
    restoreProgress: restoration.progress,
  };
}
