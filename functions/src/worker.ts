import { workerData } from "piscina";

import { extractDocument, type ExtractionRequest } from "./extract";
import { ExtractionError } from "./extractionError";
import type { WorkerData, WorkerResponse } from "./pool/workerMessages";
import { createDocumentReader, type DocumentReader } from "./read/documentReader";

const { threadCount }: WorkerData = workerData;

let reader: DocumentReader | undefined;

/** The entry of each worker thread. The pool sends it one request at a time. */
export default async function handleWorkerRequest(
  request: ExtractionRequest,
): Promise<WorkerResponse> {
  reader ??= await createDocumentReader({ threadCount });
  try {
    return { result: await extractDocument(reader, request) };
  } catch (error) {
    if (!(error instanceof ExtractionError)) throw error;
    return { error: { code: error.code, message: error.message } };
  }
}
