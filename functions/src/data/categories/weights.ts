import type { BuiltInCategory } from "../../../../contract/extraction";

/** The support that each clue gives a category. `category/suggestCategory.ts` counts the clues. */
export const CATEGORY_WEIGHTS = {
  isBrand: 5,
  containsBrand: 3.5,
  businessTermsInName: 5,
  businessTermsInHeader: 2,
  businessTermsInBody: 0.5,
  purchaseTermsInBody: 1.5,
  /** Multiplies the category's share of the line items' value. */
  itemShare: 5,
  isDefault: 0.75,
  tillPrior: 1,
};

/** A till prints a time and several items. It rarely bills a subscription or a utility. */
export const TILL_PRIORS: Partial<Record<BuiltInCategory, number>> = {
  Meals: 0.5,
  Software: -2,
  Utilities: -2,
};
