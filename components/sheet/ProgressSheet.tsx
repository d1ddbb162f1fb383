import { Button } from "@/components/base/Button";
import { ProgressBar } from "@/components/base/ProgressBar";
import { Text } from "@/components/base/Text";
import type { TaskProgress } from "@/src/hooks/useTaskProgress";
import { useText } from "@/src/hooks/useText";

import { Sheet } from "./Sheet";

/** Covers the screen during a long task. Closing it cancels the task. */
export function ProgressSheet({ title, progress }: { title: string; progress: TaskProgress }) {
  const { t, formatNumber } = useText();
  const { fraction, cancel } = progress;
  return (
    <Sheet
      title={title}
      onClose={cancel}
      footer={<Button variant="secondary" label={t("common.cancel")} onPress={cancel} />}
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
