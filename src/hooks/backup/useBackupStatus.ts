import { type BackupStatus, getBackupStatus } from "@/src/domain/backup/backupStatus";
import { useToday } from "@/src/hooks/useClock";
import { useStore } from "@/src/hooks/useStore";

import { useUserRecords } from "./useUserRecords";

export function useBackupStatus(): BackupStatus {
  const lastBackupAt = useStore((state) => state.settings.lastBackupAt);
  return getBackupStatus(useUserRecords(), lastBackupAt, useToday());
}
