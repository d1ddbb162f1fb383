import axios, { type AxiosResponse, isAxiosError } from "axios";

import {
  errorResponseSchema,
  extractionResultSchema,
  isRetryableStatus,
  PART_NAMES,
  REQUEST_TIMEOUT_MS,
} from "@/contract/extraction";
import { PERMANENT_FAILURES } from "@/src/domain/expenses/scanStatus";
import type {
  ExtractDocument,
  ExtractionRequest,
  ExtractionResponse,
  UploadFile,
} from "@/src/services/interfaces/extractor";

export type AppendFilePart = (body: FormData, partName: string, file: UploadFile) => Promise<void>;

/** React Native's XMLHttpRequest streams a `{ uri, name, type }` part from disk. */
export const appendNativeFilePart: AppendFilePart = async (body, partName, file) => {
  body.append(partName, file as unknown as Blob);
};

interface ExtractorOptions {
  url: string;
  appendFilePart: AppendFilePart;
  timeoutMs?: number;
}

export function createExtractor({
  url,
  appendFilePart,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: ExtractorOptions): ExtractDocument {
  return async (request) => {
    const body = await createBody(request, appendFilePart);
    // On iOS, axios's own `timeout` limits only idle time, not the whole call.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    request.signal.addEventListener("abort", () => controller.abort());
    if (request.signal.aborted) controller.abort();
    try {
      const options = { signal: controller.signal, validateStatus: null };
      return parseResponse(await axios.post<unknown>(url, body, options));
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      return {
        type: "transientFailure",
        failure: controller.signal.aborted ? "timeout" : "network",
      };
    } finally {
      clearTimeout(timer);
    }
  };
}

async function createBody(request: ExtractionRequest, appendFilePart: AppendFilePart) {
  const body = new FormData();
  body.append(PART_NAMES.installId, request.installId);
  body.append(PART_NAMES.priority, String(request.priority));
  if (request.region) body.append(PART_NAMES.region, request.region);
  if (request.purchaseProof) {
    body.append(PART_NAMES.purchaseProof, JSON.stringify(request.purchaseProof));
  }
  for (const file of request.files) await appendFilePart(body, PART_NAMES.file, file);
  return body;
}

function parseResponse({ status, data, headers }: AxiosResponse<unknown>): ExtractionResponse {
  const result = extractionResultSchema.safeParse(data).data;
  if (status === 200 && result) return { type: "success", result };

  if (status === 429) {
    const retryAfterSeconds = Number(headers["retry-after"]) || 0;
    return { type: "transientFailure", failure: "busy", retryAfterMs: retryAfterSeconds * 1000 };
  }

  // A body without our error code comes from a proxy or a captive portal, not from the function.
  const code = errorResponseSchema.safeParse(data).data?.error.code;
  const failure = PERMANENT_FAILURES.find((permanentFailure) => permanentFailure === code);
  if (failure && !isRetryableStatus(status)) return { type: "permanentFailure", failure };
  return { type: "transientFailure", failure: status === 504 ? "timeout" : "server" };
}
