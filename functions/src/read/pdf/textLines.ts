import { type Glyph, UNMAPPED_TEXT } from "./glyphs";
import type { TextLine } from "../../evidence";

// Distances between consecutive glyphs, as multiples of the glyph height.
const MIN_SPACE_GAP = 0.2;
const MAX_GAP = 0.9;
const MAX_OVERLAP = 0.8;
const MAX_VERTICAL_OFFSET = 0.4;

/** Joins glyphs into runs that end at each wide gap, as the lines of the text detector do. */
export function joinGlyphs(glyphs: Glyph[]): TextLine[] {
  const runs: Glyph[] = [];
  let followsSpace = false;
  for (const glyph of glyphs) {
    if (glyph.text === " " || glyph.text === UNMAPPED_TEXT) {
      followsSpace = true;
      continue;
    }
    const run = runs.at(-1);
    if (run && continuesRun(run, glyph)) appendGlyph(run, glyph, followsSpace);
    else runs.push({ ...glyph });
    followsSpace = false;
  }
  return runs.map(convertToLine).sort((a, b) => a.box.centerY - b.box.centerY);
}

function continuesRun(run: Glyph, glyph: Glyph): boolean {
  const height = Math.max(run.bottom - run.top, glyph.bottom - glyph.top);
  const gap = (glyph.left - run.right) / height;
  const verticalOffset = Math.abs(glyph.top + glyph.bottom - run.top - run.bottom) / 2 / height;
  return gap <= MAX_GAP && gap >= -MAX_OVERLAP && verticalOffset <= MAX_VERTICAL_OFFSET;
}

function appendGlyph(run: Glyph, glyph: Glyph, followsSpace: boolean): void {
  const hasGap = glyph.left - run.right > MIN_SPACE_GAP * (run.bottom - run.top);
  run.text += followsSpace || hasGap ? ` ${glyph.text}` : glyph.text;
  run.right = Math.max(run.right, glyph.right);
  run.top = Math.min(run.top, glyph.top);
  run.bottom = Math.max(run.bottom, glyph.bottom);
}

function convertToLine({ text, left, right, top, bottom }: Glyph): TextLine {
  return {
    text: text.normalize("NFC"),
    confidence: 1,
    minConfidence: 1,
    box: {
      centerX: (left + right) / 2,
      centerY: (top + bottom) / 2,
      width: right - left,
      height: bottom - top,
      angle: 0,
    },
  };
}
