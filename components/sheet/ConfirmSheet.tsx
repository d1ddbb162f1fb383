import { Button } from "@/components/base/Button";
import { Text } from "@/components/base/Text";
import { useAsyncTask } from "@/src/hooks/useAsyncTask";
import { useText } from "@/src/hooks/useText";

import { Sheet } from "./Sheet";

interface ConfirmSheetProps {
  title: string;
  /** Names what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** If it rejects, the sheet stays open and an error message shows. */
  onConfirm: () => Promise<unknown> | void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const { t } = useText();
  const confirmTask = useAsyncTask(async () => onConfirm());
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="destructive"
            label={confirmLabel}
            isBusy={confirmTask.isRunning}
            onPress={confirmTask.run}
          />
          <Button variant="secondary" label={cancelLabel ?? t("common.cancel")} onPress={onClose} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}
