import type { LeaveGuard } from "@/src/hooks/useLeaveGuard";
import { useText } from "@/src/hooks/useText";

import { ConfirmSheet } from "./ConfirmSheet";

interface DiscardChangesSheetProps {
  guard: Pick<LeaveGuard, "isConfirming" | "confirmLeave" | "cancelLeave">;
}

/** Asks before a form with unsaved changes is left. */
export function DiscardChangesSheet({ guard }: DiscardChangesSheetProps) {
  const { t } = useText();
  if (!guard.isConfirming) return null;
  return (
    <ConfirmSheet
      title={t("common.discardChanges.title")}
      message={t("common.discardChanges.message")}
      confirmLabel={t("common.discardChanges.confirm")}
      cancelLabel={t("common.discardChanges.cancel")}
      onConfirm={guard.confirmLeave}
      onClose={guard.cancelLeave}
    />
  );
}
