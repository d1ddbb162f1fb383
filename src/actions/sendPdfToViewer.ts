import { encode } from "base64-arraybuffer";

import { MAX_UPLOAD_BYTES } from "@/contract/extraction";
import { readFile } from "@/src/actions/files/fileStreams";
import { resolveMediaUri } from "@/src/actions/files/mediaFiles";
import { readChunks } from "@/src/documents/archive/byteSource";
import type { PdfViewerCommand } from "@/src/domain/pdfViewerProtocol";

import type { ActionContext } from "./actionContext";
import { yieldToEventLoop } from "./progress";

/** Hermes has no JIT, so encoding a large PDF in one call would block touches for seconds. */
const CHUNK_BYTES = 96 * 1024;

/** Returns the URI of a stored PDF. Rejects if the file is missing or too large to show. */
export async function resolveViewablePdf(
  { services }: ActionContext,
  fileUri: string,
): Promise<string> {
  const uri = await resolveMediaUri(services.media, fileUri);
  const byteCount = await readFile(services.fileSystem, uri, async ({ size }) => size);
  if (byteCount > MAX_UPLOAD_BYTES) {
    throw new RangeError(`the PDF has ${byteCount} bytes; the limit is ${MAX_UPLOAD_BYTES}`);
  }
  return uri;
}

/** Sends the PDF at `uri` as messages, because Android's web view ignores a page over 20 MiB. */
export function sendPdfToViewer(
  { services }: ActionContext,
  uri: string,
  postCommand: (command: PdfViewerCommand) => void,
): Promise<void> {
  async function sendChunk(chunk: Uint8Array) {
    postCommand({ type: "appendChunk", base64: encode(chunk.slice().buffer) });
    await yieldToEventLoop();
  }

  return readFile(services.fileSystem, uri, (reader) =>
    readChunks(reader, sendChunk, { chunkBytes: CHUNK_BYTES }),
  );
}
