import type { SavedExpense } from "@/src/domain/expenses/expense";
import { listLatestInMonth, listRecentlySaved } from "@/src/domain/expenses/recentExpenses";

import { useSavedExpenses } from "./useSavedExpenses";

/** With a null `monthKey`, returns the expenses that were saved last, from any month. */
export function useLatestExpenses(monthKey: string | null): SavedExpense[] {
  const savedExpenses = useSavedExpenses();
  return monthKey ? listLatestInMonth(savedExpenses, monthKey) : listRecentlySaved(savedExpenses);
}
