import { create } from "zustand";

interface ExpenseSelection {
  /** Null outside select mode. */
  selectedIds: ReadonlySet<string> | null;
  setSelectedIds: (selectedIds: ReadonlySet<string> | null) => void;
}

/** Shared by Expenses and Export. Thousands of ids are too many for navigation parameters. */
export const useExpenseSelection = create<ExpenseSelection>((set) => ({
  selectedIds: null,
  setSelectedIds: (selectedIds) => set({ selectedIds }),
}));
