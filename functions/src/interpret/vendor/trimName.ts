import { findLegalForm } from "./legalForm";
import { filterTerms, matchTerms } from "./matchTerms";

export interface TrimmedName {
  /** The name as printed, without its legal form. */
  text: string;
  legalForm: string | null;
  /** What follows the name on its line, such as an address or a registration number. */
  remainder: string;
}

const NAME_END_PATTERN = new RegExp(
  [
    /[•·|]|!\s/,
    // A dash or a comma before an address
    /(?: [-–—]|[-–—] |,)(?=.*\d)|-(?=[^-]{6,} \d+\w? ?-)/,
    // A store or registration number
    /\([^)]*\d| ?(?:store )?#| n[o°r][.:] ?\d| \d{4,}/,
  ]
    .map(({ source }) => source)
    .join("|"),
  "i",
);
const LEADING_DECORATION_PATTERN = /^[^\p{L}\d]+/u;
const TRAILING_DECORATION_PATTERN = /[^\p{L}\d)&]+$/u;

/** Separates the name at the start of `line` from decoration and from the details after it. */
export function trimName(line: string): TrimmedName {
  const text = line.replace(LEADING_DECORATION_PATTERN, "");
  const contactStarts = filterTerms(matchTerms(text), "contact")
    .filter(({ end }) => /[\d:]/.test(text.slice(end)))
    .map(({ start }) => start);
  const detailsStart = Math.min(
    NAME_END_PATTERN.exec(text)?.index ?? text.length,
    ...contactStarts,
  );

  const legalForm = findLegalForm(text);
  const endsInLegalForm = legalForm && !/\w/.test(text.slice(detailsStart, legalForm.start));
  const nameEnd = endsInLegalForm ? legalForm.start : detailsStart;
  return {
    text: text.slice(0, nameEnd).replace(TRAILING_DECORATION_PATTERN, ""),
    legalForm: endsInLegalForm ? legalForm.spelling : null,
    remainder: text.slice(endsInLegalForm ? legalForm.end : detailsStart),
  };
}
