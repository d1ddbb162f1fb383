import type { SavedExpense } from "@/src/domain/expenses/expense";
import { createSavedExpenseSelector } from "@/src/domain/expenses/monthGroups";
import { useStore } from "@/src/hooks/useStore";

const selectSavedExpenses = createSavedExpenseSelector();

/** Does not re-render when only drafts change. */
export function useSavedExpenses(): readonly SavedExpense[] {
  return useStore((state) => selectSavedExpenses(state.expenses));
}
