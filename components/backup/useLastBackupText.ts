import { useBackupStatus } from "@/src/hooks/backup/useBackupStatus";
import { useText } from "@/src/hooks/useText";

/** For example "Last backup: Apr 15, 2026". */
export function useLastBackupText(): string {
  const { t, formatDay } = useText();
  const { lastBackupDay } = useBackupStatus();
  if (lastBackupDay === null) return t("backup.noBackup");
  return t("backup.lastBackupOn", { date: formatDay(lastBackupDay) });
}
