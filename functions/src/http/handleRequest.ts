import type { Response } from "express";
import type { Request } from "firebase-functions/https";

import { getCallerAddress } from "./callerAddress";
import { parseMultipart } from "./multipart";
import { parseUpload, type Upload } from "./upload";
import { type ErrorResponse, HTTP_STATUS_BY_ERROR_CODE } from "../../../contract/extraction";
import { RETRY_AFTER_SECONDS } from "../capacity";
import { ExtractionError } from "../extractionError";
import { logUnexpectedError } from "../logging";
import type { Priority } from "../pool/jobQueue";
import type { Scheduler } from "../pool/scheduler";
import type { WorkerPool } from "../pool/workerPool";
import type { ProofVerifier } from "../proof/proofVerifier";

export interface HandlerServices {
  verifyProof: ProofVerifier;
  scheduler: Scheduler;
  workerPool: WorkerPool;
}

async function resolvePriority(upload: Upload, verifyProof: ProofVerifier): Promise<Priority> {
  if (!upload.isPriorityRequested || upload.purchaseProof === null) return "free";
  return (await verifyProof(upload.purchaseProof)) ? "pro" : "free";
}

function sendError(response: Response, { code, message }: ErrorResponse["error"]): void {
  if (code === "busy") response.set("Retry-After", String(RETRY_AFTER_SECONDS));
  if (code === "methodNotAllowed") response.set("Allow", "POST");
  response.status(HTTP_STATUS_BY_ERROR_CODE[code]).json({ error: { code, message } });
}

export async function handleRequest(
  { verifyProof, scheduler, workerPool }: HandlerServices,
  request: Request,
  response: Response,
): Promise<void> {
  response.set("Cache-Control", "no-store");
  try {
    if (request.method !== "POST") {
      throw new ExtractionError("methodNotAllowed", "The method must be POST.");
    }
    const upload = parseUpload(await parseMultipart(request.headers, request.rawBody));
    const priority = await resolvePriority(upload, verifyProof);
    response.set("X-Scan-Priority", priority);

    const { files, installId, region } = upload;
    const address = getCallerAddress(request.get("X-Forwarded-For"));
    const result = await scheduler.runTask({ address, installId, priority }, () =>
      workerPool.extractDocument({ files, region }),
    );
    response.json(result);
  } catch (error) {
    if (error instanceof ExtractionError) {
      sendError(response, error);
    } else {
      logUnexpectedError(error);
      sendError(response, { code: "internal", message: "Extraction failed unexpectedly." });
    }
  }
}
