import { deleteCategory, saveCategory } from "@/src/actions/categories";
import { useActions } from "@/src/hooks/useActions";

const ACTIONS = { deleteCategory, saveCategory };

export function useCategoryActions() {
  return useActions(ACTIONS);
}
