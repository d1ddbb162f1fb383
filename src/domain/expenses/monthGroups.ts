import { groupBy } from "@/contract/groupBy";
import { getMonthKey } from "@/src/domain/dates";
import { compareText } from "@/src/domain/text";

import type { ExpensesById } from "./drafts";
import type { SavedExpense } from "./expense";

export interface MonthGroup {
  monthKey: string;
  expenses: readonly SavedExpense[];
}

function listSavedExpenses(expenses: ExpensesById): SavedExpense[] {
  return [...expenses.values()].filter((expense) => expense.status === "saved");
}

/**
 * Returns a `listSavedExpenses` that gives the same array until a saved expense changes, so that a
 * change to a draft does not invalidate what is derived from that array.
 */
export function createSavedExpenseSelector(): (expenses: ExpensesById) => readonly SavedExpense[] {
  let lastInput: ExpensesById | undefined;
  let lastResult: SavedExpense[] = [];

  return (expenses) => {
    if (expenses === lastInput) return lastResult;
    const saved = listSavedExpenses(expenses);
    const hasChanged =
      saved.length !== lastResult.length ||
      saved.some((expense, index) => expense !== lastResult[index]);
    lastInput = expenses;
    if (hasChanged) lastResult = saved;
    return lastResult;
  };
}

/** Newest first: by month, then by day, then by creation time. */
export function groupByMonth(expenses: readonly SavedExpense[]): MonthGroup[] {
  // Sorting each day on its own takes far fewer comparisons than one sort of all expenses.
  const days = [...groupBy(expenses, ({ date }) => date)]
    .map(([day, group]) => ({
      day,
      expenses: group.sort((left, right) => compareText(right.createdAt, left.createdAt)),
    }))
    .sort((left, right) => compareText(right.day, left.day));

  return [...groupBy(days, ({ day }) => getMonthKey(day))].map(([monthKey, monthDays]) => ({
    monthKey,
    expenses: monthDays.flatMap((day) => day.expenses),
  }));
}
