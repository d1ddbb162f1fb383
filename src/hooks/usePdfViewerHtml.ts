import { loadPdfViewerHtml } from "@/src/actions/loadPdfViewerHtml";
import type { PdfViewerMode } from "@/src/domain/pdfViewerProtocol";

import { useAsyncValue } from "./useAsyncValue";
import { useSession } from "./useSession";

/** Returns undefined while loading, and null when the PDF is missing or too large to show. */
export function usePdfViewerHtml(fileUri: string, mode: PdfViewerMode): string | null | undefined {
  const session = useSession();
  return useAsyncValue(fileUri, () => loadPdfViewerHtml(session, fileUri, mode));
}
