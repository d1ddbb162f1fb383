import { useEffect, useRef, useState } from "react";

import { TaskCancelledError, type TaskMonitor } from "@/src/actions/progress";

export interface TaskProgress {
  fraction: number;
  cancelTask: () => void;
}

/** Follows one long task at a time, and cancels it if the calling component unmounts. */
export function useTaskProgress() {
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const activeController = useRef<AbortController | null>(null);
  useEffect(() => () => activeController.current?.abort(), []);

  /** Resolves to null if the task was cancelled. */
  function runWithProgress<Result>(
    task: (monitor: TaskMonitor) => Promise<Result>,
  ): Promise<Result | null> {
    const controller = new AbortController();
    activeController.current = controller;
    const cancelTask = () => controller.abort();
    const onProgress = (fraction: number) => setProgress({ fraction, cancelTask });

    onProgress(0);
    return task({ signal: controller.signal, onProgress })
      .catch((error: unknown) => {
        if (error instanceof TaskCancelledError) return null;
        throw error;
      })
      .finally(() => setProgress(null));
  }

  return { progress, runWithProgress };
}
