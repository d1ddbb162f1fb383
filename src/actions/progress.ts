const YIELD_INTERVAL_MS = 80;

/** How the caller of a long task follows and cancels it. */
export interface TaskMonitor {
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Adds `workUnits` to the completed work. Rejects with `TaskCancelledError` after an abort. */
export type AdvanceProgress = (workUnits: number) => Promise<void>;

export class TaskCancelledError extends Error {
  constructor() {
    super("the task's signal was aborted");
    this.name = "TaskCancelledError";
  }
}

/** File calls are synchronous on a phone, so awaiting them lets no render or touch event run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function trackProgress(
  { signal, onProgress }: TaskMonitor,
  totalWorkUnits: number,
): AdvanceProgress {
  let completedWorkUnits = 0;
  let lastYieldMs = -Infinity;

  return async (workUnits) => {
    completedWorkUnits += workUnits;
    if (performance.now() - lastYieldMs >= YIELD_INTERVAL_MS) {
      onProgress(completedWorkUnits / totalWorkUnits);
      await yieldToEventLoop();
      lastYieldMs = performance.now();
    }
    if (signal.aborted) throw new TaskCancelledError();
  };
}
