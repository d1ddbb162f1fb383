import type { HttpsOptions } from "firebase-functions/https";

import type { QueueLimits } from "./pool/jobQueue";

// Scans rarely overlap, so both cores work on one scan. A second worker would double the memory.
export const WORKER_COUNT = 1;
export const THREADS_PER_WORKER = 2;

export const QUEUE_LIMITS: QueueLimits = { perInstall: 4, perAddress: 10, total: 16 };
export const RETRY_AFTER_SECONDS = 10;

// Together these stay below `timeoutSeconds`, so the caller receives our error and not the platform's.
export const QUEUE_TIMEOUT_MS = 20_000;
export const JOB_TIMEOUT_MS = 30_000;
export const TERMINATION_GRACE_MS = 5_000;

export const INSTANCE_OPTIONS: HttpsOptions = {
  cpu: WORKER_COUNT * THREADS_PER_WORKER,
  // The platform buffers each body, of up to 32 MB, before the handler can refuse it.
  memory: "4GiB",
  // More than the running and queued jobs, so that a Pro request still reaches a full queue.
  concurrency: 24,
  // The endpoint is public, so this is what limits its cost.
  maxInstances: 5,
  timeoutSeconds: 60,
};
