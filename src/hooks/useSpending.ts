import type { SavedExpense } from "@/src/domain/expenses/expense";
import { createSavedExpenseSelector } from "@/src/domain/expenses/monthGroups";
import { listLatestInMonth, listRecentlySaved } from "@/src/domain/expenses/recentExpenses";
import { type MonthSpending, summarizeSpending } from "@/src/domain/spending/spending";

import { useStore } from "./useStore";

const selectSavedExpenses = createSavedExpenseSelector();

/** Does not re-render when only drafts change. */
export function useSavedExpenses(): readonly SavedExpense[] {
  return useStore((state) => selectSavedExpenses(state.expenses));
}

export function useSpending(): MonthSpending[] {
  const savedExpenses = useSavedExpenses();
  const defaultCurrency = useStore((state) => state.profile.defaultCurrency);
  return summarizeSpending(savedExpenses, defaultCurrency);
}

/** With a null `monthKey`, returns the expenses that were saved last, from any month. */
export function useLatestExpenses(monthKey: string | null): SavedExpense[] {
  const savedExpenses = useSavedExpenses();
  return monthKey ? listLatestInMonth(savedExpenses, monthKey) : listRecentlySaved(savedExpenses);
}
