import { Button } from "@/components/base/Button";
import { Text } from "@/components/base/Text";
import { Notice } from "@/components/content/Notice";
import { Sheet } from "@/components/sheet/Sheet";
import type { BackupManifest } from "@/src/domain/backup/backupFormat";
import { countLostRecords } from "@/src/domain/backup/backupStatus";
import { countRecords, type UserRecords } from "@/src/domain/backup/userRecords";
import { getLocalDay } from "@/src/domain/dates";
import { useUserRecords } from "@/src/hooks/backup/useUserRecords";
import { useText } from "@/src/hooks/useText";

import { RecordCountTable } from "./RecordCountTable";

interface ConfirmRestoreSheetProps {
  backup: { manifest: BackupManifest; records: UserRecords };
  onConfirm: () => void;
  onClose: () => void;
}

/** Says what the backup holds and what it replaces. */
export function ConfirmRestoreSheet({ backup, onConfirm, onClose }: ConfirmRestoreSheetProps) {
  const { t, formatDay } = useText();
  const currentRecords = useUserRecords();
  const { createdAt, missingFiles } = backup.manifest;
  const lostCount = countLostRecords(currentRecords, backup.records);

  return (
    <Sheet
      title={t("backup.restore.confirmTitle", {
        date: formatDay(getLocalDay(new Date(createdAt))),
      })}
      onClose={onClose}
      footer={
        <>
          <Button
            variant={lostCount > 0 ? "destructive" : "primary"}
            label={t("backup.restore.confirm")}
            onPress={onConfirm}
          />
          <Button variant="secondary" label={t("common.cancel")} onPress={onClose} />
        </>
      }
    >
      {lostCount > 0 && (
        <Notice
          tone="warning"
          icon="warning-outline"
          title={t("backup.restore.lostCount", { count: lostCount })}
          message={t("backup.restore.lostHelp")}
        />
      )}
      <RecordCountTable
        current={countRecords(currentRecords)}
        incoming={countRecords(backup.records)}
      />
      {missingFiles.length > 0 && (
        <Text color="warning">{t("backup.missingFiles", { count: missingFiles.length })}</Text>
      )}
      <Text color="textSecondary">{t("backup.restore.replaces")}</Text>
    </Sheet>
  );
}
