import { VENDOR_WEIGHTS, type VendorFeature } from "../../data/vendors/weights";
import { type Features, scoreFeatures } from "../scoring";
import { getIdentityFeatures, getPositionFeatures, isInCustomerBlock } from "./contextFeatures";
import type { NameCandidate } from "./proposeNames";
import type { Segment } from "./segments";
import { getShapeFeatures } from "./shapeFeatures";

export interface ScoredName extends NameCandidate {
  features: Features<VendorFeature>;
  score: number;
}

/** A line whose shape features score lower does not count as the document's first name. */
const MIN_NAME_SHAPE_SCORE = -2;

export function scoreNames(
  candidates: NameCandidate[],
  segments: Segment[],
  country: string | null,
): ScoredName[] {
  const vendorSegments = segments.filter((segment) => !isInCustomerBlock(segment));
  const shapedCandidates = candidates.map((candidate) => ({
    candidate,
    shape: getShapeFeatures(candidate),
  }));
  const firstNameRowIndex = Math.min(
    ...shapedCandidates
      .filter(({ shape }) => scoreFeatures(shape, VENDOR_WEIGHTS) >= MIN_NAME_SHAPE_SCORE)
      .map(({ candidate }) => candidate.segment.row.index),
  );

  return shapedCandidates.map(({ candidate, shape }) => {
    const features = {
      ...shape,
      ...getPositionFeatures(candidate),
      ...getIdentityFeatures(candidate, vendorSegments, country),
      isFirstName: candidate.segment.row.index <= firstNameRowIndex,
    };
    return { ...candidate, features, score: scoreFeatures(features, VENDOR_WEIGHTS) };
  });
}
