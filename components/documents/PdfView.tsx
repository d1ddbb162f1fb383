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
  const message = html === null ? FAILED_MESSAGE : viewerMessage;

  const notifyFinish = useEffectEvent((finalMessage: PdfViewerMessage) => onFinish?.(finalMessage));
  useEffect(() => {
    if (message) notifyFinish(message);
  }, [message]);

  if (message?.type === "failed") return <DocumentPlaceholder />;
  return (
    <>
      {html && (
        <HtmlView
          html={html}
          label={t("common.document.title")}
          onMessage={(json) => setViewerMessage(JSON.parse(json) as PdfViewerMessage)}
        />
      )}
      {!message && <Spinner isOverlay />}
    </>
  );
}
