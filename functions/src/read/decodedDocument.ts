import type { Page } from "../evidence";
import type { GrayImage } from "./image/grayImage";

/** The content of an upload, independent of its file format and before any OCR. */
export interface DecodedDocument {
  pages: DecodedPage[];
  embeddedXml: string[];
}

/** A page with a text layer has an image only if it may show a QR code. */
export type DecodedPage =
  { textLayer: null; image: GrayImage } | { textLayer: Page; image: GrayImage | null };
