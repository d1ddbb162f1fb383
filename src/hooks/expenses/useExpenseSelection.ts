import { create } from "zustand";

import type { Expense } from "@/src/domain/expenses/expense";
import { useStore } from "@/src/hooks/useStore";

interface ExpenseSelection {
  /** Null outside select mode. It may name drafts, and expenses that no longer exist. */
  selectedIds: ReadonlySet<string> | null;
  setSelectedIds: (selectedIds: ReadonlySet<string> | null) => void;
  /** Adds `ids` to the selection, entering select mode if necessary. */
  selectIds: (ids: readonly string[]) => void;
  deselectIds: (ids: readonly string[]) => void;
}

/** Shared by Expenses and Export. Thousands of ids are too many for navigation parameters. */
export const useExpenseSelection = create<ExpenseSelection>((set, get) => ({
  selectedIds: null,
  setSelectedIds: (selectedIds) => set({ selectedIds }),
  selectIds: (ids) => set({ selectedIds: new Set([...(get().selectedIds ?? []), ...ids]) }),
  deselectIds: (ids) => {
    const selectedIds = new Set(get().selectedIds);
    for (const id of ids) selectedIds.delete(id);
    set({ selectedIds });
  },
}));

/** Returns the selected expenses that still exist, drafts included. */
export function useSelectedExpenses(): Expense[] {
  const expenses = useStore((state) => state.expenses);
  const selectedIds = useExpenseSelection((selection) => selection.selectedIds);
  return [...(selectedIds ?? [])].flatMap((id) => expenses.get(id) ?? []);
}
