import { compareText } from "@/src/domain/text";

import type { SavedExpense } from "./expense";
import { groupByMonth } from "./monthGroups";

const LATEST_EXPENSE_COUNT = 3;
const RECENT_SAVE_WINDOW_MS = 10 * 60_000;

/** Returns the expenses that were saved last, whatever their date, without sorting all of them. */
export function listRecentlySaved(expenses: readonly SavedExpense[]): SavedExpense[] {
  let recent: SavedExpense[] = [];
  for (const expense of expenses) {
    const oldest = recent[LATEST_EXPENSE_COUNT - 1];
    if (oldest && expense.updatedAt <= oldest.updatedAt) continue;
    recent = [...recent, expense]
      .sort((left, right) => compareText(right.updatedAt, left.updatedAt))
      .slice(0, LATEST_EXPENSE_COUNT);
  }
  return recent;
}

export function listLatestInMonth(
  expenses: readonly SavedExpense[],
  monthKey: string,
): SavedExpense[] {
  const [month] = groupByMonth(expenses.filter(({ date }) => date.startsWith(monthKey)));
  return month?.expenses.slice(0, LATEST_EXPENSE_COUNT) ?? [];
}

/** `now` may be slightly before `updatedAt`, as the views' clock advances once a minute. */
export function wasRecentlySaved({ updatedAt }: SavedExpense, now: Date): boolean {
  return Math.abs(now.getTime() - Date.parse(updatedAt)) < RECENT_SAVE_WINDOW_MS;
}
