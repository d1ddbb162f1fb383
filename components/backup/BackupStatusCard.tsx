import { Text } from "@/components/base/Text";
import { FeatureCard } from "@/components/content/FeatureCard";
import type { BackupStatus } from "@/src/domain/backup/backupStatus";
import { useBackupStatus } from "@/src/hooks/backup/useBackupStatus";
import { useText } from "@/src/hooks/useText";
import type { MessageKey } from "@/src/i18n/messageKey";

export function BackupStatusCard() {
  const { t, formatDay } = useText();
  const status = useBackupStatus();
  return (
    <FeatureCard overline={t("backup.lastBackup")}>
      <Text variant="title" color="onFeature">
        {status.lastBackupDay ? formatDay(status.lastBackupDay, "longDay") : t("backup.noBackup")}
      </Text>
      <Text variant="small" color="onFeatureMuted">
        {t(getStatusMessageKey(status), { count: status.changedCount })}
      </Text>
    </FeatureCard>
  );
}

function getStatusMessageKey({ changedCount, lastBackupDay }: BackupStatus): MessageKey {
  if (changedCount > 0) return "backup.changedCount";
  return lastBackupDay ? "backup.upToDate" : "backup.noRecords";
}
