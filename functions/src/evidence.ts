/**
 * What `read/` found in a document and `interpret/` works from. It is plain JSON, so it can be
 * cached and written by hand in tests.
 */
export interface Evidence {
  pages: Page[];
  qrPayloads: string[];
  /** XML files attached to a PDF, such as Factur-X. */
  embeddedXml: string[];
}

/** An upright page. All coordinates share the unit of `width`, with the origin at the top left. */
export interface Page {
  width: number;
  height: number;
  source: "ocr" | "textLayer";
  lines: TextLine[];
}

/** A run of text without a wide gap. A printed row with columns gives several lines. */
export interface TextLine extends Reading {
  box: Box;
  /** Readings of the same line from other crops. They may equal the first one. */
  alternatives?: Reading[];
}

export interface Reading {
  text: string;
  /** Mean character probability from 0 to 1; always 1 for a text layer. */
  confidence: number;
  /** Lowest character probability from 0 to 1; always 1 for a text layer. */
  minConfidence: number;
}

export interface Box {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
  /** Direction of the baseline in radians; positive when it descends to the right. */
  angle: number;
}

export interface LineReference {
  pageIndex: number;
  lineIndex: number;
}
