import type { ExtractedLineItem } from "../../../../contract/extraction";
import { isSameAmount, sumAmounts } from "../arithmetic";
import type { ItemTable } from "./proposeItemTables";

const MAX_TRIMMED_ITEM_COUNT = 4;

/** Lists the small edits of `table` after which its items add up to `expectedSum`. */
export function repairItems(table: ItemTable, expectedSum: number): ExtractedLineItem[][] {
  const excess = sumAmounts([table.sum, -expectedSum]);
  if (excess === 0) return [];
  return [...removeExcessRows(table.items, excess)];
}

/** Removes consecutive rows that are no items, such as a breakdown or an unknown label. */
function removeExcessRows(items: ExtractedLineItem[], excess: number): ExtractedLineItem[][] {
  for (let endIndex = items.length; endIndex > 0; endIndex--) {
    const maxCount = Math.min(MAX_TRIMMED_ITEM_COUNT, endIndex, items.length - 1);
    for (let count = 1; count <= maxCount; count++) {
      const amounts = items.slice(endIndex - count, endIndex).map(({ amount }) => amount);
      if (isSameAmount(sumAmounts(amounts), excess))
        return [items.toSpliced(endIndex - count, count)];
    }
  }
  return [];
}
