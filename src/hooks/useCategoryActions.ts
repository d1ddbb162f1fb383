import { deleteCategory, saveCategory } from "@/src/actions/categories";

import { useActions } from "./useActions";

const ACTIONS = { deleteCategory, saveCategory };

export function useCategoryActions() {
  return useActions(ACTIONS);
}
