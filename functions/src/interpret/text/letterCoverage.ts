import type { Span } from "../layout/row";

export function countLetters(text: string): number {
  return text.replace(/\P{L}+/gu, "").length;
}

/** Returns the fraction of the letters of `text` that the disjoint `spans` cover. */
export function getLetterCoverage(text: string, spans: Span[]): number {
  const coveredText = spans.map(({ start, end }) => text.slice(start, end)).join("");
  return coveredText === "" ? 0 : countLetters(coveredText) / Math.max(1, countLetters(text));
}
