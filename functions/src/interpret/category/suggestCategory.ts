import {
  BUILT_IN_CATEGORIES,
  type BuiltInCategory,
  type ExtractedLineItem,
} from "../../../../contract/extraction";
import { CATEGORY_WEIGHTS, TILL_PRIORS } from "../../data/categories/weights";
import type { LanguageCode } from "../../data/languages/language";
import { sumAmounts } from "../arithmetic";
import { scoreFeatures, sortByScore } from "../scoring";
import { type CategoryTerm, matchCategoryTerms } from "./matchCategoryTerms";
import type { TaggedDocument, TaggedRow } from "../tag/taggedDocument";
import type { Vendor } from "../vendor/findVendor";

const DEFAULT_CATEGORY = "Other";
/** A shorter brand inside a longer name is increasingly likely to be a coincidence. */
const DISTINCTIVE_BRAND_LENGTH = 7;
const HEADER_ROW_COUNT = 6;
/** Later rows are mostly terms and conditions. */
const MAX_ROW_COUNT = 80;

export function suggestCategory(
  { rows, language }: TaggedDocument,
  { name, brand }: Vendor,
  lineItems: ExtractedLineItem[],
): BuiltInCategory {
  const matchRow = ({ text }: TaggedRow) => matchCategoryTerms(text, language);
  const nameTerms = matchCategoryTerms(name ?? "", language);
  const headerTerms = rows.slice(0, HEADER_ROW_COUNT).flatMap(matchRow);
  const bodyTerms = rows.slice(0, MAX_ROW_COUNT).flatMap(matchRow);
  const itemShares = getItemShares(lineItems, language);
  const isTillReceipt = lineItems.length > 1 && rows.some(({ times }) => times.length > 0);

  const candidates = BUILT_IN_CATEGORIES.map((category) => {
    const isBrandCategory = brand !== null && brand.categories.includes(category);
    const features = {
      isBrand: isBrandCategory && brand.isWholeName,
      containsBrand:
        isBrandCategory &&
        !brand.isWholeName &&
        Math.min(1, brand.name.length / DISTINCTIVE_BRAND_LENGTH),
      businessTermsInName: measureTerms(nameTerms, category, "businesses"),
      businessTermsInHeader: measureTerms(headerTerms, category, "businesses"),
      businessTermsInBody: measureTerms(bodyTerms, category, "businesses"),
      purchaseTermsInBody: measureTerms(bodyTerms, category, "purchases"),
      itemShare: itemShares.get(category),
      isDefault: category === DEFAULT_CATEGORY,
      tillPrior: isTillReceipt && TILL_PRIORS[category],
    };
    return { category, score: scoreFeatures(features, CATEGORY_WEIGHTS) };
  });
  return sortByScore(candidates)[0]?.category ?? DEFAULT_CATEGORY;
}

/** Grows logarithmically with the count of distinct terms: 0 for none, 1 for one, 2 for three. */
function measureTerms(
  terms: CategoryTerm[],
  category: BuiltInCategory,
  kind: CategoryTerm["kind"],
): number {
  const distinctTerms = new Set(
    terms.filter((term) => term.category === category && term.kind === kind),
  );
  return Math.log2(1 + distinctTerms.size);
}

/** Returns the fraction of the items' value that each category's purchase terms describe. */
function getItemShares(
  lineItems: ExtractedLineItem[],
  language: LanguageCode,
): Map<BuiltInCategory, number> {
  const items = lineItems.slice(0, MAX_ROW_COUNT).filter(({ amount }) => amount !== 0);
  const totalValue = sumAmounts(items.map(({ amount }) => Math.abs(amount)));
  const shares = new Map<BuiltInCategory, number>();
  for (const { description, amount } of items) {
    const terms = matchCategoryTerms(description, language).filter(
      ({ kind }) => kind === "purchases",
    );
    for (const { category } of terms) {
      shares.set(
        category,
        (shares.get(category) ?? 0) + Math.abs(amount) / totalValue / terms.length,
      );
    }
  }
  return shares;
}
