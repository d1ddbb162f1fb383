import { distance } from "fastest-levenshtein";

import { GENERIC_KEYS } from "./genericWords";
import { createNameKey } from "./nameKey";
import { groupBy } from "../../../../contract/groupBy";
import brandRecords from "../../data/vendors/generated/brands.json";

export interface Brand {
  name: string;
  /** Several where one brand has, for example, both supermarkets and filling stations. */
  categories: string[];
}

/** `startIndex` and the exclusive `endIndex` count words. */
export interface BrandMatch extends Brand {
  startIndex: number;
  endIndex: number;
  isWholeName: boolean;
}

const MAX_BRAND_WORD_COUNT = 5;
/** Shorter brands equal a word of an unrelated name by chance. */
const MIN_PREFIX_KEY_LENGTH = 3;
const MIN_INNER_KEY_LENGTH = 6;
const MIN_FUZZY_KEY_LENGTH = 6;

const entriesByKey = groupBy(
  brandRecords.map(([key = "", name = "", category = "", countries = ""]) => ({
    key,
    name,
    category,
    countries,
  })),
  ({ key }) => key,
);

/** Returns the brand with this key that trades in `country`, or anywhere when `country` is null. */
export function getBrand(key: string, country: string | null): Brand | null {
  const entries = (entriesByKey.get(key) ?? []).filter(
    ({ countries }) => country === null || countries === "" || countries.includes(country),
  );
  if (!entries[0]) return null;
  return {
    name: entries[0].name,
    categories: [...new Set(entries.map(({ category }) => category))],
  };
}

/** Finds the leftmost, longest run of whole words in `name` that is a brand. */
export function findBrand(name: string, country: string | null): BrandMatch | null {
  const wordKeys = name.split(" ").map(createNameKey);
  const wholeBrand = getBrand(wordKeys.join(""), country);
  if (wholeBrand) {
    return { ...wholeBrand, startIndex: 0, endIndex: wordKeys.length, isWholeName: true };
  }

  for (const startIndex of wordKeys.keys()) {
    const minKeyLength = startIndex === 0 ? MIN_PREFIX_KEY_LENGTH : MIN_INNER_KEY_LENGTH;
    const maxEndIndex = Math.min(wordKeys.length, startIndex + MAX_BRAND_WORD_COUNT);
    for (let endIndex = maxEndIndex; endIndex > startIndex; endIndex--) {
      if (!wordKeys[startIndex] || !wordKeys[endIndex - 1]) continue;
      const key = wordKeys.slice(startIndex, endIndex).join("");

      const isDistinctive = key.length >= minKeyLength && !GENERIC_KEYS.has(key);
      const brand = isDistinctive ? getBrand(key, country) : null;
      if (brand) return { ...brand, startIndex, endIndex, isWholeName: false };
    }
  }
  return null;
}

/** Finds a brand within one edit of `key`. */
export function findSimilarBrand(key: string, country: string | null): Brand | null {
  if (key.length < MIN_FUZZY_KEY_LENGTH) return null;
  for (const brandKey of entriesByKey.keys()) {
    // One edit leaves either the first or the last character intact.
    const isComparable = brandKey[0] === key[0] || brandKey.at(-1) === key.at(-1);
    if (!isComparable || Math.abs(brandKey.length - key.length) > 1) continue;
    const brand = distance(brandKey, key) <= 1 ? getBrand(brandKey, country) : null;
    if (brand) return brand;
  }
  return null;
}
