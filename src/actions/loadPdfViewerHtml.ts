import { encode } from "base64-arraybuffer";

import { readFile } from "@/src/actions/files/fileStreams";
import { type ByteSource, readChunks } from "@/src/documents/archive/byteSource";
import { createPdfViewerHtml } from "@/src/documents/pdfViewer/viewerHtml";
import type { PdfViewerMode } from "@/src/domain/pdfViewerProtocol";

import type { ActionContext } from "./actionContext";
import { yieldToEventLoop } from "./progress";

// Android's web view loads the page as a base64 data URL, and ignores one longer than 20 MiB.
export const MAX_VIEWABLE_BYTES = 9 * 1024 * 1024;
/** A multiple of three, so that only the last chunk gets base64 padding. */
const ENCODING_CHUNK_BYTES = 3 * 32 * 1024;

/** Returns null when the stored PDF is missing or too large to show. */
export async function loadPdfViewerHtml(
  { services }: ActionContext,
  fileUri: string,
  mode: PdfViewerMode,
): Promise<string | null> {
  const uri = await services.media.get(fileUri);
  if (uri === null) return null;
  return readFile(services.fileSystem, uri, async (reader) => {
    if (reader.size > MAX_VIEWABLE_BYTES) return null;
    return createPdfViewerHtml(await encodeBase64InChunks(reader), mode);
  });
}

/** Hermes has no JIT, so encoding a large PDF in one call would block touches for seconds. */
async function encodeBase64InChunks(source: ByteSource): Promise<string> {
  const parts: string[] = [];
  async function encodeChunk(chunk: Uint8Array) {
    if (parts.length > 0) await yieldToEventLoop();
    parts.push(encode(chunk.slice().buffer));
  }
  await readChunks(source, encodeChunk, { chunkBytes: ENCODING_CHUNK_BYTES });
  return parts.join("");
}
