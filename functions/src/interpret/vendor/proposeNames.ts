import { isParticle } from "./formatName";
import { countLetters, filterTerms, getCoverage, matchTerms, type TermMatch } from "./matchTerms";
import { createNameKey } from "./nameKey";
import type { Segment } from "./segments";
import { type TrimmedName, trimName } from "./trimName";

export interface NameCandidate extends TrimmedName {
  source: "line" | "joinedLines" | "introduction" | "domain";
  key: string;
  terms: TermMatch[];
  /** Where the name starts and ends; the same segment unless two lines were joined. */
  segment: Segment;
  lastSegment: Segment;
}

const MIN_GENERIC_COVERAGE = 0.8;
const WEB_ADDRESS_PATTERN = /ww\.|@|:\/\/|\.\w+\//i;

export function proposeNames(segments: Segment[]): NameCandidate[] {
  const lines = segments
    .filter(({ text }) => !WEB_ADDRESS_PATTERN.test(trimName(text).text))
    .map((segment) => createCandidate("line", segment.text, segment));
  const lineBySegment = new Map(lines.map((line) => [line.segment, line]));

  const joinedLines = lines.flatMap((upper) => {
    const lower = upper.segment.below && lineBySegment.get(upper.segment.below);
    if (!lower || !isWrappedName(upper, lower)) return [];
    const text = `${upper.text} ${lower.segment.text}`;
    return createCandidate("joinedLines", text, upper.segment, lower.segment);
  });
  const domains = segments.flatMap((segment) =>
    segment.domain ? createCandidate("domain", segment.domain.replaceAll("-", " "), segment) : [],
  );

  return [...lines, ...joinedLines, ...segments.flatMap(proposeIntroducedName), ...domains].filter(
    ({ text, key }) => key.length > 1 && countLetters(text) > 0,
  );
}

/** True for a text such as "Bar & Grill", which describes a business without naming it. */
export function isGeneric({ text, terms }: NameCandidate): boolean {
  return getCoverage(text, filterTerms(terms, "business", "descriptor")) >= MIN_GENERIC_COVERAGE;
}

/** True where one of two consecutive lines is incomplete without the other. */
function isWrappedName(upper: NameCandidate, lower: NameCandidate): boolean {
  if (upper.legalForm || upper.remainder || lower.segment.isAddress) return false;
  const lastWord = upper.text.split(" ").at(-1) ?? "";
  const isUpperIncomplete = isGeneric(upper) || isParticle(lastWord) || lastWord === "&";
  const isLowerIncomplete =
    isGeneric(lower) ||
    (lower.legalForm !== null && lower.key.length <= 1) ||
    lower.segment.text.startsWith("&");
  return isUpperIncomplete || isLowerIncomplete;
}

/** Proposes what follows "Welcome to" or "Seller:", on the same line or else on the next. */
function proposeIntroducedName(segment: Segment): NameCandidate[] {
  const { text, terms, below } = segment;
  const introduction =
    filterTerms(terms, "introduction")[0] ??
    filterTerms(terms, "sellerLabel").find(
      ({ start, end }) =>
        /(?:^|\/ ?)$/.test(text.slice(0, start)) && /^ ?(?::|$)/.test(text.slice(end)),
    );
  if (!introduction) return [];
  const textAfter = text.slice(introduction.end);
  if (countLetters(textAfter) > 0) return [createCandidate("introduction", textAfter, segment)];
  return below ? [createCandidate("introduction", below.text, below)] : [];
}

function createCandidate(
  source: NameCandidate["source"],
  line: string,
  segment: Segment,
  lastSegment = segment,
): NameCandidate {
  const name = trimName(line);
  return {
    ...name,
    source,
    key: createNameKey(name.text),
    terms: matchTerms(name.text),
    segment,
    lastSegment,
  };
}
