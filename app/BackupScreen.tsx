import { BackupStatusCard } from "@/components/backup/BackupStatusCard";
import { RecordCountTable } from "@/components/backup/RecordCountTable";
import { RestoreRow } from "@/components/backup/RestoreRow";
import { Button } from "@/components/base/Button";
import { Notice } from "@/components/content/Notice";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollScreen } from "@/components/layout/ScrollScreen";
import { ListCard } from "@/components/list/ListCard";
import { ProgressSheet } from "@/components/sheet/ProgressSheet";
import { countRecords } from "@/src/domain/backup/userRecords";
import { useCreateBackup } from "@/src/hooks/backup/useCreateBackup";
import { useUserRecords } from "@/src/hooks/backup/useUserRecords";
import { useText } from "@/src/hooks/useText";

export function BackupScreen() {
  const { t } = useText();
  const records = useUserRecords();
  const { startBackup, isRunning, progress } = useCreateBackup();

  return (
    <ScrollScreen
      header={<ScreenHeader title={t("backup.title")} />}
      footer={
        <Button
          icon="share-outline"
          label={t("backup.create.action")}
          isBusy={isRunning}
          onPress={startBackup}
        />
      }
    >
      <BackupStatusCard />
      <RecordCountTable current={countRecords(records)} />
      <ListCard>
        <RestoreRow />
      </ListCard>
      <Notice
        icon="shield-checkmark-outline"
        title={t("backup.create.adviceTitle")}
        message={t("backup.create.advice")}
      />
      {progress && <ProgressSheet title={t("backup.create.progress")} progress={progress} />}
    </ScrollScreen>
  );
}
