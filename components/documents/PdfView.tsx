import { type ComponentRef, useEffect, useEffectEvent, useRef, useState } from "react";

import { Spinner } from "@/components/base/Spinner";
import type {
  PdfViewerMessage,
  PdfViewerMode,
  PdfZoomCommand,
} from "@/src/domain/pdfViewerProtocol";
import { usePdfViewerHtml } from "@/src/hooks/usePdfViewerHtml";
import { useServices } from "@/src/hooks/useSession";
import { useText } from "@/src/hooks/useText";

import { DocumentPlaceholder } from "./DocumentPlaceholder";
import { MAX_ZOOM, ZoomButtons } from "./ZoomButtons";

const FAILED_MESSAGE: PdfViewerMessage = { type: "failed" };

interface PdfViewProps {
  fileUri: string;
  mode: PdfViewerMode;
  onFinish?: (message: PdfViewerMessage) => void;
}

/** Fills its parent with a stored PDF. Give it `fileUri` as its key if that can change. */
export function PdfView({ fileUri, mode, onFinish }: PdfViewProps) {
  const { t } = useText();
  const { HtmlView } = useServices();
  const html = usePdfViewerHtml(fileUri, mode);
  const [viewerMessage, setViewerMessage] = useState<PdfViewerMessage>();
  const [restartCount, setRestartCount] = useState(0);
  const [scale, setScale] = useState(1);
  const viewRef = useRef<ComponentRef<typeof HtmlView>>(null);
  const message = html === null ? FAILED_MESSAGE : viewerMessage;

  const notifyFinish = useEffectEvent((finalMessage: PdfViewerMessage) => onFinish?.(finalMessage));
  useEffect(() => {
    if (message) notifyFinish(message);
  }, [message]);

  function restartViewer() {
    setViewerMessage(undefined);
    setRestartCount(restartCount + 1);
    setScale(1);
  }

  function zoomPages(nextScale: number) {
    viewRef.current?.postMessage(JSON.stringify({ scale: nextScale } satisfies PdfZoomCommand));
    setScale(nextScale);
  }

  if (message?.type === "failed") return <DocumentPlaceholder />;
  return (
    <>
      {html && (
        <HtmlView
          key={restartCount}
          ref={viewRef}
          html={html}
          label={t("common.document.title")}
          onMessage={(json) => setViewerMessage(JSON.parse(json) as PdfViewerMessage)}
          // A PDF that exhausts the memory while it renders would do so again.
          onTerminate={message ? restartViewer : () => setViewerMessage(FAILED_MESSAGE)}
        />
      )}
      {!message && <Spinner isOverlay />}
      {message && mode === "document" && (
        <ZoomButtons scale={scale} maxScale={MAX_ZOOM} onChange={zoomPages} />
      )}
    </>
  );
}
