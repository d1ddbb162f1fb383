import { useEffect, useEffectEvent } from "react";

import { Spinner } from "@/components/base/Spinner";
import type { PdfViewerMode, PdfViewerResult } from "@/src/domain/pdfViewerProtocol";
import { usePdfViewer } from "@/src/hooks/usePdfViewer";
import { useServices } from "@/src/hooks/useSession";
import { useText } from "@/src/hooks/useText";

import { DocumentPlaceholder } from "./DocumentPlaceholder";
import { MAX_ZOOM, ZoomButtons } from "./ZoomButtons";

interface PdfViewProps {
  fileUri: string;
  mode: PdfViewerMode;
  onFinish?: (result: PdfViewerResult) => void;
}

/** Fills its parent with a stored PDF. Give it `fileUri` as its key if that can change. */
export function PdfView({ fileUri, mode, onFinish }: PdfViewProps) {
  const { t } = useText();
  const { HtmlView } = useServices();
  const { isViewable, viewKey, viewProps, result, scale, zoomPages } = usePdfViewer(fileUri, mode);

  const notifyFinish = useEffectEvent((finalResult: PdfViewerResult) => onFinish?.(finalResult));
  useEffect(() => {
    if (result) notifyFinish(result);
  }, [result]);

  if (result?.type === "failed") return <DocumentPlaceholder />;
  return (
    <>
      {isViewable && <HtmlView key={viewKey} label={t("common.document.title")} {...viewProps} />}
      {!result && <Spinner isOverlay />}
      {result && mode === "document" && (
        <ZoomButtons scale={scale} maxScale={MAX_ZOOM} onChange={zoomPages} />
      )}
    </>
  );
}
