import { useNavigation } from "@react-navigation/native";

import { Notice } from "@/components/content/Notice";
import { useBackupStatus } from "@/src/hooks/backup/useBackupStatus";
import { useText } from "@/src/hooks/useText";

/** Shows nothing until a record has gone 30 days without a backup. */
export function BackupReminder() {
  const { t } = useText();
  const navigation = useNavigation();
  const { isReminderDue, changedCount } = useBackupStatus();
  if (!isReminderDue) return null;
  return (
    <Notice
      tone="neutral"
      icon="archive-outline"
      title={t("backup.reminder")}
      message={t("backup.changedCount", { count: changedCount })}
      onPress={() => navigation.navigate("Backup")}
    />
  );
}
