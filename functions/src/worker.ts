import { workerData } from "piscina";

import { extractDocument, type ExtractionRequest } from "./extract";
import { ExtractionError } from "./extractionError";
import type { WorkerData, WorkerResponse } from "./pool/workerMessages";
import { createDocumentReader, type DocumentReader } from "./read/documentReader";

const { threadCount, jobTimeoutMs }: WorkerData = workerData;

let reader: DocumentReader | undefined;

/** The entry of each worker thread. The pool sends it one request at a time. */
export default async function handleWorkerRequest(
  request: ExtractionRequest,
): Promise<WorkerResponse> {
  // Terminating a thread during an onnxruntime call aborts the whole process. A timer runs only
  // between such calls, so the thread exits by itself, and the pool replaces it.
  const exitTimer = setTimeout(() => process.exit(1), jobTimeoutMs);
  try {
    reader ??= await createDocumentReader({ threadCount });
    return { result: await extractDocument(reader, request) };
  } catch (error) {
    if (!(error instanceof ExtractionError)) throw error;
    return { error: { code: error.code, message: error.message } };
  } finally {
    clearTimeout(exitTimer);
  }
}
