import type { ActionContext } from "@/src/actions/actionContext";
import { removeMediaFiles } from "@/src/actions/files/mediaFiles";
import { createEmptyDraft } from "@/src/domain/expenses/drafts";
import {
  type DraftExpense,
  listExpenseFiles,
  type SourceType,
} from "@/src/domain/expenses/expense";
import type { PermanentFailure, ScanStatus } from "@/src/domain/expenses/scanStatus";
import { getRemainingQuota } from "@/src/domain/quota";
import { putRecord } from "@/src/store/changes";

import type { ScanContext } from "./scanQueue";
import { storeReceiptImage, storeReceiptPdf } from "./storeReceipt";

export type CaptureSource = Exclude<SourceType, "manual">;

/** Stores the temporary file at `uri`, commits a draft for it and runs the scan queue. */
export async function captureReceipt(
  context: ScanContext,
  uri: string,
  sourceType: CaptureSource,
): Promise<DraftExpense> {
  const { store, services, scanQueue } = context;
  const storeReceipt = sourceType === "pdf" ? storeReceiptPdf : storeReceiptImage;
  const { fileUri, thumbUri, failure } = await storeReceipt(services, uri);

  const draft: DraftExpense = {
    ...createEmptyDraft(
      services.createId(),
      store.getState().profile.defaultCurrency,
      services.getNow(),
    ),
    scan: getInitialScanStatus(context, failure),
    sourceType,
    fileUri,
    thumbUri,
  };
  try {
    await store.commit(() => [putRecord("expenses", draft)]);
  } catch (error) {
    await removeMediaFiles(context, listExpenseFiles(draft));
    throw error;
  }
  void scanQueue.run();
  return draft;
}

function getInitialScanStatus(
  { store, services }: ActionContext,
  failure: PermanentFailure | null,
): ScanStatus {
  if (failure) return { state: "rejected", failure };
  const hasQuota = getRemainingQuota(store.getState(), "scans", services.getNow()) > 0;
  return hasQuota ? { state: "waiting", failure: null } : { state: "held" };
}
