import { useState } from "react";

import type { DraftExpense } from "@/src/domain/expenses/expense";
import { useAsyncTask } from "@/src/hooks/useAsyncTask";
import { useServices } from "@/src/hooks/useSession";

import { useOpenReview } from "./useOpenReview";
import { useScanActions } from "./useScanActions";

export const MAX_PHOTOS_PER_PICK = 100;

type ImportSource = "photo" | "pdf";

export interface ReceiptImportProgress {
  completedCount: number;
  totalCount: number;
}

/** Picks photos or PDFs, makes a draft of each and opens Review. */
export function useReceiptImport() {
  const { pickers } = useServices();
  const { captureReceipt, pickPhotos } = useScanActions();
  const openReview = useOpenReview();
  const [progress, setProgress] = useState<ReceiptImportProgress | null>(null);
  const [lastSource, setLastSource] = useState<ImportSource>();

  async function importReceipts(source: ImportSource) {
    setLastSource(source);
    const uris =
      source === "pdf"
        ? await pickers.pickPdfs()
        : await pickPhotos("receipt", MAX_PHOTOS_PER_PICK);
    const drafts: DraftExpense[] = [];
    // One at a time, as each photo is decoded at full size.
    for (const uri of uris) {
      setProgress({ completedCount: drafts.length, totalCount: uris.length });
      drafts.push(await captureReceipt(uri, source));
    }
    openReview(drafts);
  }

  const importTask = useAsyncTask(
    (source: ImportSource) => importReceipts(source).finally(() => setProgress(null)),
    "scan.capture.failed",
  );
  return {
    startImport: importTask.run,
    /** Includes the time that a picker takes to download and copy the files. */
    activeSource: importTask.isRunning ? lastSource : undefined,
    progress,
  };
}
