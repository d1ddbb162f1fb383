import { distance } from "fastest-levenshtein";

import { foldText } from "../text/foldText";

/** Shorter keys occur inside unrelated text by chance. */
const MIN_SUBSTRING_LENGTH = 4;
const MAX_EDITS_PER_CHARACTER = 0.25;

/** Returns the letters and digits of `name`, so that "WAL*MART" and "Walmart" compare equal. */
export function createNameKey(name: string): string {
  return foldText(name).replace(/[^a-z0-9]+/g, "");
}

export function containsName(textKey: string, nameKey: string): boolean {
  return nameKey.length >= MIN_SUBSTRING_LENGTH && textKey.includes(nameKey);
}

/** True where two keys differ by a few misread characters, or one contains the other. */
export function isSameName(first: string, second: string): boolean {
  return (
    containsName(first, second) ||
    containsName(second, first) ||
    distance(first, second) <= MAX_EDITS_PER_CHARACTER * Math.max(first.length, second.length)
  );
}
