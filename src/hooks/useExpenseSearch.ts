import { useDeferredValue, useState } from "react";

import {
  type ExpenseFilter,
  type FilterParams,
  parseFilterParams,
} from "@/src/domain/expenses/expenseFilter";
import {
  type IndexedMonth,
  indexVendors,
  searchExpenses,
  type SearchResult,
} from "@/src/domain/expenses/expenseSearch";
import { groupByMonth } from "@/src/domain/expenses/monthGroups";

import { useDrafts } from "./useDrafts";
import { useSavedExpenses } from "./useSpending";
import { useStore } from "./useStore";

/** The filter starts from the route's `params`. Edits last until a navigation brings new ones. */
export function useExpenseFilter(params: FilterParams | undefined) {
  const categories = useStore((state) => state.categories);
  const [edit, setEdit] = useState<{ params?: FilterParams; filter: ExpenseFilter }>();
  const filter = edit && edit.params === params ? edit.filter : parseFilterParams(params);
  // A category can be deleted while the filter names it.
  const categoryIds = categories
    .map(({ id }) => id)
    .filter((id) => filter.categoryIds.includes(id));

  return {
    filter: { ...filter, categoryIds },
    setFilter: (nextFilter: ExpenseFilter) => setEdit({ params, filter: nextFilter }),
  };
}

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
