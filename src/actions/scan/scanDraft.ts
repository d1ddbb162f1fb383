import type { ActionContext } from "@/src/actions/actionContext";
import { getCategory } from "@/src/domain/category";
import { applyExtraction } from "@/src/domain/expenses/applyExtraction";
import { isWaitingForScan, listScanQueue } from "@/src/domain/expenses/drafts";
import type { DraftExpense } from "@/src/domain/expenses/expense";
import { incrementUsage } from "@/src/domain/quota";
import type { ExtractionResponse } from "@/src/services/interfaces/extractor";
import type { Services } from "@/src/services/interfaces/services";
import { type Change, putRecord, setSingleton, updateRecords } from "@/src/store/changes";
import type { StoreState } from "@/src/store/state";

import { uploadReceipt } from "./uploadReceipt";

/** Uploads one draft and commits the outcome. */
export async function scanDraft(
  context: ActionContext,
  draft: DraftExpense,
): Promise<ExtractionResponse> {
  const { store, services } = context;
  const controller = new AbortController();
  const unsubscribe = store.subscribe(({ expenses }) => {
    if (!isWaitingForScan(expenses.get(draft.id))) controller.abort();
  });
  const response = await uploadReceipt(context, draft, controller.signal).finally(unsubscribe);

  await store.commit((state) => {
    // A response never overwrites user input and never recreates a deleted draft.
    const latest = state.expenses.get(draft.id);
    if (latest?.status !== "draft" || !isWaitingForScan(latest)) return [];
    return listResponseChanges(state, latest, response, services);
  });
  return response;
}

/** True when the next upload would fail in the same way, whatever its file. */
export function isQueueWideFailure(response: ExtractionResponse): boolean {
  return response.type === "transientFailure" && ["network", "busy"].includes(response.failure);
}

function listResponseChanges(
  state: StoreState,
  draft: DraftExpense,
  response: ExtractionResponse,
  { createId, getNow }: Services,
): Change[] {
  switch (response.type) {
    case "success": {
      const extracted = applyExtraction(draft, response.result, createId);
      const categoryId = getCategory(state.categories, extracted.categoryId).id;
      return [
        putRecord("expenses", { ...extracted, categoryId, updatedAt: getNow().toISOString() }),
        setSingleton("usage", incrementUsage(state.usage, "scans", getNow())),
      ];
    }
    case "permanentFailure":
      return [
        putRecord("expenses", { ...draft, scan: { state: "rejected", failure: response.failure } }),
      ];
    case "transientFailure": {
      const { failure } = response;
      const affectedDrafts = isQueueWideFailure(response) ? listScanQueue(state.expenses) : [draft];
      const changedIds = affectedDrafts
        .filter(({ scan }) => scan.state === "waiting" && scan.failure !== failure)
        .map(({ id }) => id);
      return [updateRecords("expenses", changedIds, { scan: { state: "waiting", failure } })];
    }
  }
}
