import { encode } from "base64-arraybuffer";

import { MAX_UPLOAD_BYTES } from "@/contract/extraction";
import { readFile } from "@/src/actions/files/fileStreams";
import { readChunks } from "@/src/documents/archive/byteSource";
import type { PdfViewerCommand } from "@/src/domain/pdfViewerProtocol";

import type { ActionContext } from "./actionContext";
import { yieldToEventLoop } from "./progress";

/** Hermes has no JIT, so encoding a large PDF in one call would block touches for seconds. */
const CHUNK_BYTES = 96 * 1024;

/**
 * Sends a stored PDF as messages, because Android's web view ignores a page over 20 MiB. Rejects if
 * the file is missing or too large.
 */
export async function sendPdfToViewer(
  { services }: ActionContext,
  fileUri: string,
  postCommand: (command: PdfViewerCommand) => void,
): Promise<void> {
  const uri = await services.media.get(fileUri);
  if (uri === null) throw new Error(`fileUri "${fileUri}" has no file`);

  async function sendChunk(chunk: Uint8Array) {
    postCommand({ type: "appendChunk", base64: encode(chunk.slice().buffer) });
    await yieldToEventLoop();
  }

  await readFile(services.fileSystem, uri, async (reader) => {
    if (reader.size > MAX_UPLOAD_BYTES) {
      throw new RangeError(`the PDF has ${reader.size} bytes; the limit is ${MAX_UPLOAD_BYTES}`);
    }
    await readChunks(reader, sendChunk, { chunkBytes: CHUNK_BYTES });
  });
}
