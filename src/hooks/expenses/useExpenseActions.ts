import { changeCategory } from "@/src/actions/expenses/changeCategory";
import { deleteExpenses } from "@/src/actions/expenses/deleteExpenses";
import { saveDraft, saveExpense } from "@/src/actions/expenses/saveExpense";
import { useActions } from "@/src/hooks/useActions";

const ACTIONS = { changeCategory, deleteExpenses, saveDraft, saveExpense };

export function useExpenseActions() {
  return useActions(ACTIONS);
}
