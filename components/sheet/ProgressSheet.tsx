import { useEffect, useState } from "react";

import { Button } from "@/components/base/Button";
import { ProgressBar } from "@/components/base/ProgressBar";
import { Text } from "@/components/base/Text";
import { useScreenWakeLock } from "@/src/hooks/useScreenWakeLock";
import type { TaskProgress } from "@/src/hooks/useTaskProgress";
import { useText } from "@/src/hooks/useText";

import { Sheet } from "./Sheet";

/** The sheet opens under the button that started the task, where a double tap would cancel it. */
const CANCEL_DELAY_MS = 500;

/** Covers the screen during a long task. Closing it cancels the task. */
export function ProgressSheet({ title, progress }: { title: string; progress: TaskProgress }) {
  const { t, formatNumber } = useText();
  useScreenWakeLock();
  const { fraction } = progress;
  const [isCancellable, setIsCancellable] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsCancellable(true), CANCEL_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  function handleCancel() {
    if (isCancellable) progress.cancelTask();
  }

  return (
    <Sheet
      title={title}
      onClose={handleCancel}
      footer={
        <Button
          variant="secondary"
          label={t("common.cancel")}
          isDisabled={fraction >= 1}
          onPress={handleCancel}
        />
      }
    >
      <Text variant="figure" isTabular>
        {formatNumber(fraction, { style: "percent" })}
      </Text>
      <ProgressBar fraction={fraction} label={title} />
      <Text variant="small" color="textMuted">
        {t("backup.keepOpen")}
      </Text>
    </Sheet>
  );
}
