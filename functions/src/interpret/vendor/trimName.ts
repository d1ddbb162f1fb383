import { findLegalForm } from "./legalForm";
import { filterTerms, matchTerms } from "./matchTerms";
import { createNameKey } from "./nameKey";
import { NAME_PREFIX_PATTERN, NAME_END_PATTERNS } from "../../data/vendors/headerPatterns";
import { LEADING_LEGAL_FORM_PATTERN } from "../../data/vendors/legalForms";

export interface TrimmedName {
  /** The name as printed, without its legal form. */
  text: string;
  legalForm: string | null;
  /** What follows the name on its line, such as an address or a registration number. */
  remainder: string;
}

const LEADING_DECORATION_PATTERN = /^[^\p{L}\d]+/u;
const TRAILING_DECORATION_PATTERN = /[^\p{L}\d)&]+$/u;

/** Shorter text before a house number belongs to the address: "No. 12", "Shop 4". */
const MIN_NAME_LENGTH = 6;

/** Separates the name at the start of `line` from decoration and from the details after it. */
export function trimName(line: string): TrimmedName {
  const text = line
    .replace(/["“”«»]/g, "")
    .replace(NAME_PREFIX_PATTERN, "")
    .replace(LEADING_DECORATION_PATTERN, "");
  const [, leadingForm] = LEADING_LEGAL_FORM_PATTERN.exec(text) ?? [];
  if (leadingForm) {
    return {
      ...trimName(text.slice(leadingForm.length)),
      legalForm: createNameKey(leadingForm).toUpperCase(),
    };
  }

  const detailsStart = findDetailsStart(text);
  const legalForm = findLegalForm(text) ?? findLegalForm(text.slice(0, detailsStart));
  const endsInLegalForm = legalForm && !/\w/.test(text.slice(detailsStart, legalForm.start));
  const nameEnd = endsInLegalForm ? legalForm.start : detailsStart;
  return {
    text: text.slice(0, nameEnd).replace(TRAILING_DECORATION_PATTERN, ""),
    legalForm: endsInLegalForm ? legalForm.spelling : null,
    remainder: text.slice(endsInLegalForm ? legalForm.end : detailsStart),
  };
}

function findDetailsStart(text: string): number {
  const separatorStart = Math.min(
    ...NAME_END_PATTERNS.map((pattern) => pattern.exec(text)?.index ?? text.length),
  );
  if (!/[\d:]/.test(text)) return separatorStart;

  const terms = matchTerms(text);
  const [contact] = filterTerms(terms, "contact").filter(({ end }) =>
    /[\d:]/.test(text.slice(end)),
  );
  const [imprint] = filterTerms(terms, "imprint");
  const [street] = filterTerms(terms, "street");
  const numberStart = text.search(/ \d/);
  const hasHouseNumber =
    street !== undefined && numberStart >= MIN_NAME_LENGTH && numberStart < street.start;
  return Math.min(
    separatorStart,
    contact?.start ?? Infinity,
    imprint?.start ?? Infinity,
    hasHouseNumber ? numberStart : Infinity,
  );
}
