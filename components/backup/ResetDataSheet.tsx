import { toast } from "sonner-native";

import { Button } from "@/components/base/Button";
import { Text } from "@/components/base/Text";
import { Notice } from "@/components/content/Notice";
import { ProgressSheet } from "@/components/sheet/ProgressSheet";
import { Sheet } from "@/components/sheet/Sheet";
import { countRecords } from "@/src/domain/backup/userRecords";
import { useAsyncTask } from "@/src/hooks/useAsyncTask";
import { useBackupActions } from "@/src/hooks/useBackupActions";
import { useBackupStatus, useUserRecords } from "@/src/hooks/useBackupStatus";
import { useCreateBackup } from "@/src/hooks/useCreateBackup";
import { useText } from "@/src/hooks/useText";

import { RecordCountTable } from "./RecordCountTable";
import { useLastBackupText } from "./useLastBackupText";

/** Names what a reset erases, and offers a backup first. */
export function ResetDataSheet({ onClose }: { onClose: () => void }) {
  const { t } = useText();
  const records = useUserRecords();
  const { changedCount } = useBackupStatus();
  const lastBackupText = useLastBackupText();
  const { startBackup, isRunning: isBackingUp, progress } = useCreateBackup();
  const { resetData } = useBackupActions();
  const resetTask = useAsyncTask(async () => {
    await resetData();
    toast.success(t("backup.reset.done"));
    onClose();
  });
  if (progress) return <ProgressSheet title={t("backup.create.progress")} progress={progress} />;

  const hasChanges = changedCount > 0;
  return (
    <Sheet
      title={t("backup.reset.title")}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="destructive"
            label={t("backup.reset.confirm")}
            isBusy={resetTask.isRunning}
            isDisabled={isBackingUp}
            onPress={resetTask.run}
          />
          <Button
            label={t("backup.reset.backUpFirst")}
            isBusy={isBackingUp}
            isDisabled={resetTask.isRunning}
            onPress={startBackup}
          />
        </>
      }
    >
      <RecordCountTable current={countRecords(records)} />
      <Text color="textSecondary">{t("backup.reset.message")}</Text>
      <Notice
        tone={hasChanges ? "warning" : "neutral"}
        icon="archive-outline"
        title={lastBackupText}
        message={hasChanges ? t("backup.changedCount", { count: changedCount }) : undefined}
      />
    </Sheet>
  );
}
