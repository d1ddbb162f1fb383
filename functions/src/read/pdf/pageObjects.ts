import { MATRIX_BYTES, type Pdfium, readOutputBuffer, RECTANGLE_BYTES } from "./pdfium";
import type { PdfPage } from "./pdfPage";

/** One drawing operation. `width` and `height` are in points on the page. */
export interface PageObject {
  kind: "text" | "invisibleText" | "image" | "shape";
  width: number;
  height: number;
  /** The number of stored pixels of an image; 0 for other kinds. */
  pixelCount: number;
}

const FPDF_PAGEOBJ_TEXT = 1;
const FPDF_PAGEOBJ_IMAGE = 3;
const FPDF_PAGEOBJ_FORM = 5;
const FPDF_TEXTRENDERMODE_INVISIBLE = 3;

/** Lists the page's objects in drawing order, with form objects replaced by their content. */
export function listPageObjects({ pdfium, handle }: PdfPage): PageObject[] {
  return Array.from({ length: pdfium.FPDFPage_CountObjects(handle) }, (_, index) =>
    flattenObject(pdfium, pdfium.FPDFPage_GetObject(handle, index), 1),
  ).flat();
}

/** `scale` converts the units of the enclosing form to points. */
function flattenObject(pdfium: Pdfium, object: number, scale: number): PageObject[] {
  const type = pdfium.FPDFPageObj_GetType(object);
  if (type === FPDF_PAGEOBJ_FORM) {
    const contentScale = scale * readScale(pdfium, object);
    return Array.from({ length: pdfium.FPDFFormObj_CountObjects(object) }, (_, index) =>
      flattenObject(pdfium, pdfium.FPDFFormObj_GetObject(object, index), contentScale),
    ).flat();
  }
  const [left = 0, bottom = 0, right = 0, top = 0] = new Float32Array(
    readOutputBuffer(pdfium, RECTANGLE_BYTES, (pointer) =>
      pdfium.FPDFPageObj_GetBounds(object, pointer, pointer + 4, pointer + 8, pointer + 12),
    ),
  );
  const kind = readKind(pdfium, object, type);
  const pixelCount = kind === "image" ? readPixelCount(pdfium, object) : 0;
  return [{ kind, width: (right - left) * scale, height: (top - bottom) * scale, pixelCount }];
}

function readKind(pdfium: Pdfium, object: number, type: number): PageObject["kind"] {
  if (type === FPDF_PAGEOBJ_IMAGE) return "image";
  if (type !== FPDF_PAGEOBJ_TEXT) return "shape";
  const renderMode = pdfium.FPDFTextObj_GetTextRenderMode(object);
  return renderMode === FPDF_TEXTRENDERMODE_INVISIBLE ? "invisibleText" : "text";
}

function readScale(pdfium: Pdfium, form: number): number {
  const [a = 1, b = 0, c = 0, d = 1] = new Float32Array(
    readOutputBuffer(pdfium, MATRIX_BYTES, (pointer) =>
      pdfium.FPDFPageObj_GetMatrix(form, pointer),
    ),
  );
  return Math.sqrt(Math.abs(a * d - b * c));
}

function readPixelCount(pdfium: Pdfium, image: number): number {
  const [width = 0, height = 0] = new Uint32Array(
    readOutputBuffer(pdfium, 8, (pointer) =>
      pdfium.FPDFImageObj_GetImagePixelSize(image, pointer, pointer + 4),
    ),
  );
  return width * height;
}
