import { Button } from "@/components/base/Button";
import { isBeingScanned } from "@/src/domain/expenses/drafts";
import type { DraftExpense } from "@/src/domain/expenses/expense";
import { useScanActions } from "@/src/hooks/scan/useScanActions";
import { useQuotaGate } from "@/src/hooks/subscription/useQuotaGate";
import { useAsyncTask } from "@/src/hooks/useAsyncTask";
import { useCooldown } from "@/src/hooks/useCooldown";
import { useText } from "@/src/hooks/useText";

/** Offline, a retry fails within a frame, which would look like a tap without effect. */
const MIN_RETRY_SPINNER_MS = 700;

interface ScanButtonsProps {
  draft: DraftExpense;
  onManualEntry?: () => void;
}

/** Retry and Enter manually, for a draft that has not been read. */
export function ScanButtons({ draft, onManualEntry }: ScanButtonsProps) {
  const { t } = useText();
  const { cancelScan, retryScan } = useScanActions();
  const runWithQuota = useQuotaGate("scans");
  const cooldown = useCooldown(MIN_RETRY_SPINNER_MS);
  const retryTask = useAsyncTask(() => {
    cooldown.start();
    return retryScan(draft.id);
  });
  const manualEntryTask = useAsyncTask(() => cancelScan(draft.id).then(onManualEntry));
  const canRetry = draft.scan.state !== "rejected" && !isBeingScanned(draft);

  return (
    <>
      {canRetry && (
        <Button
          icon="refresh"
          label={t("common.retry")}
          isBusy={cooldown.isActive}
          onPress={() => runWithQuota(retryTask.run)}
        />
      )}
      <Button
        variant={draft.scan.state === "rejected" ? "primary" : "secondary"}
        label={t("scan.enterManually")}
        onPress={manualEntryTask.run}
      />
    </>
  );
}
