import type { MultipartForm } from "./multipart";
import { MAX_IMAGE_SLICES, MAX_UPLOAD_BYTES, PART_NAMES } from "../../../contract/extraction";
import { ExtractionError } from "../extractionError";

export interface Upload {
  files: Buffer[];
  installId: string;
  isPriorityRequested: boolean;
  purchaseProof: string | null;
  region: string | null;
}

function readFiles(form: MultipartForm): Buffer[] {
  const parts = form.files.filter(({ name }) => name === PART_NAMES.file);
  if (parts.length === 0 || parts.length > MAX_IMAGE_SLICES) {
    throw new ExtractionError(
      "badRequest",
      `Expected 1 to ${MAX_IMAGE_SLICES} "${PART_NAMES.file}" parts, received ${parts.length}.`,
    );
  }

  const byteCount = parts
    .flatMap(({ chunks }) => chunks)
    .reduce((sum, { length }) => sum + length, 0);
  if (byteCount > MAX_UPLOAD_BYTES) {
    throw new ExtractionError(
      "fileTooLarge",
      `The upload has ${byteCount} bytes; the limit is ${MAX_UPLOAD_BYTES}.`,
    );
  }

  const files = parts.map(({ chunks }) => Buffer.concat(chunks));
  if (files.some((file) => file.length === 0)) {
    throw new ExtractionError("emptyFile", `A "${PART_NAMES.file}" part is empty.`);
  }
  return files;
}

/** The region is only a hint, so a value that is not a country, such as "419", is ignored. */
function parseRegion(text = ""): string | null {
  return /^[a-z]{2}$/i.test(text) ? text.toUpperCase() : null;
}

export function parseUpload(form: MultipartForm): Upload {
  const files = readFiles(form);
  const installId = form.fields.get(PART_NAMES.installId);
  if (!installId) {
    throw new ExtractionError("badRequest", `The "${PART_NAMES.installId}" part is missing.`);
  }
  return {
    files,
    installId,
    isPriorityRequested: form.fields.get(PART_NAMES.priority) === "true",
    purchaseProof: form.fields.get(PART_NAMES.purchaseProof) ?? null,
    region: parseRegion(form.fields.get(PART_NAMES.region)),
  };
}
