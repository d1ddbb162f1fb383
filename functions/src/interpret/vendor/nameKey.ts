import { distance } from "fastest-levenshtein";

import { foldText } from "../text/foldText";

const MIN_SUBSTRING_LENGTH = 4;
const MIN_SIMILARITY = 0.75;

/** Returns the letters and digits of `name`, so that "WAL*MART" and "Walmart" compare equal. */
export function createNameKey(name: string): string {
  return foldText(name).replace(/[^a-z0-9]/g, "");
}

/** Returns the normalized Levenshtein similarity of two keys, from 0 to 1. */
export function getKeySimilarity(first: string, second: string): number {
  return 1 - distance(first, second) / Math.max(first.length, second.length, 1);
}

/** True where two keys differ by a few misread characters, or one extends the other. */
export function isSameName(first: string, second: string): boolean {
  const [shorter, longer] = first.length < second.length ? [first, second] : [second, first];
  return (
    (shorter.length >= MIN_SUBSTRING_LENGTH && longer.includes(shorter)) ||
    getKeySimilarity(first, second) >= MIN_SIMILARITY
  );
}
