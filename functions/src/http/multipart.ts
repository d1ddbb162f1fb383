import type { IncomingHttpHeaders } from "node:http";

import busboy from "busboy";

import { ExtractionError } from "../extractionError";

const MAX_PART_COUNT = 32;
/** Longer fields are truncated. An App Store proof with its certificates is about 6 KiB. */
const MAX_FIELD_BYTES = 32 * 1024;

export interface MultipartForm {
  fields: Map<string, string>;
  files: { name: string; chunks: Buffer[] }[];
}

function readParts(headers: IncomingHttpHeaders, body?: Buffer): Promise<MultipartForm> {
  return new Promise((resolve, reject) => {
    const form: MultipartForm = { fields: new Map(), files: [] };
    busboy({ headers, limits: { parts: MAX_PART_COUNT, fieldSize: MAX_FIELD_BYTES } })
      .on("field", (name, value) => form.fields.set(name, value))
      .on("file", (name, stream) => {
        const chunks: Buffer[] = [];
        form.files.push({ name, chunks });
        stream.on("data", (chunk: Buffer) => chunks.push(chunk)).on("error", reject);
      })
      .on("partsLimit", () => reject(new RangeError("The part limit was reached.")))
      .on("error", reject)
      .on("close", () => resolve(form))
      .end(body);
  });
}

/** Parses a buffered request body. File chunks are views of `body`, not copies. */
export async function parseMultipart(
  headers: IncomingHttpHeaders,
  body?: Buffer,
): Promise<MultipartForm> {
  try {
    return await readParts(headers, body);
  } catch {
    throw new ExtractionError(
      "badRequest",
      `The body must be complete multipart/form-data with fewer than ${MAX_PART_COUNT} parts.`,
    );
  }
}
