import { type Glyph, UNMAPPED_TEXT } from "./glyphs";
import type { PageObject } from "./pageObjects";
import type { PdfPage } from "./pdfPage";

const MIN_SCAN_AREA_SHARE = 0.1;
/** Less text than this beside a large image is a caption, a mail header or a scanner's stamp. */
const MAX_CAPTION_GLYPH_COUNT = 200;
const MAX_UNMAPPED_SHARE = 0.1;

/** In points. Fiscal codes are printed at 15 mm or more. */
const MIN_QR_SIZE = 36;
/** A code that is drawn module by module has more shapes than an ordinary table. */
const MIN_QR_SHAPE_COUNT = 100;
const MAX_MODULE_SIZE = 6;

/**
 * Scanners add the text of their own OCR, which is often garbled. They hide it either with the
 * invisible render mode or by drawing the scan over it.
 */
export function hasReliableTextLayer(
  page: PdfPage,
  objects: PageObject[],
  glyphs: Glyph[],
): boolean {
  const isImageOver = (share: number) => (object: PageObject) =>
    object.kind === "image" && object.width * object.height > share * page.width * page.height;
  const uncoveredObjects = objects.slice(objects.findLastIndex(isImageOver(0.5)) + 1);
  const shownTextCount = uncoveredObjects.filter(({ kind }) => kind === "text").length;
  const textCount = objects.filter(
    ({ kind }) => kind === "text" || kind === "invisibleText",
  ).length;

  const glyphCount = glyphs.filter(({ text }) => text !== " ").length;
  const unmappedCount = glyphs.filter(({ text }) => text === UNMAPPED_TEXT).length;
  const isCaption =
    glyphCount <= MAX_CAPTION_GLYPH_COUNT && objects.some(isImageOver(MIN_SCAN_AREA_SHARE));
  return (
    shownTextCount > textCount / 2 && unmappedCount < MAX_UNMAPPED_SHARE * glyphCount && !isCaption
  );
}

/** Rendering and searching a page takes longer than reading its text, so most pages skip it. */
export function mayShowQrCode(objects: PageObject[]): boolean {
  const graphics = objects.filter(({ kind }) => kind === "image" || kind === "shape");
  const hasSquare = graphics.some(
    ({ width, height }) => width >= MIN_QR_SIZE && Math.abs(width - height) < width / 3,
  );
  const modules = graphics.filter(
    ({ width, height }) => height <= MAX_MODULE_SIZE && width <= MIN_QR_SIZE,
  );
  return hasSquare || modules.length >= MIN_QR_SHAPE_COUNT;
}
