import type { ActionContext } from "@/src/actions/actionContext";
import { isProActive } from "@/src/domain/entitlement";
import { listDrafts, listScanQueue } from "@/src/domain/expenses/drafts";
import { getRemainingQuota } from "@/src/domain/quota";
import { updateRecords } from "@/src/store/changes";

import { isQueueWideFailure, scanDraft } from "./scanDraft";

const INITIAL_BACKOFF_MS = 5_000;
const MAX_BACKOFF_MS = 5 * 60_000;

/** The queue is the drafts whose scan is waiting. One runner uploads them, one at a time. */
export interface ScanQueue {
  /** Tries every waiting draft now, and resolves when the runner is idle. Never rejects. */
  run(): Promise<void>;
  cancelScheduledRun(): void;
}

export interface ScanContext extends ActionContext {
  scanQueue: ScanQueue;
}

export function createScanQueue(context: ActionContext): ScanQueue {
  let activeRun: Promise<void> | null = null;
  let isPassRequested = false;
  let backoffMs = INITIAL_BACKOFF_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function runQueue(): Promise<void> {
    clearTimeout(retryTimer);
    isPassRequested = true;
    activeRun ??= runRequestedPasses();
    return activeRun;
  }

  async function runRequestedPasses() {
    let retryAfterMs = 0;
    while (isPassRequested) {
      isPassRequested = false;
      try {
        retryAfterMs = await runPass(context);
      } catch (error) {
        // Storage refused a write. The draft still waits, so the scheduled run tries it again.
        console.error(error);
      }
    }
    activeRun = null;
    scheduleRun(retryAfterMs);
  }

  function scheduleRun(minDelayMs: number) {
    if (listScanQueue(context.store.getState().expenses).length === 0) {
      backoffMs = INITIAL_BACKOFF_MS;
      return;
    }
    retryTimer = setTimeout(runQueue, Math.max(backoffMs, minDelayMs));
    backoffMs = Math.min(2 * backoffMs, MAX_BACKOFF_MS);
  }

  return { run: runQueue, cancelScheduledRun: () => clearTimeout(retryTimer) };
}

/** Uploads each waiting draft at most once. Returns the delay that the server asked for, or 0. */
async function runPass(context: ActionContext): Promise<number> {
  const attemptedIds = new Set<string>();
  for (;;) {
    await applyQuota(context);
    const draft = listScanQueue(context.store.getState().expenses).find(
      ({ id }) => !attemptedIds.has(id),
    );
    if (!draft) return 0;

    attemptedIds.add(draft.id);
    const response = await scanDraft(context, draft);
    if (response.type === "transientFailure" && isQueueWideFailure(response)) {
      return response.retryAfterMs ?? 0;
    }
  }
}

/** Holds the waiting drafts once the quota is used up, and releases held drafts for Pro. */
function applyQuota({ store, services }: ActionContext) {
  return store.commit((state) => {
    const now = services.getNow();
    const listIds = (scanState: "waiting" | "held") =>
      listDrafts(state.expenses)
        .filter(({ scan }) => scan.state === scanState)
        .map(({ id }) => id);

    if (isProActive(state.entitlement, now)) {
      return [
        updateRecords("expenses", listIds("held"), { scan: { state: "waiting", failure: null } }),
      ];
    }
    if (getRemainingQuota(state, "scans", now) > 0) return [];
    return [updateRecords("expenses", listIds("waiting"), { scan: { state: "held" } })];
  });
}
