import { deleteCategory, saveCategory } from "@/src/actions/categories";
import { setDefaultCurrency } from "@/src/actions/setDefaultCurrency";

import { useActions } from "./useActions";

const ACTIONS = { deleteCategory, saveCategory, setDefaultCurrency };

export function useSettingsActions() {
  return useActions(ACTIONS);
}
