import type { ExtractionResult } from "@/contract/extraction";
import type { PurchaseProof } from "@/contract/subscription";
import type { PermanentFailure, TransientFailure } from "@/src/domain/expenses/scanStatus";

export interface UploadFile {
  uri: string;
  name: string;
  type: string;
}

export interface ExtractionRequest {
  files: UploadFile[];
  installId: string;
  region: string | null;
  priority: boolean;
  purchaseProof: PurchaseProof | null;
  signal: AbortSignal;
}

export type ExtractionResponse =
  | { type: "success"; result: ExtractionResult }
  | { type: "permanentFailure"; failure: PermanentFailure }
  | { type: "transientFailure"; failure: TransientFailure; retryAfterMs?: number };

export type ExtractDocument = (request: ExtractionRequest) => Promise<ExtractionResponse>;
