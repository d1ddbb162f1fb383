import { Button } from "@/components/base/Button";
import { Notice } from "@/components/content/Notice";
import { ProgressSheet } from "@/components/sheet/ProgressSheet";
import { Sheet } from "@/components/sheet/Sheet";
import { countRecords } from "@/src/domain/backup/userRecords";
import { useBackupStatus } from "@/src/hooks/backup/useBackupStatus";
import { useCreateBackup } from "@/src/hooks/backup/useCreateBackup";
import { useUserRecords } from "@/src/hooks/backup/useUserRecords";
import { useText } from "@/src/hooks/useText";

import { RecordCountTable } from "./RecordCountTable";
import { useLastBackupText } from "./useLastBackupText";

interface BackupOfferSheetProps {
  onContinue: () => void;
  onClose: () => void;
}

/** The first step of a reset: counts what it erases, and offers a backup. */
export function BackupOfferSheet({ onContinue, onClose }: BackupOfferSheetProps) {
  const { t } = useText();
  const records = useUserRecords();
  const { changedCount, lastBackupDay } = useBackupStatus();
  const lastBackupText = useLastBackupText();
  const { startBackup, isRunning, progress } = useCreateBackup();
  if (progress) return <ProgressSheet title={t("backup.create.progress")} progress={progress} />;

  const hasChanges = changedCount > 0;
  return (
    <Sheet
      title={t("backup.reset.action")}
      onClose={onClose}
      footer={
        <>
          <Button label={t("backup.reset.backUpFirst")} isBusy={isRunning} onPress={startBackup} />
          <Button
            variant="destructive"
            label={t("backup.reset.continue")}
            isDisabled={isRunning}
            onPress={onContinue}
          />
        </>
      }
    >
      {(hasChanges || lastBackupDay !== null) && (
        <Notice
          tone={hasChanges ? "warning" : "neutral"}
          icon="archive-outline"
          title={lastBackupText}
          message={
            hasChanges
              ? t("backup.changedCount", { count: changedCount })
              : t("backup.reset.checkBackup")
          }
        />
      )}
      <RecordCountTable current={countRecords(records)} />
    </Sheet>
  );
}
