import type { VendorFeature } from "../../data/vendors/weights";
import type { Features } from "../scoring";
import { findBrand, findSimilarBrand } from "./brandIndex";
import { GENERIC_KEYS } from "./genericWords";
import { hasTerm } from "./matchTerms";
import { containsName, createNameKey, isSameName } from "./nameKey";
import { isGeneric, type NameCandidate } from "./proposeNames";
import type { Segment } from "./segments";

/** In text heights. */
const MIN_LOGO_HEIGHT = 1.5;
const LOGO_ROW_COUNT = 3;

/** Returns the signs that a candidate names a business, from general knowledge or `segments`. */
export function getIdentityFeatures(
  candidate: NameCandidate,
  segments: Segment[],
  country: string | null,
): Features<VendorFeature> {
  const { text, key, terms, segment, legalForm, source } = candidate;
  const brand = findBrand(text, country);
  const isLogo = segment.height >= MIN_LOGO_HEIGHT && segment.row.index < LOGO_ROW_COUNT;
  const otherSegments = isGeneric(candidate) ? [] : segments.filter((other) => other !== segment);
  const repetitions = otherSegments.filter(
    (other) => !other.domain && containsName(other.key, key),
  );
  return {
    isBrand: brand?.isWholeName,
    containsBrand: brand !== null,
    resemblesBrand: brand === null && isLogo && findSimilarBrand(key, country) !== null,
    matchesDomain:
      source !== "domain" &&
      otherSegments.some(({ domain }) => domain && isSameName(key, createNameKey(domain))),
    isRepeated: repetitions.length > 0,
    isFragment:
      legalForm === null && repetitions.some((other) => hasFullerName(other, key, country)),
    hasLegalForm: legalForm !== null,
    hasBusinessTerm: hasTerm(terms, "business", "descriptor"),
    isVenue: hasTerm(terms, "venue") && !brand && !legalForm && !hasTerm(terms, "business"),
  };
}

/** True where `segment` extends the name `key` by a kind of business, or to a longer brand. */
function hasFullerName(segment: Segment, key: string, country: string | null): boolean {
  const brandKey = createNameKey(findBrand(segment.text, country)?.name ?? "");
  return (
    GENERIC_KEYS.has(segment.key.replace(key, "")) || (brandKey !== key && brandKey.includes(key))
  );
}
