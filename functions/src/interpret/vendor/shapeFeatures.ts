import type { VendorFeature } from "../../data/vendors/weights";
import type { Features } from "../scoring";
import { isParticle } from "./formatName";
import { filterTerms, getTermCoverage, hasTerm, type MatchKind } from "./matchTerms";
import { isGeneric, type NameCandidate } from "./proposeNames";
import { isAddress } from "./segments";
import { countLetters, getLetterCoverage } from "../text/letterCoverage";

const LABEL_KINDS: MatchKind[] = [
  "boilerplate",
  "contact",
  "imprint",
  "customerLabel",
  "sellerLabel",
  "introduction",
];
const MAX_SHORT_KEY_LENGTH = 3;
const MAX_USUAL_WORD_COUNT = 5;

/** Returns the signs that a candidate's text is something other than a name. */
export function getShapeFeatures(candidate: NameCandidate): Features<VendorFeature> {
  const { text, key, terms, legalForm, segment, lastSegment, source } = candidate;
  const { row } = segment;
  const words = text.split(" ");
  const labelShare = getTermCoverage(candidate, ...LABEL_KINDS);
  return {
    isGeneric: isGeneric(candidate),
    isAddress:
      legalForm === null &&
      (isAddress(text, terms) || (segment.isAddress && hasTerm(terms, "street"))),
    isPlace: /\D$/.test(text) && getTermCoverage(candidate, "place") === 1,
    isPaymentProvider: hasTerm(terms, "paymentProvider"),
    // Superlinear, because one such word also occurs in names: "Chef's Table".
    boilerplateShare: legalForm === null || source === "joinedLines" ? labelShare ** 1.5 : 0,
    amountLabelShare: row.role === null ? 0 : getLetterCoverage(row.text, row.keywords),
    proseTermCount: filterTerms(terms, "prose", "introduction").length,
    isFieldValue:
      (source === "line" && segment.label !== undefined) ||
      text.includes(":") ||
      segment.text.includes(`${text}:`),
    isBesideFigures:
      row.dates.length + row.times.length > 0 ||
      row.prices.some(({ fractionDigitCount }) => fractionDigitCount > 0),
    nonLetterShare: 1 - countLetters(text) / text.replace(/[ &'.-]/g, "").length,
    isShort: key.length <= MAX_SHORT_KEY_LENGTH,
    excessWordCount: Math.max(0, words.length - MAX_USUAL_WORD_COUNT),
    lowerCaseWordCount: words.filter(
      (word, index) => /^\p{Ll}/u.test(word) && (index === 0 || !isParticle(word)),
    ).length,
    misreadProbability: 1 - Math.min(segment.confidence, lastSegment.confidence),
  };
}
