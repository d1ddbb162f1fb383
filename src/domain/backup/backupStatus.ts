import { countDaysBetween, getLocalDay } from "@/src/domain/dates";

import type { UserRecords } from "./userRecords";

const REMINDER_DELAY_DAYS = 30;

export interface BackupStatus {
  lastBackupDay: string | null;
  /** Expenses and invoices that were added or edited after the last backup. */
  changedCount: number;
  isReminderDue: boolean;
}

function listTimestampedRecords({ expenses, invoices }: UserRecords) {
  return [...expenses, ...invoices];
}

export function getLastBackupDay(lastBackupAt: string | null): string | null {
  return lastBackupAt && getLocalDay(new Date(lastBackupAt));
}

export function getBackupStatus(
  records: UserRecords,
  lastBackupAt: string | null,
  today: string,
): BackupStatus {
  const isAfterBackup = (timestamp: string) => lastBackupAt === null || timestamp > lastBackupAt;
  const changeTimes = listTimestampedRecords(records)
    .filter(({ updatedAt }) => isAfterBackup(updatedAt))
    .map(({ createdAt, updatedAt }) => (isAfterBackup(createdAt) ? createdAt : updatedAt));

  return {
    lastBackupDay: getLastBackupDay(lastBackupAt),
    changedCount: changeTimes.length,
    isReminderDue: countDaysSinceEarliest(changeTimes, today) >= REMINDER_DELAY_DAYS,
  };
}

function countDaysSinceEarliest(timestamps: readonly string[], today: string): number {
  if (timestamps.length === 0) return 0;
  const earliest = timestamps.reduce((left, right) => (left < right ? left : right));
  return countDaysBetween(getLocalDay(new Date(earliest)), today);
}

/** Counts the expenses and invoices in `current` that `backup` lacks or has in an older version. */
export function countLostRecords(current: UserRecords, backup: UserRecords): number {
  const backupTimes = new Map(
    listTimestampedRecords(backup).map(({ id, updatedAt }) => [id, updatedAt]),
  );
  return listTimestampedRecords(current).filter(({ id, updatedAt }) => {
    const backupUpdatedAt = backupTimes.get(id);
    return backupUpdatedAt === undefined || updatedAt > backupUpdatedAt;
  }).length;
}
