import path from "node:path";

import { WorkerPool } from "@/functions/src/pool/workerPool";

/** Returns a real pool with one thread that runs `fakeWorker.js`. */
export function createFakeWorkerPool() {
  return new WorkerPool({
    workerPath: path.join(__dirname, "fakeWorker.js"),
    workerCount: 1,
    threadCount: 1,
    jobTimeoutMs: 30_000,
    terminationGraceMs: 5_000,
  });
}
