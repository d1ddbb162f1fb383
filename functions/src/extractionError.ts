import type { ExtractionErrorCode } from "../../contract/extraction";

/** A failure that is reported to the caller. `message` must not contain document content. */
export class ExtractionError extends Error {
  readonly code: ExtractionErrorCode;

  constructor(code: ExtractionErrorCode, message: string) {
    super(message);
    this.name = "ExtractionError";
    this.code = code;
  }
}
