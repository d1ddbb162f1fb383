import { readFile } from "node:fs/promises";

import type { DecodedDocument } from "./decodedDocument";
import { decodeFiles } from "./decodeFiles";
import { loadImageModel, type OcrModels } from "./ocr/imageModel";
import { getModelPath, type ModelName } from "./ocr/modelFiles";
import { readImage } from "./ocr/readImage";
import type { BoxReader } from "./ocr/recognizeText";
import { rereadLine } from "./ocr/rereadLine";
import { loadPdfium } from "./pdf/pdfium";
import { loadQrDecoder, readQrPayloads } from "./qrCodes";
import type { Evidence, LineReference } from "../evidence";

export interface DocumentReader {
  /**
   * `files` is one PDF, one image, or the slices of one image from top to bottom. Rejects with an
   * `ExtractionError` if they are invalid or exceed a limit.
   */
  readDocument(files: Uint8Array[]): Promise<DocumentReading>;
}

export interface DocumentReading {
  evidence: Evidence;
  /** Returns a copy of `evidence` in which the OCR lines among `lines` have `alternatives`. */
  rereadLines(lines: LineReference[]): Promise<Evidence>;
}

export async function createDocumentReader(options: {
  threadCount: number;
}): Promise<DocumentReader> {
  const loadModel = async (name: ModelName) =>
    loadImageModel(await readFile(getModelPath(name)), options.threadCount);
  const [detector, recognizer, runPdfium] = await Promise.all([
    loadModel("detector"),
    loadModel("recognizer"),
    loadPdfium(),
    loadQrDecoder(),
  ]);
  return {
    readDocument: async (files) =>
      readPages({ detector, recognizer }, await decodeFiles(runPdfium, files)),
  };
}

async function readPages(models: OcrModels, document: DecodedDocument): Promise<DocumentReading> {
  const evidence: Evidence = { pages: [], qrPayloads: [], embeddedXml: document.embeddedXml };
  const boxReaders: (BoxReader | null)[] = [];
  for (const [pageIndex, { textLayer, image }] of document.pages.entries()) {
    const { page, readBox } = textLayer
      ? { page: textLayer, readBox: null }
      : await readImage(models, image, pageIndex);
    evidence.pages.push(page);
    boxReaders.push(readBox);
    if (image) evidence.qrPayloads.push(...(await readQrPayloads(image)));
  }
  return { evidence, rereadLines: (lines) => addAlternatives(evidence, boxReaders, lines) };
}

async function addAlternatives(
  evidence: Evidence,
  boxReaders: (BoxReader | null)[],
  references: LineReference[],
): Promise<Evidence> {
  const copy = structuredClone(evidence);
  for (const { pageIndex, lineIndex } of references) {
    const line = copy.pages[pageIndex]?.lines[lineIndex];
    const readBox = boxReaders[pageIndex];
    if (line && readBox) line.alternatives = await rereadLine(readBox, line.box);
  }
  return copy;
}
