import { VENDOR_WEIGHTS, type VendorFeature } from "../../data/vendors/weights";
import { type Features, scoreFeatures } from "../scoring";
import { findBrand } from "./brandIndex";
import { countLetters, filterTerms, getCoverage, hasTerm } from "./matchTerms";
import { createNameKey, isSameName } from "./nameKey";
import { isGeneric, type NameCandidate } from "./proposeNames";
import { isAddress, listNeighbors, type Segment } from "./segments";

export interface ScoredName extends NameCandidate {
  features: Features<VendorFeature>;
  score: number;
}

/** A line whose shape features score lower than this is not counted as a name. */
const MIN_NAME_SHAPE_SCORE = -2;
const MAX_SHORT_KEY_LENGTH = 3;
const MAX_USUAL_WORD_COUNT = 5;
const MAX_LOGO_HEIGHT = 2.5;
const BLOCK_LINE_COUNT = 4;

const REGISTRATION_NUMBER_PATTERN = /\d{5,} ?- ?[a-z]\b/i;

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
  const firstNameRow = shapedCandidates.find(
    ({ shape }) => scoreFeatures(shape, VENDOR_WEIGHTS) > MIN_NAME_SHAPE_SCORE,
  )?.candidate.segment.row;

  return shapedCandidates.map(({ candidate, shape }) => {
    const features = {
      ...shape,
      ...getPositionFeatures(candidate),
      ...getIdentityFeatures(candidate, vendorSegments, country),
      isFirstName: [candidate.segment.row, candidate.lastSegment.row].some(
        (row) => row === firstNameRow,
      ),
    };
    return { ...candidate, features, score: scoreFeatures(features, VENDOR_WEIGHTS) };
  });
}

/** Signs that the text is something other than a name. */
function getShapeFeatures(candidate: NameCandidate): Features<VendorFeature> {
  const { text, key, terms, segment, source } = candidate;
  const { amounts, dates, times } = segment.row;
  return {
    isGeneric: isGeneric(candidate),
    isAddress: isAddress(text, terms) || (segment.isAddress && hasTerm(terms, "street")),
    isPlace: getCoverage(text, filterTerms(terms, "place")) === 1,
    isPaymentProvider: hasTerm(terms, "paymentProvider"),
    boilerplateShare: getCoverage(
      text,
      filterTerms(terms, "boilerplate", "contact", "customerLabel", "sellerLabel", "introduction"),
    ),
    proseTermCount: filterTerms(terms, "prose", "introduction").length,
    isFieldValue: source === "line" && segment.text.slice(0, text.length + 2).includes(":"),
    isBesideFigures:
      dates.length + times.length > 0 ||
      amounts.some(({ isMonetary, fractionDigitCount }) => isMonetary && fractionDigitCount > 0),
    nonLetterShare: 1 - countLetters(text) / text.replace(/[ &'.-]/g, "").length,
    isShort: key.length <= MAX_SHORT_KEY_LENGTH,
    excessWordCount: Math.max(0, text.split(" ").length - MAX_USUAL_WORD_COUNT),
    startsInLowerCase: /^\p{Ll}/u.test(text),
    misreadProbability: 1 - Math.min(segment.confidence, candidate.lastSegment.confidence),
  };
}

function getPositionFeatures({
  segment,
  lastSegment,
  remainder,
  source,
}: NameCandidate): Features<VendorFeature> {
  const linesBelow = listNeighbors(lastSegment, "below", BLOCK_LINE_COUNT);
  const [nextLine, secondLine] = linesBelow;
  return {
    logRowIndex: Math.log(1 + segment.row.index),
    logHeight: Math.log(Math.min(segment.height, lastSegment.height, MAX_LOGO_HEIGHT)),
    precedesAddress:
      (remainder !== "" && lastSegment.isAddress) || nextLine?.isAddress || secondLine?.isAddress,
    precedesContact: linesBelow.some(({ terms }) => hasTerm(terms, "contact")),
    precedesRegistrationNumber:
      REGISTRATION_NUMBER_PATTERN.test(remainder) ||
      (nextLine && REGISTRATION_NUMBER_PATTERN.test(nextLine.text.slice(0, 22))),
    followsAddress: listNeighbors(segment, "above", 2).some((line) => line.isAddress),
    isInCustomerBlock: isInCustomerBlock(segment),
    isIntroduced: source === "introduction",
    isJoined: source === "joinedLines",
    isFromDomain: source === "domain",
  };
}

/** Signs that the text names a business, from general knowledge or the rest of the document. */
function getIdentityFeatures(
  candidate: NameCandidate,
  segments: Segment[],
  country: string | null,
): Features<VendorFeature> {
  const { text, key, terms, segment, legalForm } = candidate;
  const brand = findBrand(text, country);
  const otherSegments = segments.filter((other) => other !== segment);
  return {
    isBrand: brand?.isWholeName,
    containsBrand: brand !== null,
    matchesDomain:
      candidate.source !== "domain" &&
      otherSegments.some(({ domain }) => domain && isSameName(key, createNameKey(domain))),
    isRepeated:
      key.length > MAX_SHORT_KEY_LENGTH &&
      otherSegments.some((other) => !other.domain && other.key.includes(key)),
    hasLegalForm: legalForm !== null,
    hasBusinessTerm: hasTerm(terms, "business", "descriptor"),
  };
}

function isInCustomerBlock(segment: Segment): boolean {
  return [segment, ...listNeighbors(segment, "above", BLOCK_LINE_COUNT)].some(({ terms }) =>
    filterTerms(terms, "customerLabel").some(({ start }) => start === 0),
  );
}
