import { VENDOR_WEIGHTS } from "../../data/vendors/weights";
import { scoreFeatures } from "../scoring";
import { getIdentityFeatures } from "./identityFeatures";
import { getPositionFeatures, isInCustomerBlock } from "./positionFeatures";
import type { NameCandidate } from "./proposeNames";
import type { Segment } from "./segments";
import { getShapeFeatures } from "./shapeFeatures";

export interface ScoredName {
  candidate: NameCandidate;
  score: number;
}

/** No context makes a name of a text whose shape features score lower. */
const MIN_SHAPE_SCORE = -7;
/** A text whose shape features score lower does not count as the document's first name. */
const MIN_FIRST_NAME_SHAPE_SCORE = -2;

export function scoreNames(
  candidates: NameCandidate[],
  segments: Segment[],
  country: string | null,
): ScoredName[] {
  const shapeScores = candidates
    .map((candidate) => ({
      candidate,
      score: scoreFeatures(getShapeFeatures(candidate), VENDOR_WEIGHTS),
    }))
    .filter(({ score }) => score > MIN_SHAPE_SCORE);
  const firstNameRowIndex = Math.min(
    ...shapeScores
      .filter(({ score }) => score >= MIN_FIRST_NAME_SHAPE_SCORE)
      .map(({ candidate }) => candidate.segment.row.index),
  );
  const vendorSegments = segments.filter((segment) => !isInCustomerBlock(segment));

  return shapeScores.map(({ candidate, score }) => ({
    candidate,
    score:
      score +
      scoreFeatures(getPositionFeatures(candidate, firstNameRowIndex), VENDOR_WEIGHTS) +
      scoreFeatures(getIdentityFeatures(candidate, vendorSegments, country), VENDOR_WEIGHTS),
  }));
}
