import type { ActionContext } from "@/src/actions/actionContext";
import type { UserRecords } from "@/src/domain/backup/userRecords";
import { indexById } from "@/src/store/state";

/** Switches to `records` in one write. `runPendingCleanup` removes the old keys and files. */
export function replaceUserRecords(
  { store }: ActionContext,
  records: UserRecords,
  lastBackupAt: string | null,
): Promise<void> {
  return store.replaceState(({ entitlement, usage, settings }) => ({
    profile: records.profile,
    categories: records.categories,
    clients: indexById(records.clients),
    expenses: indexById(records.expenses),
    invoices: indexById(records.invoices),
    unsavedForms: [],
    entitlement,
    usage,
    settings: { ...settings, lastBackupAt, isCleanupPending: true },
  }));
}
