import type { ErrorResponse, ExtractionResult } from "../../../contract/extraction";

export interface WorkerData {
  threadCount: number;
  jobTimeoutMs: number;
}

/** A refusal is returned as data, because a thrown error loses its `code` between threads. */
export type WorkerResponse = { result: ExtractionResult } | ErrorResponse;
