import { RETURN_ADDRESS_PATTERN } from "../../data/vendors/addressPatterns";
import { REGISTRATION_NUMBER_PATTERN } from "../../data/vendors/legalForms";
import type { VendorFeature } from "../../data/vendors/weights";
import type { Features } from "../scoring";
import { findBrand } from "./brandIndex";
import { filterTerms, hasTerm, type MatchKind } from "./matchTerms";
import { containsName, createNameKey, isSameName } from "./nameKey";
import { isGeneric, type NameCandidate } from "./proposeNames";
import { listNeighbors, type Segment } from "./segments";

/** In text heights. Larger text is as often a ticket's headline or an order number as a logo. */
const MAX_LOGO_HEIGHT = 2.5;

const BLOCK_LINE_COUNT = 4;

/** Returns where a candidate was printed, and what surrounds it. */
export function getPositionFeatures({
  segment,
  lastSegment,
  remainder,
  source,
}: NameCandidate): Features<VendorFeature> {
  const linesBelow = listNeighbors(lastSegment, "below", BLOCK_LINE_COUNT);
  const blockHasTerm = (kind: MatchKind) =>
    [lastSegment, ...linesBelow].some(({ terms }) => hasTerm(terms, kind));
  return {
    logRowIndex: Math.log(1 + segment.row.index),
    logHeight: Math.log(Math.min(Math.max(segment.height, lastSegment.height, 1), MAX_LOGO_HEIGHT)),
    sharesLineWithAddress: remainder !== "" && lastSegment.isAddress,
    precedesAddress: linesBelow.slice(0, 2).some(({ isAddress }) => isAddress),
    precedesContact: blockHasTerm("contact"),
    precedesImprint: blockHasTerm("imprint"),
    precedesRegistrationNumber: [remainder, linesBelow[0]?.text ?? ""].some((text) =>
      REGISTRATION_NUMBER_PATTERN.test(text),
    ),
    followsAddress: listNeighbors(segment, "above", 2).some(({ isAddress }) => isAddress),
    followsReturnAddress:
      segment.above?.isAddress && RETURN_ADDRESS_PATTERN.test(segment.above.text),
    isInCustomerBlock: isInCustomerBlock(segment),
    isIntroduced: source === "introduction",
    isJoined: source === "joinedLines",
    isFromDomain: source === "domain",
    isBrandMention: source === "brandMention",
  };
}

/** Returns the signs that a candidate names a business, from general knowledge or `segments`. */
export function getIdentityFeatures(
  candidate: NameCandidate,
  segments: Segment[],
  country: string | null,
): Features<VendorFeature> {
  const { text, key, terms, segment, legalForm, source } = candidate;
  const brand = findBrand(text, country);
  const otherSegments = isGeneric(candidate) ? [] : segments.filter((other) => other !== segment);
  return {
    isBrand: brand?.isWholeName,
    containsBrand: brand !== null,
    matchesDomain:
      source !== "domain" &&
      otherSegments.some(({ domain }) => domain && isSameName(key, createNameKey(domain))),
    isRepeated: otherSegments.some((other) => !other.domain && containsName(other.key, key)),
    hasLegalForm: legalForm !== null,
    hasBusinessTerm: hasTerm(terms, "business", "descriptor"),
  };
}

export function isInCustomerBlock(segment: Segment): boolean {
  const labelSegments = [
    segment,
    segment.label,
    ...listNeighbors(segment, "above", BLOCK_LINE_COUNT),
  ];
  return labelSegments.some(
    (other) => other && filterTerms(other.terms, "customerLabel").some(({ start }) => start === 0),
  );
}
