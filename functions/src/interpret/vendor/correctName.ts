import { distance } from "fastest-levenshtein";

import { findBrand, findSimilarBrand } from "./brandIndex";
import { GENERIC_KEYS } from "./genericWords";
import { createNameKey } from "./nameKey";
import type { NameCandidate } from "./proposeNames";
import type { Segment } from "./segments";

/** Shorter texts are often one edit away from an unrelated word. */
const MIN_REPRINTED_KEY_LENGTH = 6;
const MIN_GENERIC_KEY_LENGTH = 8;
const MAX_SUBSTITUTIONS_PER_CHARACTER = 0.2;
const MAX_FUZZY_BRAND_WORD_COUNT = 3;
/** A brand that is only the start of a name needs this length to be matched approximately. */
const MIN_FUZZY_PREFIX_LENGTH = 9;

const LETTER_BY_DIGIT: Record<string, string> = { 0: "O", 1: "I", 5: "S", 8: "B" };
const MISREAD_DIGIT_PATTERN = /(?<=\p{L}[0158]?)[0158](?=[0158]?\p{L})/gu;

const LONG_GENERIC_KEYS = [...GENERIC_KEYS].filter(
  ({ length }) => length >= MIN_GENERIC_KEY_LENGTH,
);

/** Corrects OCR errors from a clearer printing in `segments`, the brand index or a dictionary. */
export function correctName(
  { text, segment }: NameCandidate,
  segments: Segment[],
  country: string | null,
): string {
  if (segment.minConfidence === 1 || findBrand(text, country)?.isWholeName) return text;
  const name = text.split(" ").map(replaceMisreadDigits).join(" ");
  if (segment.isReliable) return name;

  const clearerSegments = segments.filter((other) => other.minConfidence > segment.minConfidence);
  return (
    correctFromPrintings(name, clearerSegments) ??
    correctFromBrands(name, country) ??
    name.replace(/\p{L}+/gu, correctGenericWord)
  );
}

function replaceMisreadDigits(word: string): string {
  const isUpperCase = word === word.toUpperCase();
  return word.replace(MISREAD_DIGIT_PATTERN, (digit) => {
    const letter = LETTER_BY_DIGIT[digit] ?? digit;
    return isUpperCase ? letter : letter.replace("I", "l").toLowerCase();
  });
}

/** Copies the letters of the most similar printing, such as a web address, into `name`. */
function correctFromPrintings(name: string, segments: Segment[]): string | null {
  const key = createNameKey(name);
  if (key.length < MIN_REPRINTED_KEY_LENGTH) return null;
  const countSubstitutions = (other: string) =>
    [...key].filter((character, index) => character !== other[index]).length;
  const [printing] = segments
    .flatMap(({ text }) =>
      [...text.matchAll(/\p{L}+/gu)].map(({ index }) =>
        createNameKey(text.slice(index)).slice(0, key.length),
      ),
    )
    .filter(
      (other) =>
        other.length === key.length &&
        countSubstitutions(other) <= key.length * MAX_SUBSTITUTIONS_PER_CHARACTER,
    )
    .sort((first, second) => countSubstitutions(first) - countSubstitutions(second));
  if (printing === undefined) return null;

  return name.replace(/[a-z\d]/gi, (character, offset: number) => {
    const replacement = printing.charAt(createNameKey(name.slice(0, offset)).length);
    return /\d/.test(replacement) ? character : copyCase(replacement, character);
  });
}

function correctFromBrands(name: string, country: string | null): string | null {
  const words = name.split(" ");
  for (let count = Math.min(words.length, MAX_FUZZY_BRAND_WORD_COUNT); count > 0; count--) {
    const key = createNameKey(words.slice(0, count).join(""));
    if (count < words.length && key.length < MIN_FUZZY_PREFIX_LENGTH) break;
    const brand = GENERIC_KEYS.has(key) ? null : findSimilarBrand(key, country);
    if (brand) return [copyCase(brand.name, name), ...words.slice(count)].join(" ");
  }
  return null;
}

function correctGenericWord(word: string): string {
  const key = createNameKey(word);
  if (GENERIC_KEYS.has(key)) return word;
  const correction = LONG_GENERIC_KEYS.find(
    (other) => other.length === key.length && distance(other, key) === 1,
  );
  return correction ? copyCase(correction, word) : word;
}

function copyCase(text: string, model: string): string {
  if (model === model.toUpperCase()) return text.toUpperCase();
  if (model === model.toLowerCase()) return text.toLowerCase();
  return text.charAt(0).toUpperCase() + text.slice(1);
}
