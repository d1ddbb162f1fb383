import { MIN_VENDOR_SCORE } from "../../data/vendors/weights";
import { sortByScore } from "../scoring";
import { type BrandMatch, findBrand } from "./brandIndex";
import { correctName } from "./correctName";
import { estimateSelectionConfidence, estimateSpellingConfidence } from "./estimateConfidence";
import { formatName } from "./formatName";
import { containsName, createNameKey } from "./nameKey";
import { proposeNames } from "./proposeNames";
import { scoreNames } from "./scoreNames";
import { createSegments, type Segment } from "./segments";
import type { TaggedDocument } from "../tag/taggedDocument";

export interface Vendor {
  name: string | null;
  /** Estimated probability, from 0 to 1, that `name` is right. */
  confidence: number;
  brand: BrandMatch | null;
}

const MAX_BRANCH_WORD_COUNT = 2;

/** `structuredVendor` is the seller that an e-invoice or a QR code states, and is kept verbatim. */
export function findVendor(
  { rows, country, language }: TaggedDocument,
  structuredVendor: string | null,
): Vendor {
  if (structuredVendor) {
    return { name: structuredVendor, confidence: 1, brand: findBrand(structuredVendor, country) };
  }
  const segments = createSegments(rows);
  const scoredNames = scoreNames(proposeNames(segments, country), segments, country);
  const best = sortByScore(scoredNames).find(({ score }) => score >= MIN_VENDOR_SCORE)?.candidate;
  if (!best) return { name: null, confidence: 0, brand: null };

  const otherSegments = segments.filter((segment) => segment !== best.segment);
  const correctedText = correctName(best, otherSegments, country);
  const text = best.legalForm ? correctedText : removeBranch(correctedText, otherSegments, country);
  const brand = findBrand(text, country);
  const name = formatName(text, brand, language);
  const spellingConfidence = brand?.isWholeName
    ? 1
    : estimateSpellingConfidence(text, best.segment, otherSegments);
  return {
    name: best.legalForm ? `${name} ${best.legalForm}` : name,
    confidence: estimateSelectionConfidence(best, scoredNames) * spellingConfidence,
    brand,
  };
}

/** Shortens a brand with a long branch name to the brand, where the document repeats that alone. */
function removeBranch(name: string, segments: Segment[], country: string | null): string {
  const brand = findBrand(name, country);
  if (brand?.startIndex !== 0) return name;
  const branchWordCount = name.split(" ").length - brand.endIndex;
  const brandKey = createNameKey(brand.name);
  const nameKey = createNameKey(name);
  const isRepeatedAlone = segments.some(
    ({ key }) => containsName(key, brandKey) && !containsName(key, nameKey),
  );
  return branchWordCount > MAX_BRANCH_WORD_COUNT && isRepeatedAlone ? brand.name : name;
}
