import path from "node:path";

import { onRequest } from "firebase-functions/https";
import { onInit } from "firebase-functions/v2/core";

import {
  INSTANCE_OPTIONS,
  JOB_TIMEOUT_MS,
  QUEUE_LIMITS,
  QUEUE_TIMEOUT_MS,
  TERMINATION_GRACE_MS,
  THREADS_PER_WORKER,
  WORKER_COUNT,
} from "./capacity";
import { handleRequest, type HandlerServices } from "./http/handleRequest";
import { Scheduler } from "./pool/scheduler";
import { WorkerPool } from "./pool/workerPool";
import { createProofVerifier } from "./proof/proofVerifier";
import { readStoreKeys } from "./proof/storeKeys";

let services: HandlerServices;

// The Firebase CLI loads this module to list its functions, and must not start the workers.
onInit(() => {
  // Native code sees only the main thread's environment.
  process.env.ORT_DISABLE_TELEMETRY = "1";
  services = {
    verifyProof: createProofVerifier(readStoreKeys(process.env)),
    scheduler: new Scheduler({
      concurrency: WORKER_COUNT,
      queueLimits: QUEUE_LIMITS,
      queueTimeoutMs: QUEUE_TIMEOUT_MS,
    }),
    workerPool: new WorkerPool({
      workerPath: path.join(__dirname, "worker.js"),
      workerCount: WORKER_COUNT,
      threadCount: THREADS_PER_WORKER,
      jobTimeoutMs: JOB_TIMEOUT_MS,
      terminationGraceMs: TERMINATION_GRACE_MS,
    }),
  };
});

export const extractDocument = onRequest(
  { ...INSTANCE_OPTIONS, region: "us-central1", invoker: "public" },
  (request, response) => handleRequest(services, request, response),
);
