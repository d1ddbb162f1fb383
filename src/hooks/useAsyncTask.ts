import { useRef, useState } from "react";

import type { MessageKey } from "@/src/i18n/messageKey";

import { showToast } from "./showToast";
import { useText } from "./useText";

/**
 * Wraps what a control starts. `run` ignores calls while `task` is running, so a double tap does
 * nothing, and shows the message at `errorKey` if `task` rejects.
 */
export function useAsyncTask<Parameters extends unknown[]>(
  task: (...parameters: Parameters) => Promise<unknown>,
  errorKey: MessageKey = "common.saveFailed",
) {
  const { t } = useText();
  const [isRunning, setIsRunning] = useState(false);
  // State changes only with the next render, which can come after the second tap.
  const isRunningRef = useRef(false);

  async function runTask(...parameters: Parameters): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    await task(...parameters).catch((error: unknown) => {
      console.error(error);
      showToast("error", t(errorKey));
    });
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { run: runTask, isRunning };
}
