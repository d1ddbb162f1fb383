import { useEffect, useEffectEvent, useState } from "react";

import { Spinner } from "@/components/base/Spinner";
import type { PdfViewerMessage, PdfViewerMode } from "@/src/domain/pdfViewerProtocol";
import { usePdfViewerHtml } from "@/src/hooks/useMedia";
import { useServices } from "@/src/hooks/useSession";
import { useText } from "@/src/hooks/useText";

import { DocumentPlaceholder } from "./DocumentPlaceholder";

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
  const message = html === null ? FAILED_MESSAGE : viewerMessage;

  const notifyFinish = useEffectEvent((finalMessage: PdfViewerMessage) => onFinish?.(finalMessage));
  useEffect(() => {
    if (message) notifyFinish(message);
  }, [message]);

  function restartViewer() {
    setViewerMessage(undefined);
    setRestartCount(restartCount + 1);
  }

  if (message?.type === "failed") return <DocumentPlaceholder />;
  return (
    <>
      {html && (
        <HtmlView
          key={restartCount}
          html={html}
          label={t("common.document.title")}
          onMessage={(json) => setViewerMessage(JSON.parse(json) as PdfViewerMessage)}
          // A PDF that exhausts the memory while it renders would do so again.
          onTerminate={message ? restartViewer : () => setViewerMessage(FAILED_MESSAGE)}
        />
      )}
      {!message && <Spinner isOverlay />}
    </>
  );
}
