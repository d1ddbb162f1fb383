import path from "node:path";

import sharp from "sharp";

import { WorkerPool } from "@/functions/src/pool/workerPool";

import { drawSampleReceipt } from "./sampleReceipt";

// This needs the built worker: only real inference aborts the process if its thread is terminated.
test("a job that times out during inference does not abort the process", async () => {
  const pool = new WorkerPool({
    workerPath: path.join(__dirname, "../../functions/dist/worker.js"),
    workerCount: 1,
    threadCount: 1,
    jobTimeoutMs: 1000,
    terminationGraceMs: 30_000,
  });
  const densePage = await sharp(await drawSampleReceipt())
    .extend({ right: 1500, bottom: 3000, extendWith: "repeat" })
    .toBuffer();

  const job = pool.extractDocument({ files: [densePage], region: null });

  await expect(job).rejects.toMatchObject({ code: "timeout" });
});
