import { readFile } from "node:fs/promises";

// pdf.js needs the iterator helpers that Node 20 lacks.
import "core-js/actual/iterator";
import { extractText } from "unpdf";

import { decodePdf } from "@/functions/src/read/pdf/decodePdf";
import { loadPdfium } from "@/functions/src/read/pdf/pdfium";
import { loadQrDecoder, readQrPayloads } from "@/functions/src/read/qrCodes";

/** Returns the text of each page, with single spaces between words. */
export async function readPageTexts(bytes) {
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map((pageText) => pageText.replace(/\s+/g, " "));
}

/** Renders the first page and returns the payloads of the QR codes in that image. */
export async function decodeQrCodes(bytes) {
  await loadQrDecoder();
  const runPdfium = await loadPdfium();
  const { pages } = await runPdfium((pdfium) => decodePdf(pdfium, bytes));
  return readQrPayloads(pages[0].image);
}

/** Presses Share PDF on the invoice detail screen. */
export async function shareInvoicePdf(app) {
  const { fileName, path } = await app.share(app.getButton("Share PDF"));
  const bytes = await readFile(path);
  return { fileName, bytes, text: (await readPageTexts(bytes)).join(" ") };
}
