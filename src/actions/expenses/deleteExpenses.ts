import type { ActionContext } from "@/src/actions/actionContext";
import { removeMediaFiles } from "@/src/actions/files/mediaFiles";
import { splitIntoBatches } from "@/src/domain/batches";
import { listExpenseFiles } from "@/src/domain/expenses/expense";
import { removeRecords } from "@/src/store/changes";
import { MAX_IDS_PER_COMMIT } from "@/src/store/store";

export async function deleteExpenses(
  context: ActionContext,
  expenseIds: readonly string[],
): Promise<void> {
  for (const batch of splitIntoBatches(expenseIds, MAX_IDS_PER_COMMIT)) {
    const { expenses } = context.store.getState();
    const fileUris = batch.flatMap((id) => expenses.get(id) ?? []).flatMap(listExpenseFiles);
    await context.store.commit(() => [removeRecords("expenses", batch)]);
    await removeMediaFiles(context, fileUris);
  }
}
