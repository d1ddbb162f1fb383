import { useDeferredValue } from "react";

import type { ExpenseFilter } from "@/src/domain/expenses/expenseFilter";
import {
  type IndexedMonth,
  indexVendors,
  searchExpenses,
  type SearchResult,
} from "@/src/domain/expenses/expenseSearch";
import { groupByMonth } from "@/src/domain/expenses/monthGroups";
import { useStore } from "@/src/hooks/useStore";

import { useDrafts } from "./useDrafts";
import { useSavedExpenses } from "./useSavedExpenses";

export function useExpenseSearch(filter: ExpenseFilter): SearchResult {
  const drafts = useDrafts();
  const months = useIndexedMonths();
  const defaultCurrency = useStore((state) => state.profile.defaultCurrency);
  return searchExpenses(drafts, months, filter, defaultCurrency);
}

// A hook of its own, so that the compiler memoises the index apart from the filter.
function useIndexedMonths(): IndexedMonth[] {
  // Deferred, so that building the index delays neither the tab's first frame nor a save.
  const savedExpenses = useDeferredValue(useSavedExpenses(), []);
  return indexVendors(groupByMonth(savedExpenses));
}
