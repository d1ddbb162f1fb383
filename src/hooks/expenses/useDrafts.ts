import { listDrafts } from "@/src/domain/expenses/drafts";
import type { DraftExpense } from "@/src/domain/expenses/expense";
import { useStore } from "@/src/hooks/useStore";

/** Oldest first. */
export function useDrafts(): DraftExpense[] {
  const expenses = useStore((state) => state.expenses);
  return listDrafts(expenses);
}
