import { Button } from "@/components/base/Button";
import { Text } from "@/components/base/Text";
import { MenuRow } from "@/components/list/MenuRow";
import { ProgressSheet } from "@/components/sheet/ProgressSheet";
import { Sheet } from "@/components/sheet/Sheet";
import {
  type BackupRefusalReason,
  MAX_BACKUP_GIGABYTES,
  MAX_RECORD_MEGABYTES,
} from "@/src/domain/backup/backupFormat";
import { useRestoreBackup } from "@/src/hooks/backup/useRestoreBackup";
import { useText } from "@/src/hooks/useText";

import { ConfirmRestoreSheet } from "./ConfirmRestoreSheet";

/** Starts a restore, and shows the sheet of its current step. */
export function RestoreRow() {
  const { t } = useText();
  const restore = useRestoreBackup();
  const { verifyProgress, refusalReason, pendingBackup, restoreProgress } = restore;
  return (
    <>
      <MenuRow
        icon="refresh-outline"
        title={t("backup.restore.action")}
        subtitle={t("backup.restore.help")}
        isBusy={restore.isPicking}
        onPress={restore.pickBackup}
      />
      {verifyProgress && (
        <ProgressSheet title={t("backup.restore.checking")} progress={verifyProgress} />
      )}
      {refusalReason && <RefusalSheet reason={refusalReason} onClose={restore.dismissRefusal} />}
      {pendingBackup && (
        <ConfirmRestoreSheet
          backup={pendingBackup}
          onConfirm={() => restore.confirmRestore(pendingBackup)}
          onClose={() => restore.discardBackup(pendingBackup)}
        />
      )}
      {restoreProgress && (
        <ProgressSheet title={t("backup.restore.progress")} progress={restoreProgress} />
      )}
    </>
  );
}

function RefusalSheet({ reason, onClose }: { reason: BackupRefusalReason; onClose: () => void }) {
  const { t } = useText();
  const limits = { gigabytes: MAX_BACKUP_GIGABYTES, megabytes: MAX_RECORD_MEGABYTES };
  return (
    <Sheet
      title={t("backup.refusal.title")}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      <Text color="textSecondary">{t(`backup.refusal.${reason}`, limits)}</Text>
    </Sheet>
  );
}
