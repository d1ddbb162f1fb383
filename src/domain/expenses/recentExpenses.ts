import { compareText } from "@/src/domain/text";

import type { SavedExpense } from "./expense";

const JUST_SAVED_WINDOW_MS = 15 * 60_000;

/** Returns the `count` expenses that were saved last, whatever their date, in a single pass. */
export function listRecentlySaved(
  expenses: readonly SavedExpense[],
  count: number,
): SavedExpense[] {
  let recent: SavedExpense[] = [];
  for (const expense of expenses) {
    const oldest = recent[count - 1];
    if (oldest && expense.updatedAt <= oldest.updatedAt) continue;
    recent = [...recent, expense]
      .sort((left, right) => compareText(right.updatedAt, left.updatedAt))
      .slice(0, count);
  }
  return recent;
}

export function wasJustSaved({ updatedAt }: SavedExpense, now: Date): boolean {
  return Math.abs(now.getTime() - Date.parse(updatedAt)) < JUST_SAVED_WINDOW_MS;
}
