import type { Expense } from "@/src/domain/expenses/expense";
import type { ScanStatus } from "@/src/domain/expenses/scanStatus";
import { useCategory } from "@/src/hooks/categories/useCategory";
import { useText } from "@/src/hooks/useText";
import type { MessageKey } from "@/src/i18n/messageKey";

function getScanStatusKey(scan: ScanStatus): MessageKey {
  switch (scan.state) {
    case "waiting":
      return scan.failure ? "expenses.drafts.waiting" : "scan.status.reading";
    case "held":
    case "rejected":
      return `expenses.drafts.${scan.state}`;
    case "extracted":
    case "manual":
      return "scan.status.ready";
  }
}

/** Returns the texts of an expense's row or tile. `amount` is null for a draft without a total. */
export function useExpenseLabels(expense: Expense, isYearHidden = false) {
  const { t, formatDay, formatMoney, getCategoryName } = useText();
  const category = useCategory(expense.categoryId);
  const amount = expense.total === null ? null : formatMoney(expense.total, expense.currency);

  if (expense.status === "draft") {
    const title = expense.vendor || t("expenses.drafts.unnamed");
    return { title, subtitle: t(getScanStatusKey(expense.scan)), amount };
  }
  const day = formatDay(expense.date, isYearHidden ? "dayWithoutYear" : "day");
  return {
    title: expense.vendor || t("common.noVendor"),
    subtitle: `${day} · ${getCategoryName(category)}`,
    amount,
  };
}
