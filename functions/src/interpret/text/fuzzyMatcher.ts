import { distance } from "fastest-levenshtein";

import {
  extractLetters,
  getTextSpan,
  groupByLetters,
  isWordBoundary,
  type PhraseEntries,
} from "./letterSequence";
import type { PhraseMatcher } from "./phraseMatcher";
import { groupBy } from "../../../../contract/groupBy";

const AFFIX_LENGTH = 2;

/** Returns a function that finds the words and word pairs that are one edit away from a phrase. */
export function createFuzzyMatcher<Value>(entries: PhraseEntries<Value>): PhraseMatcher<Value> {
  const valuesByKey = groupByLetters(entries);
  // One edit leaves either the first two or the last two letters intact.
  const keysByPrefix = groupBy(valuesByKey.keys(), (key) => key.slice(0, AFFIX_LENGTH));
  const keysBySuffix = groupBy(valuesByKey.keys(), (key) => key.slice(-AFFIX_LENGTH));

  function findValues(letters: string): Value[] | undefined {
    const isNear = (key: string) =>
      Math.abs(key.length - letters.length) <= 1 && distance(key, letters) === 1;
    const key =
      keysByPrefix.get(letters.slice(0, AFFIX_LENGTH))?.find(isNear) ??
      keysBySuffix.get(letters.slice(-AFFIX_LENGTH))?.find(isNear);
    return key === undefined ? undefined : valuesByKey.get(key);
  }

  return (foldedText) => {
    const sequence = extractLetters(foldedText);
    const boundaries = [...sequence.indexes.keys(), sequence.letters.length].filter((position) =>
      isWordBoundary(sequence, position),
    );
    return boundaries.flatMap((start, index) =>
      boundaries
        .slice(index + 1, index + 3)
        .reverse()
        .flatMap((end) => {
          const values = findValues(sequence.letters.slice(start, end));
          return values ? { ...getTextSpan(sequence, start, end), values, isWholeWord: false } : [];
        }),
    );
  };
}
