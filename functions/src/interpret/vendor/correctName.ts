import { distance } from "fastest-levenshtein";

import { findBrand, findSimilarBrand } from "./brandIndex";
import { GENERIC_KEYS } from "./genericWords";
import { createNameKey } from "./nameKey";
import type { NameCandidate } from "./proposeNames";
import type { Segment } from "./segments";

/** A line whose least certain character reaches this probability is taken as printed. */
const MIN_RELIABLE_CONFIDENCE = 0.9;
/** Shorter texts are often one edit away from an unrelated word. */
const MIN_WORD_LENGTH = 3;
const MIN_NAME_LENGTH = 5;
const MIN_GENERIC_WORD_LENGTH = 8;

const LETTER_BY_DIGIT: Record<string, string> = { 0: "O", 1: "I", 5: "S", 8: "B" };
const MISREAD_DIGIT_PATTERN = /(?<=\p{L}[0158]?)[0158](?=[0158]?\p{L})/gu;

const WORD_PATTERN = /[\p{L}']+/gu;

const LONG_GENERIC_KEYS = [...GENERIC_KEYS].filter(
  ({ length }) => length >= MIN_GENERIC_WORD_LENGTH,
);

/** Corrects OCR errors from the brand index, a clearer printing in `segments`, or a dictionary. */
export function correctName(
  { text, segment }: NameCandidate,
  segments: Segment[],
  country: string | null,
): string {
  if (segment.minConfidence === 1 || findBrand(text, country)?.isWholeName) return text;
  const name = text.split(" ").map(replaceMisreadDigits).join(" ");
  if (segment.minConfidence >= MIN_RELIABLE_CONFIDENCE) return name;

  return (
    findSimilarBrand(createNameKey(name), country)?.name ??
    correctFromPrintings(
      name,
      segments.filter((other) => other.minConfidence > segment.minConfidence),
    ) ??
    correctWords(name, LONG_GENERIC_KEYS)
  );
}

/** Returns the spelling of the first segment that holds the whole name with small differences. */
function correctFromPrintings(name: string, segments: Segment[]): string | null {
  if (name.length < MIN_NAME_LENGTH) return null;
  for (const { text, key } of segments) {
    const correctedName = correctWords(name, (text.match(WORD_PATTERN) ?? []).map(createNameKey));
    if (key.includes(createNameKey(correctedName))) return correctedName;
  }
  return null;
}

function replaceMisreadDigits(word: string): string {
  const isUpperCase = word === word.toUpperCase();
  return word.replace(MISREAD_DIGIT_PATTERN, (digit) => {
    const letter = LETTER_BY_DIGIT[digit] ?? digit;
    return isUpperCase ? letter : letter.replace("I", "l").toLowerCase();
  });
}

/** Replaces each word of `name` that is not in `knownKeys` but one edit away from one. */
function correctWords(name: string, knownKeys: string[]): string {
  return name.replace(WORD_PATTERN, (word) => {
    const key = createNameKey(word);
    if (key.length < MIN_WORD_LENGTH || knownKeys.includes(key)) return word;
    // A different ending is more often a plural than a misreading.
    const correction = knownKeys.find(
      (knownKey) =>
        distance(knownKey, key) === 1 && `${knownKey}s` !== key && `${key}s` !== knownKey,
    );
    return correction ? copyCase(correction, word) : word;
  });
}

function copyCase(lowerCaseWord: string, model: string): string {
  if (model === model.toUpperCase()) return lowerCaseWord.toUpperCase();
  if (model === model.toLowerCase()) return lowerCaseWord;
  return lowerCaseWord.charAt(0).toUpperCase() + lowerCaseWord.slice(1);
}
