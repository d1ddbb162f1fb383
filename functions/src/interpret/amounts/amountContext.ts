import { type AmountIndex, createAmountIndex } from "./amountIndex";
import { labelAmounts } from "./labelAmounts";
import { TOTAL_ROLES } from "../../data/amountRoles";
import type { StructuredFacts } from "../structured/structuredFacts";
import { hasKeyword } from "../tag/resolveRole";
import type { TaggedDocument, TaggedRow } from "../tag/taggedDocument";
import { MAX_TAX_PERCENT } from "./tax/taxArithmetic";

/** What other stages have found out about the amounts. */
export interface AmountClues {
  facts: StructuredFacts[];
  /** The sums of the proposed item tables, best first. */
  itemSums: number[];
  currency: string | null;
}

export interface AmountContext extends AmountClues {
  index: AmountIndex;
  /** The step between two prices: 0.01, or 1 where prices have no fraction. */
  minorUnit: number;
  printedRates: number[];
  regionalRates: number[];
  taxRowIndexes: Set<number>;
  localTaxes: Set<number>;
  /** The rows that are labeled as a total but have no readable price. */
  unreadTotalRows: TaggedRow[];
}

const MAX_RATE_COUNT = 8;

export function createAmountContext(document: TaggedDocument, clues: AmountClues): AmountContext {
  const percents = document.rows.flatMap(({ rates }) => rates.map(({ percent }) => percent));
  return {
    ...clues,
    index: createAmountIndex(labelAmounts(document.rows)),
    minorUnit: 10 ** -document.priceFormat.fractionDigitCount,
    printedRates: [...new Set(percents)]
      .filter((percent) => percent > 0 && percent <= MAX_TAX_PERCENT)
      .slice(0, MAX_RATE_COUNT),
    regionalRates: document.regions[0]?.region.taxRates ?? [],
    unreadTotalRows: document.rows.filter(
      ({ role, prices }) =>
        TOTAL_ROLES.includes(role) && !prices.some(({ isMonetary }) => isMonetary),
    ),
    localTaxes: new Set(
      document.rows
        .filter((row) => hasKeyword(row, "localTax"))
        .flatMap(({ prices }) => prices.map(({ value }) => value)),
    ),
    taxRowIndexes: new Set(
      document.rows.filter(({ role }) => role === "tax").map(({ index }) => index),
    ),
  };
}
