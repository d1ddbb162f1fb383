import { EVEN_ODDS_SCORE } from "../../data/vendors/weights";
import { addProbabilities, sumProbabilities } from "../scoring";
import { containsName, createNameKey, isSameName } from "./nameKey";
import type { NameCandidate } from "./proposeNames";
import type { ScoredName } from "./scoreNames";
import { listNeighbors, type Segment } from "./segments";

/** Converts the mean probability of a line's characters into that of a usable spelling. */
const SPELLING_EXPONENT = 2;
const NEIGHBOR_COUNT = 2;

/** Returns the probability that `best`, or another name of the same business, is the vendor. */
export function estimateSelectionConfidence(
  best: NameCandidate,
  scoredNames: ScoredName[],
): number {
  const hypotheses = scoredNames.map(({ candidate, score }) => ({
    score,
    isSameBusiness: isSameName(candidate.key, best.key) || isTradeAndLegalName(best, candidate),
  }));
  return sumProbabilities(
    addProbabilities([...hypotheses, { score: EVEN_ODDS_SCORE, isSameBusiness: false }]),
    ({ isSameBusiness }) => isSameBusiness,
  );
}

/** Returns the probability that `name` was read correctly from `segment`. */
export function estimateSpellingConfidence(
  name: string,
  segment: Segment,
  otherSegments: Segment[],
): number {
  const nameKey = createNameKey(name);
  const isRepeated = otherSegments.some(({ key }) => containsName(key, nameKey));
  return isRepeated ? 1 : segment.confidence ** SPELLING_EXPONENT;
}

/** True for a trade name and the registered name that is printed next to it. */
function isTradeAndLegalName(first: NameCandidate, second: NameCandidate): boolean {
  if ((first.legalForm === null) === (second.legalForm === null)) return false;
  return (["above", "below"] as const).some((direction) =>
    listNeighbors(first.segment, direction, NEIGHBOR_COUNT).includes(second.segment),
  );
}
