import { Piscina } from "piscina";

import type { WorkerData, WorkerResponse } from "./workerMessages";
import type { ExtractionResult } from "../../../contract/extraction";
import type { ExtractionRequest } from "../extract";
import { ExtractionError } from "../extractionError";
import { logUnexpectedError } from "../logging";

export interface WorkerPoolOptions extends WorkerData {
  workerPath: string;
  workerCount: number;
  /** A worker exits at `jobTimeoutMs`. If its event loop is blocked, it is terminated this much later. */
  terminationGraceMs: number;
}

/** Worker threads that extract one document each. One that crashes or times out is replaced. */
export class WorkerPool {
  private readonly options: WorkerPoolOptions;
  private readonly piscina: Piscina<ExtractionRequest, WorkerResponse>;

  constructor(options: WorkerPoolOptions) {
    const { workerPath, workerCount, threadCount, jobTimeoutMs } = options;
    this.options = options;
    this.piscina = new Piscina({
      filename: workerPath,
      minThreads: workerCount,
      maxThreads: workerCount,
      workerData: { threadCount, jobTimeoutMs } satisfies WorkerData,
      // An idle worker's event loop must keep running to finalize its native buffers.
      atomics: "disabled",
    });
    this.piscina.on("error", logUnexpectedError);
  }

  async extractDocument(request: ExtractionRequest): Promise<ExtractionResult> {
    const response = await this.runJob(request);
    if ("error" in response) throw new ExtractionError(response.error.code, response.error.message);
    return response.result;
  }

  terminateWorkers(): Promise<void> {
    return this.piscina.destroy();
  }

  private async runJob(request: ExtractionRequest): Promise<WorkerResponse> {
    const { jobTimeoutMs, terminationGraceMs } = this.options;
    const timeoutSignal = AbortSignal.timeout(jobTimeoutMs);
    const terminationSignal = AbortSignal.timeout(jobTimeoutMs + terminationGraceMs);
    try {
      return await this.piscina.run(request, { signal: terminationSignal });
    } catch (error) {
      if (!timeoutSignal.aborted) throw error;
      throw new ExtractionError("timeout", `Extraction exceeded ${jobTimeoutMs} ms.`);
    }
  }
}
