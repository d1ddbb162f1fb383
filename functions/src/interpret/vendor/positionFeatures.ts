import { RECIPIENT_PATTERN, RETURN_ADDRESS_PATTERN } from "../../data/vendors/headerPatterns";
import { REGISTRATION_NUMBER_PATTERN } from "../../data/vendors/legalForms";
import type { VendorFeature } from "../../data/vendors/weights";
import type { Features } from "../scoring";
import { filterTerms, hasTerm, type MatchKind } from "./matchTerms";
import type { NameCandidate } from "./proposeNames";
import { listNeighbors, type Segment } from "./segments";

/** In text heights. Larger text is as often a ticket's headline or an order number as a logo. */
const MAX_LOGO_HEIGHT = 2.5;

const BLOCK_LINE_COUNT = 4;
/** By the number of lines between a name and the address below it. */
const ADDRESS_PROXIMITIES = [1, 0.85, 0.5, 0.25];

/** Returns where a candidate was printed, and what surrounds it. */
export function getPositionFeatures(
  { segment, lastSegment, remainder, source }: NameCandidate,
  firstNameRowIndex: number,
): Features<VendorFeature> {
  const linesBelow = listNeighbors(lastSegment, "below", BLOCK_LINE_COUNT);
  const blockHasTerm = (kind: MatchKind) =>
    [lastSegment, ...linesBelow].some(({ terms }) => hasTerm(terms, kind));
  return {
    isFirstName: segment.row.index <= firstNameRowIndex,
    logRowIndex: Math.log(1 + segment.row.index),
    logHeight: Math.log(Math.min(Math.max(segment.height, lastSegment.height, 1), MAX_LOGO_HEIGHT)),
    sharesLineWithAddress: remainder !== "" && lastSegment.isAddress,
    addressProximity: ADDRESS_PROXIMITIES[linesBelow.findIndex(({ isAddress }) => isAddress)],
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

export function isInCustomerBlock(segment: Segment): boolean {
  const labelSegments = [
    segment,
    segment.label,
    ...listNeighbors(segment, "above", BLOCK_LINE_COUNT),
  ];
  return labelSegments.some((other) => other && startsWithCustomerLabel(other));
}

function startsWithCustomerLabel({ text, terms }: Segment): boolean {
  return (
    RECIPIENT_PATTERN.test(text) ||
    filterTerms(terms, "customerLabel").some(({ start }) => start === 0)
  );
}
