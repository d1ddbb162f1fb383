import { type Pdfium, readOutputBuffer } from "./pdfium";

const MAX_ATTACHMENT_COUNT = 16;
const MAX_XML_BYTES = 2 * 1024 * 1024;

/** Returns the document's XML attachments, skipping any larger than `MAX_XML_BYTES`. */
export function readXmlAttachments(pdfium: Pdfium, document: number): string[] {
  const count = Math.min(pdfium.FPDFDoc_GetAttachmentCount(document), MAX_ATTACHMENT_COUNT);
  return Array.from({ length: count }, (_, index) => pdfium.FPDFDoc_GetAttachment(document, index))
    .filter((attachment) => /\.xml$/i.test(readName(pdfium, attachment)))
    .flatMap((attachment) => readContent(pdfium, attachment) ?? []);
}

function readName(pdfium: Pdfium, attachment: number): string {
  const byteCount = pdfium.FPDFAttachment_GetName(attachment, 0, 0);
  const name = readOutputBuffer(pdfium, byteCount, (pointer) =>
    pdfium.FPDFAttachment_GetName(attachment, pointer, byteCount),
  );
  return Buffer.from(name).toString("utf16le").replace(/\0$/, "");
}

function readContent(pdfium: Pdfium, attachment: number): string | null {
  const copyContent = (pointer: number, capacity: number) =>
    readOutputBuffer(pdfium, 4, (lengthPointer) =>
      pdfium.FPDFAttachment_GetFile(attachment, pointer, capacity, lengthPointer),
    );
  const [byteCount = 0] = new Uint32Array(copyContent(0, 0));
  if (byteCount === 0 || byteCount > MAX_XML_BYTES) return null;
  const content = readOutputBuffer(pdfium, byteCount, (pointer) => copyContent(pointer, byteCount));
  return new TextDecoder().decode(content);
}
