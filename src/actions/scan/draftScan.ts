import type { ActionContext } from "@/src/actions/actionContext";
import { isReadyForReview } from "@/src/domain/expenses/drafts";
import type { ScanStatus } from "@/src/domain/expenses/scanStatus";
import { putRecord } from "@/src/store/changes";

import type { ScanContext } from "./scanQueue";

export async function retryScan(context: ScanContext, expenseId: string): Promise<void> {
  await updateUnfinishedScan(context, expenseId, { state: "waiting", failure: null });
  void context.scanQueue.run();
}

/** Takes the draft out of the queue for manual entry, which uses no scan. */
export async function cancelScan(context: ActionContext, expenseId: string): Promise<void> {
  await updateUnfinishedScan(context, expenseId, { state: "manual" });
}

function updateUnfinishedScan({ store }: ActionContext, expenseId: string, scan: ScanStatus) {
  return store.commit(({ expenses }) => {
    const draft = expenses.get(expenseId);
    if (draft?.status !== "draft" || isReadyForReview(draft)) return [];
    return [putRecord("expenses", { ...draft, scan })];
  });
}
