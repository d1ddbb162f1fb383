import { type Money, sumByCurrency } from "@/src/domain/money";

import type { DraftExpense, Expense } from "./expense";
import { createExpenseMatcher, type ExpenseFilter, isFilterActive } from "./expenseFilter";
import type { MonthGroup } from "./monthGroups";
import { getVendorKey } from "./vendorKey";

export interface IndexedMonth extends MonthGroup {
  /** The search key of each expense's vendor, so that a keystroke needs no lookups. */
  vendorKeys: readonly string[];
}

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

export function indexVendors(months: readonly MonthGroup[]): IndexedMonth[] {
  return months.map((month) => ({
    ...month,
    vendorKeys: month.expenses.map(({ vendor }) => getVendorKey(vendor)),
  }));
}

export function searchExpenses(
  drafts: readonly DraftExpense[],
  months: readonly IndexedMonth[],
  filter: ExpenseFilter,
  defaultCurrency: string,
): SearchResult {
  const isMatch = createExpenseMatcher(filter);
  const matchingDrafts = drafts.filter((draft) => isMatch(draft, getVendorKey(draft.vendor)));
  const matchingMonths = months.map(({ monthKey, expenses, vendorKeys }) => ({
    monthKey,
    expenses: expenses.filter((expense, index) => isMatch(expense, vendorKeys[index] ?? "")),
  }));
  const savedMatches = concatenateArrays(matchingMonths.map(({ expenses }) => expenses));
  const sections: ExpenseSection[] = [
    { monthKey: null, expenses: matchingDrafts },
    ...matchingMonths,
  ].filter(({ expenses }) => expenses.length > 0);

  return {
    matches: concatenateArrays<Expense>([matchingDrafts, savedMatches]),
    items: concatenateArrays<ExpenseListItem>(
      sections.flatMap((section) => [[section], section.expenses]),
    ),
    totals: isFilterActive(filter) ? sumByCurrency(savedMatches, defaultCurrency) : [],
  };
}

// `concat` copies each array in one step, while `flat` and spreading visit every element.
function concatenateArrays<Item>(arrays: (readonly Item[])[]): Item[] {
  return new Array<Item>().concat(...arrays);
}
