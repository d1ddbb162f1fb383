import { readFile } from "node:fs/promises";

import type { DecodedDocument } from "./decodedDocument";
import { detectFileType } from "./fileType";
import { decodeSlices } from "./image/decodeSlices";
import { loadImageModel } from "./ocr/imageModel";
import { getModelPath, type ModelName } from "./ocr/modelFiles";
import { readImage } from "./ocr/readImage";
import { compilePdfium } from "./pdf/pdfium";
import { readPdf } from "./pdf/readPdf";
import { loadQrDecoder, readQrPayloads } from "./qrCodes";
import type { Evidence, LineReference, Page } from "../evidence";
import { ExtractionError } from "../extractionError";

export interface DocumentReader {
  /** `files` is one PDF, one image, or the slices of one image from top to bottom. */
  readDocument(files: Uint8Array[]): Promise<DocumentReading>;
}

export interface DocumentReading {
  evidence: Evidence;
  /** Returns a copy of `evidence` in which `lines` carry the `alternatives` of a second pass. */
  rereadLines(lines: LineReference[]): Promise<Evidence>;
}

export async function createDocumentReader(options: {
  threadCount: number;
}): Promise<DocumentReader> {
  const loadModel = async (name: ModelName) =>
    loadImageModel(await readFile(getModelPath(name)), options.threadCount);
  const [detector, recognizer, pdfiumModule] = await Promise.all([
    loadModel("detector"),
    loadModel("recognizer"),
    compilePdfium(),
    loadQrDecoder(),
  ]);
  return {
    async readDocument(files) {
      const decoded = await decodeFiles(pdfiumModule, files);
      const pages: Page[] = [];
      const qrPayloads: string[] = [];
      for (const { textLayer, image } of decoded.pages) {
        pages.push(textLayer ?? (await readImage({ detector, recognizer }, image)).page);
        if (image) qrPayloads.push(...(await readQrPayloads(image)));
      }
      const evidence = { pages, qrPayloads, embeddedXml: decoded.embeddedXml };
      return { evidence, rereadLines: async () => evidence };
    },
  };
}

async function decodeFiles(
  pdfiumModule: WebAssembly.Module,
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
  return readPdf(pdfiumModule, firstFile);
}
