import { useState } from "react";

import { Button } from "@/components/base/Button";
import { EmptyState } from "@/components/content/EmptyState";
import { ScrollScreen } from "@/components/layout/ScrollScreen";
import { useAsyncTask } from "@/src/hooks/useAsyncTask";
import type { FailedLaunch } from "@/src/hooks/useLaunch";
import { useText } from "@/src/hooks/useText";

interface RecoveryScreenProps {
  failure: FailedLaunch["failure"];
  onRetry: () => Promise<void>;
  onStartEmpty: () => Promise<void>;
}

/** Shown in place of the app when the stored records cannot be opened. */
export function RecoveryScreen({ failure, onRetry, onStartEmpty }: RecoveryScreenProps) {
  const { t } = useText();
  const retryTask = useAsyncTask(onRetry, "common.recovery.retryFailed");
  const startEmptyTask = useAsyncTask(onStartEmpty);
  const [isConfirming, setIsConfirming] = useState(false);

  // The key makes each step a screen of its own, which `DoubleTapGuard` then protects.
  return (
    <ScrollScreen key={String(isConfirming)} header={null}>
      {isConfirming ? (
        <EmptyState
          icon="warning-outline"
          title={t("common.recovery.startEmptyTitle")}
          message={t("common.recovery.startEmptyMessage")}
        >
          <Button
            variant="destructive"
            label={t("common.recovery.startEmpty")}
            isBusy={startEmptyTask.isRunning}
            onPress={startEmptyTask.run}
          />
          <Button
            variant="secondary"
            label={t("common.cancel")}
            onPress={() => setIsConfirming(false)}
          />
        </EmptyState>
      ) : (
        <EmptyState
          icon="shield-outline"
          title={t("common.recovery.title")}
          message={t(`common.recovery.${failure}`)}
        >
          <Button label={t("common.retry")} isBusy={retryTask.isRunning} onPress={retryTask.run} />
          {failure !== "newerVersion" && (
            <Button
              variant="secondary"
              label={t("common.recovery.startEmpty")}
              onPress={() => setIsConfirming(true)}
            />
          )}
        </EmptyState>
      )}
    </ScrollScreen>
  );
}
