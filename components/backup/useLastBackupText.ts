import { getLastBackupDay } from "@/src/domain/backup/backupStatus";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";

/** For example "Last backup: Apr 15, 2026". */
export function useLastBackupText(): string {
  const { t, formatDay } = useText();
  const lastBackupDay = getLastBackupDay(useStore((state) => state.settings.lastBackupAt));
  if (lastBackupDay === null) return t("backup.noBackup");
  return t("backup.lastBackupOn", { date: formatDay(lastBackupDay) });
}
