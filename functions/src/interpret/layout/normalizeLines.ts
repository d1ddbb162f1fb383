import type { Reading, TextLine } from "../../evidence";

export interface NormalizedLine extends Required<TextLine> {
  lineIndex: number;
}

// These limits bound the work on one page. A dense A4 table has 800 lines and 8,000 characters.
const MAX_LINE_COUNT = 1200;
const MAX_PAGE_LENGTH = 12_000;
const MAX_LINE_LENGTH = 300;

/** Returns the lines that have text, up to the limits for one page. */
export function normalizeLines(lines: TextLine[]): NormalizedLine[] {
  const normalizedLines: NormalizedLine[] = [];
  let pageLength = 0;
  for (const [lineIndex, line] of lines.slice(0, MAX_LINE_COUNT).entries()) {
    const reading = normalizeReading(line);
    pageLength += reading.text.length;
    if (pageLength > MAX_PAGE_LENGTH) break;
    if (reading.text === "") continue;
    const alternatives = line.alternatives?.map(normalizeReading) ?? [];
    normalizedLines.push({ lineIndex, box: line.box, alternatives, ...reading });
  }
  return normalizedLines;
}

/** NFKC replaces ligatures, no-break spaces and full-width punctuation. */
function normalizeReading({ text, confidence, minConfidence }: Reading): Reading {
  const normalizedText = text.normalize("NFKC").replace(/\s+/g, " ").slice(0, MAX_LINE_LENGTH);
  return { text: normalizedText.trim(), confidence, minConfidence };
}
