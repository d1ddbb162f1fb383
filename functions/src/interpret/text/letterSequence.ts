import { findMatches } from "./findMatches";
import { foldText } from "./foldText";
import type { Span } from "../layout/row";

/** The letters of a text without separators, and the index of each in that text. */
export interface LetterSequence {
  letters: string;
  indexes: number[];
}

/** A run of letters, with the characters that OCR substitutes for letters inside it. */
const WORD_PATTERN = /[a-z]+(?:[01568!\]][a-z]+)*(?:(?<=[a-z]{3})(?<!x)[01\]](?![\d.,%]))?/g;
const HOMOGLYPH_PATTERN = /[01568!\]lv]/g;
const LETTER_BY_HOMOGLYPH: Record<string, string> = {
  0: "o",
  1: "i",
  "!": "i",
  "]": "i",
  l: "i",
  5: "s",
  6: "g",
  8: "b",
  v: "u",
};

/** Characters that look alike in receipt fonts become one letter, so "T0TA1" equals "total". */
export function extractLetters(foldedText: string): LetterSequence {
  let letters = "";
  const indexes: number[] = [];
  for (const { 0: word, index } of findMatches(foldedText, WORD_PATTERN)) {
    letters += word;
    for (let offset = 0; offset < word.length; offset++) indexes.push(index + offset);
  }
  return {
    letters: letters.replace(HOMOGLYPH_PATTERN, (match) => LETTER_BY_HOMOGLYPH[match] ?? match),
    indexes,
  };
}

/** True where a word starts or ends before the letter at `position`. */
export function isWordBoundary({ indexes }: LetterSequence, position: number): boolean {
  return (
    position <= 0 ||
    position >= indexes.length ||
    indexes[position] !== (indexes[position - 1] ?? 0) + 1
  );
}

export function getTextSpan({ indexes }: LetterSequence, start: number, end: number): Span {
  return { start: indexes[start] ?? 0, end: (indexes[end - 1] ?? 0) + 1 };
}

export type PhraseEntries<Value> = Iterable<readonly [phrase: string, value: Value]>;

/** Groups the distinct values of phrases by the phrases' letters. */
export function groupByLetters<Value>(entries: PhraseEntries<Value>): Map<string, Value[]> {
  const valuesByLetters = new Map<string, Value[]>();
  for (const [phrase, value] of entries) {
    const { letters } = extractLetters(foldText(phrase));
    valuesByLetters.set(letters, [...new Set([...(valuesByLetters.get(letters) ?? []), value])]);
  }
  return valuesByLetters;
}
