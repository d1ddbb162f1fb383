import { type Pdfium, readOutputBuffer } from "./pdfium";
import { ExtractionError } from "../../extractionError";
import type { GrayImage } from "../image/grayImage";

/** `width` and `height` are in points, after the page's own rotation. */
export interface PdfPage {
  pdfium: Pdfium;
  handle: number;
  width: number;
  height: number;
}

const FPDF_BITMAP_GRAY = 1;
const FPDF_ANNOT = 1;
const WHITE = 0xffffffff;

export function loadPage(pdfium: Pdfium, document: number, pageIndex: number): PdfPage {
  const handle = pdfium.FPDF_LoadPage(document, pageIndex);
  if (handle === 0) {
    throw new ExtractionError("corruptFile", `Page ${pageIndex + 1} of the PDF is invalid.`);
  }
  const width = pdfium.FPDF_GetPageWidthF(handle);
  return { pdfium, handle, width, height: pdfium.FPDF_GetPageHeightF(handle) };
}

const RENDER_LONG_EDGE = 2000;
/** Keeps a long receipt legible, at the cost of exceeding `RENDER_LONG_EDGE`. */
const MIN_RENDER_SHORT_EDGE = 800;
const MAX_RENDER_LONG_EDGE = 10_000;

/** The image size depends only on the page's aspect ratio, so a giant page costs nothing extra. */
export function renderPage(page: PdfPage): GrayImage {
  const { pdfium, handle } = page;
  const longEdge = Math.max(page.width, page.height);
  const scale = Math.min(
    Math.max(
      RENDER_LONG_EDGE / longEdge,
      MIN_RENDER_SHORT_EDGE / Math.min(page.width, page.height),
    ),
    MAX_RENDER_LONG_EDGE / longEdge,
  );
  const width = Math.ceil(page.width * scale);
  const height = Math.ceil(page.height * scale);
  const buffer = readOutputBuffer(pdfium, width * height, (pointer) => {
    const bitmap = pdfium.FPDFBitmap_CreateEx(width, height, FPDF_BITMAP_GRAY, pointer, width);
    pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    pdfium.FPDF_RenderPageBitmap(bitmap, handle, 0, 0, width, height, 0, FPDF_ANNOT);
    pdfium.FPDFBitmap_Destroy(bitmap);
  });
  return { pixels: new Uint8Array(buffer), width, height };
}
