import {
  extractLetters,
  getTextSpan,
  groupByLetters,
  isWordBoundary,
  type LetterSequence,
  type PhraseEntries,
} from "./letterSequence";
import { groupBy } from "../../../../contract/groupBy";
import type { Span } from "../layout/row";

export interface PhraseMatch<Value> extends Span {
  /** The values of all phrases with this spelling. */
  values: Value[];
  /** False where the phrase is only the start or the end of a printed word. */
  isWholeWord: boolean;
}

export type PhraseMatcher<Value> = (foldedText: string) => PhraseMatch<Value>[];

/** Shorter phrases occur inside unrelated words by chance, such as "tip" in "tipo". */
const MIN_EMBEDDED_LENGTH = 5;
const PREFIX_LENGTH = 2;

/**
 * Returns a function that finds the longest phrases in a folded text, from left to right. It
 * ignores spaces and punctuation, which OCR drops and inserts: "sub total" matches "SUB-T0TAL".
 */
export function createPhraseMatcher<Value>(entries: PhraseEntries<Value>): PhraseMatcher<Value> {
  const valuesByKey = groupByLetters(entries);
  const keys = [...valuesByKey.keys()].sort((first, second) => second.length - first.length);
  const keysByPrefix = groupBy(keys, (key) => key.slice(0, PREFIX_LENGTH));

  return (foldedText) => {
    const sequence = extractLetters(foldedText);
    const matches: PhraseMatch<Value>[] = [];
    let end = 0;
    for (let start = 0; start < sequence.letters.length; start = Math.max(start + 1, end)) {
      const key = keysByPrefix
        .get(sequence.letters.slice(start, start + PREFIX_LENGTH))
        ?.find((candidate) => isKeyAt(sequence, candidate, start, start === end));
      if (key === undefined) continue;
      end = start + key.length;
      matches.push({
        ...getTextSpan(sequence, start, end),
        values: valuesByKey.get(key) ?? [],
        isWholeWord: isWordBoundary(sequence, start) && isWordBoundary(sequence, end),
      });
    }
    return matches;
  };
}

function isKeyAt(
  sequence: LetterSequence,
  key: string,
  start: number,
  followsMatch: boolean,
): boolean {
  if (!sequence.letters.startsWith(key, start)) return false;
  const end = start + key.length;
  const isBoundary = (position: number) => isWordBoundary(sequence, position);
  const startsWord = followsMatch || isBoundary(start);
  if (startsWord && isBoundary(end)) return true;
  if (key.length < MIN_EMBEDDED_LENGTH) return false;
  // A phrase must not match just two letters of a word: "s total" is not in "sales total".
  if (startsWord) return ![end - 1, end - 2].some(isBoundary);
  return isBoundary(end) && ![start + 1, start + 2].some(isBoundary);
}
