import type { Evidence, Page, TextLine } from "@/functions/src/evidence";

const CHARACTER_WIDTH = 10;
const TEXT_HEIGHT = 20;
const ROW_GAP = 8;

/** A row of text, optionally with its size relative to body text and its OCR confidence. */
export type RowInput = string | { text: string; scale?: number; confidence?: number };

/** Typesets rows in a monospaced font. Two or more spaces separate the lines of a row. */
export function createPage(rows: RowInput[], source: Page["source"] = "ocr"): Page {
  const lines: TextLine[] = [];
  let top = ROW_GAP;
  for (const row of rows) {
    const { text, scale = 1, confidence = 1 } = typeof row === "string" ? { text: row } : row;
    const height = TEXT_HEIGHT * scale;
    for (const match of text.matchAll(/\S+(?: \S+)*/g)) {
      const width = match[0].length * CHARACTER_WIDTH;
      const centerX = match.index * CHARACTER_WIDTH + width / 2;
      lines.push({
        text: match[0],
        confidence,
        minConfidence: confidence,
        box: { centerX, centerY: top + height / 2, width, height, angle: 0 },
      });
    }
    top += height + ROW_GAP;
  }
  const width = Math.max(1, ...lines.map(({ box }) => box.centerX + box.width / 2));
  return { width, height: top, source, lines };
}

export function createEvidence(rows: RowInput[], overrides: Partial<Evidence> = {}): Evidence {
  return { pages: [createPage(rows)], qrPayloads: [], embeddedXml: [], ...overrides };
}
