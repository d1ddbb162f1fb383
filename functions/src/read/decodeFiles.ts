import type { DecodedDocument } from "./decodedDocument";
import { ExtractionError } from "../extractionError";
import { decodeSlices } from "./image/decodeSlices";
import { decodePdf } from "./pdf/decodePdf";
import type { PdfiumRunner } from "./pdf/pdfium";

/** JPEG, PNG and WebP. libvips also decodes formats such as SVG, which must not reach it. */
const IMAGE_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
/** PDF readers accept the signature anywhere in the first kilobyte. */
const HEADER_BYTES = 1024;

export async function decodeFiles(
  runPdfium: PdfiumRunner,
  files: Uint8Array[],
): Promise<DecodedDocument> {
  const [firstFile] = files;
  if (!firstFile) throw new ExtractionError("emptyFile", "The request has no file.");
  if (files.map(detectFileType).every((type) => type === "image")) {
    return { pages: [{ textLayer: null, image: await decodeSlices(files) }], embeddedXml: [] };
  }
  if (files.length > 1) {
    throw new ExtractionError("unsupportedType", "A PDF must be the only file of a request.");
  }
  return runPdfium((pdfium) => decodePdf(pdfium, firstFile));
}

function detectFileType(file: Uint8Array): "image" | "pdf" {
  if (file.length === 0) throw new ExtractionError("emptyFile", "The file has 0 bytes.");
  const header = Buffer.from(file.subarray(0, HEADER_BYTES)).toString("latin1");
  if (IMAGE_SIGNATURE.test(header)) return "image";
  if (header.includes("%PDF-")) return "pdf";
  throw new ExtractionError("unsupportedType", "The file is not a JPEG, PNG, WebP or PDF.");
}
