import { useState } from "react";

import {
  type ExpenseFilter,
  type FilterParams,
  parseFilterParams,
} from "@/src/domain/expenses/expenseFilter";
import { useStore } from "@/src/hooks/useStore";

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
