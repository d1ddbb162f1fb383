import type { Span } from "../layout/row";
import { foldText } from "./foldText";

export interface PhraseMatch<Value> extends Span {
  /** The values of all phrases with this spelling. */
  values: Value[];
  /** False where the phrase is only the start or the end of a printed word. */
  isWholeWord: boolean;
}

export type PhraseMatcher<Value> = (foldedText: string) => PhraseMatch<Value>[];

/** Shorter phrases occur inside unrelated words by chance, such as "tip" in "multiple". */
const MIN_EMBEDDED_LENGTH = 5;
const PREFIX_LENGTH = 2;

/** A run of letters, with the digits that OCR substitutes for letters inside it. */
const WORD_PATTERN = /[a-z]+(?:[015][a-z]+)*(?:1(?![\d.,]))?/g;
const LETTER_BY_HOMOGLYPH: Record<string, string> = { 0: "o", 1: "i", l: "i", 5: "s" };

/** The letters of a text without separators, and the index of each in that text. */
interface LetterSequence {
  letters: string;
  indexes: number[];
}

/**
 * Returns a function that finds the longest phrases in a folded text, from left to right. It
 * ignores spaces and punctuation, which OCR drops and inserts: "sub total" matches "SUB-T0TAL".
 */
export function createPhraseMatcher<Value>(
  entries: Iterable<readonly [phrase: string, value: Value]>,
): PhraseMatcher<Value> {
  const valuesByKey = new Map<string, Value[]>();
  for (const [phrase, value] of entries) {
    const key = extractLetters(foldText(phrase)).letters;
    valuesByKey.set(key, [...new Set([...(valuesByKey.get(key) ?? []), value])]);
  }
  const keysByPrefix = new Map<string, string[]>();
  for (const key of [...valuesByKey.keys()].sort((first, second) => second.length - first.length)) {
    const prefix = key.slice(0, PREFIX_LENGTH);
    keysByPrefix.set(prefix, [...(keysByPrefix.get(prefix) ?? []), key]);
  }

  return (foldedText) => {
    const { letters, indexes } = extractLetters(foldedText);
    const isBoundary = (position: number) =>
      indexes[position] !== (indexes[position - 1] ?? -2) + 1;
    const matches: PhraseMatch<Value>[] = [];
    let previousEnd = 0;
    for (
      let position = 0;
      position < letters.length;
      position = Math.max(position + 1, previousEnd)
    ) {
      const startsWord = isBoundary(position) || position === previousEnd;
      const key = keysByPrefix
        .get(letters.slice(position, position + PREFIX_LENGTH))
        ?.find((candidate) => {
          if (!letters.startsWith(candidate, position)) return false;
          const endsWord = isBoundary(position + candidate.length);
          return candidate.length >= MIN_EMBEDDED_LENGTH
            ? startsWord || endsWord
            : startsWord && endsWord;
        });
      if (key === undefined) continue;
      previousEnd = position + key.length;
      matches.push({
        values: valuesByKey.get(key) ?? [],
        isWholeWord: isBoundary(position) && isBoundary(previousEnd),
        start: indexes[position] ?? 0,
        end: (indexes[previousEnd - 1] ?? 0) + 1,
      });
    }
    return matches;
  };
}

function extractLetters(foldedText: string): LetterSequence {
  let letters = "";
  const indexes: number[] = [];
  for (const { 0: word, index } of foldedText.matchAll(WORD_PATTERN)) {
    letters += word;
    for (let offset = 0; offset < word.length; offset++) indexes.push(index + offset);
  }
  return {
    letters: letters.replace(/[015l]/g, (homoglyph) => LETTER_BY_HOMOGLYPH[homoglyph] ?? homoglyph),
    indexes,
  };
}
