import type { ActionContext } from "@/src/actions/actionContext";
import { splitIntoBatches } from "@/src/domain/batches";
import { getCategory } from "@/src/domain/category";
import { updateRecords } from "@/src/store/changes";
import { MAX_IDS_PER_COMMIT } from "@/src/store/store";

export async function changeCategory(
  { store, services }: ActionContext,
  expenseIds: readonly string[],
  categoryId: string,
): Promise<void> {
  for (const batch of splitIntoBatches(expenseIds, MAX_IDS_PER_COMMIT)) {
    await store.commit(({ categories }) => [
      updateRecords("expenses", batch, {
        categoryId: getCategory(categories, categoryId).id,
        updatedAt: services.getNow().toISOString(),
      }),
    ]);
  }
}
