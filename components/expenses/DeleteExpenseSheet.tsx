import { ConfirmSheet } from "@/components/sheet/ConfirmSheet";
import type { Expense } from "@/src/domain/expenses/expense";
import { useExpenseActions } from "@/src/hooks/expenses/useExpenseActions";
import { showToast } from "@/src/hooks/showToast";
import { useText } from "@/src/hooks/useText";

interface DeleteExpenseSheetProps {
  expense: Expense;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteExpenseSheet({ expense, onDeleted, onClose }: DeleteExpenseSheetProps) {
  const { t, formatMoney } = useText();
  const { deleteExpenses } = useExpenseActions();

  async function deleteExpense() {
    await deleteExpenses([expense.id]);
    showToast("success", t("scan.detail.deleted"));
    onClose();
    onDeleted?.();
  }

  const message =
    expense.total === null
      ? t("scan.detail.deleteDraftMessage")
      : t("scan.detail.deleteMessage", {
          vendor: expense.vendor || t("common.noVendor"),
          amount: formatMoney(expense.total, expense.currency),
        });

  return (
    <ConfirmSheet
      title={t(
        expense.status === "draft" ? "scan.detail.deleteDraftTitle" : "scan.detail.deleteTitle",
      )}
      message={message}
      confirmLabel={t("common.delete")}
      onConfirm={deleteExpense}
      onClose={onClose}
    />
  );
}
