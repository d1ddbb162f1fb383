import { useShallow } from "zustand/react/shallow";

import { type BackupStatus, getBackupStatus } from "@/src/domain/backup/backupStatus";
import { selectUserRecords, type UserRecords } from "@/src/domain/backup/userRecords";

import { useToday } from "./useClock";
import { useStore } from "./useStore";

export function useUserRecords(): UserRecords {
  const state = useStore(
    useShallow(({ profile, categories, clients, expenses, invoices }) => {
      return { profile, categories, clients, expenses, invoices };
    }),
  );
  return selectUserRecords(state);
}

export function useBackupStatus(): BackupStatus {
  const lastBackupAt = useStore((state) => state.settings.lastBackupAt);
  return getBackupStatus(useUserRecords(), lastBackupAt, useToday());
}
