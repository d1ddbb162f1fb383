import { type Money, sumByCurrency } from "@/src/domain/money";

import type { DraftExpense, Expense } from "./expense";
import { createExpenseMatcher, type ExpenseFilter, isFilterActive } from "./expenseFilter";
import type { MonthGroup } from "./monthGroups";

export interface ExpenseSection {
  /** Null for the section of drafts. */
  monthKey: string | null;
  expenses: readonly Expense[];
}

export type ExpenseListItem = ExpenseSection | Expense;

export interface SearchResult {
  /** In display order: drafts, then saved expenses. */
  matches: Expense[];
  /** Each non-empty section followed by its expenses, as a virtualised list needs them. */
  items: ExpenseListItem[];
  /** The saved matches' sum per currency. Empty when the filter is not active. */
  totals: Money[];
}

export function isSection(item: ExpenseListItem): item is ExpenseSection {
  return "monthKey" in item;
}

export function searchExpenses(
  drafts: readonly DraftExpense[],
  months: readonly MonthGroup[],
  filter: ExpenseFilter,
  defaultCurrency: string,
): SearchResult {
  const isMatch = createExpenseMatcher(filter);
  const matchingDrafts = drafts.filter(isMatch);
  const matchingMonths = months.map(({ monthKey, expenses }) => ({
    monthKey,
    expenses: expenses.filter(isMatch),
  }));
  const savedMatches = matchingMonths.flatMap(({ expenses }) => expenses);
  const sections = [{ monthKey: null, expenses: matchingDrafts }, ...matchingMonths];

  return {
    matches: [...matchingDrafts, ...savedMatches],
    items: sections
      .filter(({ expenses }) => expenses.length > 0)
      .flatMap((section) => [section, ...section.expenses]),
    totals: isFilterActive(filter) ? sumByCurrency(savedMatches, defaultCurrency) : [],
  };
}
