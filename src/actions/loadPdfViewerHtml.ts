import { createPdfViewerHtml } from "@/src/documents/pdfViewer/viewerHtml";
import type { PdfViewerMode } from "@/src/domain/pdfViewerProtocol";

import type { ActionContext } from "./actionContext";
import { readFile } from "./files";

// Android's web view loads the page as a base64 data URL, and ignores one longer than 20 MiB.
export const MAX_VIEWABLE_BYTES = 9 * 1024 * 1024;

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
    const bytes = await reader.read(0, reader.size);
    return createPdfViewerHtml(bytes.slice().buffer, mode);
  });
}
