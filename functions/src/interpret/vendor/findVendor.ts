import { NO_VENDOR_SCORE } from "../../data/vendors/weights";
import { addProbabilities, sortByScore, sumProbabilities } from "../scoring";
import type { TaggedDocument } from "../tag/taggedDocument";
import { type BrandMatch, findBrand } from "./brandIndex";
import { correctName } from "./correctName";
import { formatName } from "./formatName";
import { isSameName } from "./nameKey";
import { proposeNames } from "./proposeNames";
import { type ScoredName, scoreNames } from "./scoreNames";
import { createSegments } from "./segments";

export interface Vendor {
  name: string | null;
  /** Probability from 0 to 1 that `name` is right. */
  confidence: number;
  brand: BrandMatch | null;
}

/** `structuredVendor` is the seller that an e-invoice or a QR code states, and is kept verbatim. */
export function findVendor(
  { rows, country, language }: TaggedDocument,
  structuredVendor: string | null,
): Vendor {
  if (structuredVendor) {
    return { name: structuredVendor, confidence: 1, brand: findBrand(structuredVendor, country) };
  }
  const segments = createSegments(rows);
  const candidates = sortByScore(scoreNames(proposeNames(segments), segments, country));
  const [best] = candidates;
  if (!best || best.score < NO_VENDOR_SCORE) return { name: null, confidence: 0, brand: null };

  const correctedName = correctName(best, segments, country);
  const brand = findBrand(correctedName, country);
  const name = formatName(correctedName, brand, language);
  return {
    name: best.legalForm ? `${name} ${best.legalForm}` : name,
    confidence: estimateConfidence(best, candidates),
    brand,
  };
}

function estimateConfidence(best: ScoredName, candidates: ScoredName[]): number {
  const hypotheses = addProbabilities([...candidates, { key: "", score: NO_VENDOR_SCORE }]);
  return sumProbabilities(hypotheses, ({ key }) => isSameName(key, best.key));
}
