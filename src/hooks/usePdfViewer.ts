import { useRef, useState } from "react";

import { sendPdfToViewer } from "@/src/actions/sendPdfToViewer";
import { createPdfViewerHtml } from "@/src/documents/pdfViewer/viewerHtml";
import type {
  PdfViewerCommand,
  PdfViewerEvent,
  PdfViewerMode,
  PdfViewerResult,
} from "@/src/domain/pdfViewerProtocol";
import type { HtmlViewHandle } from "@/src/services/interfaces/htmlView";

import { useSession } from "./useSession";

/** Drives the viewer page in the `HtmlView` that gets `viewKey` and `viewProps`. */
export function usePdfViewer(fileUri: string, mode: PdfViewerMode) {
  const session = useSession();
  const viewRef = useRef<HtmlViewHandle>(null);
  const [result, setResult] = useState<PdfViewerResult>();
  const [restartCount, setRestartCount] = useState(0);
  const [scale, setScale] = useState(1);

  function postCommand(command: PdfViewerCommand) {
    viewRef.current?.postMessage(JSON.stringify(command));
  }

  function renderDocument() {
    sendPdfToViewer(session, fileUri, postCommand).then(
      () => postCommand({ type: "render", mode }),
      () => setResult({ type: "failed" }),
    );
  }

  function zoomPages(nextScale: number) {
    postCommand({ type: "zoom", scale: nextScale });
    setScale(nextScale);
  }

  function handleMessage(json: string) {
    const event = JSON.parse(json) as PdfViewerEvent;
    if (event.type === "ready") renderDocument();
    else setResult(event);
  }

  function handleTermination() {
    // A PDF that exhausts the memory while it renders would do so again.
    if (!result) return setResult({ type: "failed" });
    setResult(undefined);
    setRestartCount(restartCount + 1);
    setScale(1);
  }

  return {
    viewKey: restartCount,
    viewProps: {
      ref: viewRef,
      html: createPdfViewerHtml(mode),
      onMessage: handleMessage,
      onTerminate: handleTermination,
    },
    /** Undefined while the PDF loads. */
    result,
    scale,
    zoomPages,
  };
}
