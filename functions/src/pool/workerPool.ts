import { Piscina } from "piscina";

import type { WorkerData, WorkerResponse } from "./workerMessages";
import type { ExtractionResult } from "../../../contract/extraction";
import type { ExtractionRequest } from "../extract";
import { ExtractionError } from "../extractionError";
import { logUnexpectedError } from "../logging";

export interface WorkerPoolOptions {
  workerPath: string;
  workerCount: number;
  workerData: WorkerData;
  jobTimeoutMs: number;
}

/** Worker threads that extract one document each. One that crashes or times out is replaced. */
export class WorkerPool {
  private readonly piscina: Piscina<ExtractionRequest, WorkerResponse>;
  private readonly jobTimeoutMs: number;

  constructor({ workerPath, workerCount, workerData, jobTimeoutMs }: WorkerPoolOptions) {
    this.jobTimeoutMs = jobTimeoutMs;
    this.piscina = new Piscina({
      filename: workerPath,
      minThreads: workerCount,
      maxThreads: workerCount,
      workerData,
      // An idle worker's event loop must keep running to finalize its native buffers.
      atomics: "disabled",
    });
    this.piscina.on("error", logUnexpectedError);
  }

  async extractDocument(request: ExtractionRequest): Promise<ExtractionResult> {
    const signal = AbortSignal.timeout(this.jobTimeoutMs);
    const response = await this.piscina.run(request, { signal }).catch((error: unknown) => {
      if (!signal.aborted) throw error;
      throw new ExtractionError("timeout", `Extraction exceeded ${this.jobTimeoutMs} ms.`);
    });
    if ("error" in response) throw new ExtractionError(response.error.code, response.error.message);
    return response.result;
  }

  terminateWorkers(): Promise<void> {
    return this.piscina.destroy();
  }
}
