// Text cannot be measured before it is printed, so these functions give upper bounds for the
// sans-serif system fonts.

export interface Font {
  /** Lengths are in CSS pixels. */
  size: number;
  lineHeight: number;
  isBold?: boolean;
}

/** Advance widths in em. The first pattern that matches a character applies. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ijlI.,:;'’|/\s]/, 0.32],
  [/[frt!()-]/, 0.41],
  [/[mwMW@%…—æœÆŒжмфшщыюω]/, 1],
  [/[\d\p{Ll}]/u, 0.62],
  [/\p{Lu}/u, 0.78],
  [/[!-~]/, 0.8],
];
/** CJK characters and emoji. */
const FULL_WIDTH = 1.25;
const BOLD_WIDTH_FACTOR = 1.1;

export function estimateTextWidth(text: string, { size, isBold }: Font): number {
  let emWidth = 0;
  for (const character of text) {
    emWidth += CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? FULL_WIDTH;
  }
  return emWidth * size * (isBold ? BOLD_WIDTH_FACTOR : 1);
}

/** Wraps at spaces, and inside a word that is wider than `maxWidth`. */
export function estimateLineCount(paragraph: string, font: Font, maxWidth: number): number {
  const spaceWidth = estimateTextWidth(" ", font);
  let lineCount = 1;
  let lineWidth = 0;
  for (const word of paragraph.split(" ")) {
    const wordWidth = estimateTextWidth(word, font);
    const segmentWidths =
      wordWidth <= maxWidth
        ? [wordWidth]
        : [...word].map((character) => estimateTextWidth(character, font));
    if (lineWidth > 0 && wordWidth > maxWidth) lineWidth = maxWidth;
    for (const segmentWidth of segmentWidths) {
      if (lineWidth + segmentWidth > maxWidth) {
        lineCount += 1;
        lineWidth = 0;
      }
      lineWidth += segmentWidth;
    }
    lineWidth += spaceWidth;
  }
  return lineCount;
}
