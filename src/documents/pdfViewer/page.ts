// Runs inside the HTML view. scripts/buildAssets.ts bundles it with pdf.js.
// The polyfills are for the oldest supported web view, that of iOS 16.4.
import "core-js/actual/array-buffer/transfer-to-fixed-length";
import "core-js/actual/iterator";
import { decode } from "base64-arraybuffer";
import { getDocumentProxy, registerImageDecoders } from "unpdf";

import { planThumbnail } from "@/src/domain/imageGeometry";
import type {
  PdfViewerCommand,
  PdfViewerEvent,
  PdfViewerMode,
  PdfViewerResult,
} from "@/src/domain/pdfViewerProtocol";

declare const ReactNativeWebView: { postMessage(message: string): void };

type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;

/** Enough for an A4 page to stay sharp when zoomed, and a bound for pages of any shape. */
const PAGE_PIXEL_COUNT = 3_500_000;
const PREVIEW_PIXEL_COUNT = 1_200_000;
const MAX_RENDERED_PAGES = 40;
const PAGE_JPEG_QUALITY = 0.92;
const THUMBNAIL_JPEG_QUALITY = 0.8;
/** At its default level, pdf.js logs a warning for each font that it substitutes. */
const VERBOSITY_ERRORS_ONLY = 0;

const receivedChunks: ArrayBuffer[] = [];

async function renderPage(pdf: PdfDocument, pageNumber: number, pixelCount: number) {
  const page = await pdf.getPage(pageNumber);
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: Math.sqrt(pixelCount / (width * height)) });
  const canvas = createCanvas(viewport);
  await page.render({ canvas, viewport }).promise;
  return canvas;
}

function createCanvas({ width, height }: { width: number; height: number }) {
  return Object.assign(document.createElement("canvas"), { width, height });
}

function createThumbnail(pageCanvas: HTMLCanvasElement): string {
  const { height, outputSize } = planThumbnail(pageCanvas);
  const canvas = createCanvas(outputSize);
  canvas
    .getContext("2d")
    ?.drawImage(pageCanvas, 0, 0, pageCanvas.width, height, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL("image/jpeg", THUMBNAIL_JPEG_QUALITY).replace(/^.*,/, "");
}

// iOS limits the total memory of live canvases, so each page is kept as a compressed image.
function appendPageImage(canvas: HTMLCanvasElement): void {
  document.body.append(
    Object.assign(new Image(), { src: canvas.toDataURL("image/jpeg", PAGE_JPEG_QUALITY), alt: "" }),
  );
  canvas.width = 0;
}

async function renderDocument(mode: PdfViewerMode): Promise<PdfViewerResult> {
  const bytes = new Uint8Array(await new Blob(receivedChunks.splice(0)).arrayBuffer());
  registerImageDecoders();
  const pdf = await getDocumentProxy(bytes, { verbosity: VERBOSITY_ERRORS_ONLY });

  if (mode === "document") {
    const pageCount = Math.min(pdf.numPages, MAX_RENDERED_PAGES);
    for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
      appendPageImage(await renderPage(pdf, pageNumber, PAGE_PIXEL_COUNT));
    }
    return { type: "rendered" };
  }

  const firstPage = await renderPage(pdf, 1, PREVIEW_PIXEL_COUNT);
  if (mode === "thumbnail") return { type: "thumbnail", jpegBase64: createThumbnail(firstPage) };
  appendPageImage(firstPage);
  return { type: "rendered" };
}

/** Keeps the top left corner of the visible area in view. */
function zoomPages(scale: number): void {
  const root = document.documentElement;
  const { offsetWidth: previousWidth, scrollLeft, scrollTop } = root;
  root.style.width = `${100 * scale}%`;
  const ratio = root.offsetWidth / previousWidth;
  scrollTo(scrollLeft * ratio, scrollTop * ratio);
}

function postEvent(event: PdfViewerEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

function runCommand(command: PdfViewerCommand): void {
  switch (command.type) {
    case "appendChunk":
      receivedChunks.push(decode(command.base64));
      break;
    case "render":
      renderDocument(command.mode).then(postEvent, () => postEvent({ type: "failed" }));
      break;
    case "zoom":
      zoomPages(command.scale);
      break;
  }
}

// Android dispatches the event on `document` and iOS on `window`. The capture phase receives both.
window.addEventListener(
  "message",
  ({ data }: MessageEvent<string>) => runCommand(JSON.parse(data) as PdfViewerCommand),
  { capture: true },
);
postEvent({ type: "ready" });
