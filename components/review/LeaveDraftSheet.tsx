import { Button } from "@/components/base/Button";
import { Text } from "@/components/base/Text";
import { Sheet } from "@/components/sheet/Sheet";
import type { DraftExpense } from "@/src/domain/expenses/expense";
import { useExpenseActions } from "@/src/hooks/expenses/useExpenseActions";
import type { ExpenseForm } from "@/src/hooks/expenses/useExpenseForm";
import { useAsyncTask } from "@/src/hooks/useAsyncTask";
import type { LeaveGuard } from "@/src/hooks/useLeaveGuard";
import { useText } from "@/src/hooks/useText";

interface LeaveDraftSheetProps {
  guard: LeaveGuard;
  draft: DraftExpense;
  form: ExpenseForm;
}

/** Asks whether a draft that is left unsaved should be kept or discarded. */
export function LeaveDraftSheet({ guard, draft, form }: LeaveDraftSheetProps) {
  const { t } = useText();
  const { deleteExpenses, saveDraft } = useExpenseActions();
  const discardTask = useAsyncTask(() => deleteExpenses([draft.id]).then(guard.confirmLeave));
  const keepTask = useAsyncTask(async () => {
    if (form.hasUnsavedChanges) await saveDraft(draft, form.fields);
    guard.confirmLeave();
  });
  if (!guard.isConfirming) return null;

  const footer = (
    <>
      <Button
        label={t("scan.review.keepDraft")}
        isBusy={keepTask.isRunning}
        onPress={keepTask.run}
      />
      <Button
        variant="destructive"
        label={t("scan.review.discard")}
        isBusy={discardTask.isRunning}
        onPress={discardTask.run}
      />
    </>
  );
  return (
    <Sheet title={t("scan.review.leaveTitle")} footer={footer} onClose={guard.cancelLeave}>
      <Text color="textSecondary">{t("scan.review.leaveMessage")}</Text>
    </Sheet>
  );
}
