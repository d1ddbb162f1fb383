import { distance } from "fastest-levenshtein";

import { CATEGORY_TERMS_BY_LANGUAGE } from "../../data/categories/languages";
import { splitPhraseList } from "../../data/phraseList";
import { VENDOR_TERMS_BY_LANGUAGE } from "../../data/vendors/languages";
import { findBrand, findSimilarBrand } from "./brandIndex";
import { createNameKey } from "./nameKey";
import type { NameCandidate } from "./proposeNames";
import type { Segment } from "./segments";

/** A line whose least certain character reaches this probability is taken as printed. */
const MIN_RELIABLE_CONFIDENCE = 0.9;
/** Shorter words are often one edit away from an unrelated word. */
const MIN_REPEATED_WORD_LENGTH = 4;
const MIN_DICTIONARY_WORD_LENGTH = 8;

const LETTER_BY_DIGIT: Record<string, string> = { 0: "O", 1: "I", 5: "S", 8: "B" };
const MISREAD_DIGIT_PATTERN = /(?<=\p{L}[0158]?)[0158](?=[0158]?\p{L})/gu;

const DICTIONARY = [
  ...Object.values(CATEGORY_TERMS_BY_LANGUAGE).flatMap((terms) =>
    Object.values(terms).map(({ businesses }) => businesses),
  ),
  ...Object.values(VENDOR_TERMS_BY_LANGUAGE).map(({ descriptor }) => descriptor),
]
  .flatMap(splitPhraseList)
  .filter((word) => word.length >= MIN_DICTIONARY_WORD_LENGTH && !word.includes(" "))
  .map(createNameKey);

/** Corrects OCR errors from the brand index, a clearer printing in `segments`, or a dictionary. */
export function correctName(
  { text, segment }: NameCandidate,
  segments: Segment[],
  country: string | null,
): string {
  if (segment.minConfidence === 1 || findBrand(text, country)?.isWholeName) return text;
  const name = text.split(" ").map(replaceMisreadDigits).join(" ");
  if (segment.minConfidence >= MIN_RELIABLE_CONFIDENCE) return name;

  const clearerWords = segments
    .filter(({ minConfidence }) => minConfidence > segment.minConfidence)
    .flatMap((other) => other.text.match(/\p{L}{4,}/gu) ?? [])
    .map(createNameKey);
  return (
    findSimilarBrand(createNameKey(name), country)?.name ??
    name.replace(/[\p{L}']+/gu, (word) => correctWord(word, clearerWords))
  );
}

function replaceMisreadDigits(word: string): string {
  const isUpperCase = word === word.toUpperCase();
  return word.replace(MISREAD_DIGIT_PATTERN, (digit) => {
    const letter = LETTER_BY_DIGIT[digit] ?? digit;
    return isUpperCase ? letter : letter.replace("I", "l").toLowerCase();
  });
}

function correctWord(word: string, clearerWords: string[]): string {
  const key = createNameKey(word);
  if (
    key.length < MIN_REPEATED_WORD_LENGTH ||
    clearerWords.includes(key) ||
    DICTIONARY.includes(key)
  )
    return word;
  const correction =
    clearerWords.find((other) => distance(other, key) === 1) ??
    DICTIONARY.find((other) => other.length === key.length && distance(other, key) === 1);
  return correction ? copyCase(correction, word) : word;
}

function copyCase(lowerCaseWord: string, model: string): string {
  if (model === model.toUpperCase()) return lowerCaseWord.toUpperCase();
  if (model === model.toLowerCase()) return lowerCaseWord;
  return lowerCaseWord.charAt(0).toUpperCase() + lowerCaseWord.slice(1);
}
