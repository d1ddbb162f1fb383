import type { PreparedExport } from "@/src/domain/exporting/preparedExport";
import { useQuotaGate } from "@/src/hooks/subscription/useQuotaGate";
import { useAsyncTask } from "@/src/hooks/useAsyncTask";
import { useStore } from "@/src/hooks/useStore";
import { useTaskProgress } from "@/src/hooks/useTaskProgress";

import { useExportActions } from "./useExportActions";

/** Writes the export's file and shares it, by way of the Paywall if the quota is used up. */
export function useShareExport(prepared: PreparedExport) {
  const { shareExport, writePackFile, writeWorkbookFile } = useExportActions();
  const { progress, runWithProgress } = useTaskProgress();
  const runWithQuota = useQuotaGate("exports");
  const isCounted = useStore((state) =>
    state.settings.countedExportKeys.includes(prepared.contentKey),
  );

  const shareTask = useAsyncTask(async () => {
    const uri =
      prepared.format === "pack"
        ? await runWithProgress((monitor) => writePackFile(prepared, monitor))
        : await writeWorkbookFile(prepared);
    if (uri !== null) await shareExport(prepared, uri);
  }, "exporting.preview.shareFailed");

  return {
    startShare: isCounted ? shareTask.run : () => runWithQuota(shareTask.run),
    isSharing: shareTask.isRunning,
    isCounted,
    progress,
  };
}
