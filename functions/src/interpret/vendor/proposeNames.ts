import { findBrand, getBrand } from "./brandIndex";
import { isParticle } from "./formatName";
import { filterTerms, hasTerm, matchTerms, type TermMatch } from "./matchTerms";
import { createNameKey } from "./nameKey";
import type { Segment } from "./segments";
import { type TrimmedName, trimName } from "./trimName";
import { groupBy } from "../../../../contract/groupBy";
import { findDates } from "../tag/findDates";
import { foldText } from "../text/foldText";
import { countLetters } from "../text/letterCoverage";
import { maskSpans } from "../text/spans";

export interface NameCandidate extends TrimmedName {
  source: "line" | "joinedLines" | "introduction" | "domain" | "brandMention";
  key: string;
  terms: TermMatch[];
  /** Where the name starts and ends; the same segment unless two lines were joined. */
  segment: Segment;
  lastSegment: Segment;
}

const HEADER_ROW_COUNT = 5;
const WEB_ADDRESS_PATTERN = /ww\.|@|:\/\/|\.\w+\//i;

export function proposeNames(segments: Segment[], country: string | null): NameCandidate[] {
  const lines = segments
    .filter(({ text }) => countLetters(text) > 0)
    .map((segment) => createCandidate("line", segment.text, segment));
  const lineBySegment = new Map(lines.map((line) => [line.segment, line]));

  const joinedLines = lines.flatMap((upper) => {
    const lower = upper.segment.below && lineBySegment.get(upper.segment.below);
    if (!lower || !isWrappedName(upper, lower, segments)) return [];
    const text = `${upper.text} ${lower.segment.text}`;
    return createCandidate("joinedLines", text, upper.segment, lower.segment);
  });
  const domains = segments.flatMap((segment) =>
    segment.domain ? createCandidate("domain", segment.domain.replaceAll("-", " "), segment) : [],
  );

  const introducedNames = segments.flatMap((segment) => proposeIntroducedName(segment, segments));
  const brands = proposeMentionedBrands(segments, country);

  return [...lines, ...joinedLines, ...introducedNames, ...domains, ...brands].filter(
    ({ text, key }) => key.length > 1 && countLetters(text) > 0 && !WEB_ADDRESS_PATTERN.test(text),
  );
}

/** True for a text such as "Bar & Grill", which describes a business without naming it. */
export function isGeneric({ text, terms }: NameCandidate): boolean {
  const otherText = maskSpans(text, filterTerms(terms, "business", "descriptor"));
  return otherText.split(/[^\p{L}\d]+/u).every((word) => word === "" || isParticle(word));
}

/** True where one of two consecutive lines is incomplete, or their concatenation is known. */
function isWrappedName(upper: NameCandidate, lower: NameCandidate, segments: Segment[]): boolean {
  const isDetailLine =
    lower.segment.isAddress || findDates(foldText(lower.segment.text)).length > 0;
  if (upper.key === "" || upper.legalForm || upper.remainder || isDetailLine) return false;
  if (lower.key === "") return lower.legalForm !== null;
  const lastWord = upper.text.split(" ").at(-1) ?? "";
  const joinedKey = upper.key + lower.key;

  const isConnected =
    isParticle(lastWord) || lastWord === "&" || lower.segment.text.startsWith("&");
  const hasGenericLine = (isGeneric(upper) && hasTerm(upper.terms, "business")) || isGeneric(lower);
  const isKnown =
    getBrand(joinedKey, null) !== null || segments.some(({ key }) => key.includes(joinedKey));
  return isConnected || hasGenericLine || isKnown;
}

/** Proposes the brands that several lines without a price mention, as loyalty notices do. */
function proposeMentionedBrands(segments: Segment[], country: string | null): NameCandidate[] {
  const mentions = segments
    .filter(({ row }) => row.prices.length === 0 && row.role === null)
    .map((segment) => ({ segment, brand: findBrand(segment.text, country) }));
  return [...groupBy(mentions, ({ brand }) => brand?.name)].flatMap(([name, [first, second]]) => {
    // A brand in the header is already proposed as part of its line.
    if (!name || !first || !second || first.segment.row.index < HEADER_ROW_COUNT) return [];
    return createCandidate("brandMention", name, first.segment);
  });
}

/** Proposes what follows "Welcome to" or "Seller:", in the same row or else below. */
function proposeIntroducedName(segment: Segment, segments: Segment[]): NameCandidate[] {
  const { text, terms } = segment;
  const introduction =
    filterTerms(terms, "introduction")[0] ??
    filterTerms(terms, "sellerLabel").find(
      ({ start, end }) =>
        /(?:^|\/ ?)$/.test(text.slice(0, start)) && /^ ?(?::|$)/.test(text.slice(end)),
    );
  if (!introduction) return [];
  const textAfter = text.slice(introduction.end);
  if (countLetters(textAfter) > 0) return [createCandidate("introduction", textAfter, segment)];
  const next = segments.find(({ label }) => label === segment) ?? segment.below;
  return next ? [createCandidate("introduction", next.text, next)] : [];
}

function createCandidate(
  source: NameCandidate["source"],
  line: string,
  segment: Segment,
  lastSegment = segment,
): NameCandidate {
  const { text, legalForm, remainder } = trimName(line);
  const terms = text === segment.text ? segment.terms : matchTerms(text);
  return {
    text,
    legalForm,
    remainder,
    source,
    key: createNameKey(text),
    terms,
    segment,
    lastSegment,
  };
}
