import {
  type Category,
  MAX_CATEGORY_COUNT,
  OTHER_CATEGORY_ID,
  upsertCategory,
} from "@/src/domain/category";
import { createRefusal, type Outcome } from "@/src/domain/outcome";
import { type Change, setSingleton, updateRecords } from "@/src/store/changes";
import type { StoreState } from "@/src/store/state";
import { MAX_IDS_PER_COMMIT } from "@/src/store/store";

import type { ActionContext } from "./actionContext";

export function saveCategory(
  { store }: ActionContext,
  category: Category,
): Promise<Outcome<"limitReached">> {
  return store.commit((state) => {
    const categories = upsertCategory(state.categories, category);
    if (categories.length > MAX_CATEGORY_COUNT) return createRefusal("limitReached");
    return [setSingleton("categories", categories)];
  });
}

/** Moves the category's expenses to Other in batches, and removes the category with the last one. */
export async function deleteCategory({ store }: ActionContext, categoryId: string): Promise<void> {
  if (categoryId === OTHER_CATEGORY_ID) {
    throw new Error(`categoryId "${categoryId}" cannot be deleted`);
  }
  while (store.getState().categories.some(({ id }) => id === categoryId)) {
    await store.commit((state) => listNextBatchChanges(state, categoryId));
  }
}

function listNextBatchChanges({ expenses, categories }: StoreState, categoryId: string): Change[] {
  const expenseIds = [...expenses.values()]
    .filter((expense) => expense.categoryId === categoryId)
    .map(({ id }) => id);
  const batch = expenseIds.slice(0, MAX_IDS_PER_COMMIT);
  const reassignment = updateRecords("expenses", batch, { categoryId: OTHER_CATEGORY_ID });
  if (batch.length < expenseIds.length) return [reassignment];

  const remainingCategories = categories.filter(({ id }) => id !== categoryId);
  return [reassignment, setSingleton("categories", remainingCategories)];
}
