import { distance } from "fastest-levenshtein";

import { foldText } from "../text/foldText";

/** Returns the letters and digits of `name`, so that "WAL*MART" and "Walmart" compare equal. */
export function createNameKey(name: string): string {
  return foldText(name).replace(/[^a-z0-9]/g, "");
}

/** Returns the normalized Levenshtein similarity of two keys, from 0 to 1. */
export function getKeySimilarity(first: string, second: string): number {
  return 1 - distance(first, second) / Math.max(first.length, second.length, 1);
}
