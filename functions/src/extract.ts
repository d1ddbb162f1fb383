import { ExtractionError } from "./extractionError";
import { interpretEvidence } from "./interpret/interpretEvidence";
import type { DocumentReader } from "./read/documentReader";
import type { ExtractionResult } from "../../contract/extraction";

/** Stored with each expense. Change the version when the networks or their head change. */
const OCR_MODEL = "pp-ocrv4-latin-1";
export const TEXT_LAYER_MODEL = "pdf-text-1";

export interface ExtractionRequest {
  files: Uint8Array[];
  /** ISO 3166-1 alpha-2 code of the device's region. */
  region: string | null;
}

/** Reads the document, interprets it, and repeats both once for the lines that are in doubt. */
export async function extractDocument(
  reader: DocumentReader,
  { files, region }: ExtractionRequest,
): Promise<ExtractionResult> {
  const context = { region, today: new Date().toISOString().slice(0, 10) };
  const { evidence, rereadLines } = await reader.readDocument(files);
  const firstPass = interpretEvidence(evidence, context);
  const { result } =
    firstPass.linesToReread.length > 0
      ? interpretEvidence(await rereadLines(firstPass.linesToReread), context)
      : firstPass;

  // Any line of text can pass for a vendor, so a vendor alone does not show a receipt.
  if (result.total === null && result.date === null && result.lineItems.length === 0) {
    throw new ExtractionError("nothingReadable", "The document has no total, date or line item.");
  }
  const usedOcr = evidence.pages.some((page) => page.source === "ocr");
  return { ...result, model: usedOcr ? OCR_MODEL : TEXT_LAYER_MODEL };
}
