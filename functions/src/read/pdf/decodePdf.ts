import { readXmlAttachments } from "./attachments";
import { readGlyphs } from "./glyphs";
import { hasReliableTextLayer, mayShowQrCode } from "./pageContent";
import { listPageObjects } from "./pageObjects";
import type { Pdfium } from "./pdfium";
import { loadPage, type PdfPage, renderPage } from "./pdfPage";
import { joinGlyphs } from "./textLines";
import { MAX_PDF_PAGES } from "../../../../contract/extraction";
import { ExtractionError } from "../../extractionError";
import type { DecodedDocument, DecodedPage } from "../decodedDocument";

const FPDF_ERR_PASSWORD = 4;
/** Per page. An A4 scan at 1200 dpi has 139 million pixels. */
const MAX_IMAGE_PIXELS = 150_000_000;

export function decodePdf(pdfium: Pdfium, file: Uint8Array): DecodedDocument {
  const runtime = pdfium.pdfium;
  try {
    const filePointer = runtime.wasmExports.malloc(file.length);
    runtime.HEAPU8.set(file, filePointer);
    const document = openDocument(pdfium, filePointer, file.length);
    const pages = Array.from({ length: countPages(pdfium, document) }, (_, pageIndex) => {
      const page = loadPage(pdfium, document, pageIndex);
      const decodedPage = decodePage(page);
      pdfium.FPDF_ClosePage(page.handle);
      return decodedPage;
    });
    const embeddedXml = readXmlAttachments(pdfium, document);
    pdfium.FPDF_CloseDocument(document);
    runtime.wasmExports.free(filePointer);
    return { pages, embeddedXml };
  } catch (error) {
    if (!(error instanceof WebAssembly.RuntimeError)) throw error;
    throw new ExtractionError("corruptFile", "The PDF is invalid or exceeds the memory limit.");
  }
}

function openDocument(pdfium: Pdfium, filePointer: number, byteCount: number): number {
  const document = pdfium.FPDF_LoadMemDocument(filePointer, byteCount, "");
  if (document !== 0) return document;
  throw pdfium.FPDF_GetLastError() === FPDF_ERR_PASSWORD
    ? new ExtractionError("passwordProtected", "The PDF requires a password.")
    : new ExtractionError("corruptFile", "The PDF is truncated or invalid.");
}

function countPages(pdfium: Pdfium, document: number): number {
  const pageCount = pdfium.FPDF_GetPageCount(document);
  if (pageCount <= MAX_PDF_PAGES) return pageCount;
  throw new ExtractionError(
    "tooManyPages",
    `The PDF has ${pageCount} pages; the limit is ${MAX_PDF_PAGES}.`,
  );
}

function decodePage(page: PdfPage): DecodedPage {
  const objects = listPageObjects(page);
  const pixelCount = objects.reduce((sum, object) => sum + object.pixelCount, 0);
  if (pixelCount > MAX_IMAGE_PIXELS) {
    throw new ExtractionError(
      "tooManyPixels",
      `A page's images have ${pixelCount} pixels; the limit is ${MAX_IMAGE_PIXELS}.`,
    );
  }
  const glyphs = readGlyphs(page);
  if (!hasReliableTextLayer(page, objects, glyphs)) {
    return { textLayer: null, image: renderPage(page) };
  }
  const { width, height } = page;
  return {
    textLayer: { width, height, source: "textLayer", lines: joinGlyphs(glyphs) },
    image: mayShowQrCode(objects) ? renderPage(page) : null,
  };
}
