import type { SavedExpense } from "@/src/domain/expenses/expense";
import {
  createSavedExpenseSelector,
  groupByMonth,
  type MonthGroup,
} from "@/src/domain/expenses/monthGroups";
import { type MonthSpending, summarizeSpending } from "@/src/domain/spending/spending";

import { useStore } from "./useStore";

const selectSavedExpenses = createSavedExpenseSelector();

/** Does not re-render when only drafts change. */
export function useSavedExpenses(): readonly SavedExpense[] {
  return useStore((state) => selectSavedExpenses(state.expenses));
}

export function useMonthGroups(): MonthGroup[] {
  const savedExpenses = useSavedExpenses();
  return groupByMonth(savedExpenses);
}

export function useSpending(): MonthSpending[] {
  const savedExpenses = useSavedExpenses();
  const defaultCurrency = useStore((state) => state.profile.defaultCurrency);
  return summarizeSpending(savedExpenses, defaultCurrency);
}
