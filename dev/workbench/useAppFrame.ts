import { useRef, useState } from "react";

import type { ActionContext } from "@/src/actions/actionContext";
import { openStore } from "@/src/actions/launch";
import type { Services } from "@/src/services/interfaces/services";

export type FrameState =
  { status: "running"; url: string; error?: string } | { status: "stopped"; progress: number };

/** Changes the stored records, and returns the URL at which the app restarts. */
export type StoreTask = (
  context: ActionContext,
  onProgress: (fraction: number) => void,
) => Promise<string>;

export function useAppFrame(services: Services) {
  const [frameState, setFrameState] = useState<FrameState>({
    status: "running",
    url: location.href,
  });
  const frameRef = useRef<HTMLIFrameElement>(null);
  const showProgress = (progress: number) => setFrameState({ status: "stopped", progress });

  async function runOnStore(task: StoreTask): Promise<string> {
    const result = await openStore(services);
    if (!result.ok) throw new Error(`openStore failed with reason "${result.reason}"`);
    return task({ services, store: result.store }, showProgress);
  }

  /** Unloads the app for the duration of `task`, as the store allows only one writer. */
  function restartAfterTask(task: StoreTask): void {
    if (frameState.status === "stopped") return;
    showProgress(0);
    runOnStore(task).then(
      (url) => setFrameState({ status: "running", url }),
      (error: unknown) => setFrameState({ status: "running", url: "/", error: String(error) }),
    );
  }

  return { frameState, frameRef, restartAfterTask };
}
