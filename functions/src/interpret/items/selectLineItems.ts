import type { ExtractedLineItem, ExtractionResult } from "../../../../contract/extraction";
import { MIN_TABLE_SCORE, SELECTION_WEIGHTS } from "../../data/items/weights";
import { isSameAmount, sumAmounts } from "../arithmetic";
import { scoreFeatures, sortByScore } from "../scoring";
import type { ItemTable } from "./proposeItemTables";

type DocumentAmounts = Pick<ExtractionResult, "subtotal" | "tax" | "tip" | "total">;

/** Rounding of each line, or of a cash total, leaves a difference of a few cents. */
const SUM_TOLERANCE = 0.02;
/** Discounts explain a smaller excess. */
const MAX_SUM_TO_TOTAL_RATIO = 2;
const MAX_REMOVED_ITEM_COUNT = 4;
const MAX_REPAIRED_TABLE_COUNT = 3;

/** Selects the table that best combines a plausible layout with a sum that `amounts` confirm. */
export function selectLineItems(
  tables: ItemTable[],
  amounts: DocumentAmounts,
): ExtractedLineItem[] {
  const expectedSums = listExpectedSums(amounts);
  const printedTables = tables.map(({ items, sum, score }) => {
    const isSumConfirmed = expectedSums.some((expectedSum) =>
      isSameAmount(Math.abs(sum), Math.abs(expectedSum), SUM_TOLERANCE),
    );
    const exceedsTotal =
      amounts.total !== null && Math.abs(sum) > MAX_SUM_TO_TOTAL_RATIO * Math.abs(amounts.total);
    return {
      items,
      score: score + scoreFeatures({ isSumConfirmed, exceedsTotal }, SELECTION_WEIGHTS),
    };
  });
  const repairedTables = tables
    .slice(0, MAX_REPAIRED_TABLE_COUNT)
    .flatMap((table) =>
      expectedSums.flatMap((expectedSum) => removeExcessItems(table, expectedSum) ?? []),
    );
  const [best] = sortByScore([...printedTables, ...repairedTables]);
  return best && best.score >= MIN_TABLE_SCORE ? best.items : [];
}

/** Items add up to the net amount or, where prices include tax, to the total before the tip. */
function listExpectedSums({ subtotal, tax, tip, total }: DocumentAmounts): number[] {
  const gross = total === null ? null : sumAmounts([total, -(tip ?? 0)]);
  const net = gross === null ? null : sumAmounts([gross, -(tax ?? 0)]);
  return [...new Set([gross, subtotal, net])].filter((sum) => sum !== null);
}

/** Removes the consecutive rows, such as a price's breakdown, by which `expectedSum` is exceeded. */
function removeExcessItems(
  { items, sum, score }: ItemTable,
  expectedSum: number,
): ItemTable | null {
  const excess = sumAmounts([sum, -expectedSum]);
  for (let endIndex = items.length; endIndex > 0; endIndex--) {
    const maxCount = Math.min(MAX_REMOVED_ITEM_COUNT, endIndex, items.length - 1);
    for (let count = 1; count <= maxCount; count++) {
      const removedAmounts = items.slice(endIndex - count, endIndex).map(({ amount }) => amount);
      if (!isSameAmount(sumAmounts(removedAmounts), excess)) continue;
      const features = {
        isSumConfirmed: true,
        isEdited: true,
        removedItemShare: count / items.length,
      };
      return {
        items: items.toSpliced(endIndex - count, count),
        sum: expectedSum,
        score: score + scoreFeatures(features, SELECTION_WEIGHTS),
      };
    }
  }
  return null;
}
