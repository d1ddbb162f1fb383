import type { ExtractedLineItem, ExtractionResult } from "../../../../contract/extraction";
import { MIN_TABLE_SCORE, SELECTION_WEIGHTS } from "../../data/items/weights";
import { isSameAmount, sumAmounts } from "../arithmetic";
import { scoreFeatures, sortByScore } from "../scoring";
import type { ItemTable } from "./proposeItemTables";
import { repairItems } from "./repairItems";

type DocumentAmounts = Pick<ExtractionResult, "subtotal" | "tax" | "tip" | "total">;

/** Rounding of each line, or of a cash total, leaves a difference of a few cents. */
const SUM_TOLERANCE = 0.02;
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
    return { items, score: score + scoreFeatures({ isSumConfirmed }, SELECTION_WEIGHTS) };
  });
  const repairedTables = tables.slice(0, MAX_REPAIRED_TABLE_COUNT).flatMap((table) =>
    expectedSums
      .flatMap((expectedSum) => repairItems(table, expectedSum))
      .map((items) => {
        const removedItemShare = Math.max(0, 1 - items.length / table.items.length);
        const features = { isSumConfirmed: true, isEdited: true, removedItemShare };
        return { items, score: table.score + scoreFeatures(features, SELECTION_WEIGHTS) };
      }),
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
