/** Scores a table by its layout alone. `items/proposeItemTables.ts` defines the features. */
export const TABLE_WEIGHTS = {
  logItemCount: 1,
  followsHeadings: 2,
  isFirstBlock: 1,
  followsTotal: -3.5,
  precedesSummary: 0.5,
  productShare: 1,
  isInnerColumn: -2.5,
  hasAdjustments: -0.5,
  mergedBlockCount: -1.5,
};

/** Scores a table against the document's amounts. `items/selectLineItems.ts` applies them. */
export const SELECTION_WEIGHTS = {
  isSumConfirmed: 6,
  exceedsTotal: -1.5,
  isEdited: -1.5,
  removedItemShare: -5,
};

/** A table that scores lower is less useful than no items. */
export const MIN_TABLE_SCORE = 1;
