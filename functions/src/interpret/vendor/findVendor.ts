import { EVEN_ODDS_SCORE, MIN_VENDOR_SCORE } from "../../data/vendors/weights";
import { addProbabilities, sortByScore, sumProbabilities } from "../scoring";
import { type BrandMatch, findBrand } from "./brandIndex";
import { correctName } from "./correctName";
import { formatName } from "./formatName";
import { containsName, createNameKey, isSameName } from "./nameKey";
import { proposeNames } from "./proposeNames";
import { type ScoredName, scoreNames } from "./scoreNames";
import { createSegments, listNeighbors, type Segment } from "./segments";
import type { TaggedDocument } from "../tag/taggedDocument";

export interface Vendor {
  name: string | null;
  /** Probability from 0 to 1 that `name` is right. */
  confidence: number;
  brand: BrandMatch | null;
}

const MAX_BRANCH_WORD_COUNT = 2;
/** Converts the mean probability of a line's characters into that of a usable spelling. */
const SPELLING_EXPONENT = 3;

/** `structuredVendor` is the seller that an e-invoice or a QR code states, and is kept verbatim. */
export function findVendor(
  { rows, country, language }: TaggedDocument,
  structuredVendor: string | null,
): Vendor {
  if (structuredVendor) {
    return { name: structuredVendor, confidence: 1, brand: findBrand(structuredVendor, country) };
  }
  const segments = createSegments(rows);
  const candidates = sortByScore(scoreNames(proposeNames(segments, country), segments, country));
  const [best] = candidates;
  if (!best || best.score < MIN_VENDOR_SCORE) return { name: null, confidence: 0, brand: null };

  const otherSegments = segments.filter((segment) => segment !== best.segment);
  const correctedText = correctName(best, otherSegments, country);
  const text = best.legalForm ? correctedText : removeBranch(correctedText, otherSegments, country);
  const brand = findBrand(text, country);
  const name = formatName(text, brand, language);
  const isSpellingConfirmed =
    brand?.isWholeName || otherSegments.some(({ key }) => containsName(key, createNameKey(text)));
  const spellingConfidence = isSpellingConfirmed ? 1 : best.segment.confidence ** SPELLING_EXPONENT;
  return {
    name: best.legalForm ? `${name} ${best.legalForm}` : name,
    confidence: getSelectionConfidence(best, candidates) * spellingConfidence,
    brand,
  };
}

/** Shortens a brand with a long branch name to the brand, where the document repeats that alone. */
function removeBranch(name: string, segments: Segment[], country: string | null): string {
  const brand = findBrand(name, country);
  if (brand?.startIndex !== 0 || name.split(" ").length - brand.endIndex <= MAX_BRANCH_WORD_COUNT)
    return name;
  const isRepeatedAlone = segments.some(
    ({ key }) =>
      containsName(key, createNameKey(brand.name)) && !containsName(key, createNameKey(name)),
  );
  return isRepeatedAlone ? brand.name : name;
}

/** Returns the probability that `best`, or another name of the same business, is the vendor. */
function getSelectionConfidence(best: ScoredName, candidates: ScoredName[]): number {
  const hypotheses = candidates.map((candidate) => ({
    score: candidate.score,
    isSameBusiness: isSameName(candidate.key, best.key) || isTradeAndLegalName(candidate, best),
  }));
  return sumProbabilities(
    addProbabilities([...hypotheses, { score: EVEN_ODDS_SCORE, isSameBusiness: false }]),
    ({ isSameBusiness }) => isSameBusiness,
  );
}

/** True for a trade name and the registered name that is printed next to it. */
function isTradeAndLegalName(first: ScoredName, second: ScoredName): boolean {
  const neighbors = [
    ...listNeighbors(first.segment, "above", 2),
    ...listNeighbors(first.segment, "below", 2),
  ];
  return (
    (first.legalForm === null) !== (second.legalForm === null) && neighbors.includes(second.segment)
  );
}
