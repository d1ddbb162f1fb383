import { useRef, useState } from "react";

import { resolveViewablePdf, sendPdfToViewer } from "@/src/actions/sendPdfToViewer";
import { createPdfViewerHtml } from "@/src/documents/pdfViewer/viewerHtml";
import type {
  PdfViewerCommand,
  PdfViewerEvent,
  PdfViewerMode,
  PdfViewerResult,
} from "@/src/domain/pdfViewerProtocol";
import type { HtmlViewHandle } from "@/src/services/interfaces/htmlView";

import { useAsyncValue } from "./useAsyncValue";
import { useSession } from "./useSession";

const FAILED_RESULT: PdfViewerResult = { type: "failed" };

/** Drives the viewer page in the `HtmlView` that gets `viewKey` and `viewProps`. */
export function usePdfViewer(fileUri: string, mode: PdfViewerMode) {
  const session = useSession();
  const uri = useAsyncValue(fileUri, () => resolveViewablePdf(session, fileUri));
  const viewRef = useRef<HtmlViewHandle>(null);
  const [result, setResult] = useState<PdfViewerResult>();
  const [restartCount, setRestartCount] = useState(0);
  const [scale, setScale] = useState(1);

  function postCommand(command: PdfViewerCommand) {
    viewRef.current?.postMessage(JSON.stringify(command));
  }

  function renderDocument(pdfUri: string) {
    sendPdfToViewer(session, pdfUri, postCommand).then(
      () => postCommand({ type: "render", mode }),
      () => setResult(FAILED_RESULT),
    );
  }

  function zoomPages(nextScale: number) {
    postCommand({ type: "zoom", scale: nextScale });
    setScale(nextScale);
  }

  function handleMessage(json: string) {
    const event = JSON.parse(json) as PdfViewerEvent;
    if (event.type !== "ready") setResult(event);
    else if (uri) renderDocument(uri);
  }

  function handleTermination() {
    // A PDF that exhausts the memory while it renders would do so again.
    if (!result) return setResult(FAILED_RESULT);
    setResult(undefined);
    setRestartCount(restartCount + 1);
    setScale(1);
  }

  return {
    /** A web view is slow to start, so none is mounted until the file is known to be viewable. */
    isViewable: Boolean(uri),
    viewKey: restartCount,
    viewProps: {
      ref: viewRef,
      html: createPdfViewerHtml(mode),
      onMessage: handleMessage,
      onTerminate: handleTermination,
    },
    /** Undefined while the PDF loads. */
    result: uri === null ? FAILED_RESULT : result,
    scale,
    zoomPages,
  };
}
