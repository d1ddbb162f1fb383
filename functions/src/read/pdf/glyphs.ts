import { MATRIX_BYTES, readOutputBuffer, RECTANGLE_BYTES } from "./pdfium";
import type { PdfPage } from "./pdfPage";
import { clampValue } from "../../numbers";

/** A character and its bounds in points, with the origin at the top left of the displayed page. */
export interface Glyph {
  text: string;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Stands for a glyph whose font does not map it to Unicode. */
export const UNMAPPED_TEXT = "\ufffd";
const MAX_GLYPH_COUNT = 30_000;
const GEOMETRY_BYTES = RECTANGLE_BYTES + MATRIX_BYTES;
const MAX_BASELINE_SLOPE = 0.1;
/** FPDF_PageToDevice returns integers, so it is asked for hundredths of a point. */
const DEVICE_UNITS_PER_POINT = 100;
const PROBE_DISTANCE = 1000;

/** Returns the page's spaces and left-to-right glyphs in content order. */
export function readGlyphs(page: PdfPage): Glyph[] {
  const { origin, transformVector } = readDisplayTransform(page);
  const glyphs: Glyph[] = [];
  for (const { text, geometry } of readCharacters(page)) {
    const [left = 0, top = 0, right = 0, bottom = 0, a = 1, b = 0] = geometry;
    const baseline = transformVector(a, b);
    if (text !== " " && Math.abs(baseline.y) > MAX_BASELINE_SLOPE * baseline.x) continue;
    const start = transformVector(left, top);
    const end = transformVector(right, bottom);
    glyphs.push({
      text,
      left: origin.x + Math.min(start.x, end.x),
      right: origin.x + Math.max(start.x, end.x),
      top: origin.y + Math.min(start.y, end.y),
      bottom: origin.y + Math.max(start.y, end.y),
    });
  }
  return glyphs;
}

/** Each `geometry` is the character's FS_RECTF followed by its FS_MATRIX, in PDF user space. */
function readCharacters({ pdfium, handle }: PdfPage) {
  const textPage = pdfium.FPDFText_LoadPage(handle);
  const count = clampValue(pdfium.FPDFText_CountChars(textPage), 0, MAX_GLYPH_COUNT);
  const buffer = readOutputBuffer(pdfium, count * GEOMETRY_BYTES, (pointer) => {
    for (let index = 0; index < count; index++) {
      const geometryPointer = pointer + index * GEOMETRY_BYTES;
      pdfium.FPDFText_GetLooseCharBox(textPage, index, geometryPointer);
      pdfium.FPDFText_GetMatrix(textPage, index, geometryPointer + RECTANGLE_BYTES);
    }
  });
  const characters = Array.from({ length: count }, (_, index) => ({
    text: decodeCharacter(pdfium.FPDFText_GetUnicode(textPage, index)),
    geometry: new Float32Array(buffer, index * GEOMETRY_BYTES),
  }));
  pdfium.FPDFText_ClosePage(textPage);
  return characters;
}

function decodeCharacter(code: number): string {
  const character = String.fromCharCode(code);
  if (/\s/.test(character)) return " ";
  // PDFium reports a hyphen at the end of a line as U+0002.
  if (code === 2 || character === "\u00ad") return "-";
  return /[\p{Cc}\p{Co}]/u.test(character) ? UNMAPPED_TEXT : character;
}

/** The affine map from PDF user space to the displayed page, including crop box and rotation. */
function readDisplayTransform({ pdfium, handle, width, height }: PdfPage) {
  const deviceWidth = Math.round(width * DEVICE_UNITS_PER_POINT);
  const deviceHeight = Math.round(height * DEVICE_UNITS_PER_POINT);
  const transformPoint = (pageX: number, pageY: number) => {
    const [x = 0, y = 0] = new Int32Array(
      readOutputBuffer(pdfium, 8, (out) =>
        pdfium.FPDF_PageToDevice(
          handle,
          0,
          0,
          deviceWidth,
          deviceHeight,
          0,
          pageX,
          pageY,
          out,
          out + 4,
        ),
      ),
    );
    return { x: x / DEVICE_UNITS_PER_POINT, y: y / DEVICE_UNITS_PER_POINT };
  };
  const origin = transformPoint(0, 0);
  const xProbe = transformPoint(PROBE_DISTANCE, 0);
  const yProbe = transformPoint(0, PROBE_DISTANCE);
  const transformVector = (x: number, y: number) => ({
    x: (x * (xProbe.x - origin.x) + y * (yProbe.x - origin.x)) / PROBE_DISTANCE,
    y: (x * (xProbe.y - origin.y) + y * (yProbe.y - origin.y)) / PROBE_DISTANCE,
  });
  return { origin, transformVector };
}
