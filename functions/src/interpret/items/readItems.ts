import type { ExtractedLineItem } from "../../../../contract/extraction";
import { isSameAmount, sumAmounts } from "../arithmetic";
import { assignDescriptions } from "./assignDescriptions";
import type { ClassifiedRow } from "./classifyRow";
import type { PriceColumn } from "./findPriceColumns";
import { deriveFactors, findCount, findPrintedFactors } from "./findQuantity";
import { joinWrappedLines } from "./joinWrappedLines";

export interface TableEntry {
  item: ExtractedLineItem;
  isAdjustment: boolean;
  /** True where the printed quantity times the printed unit price is the amount. */
  isProduct: boolean;
}

/** Reads one item for each non-zero price of `column` that has a description. */
export function readItems(blockRows: ClassifiedRow[], column: PriceColumn): TableEntry[] {
  const sumRow = findTrailingSum(blockRows, column);
  // Without a label the sum would claim another row's description.
  const rows =
    sumRow?.description === "" ? blockRows.slice(0, blockRows.indexOf(sumRow)) : blockRows;
  const descriptionRows = assignDescriptions(rows, column);
  const pairedRows = new Set([...column.keys(), ...descriptionRows.values()]);
  const unpairedRowsByIndex = new Map(
    rows.filter((row) => !pairedRows.has(row)).map((row) => [row.row.index, row]),
  );

  return rows.flatMap((priceRow) => {
    const price = column.get(priceRow);
    const descriptionRow = descriptionRows.get(priceRow);
    if (!price || !descriptionRow) return [];
    const isAdjustment = priceRow.kind === "adjustment" || priceRow === sumRow;
    const amount = isAdjustment && priceRow.row.role === "discount" ? -Math.abs(price) : price;

    const rowIndexes = [priceRow.row.index, descriptionRow.row.index];
    const above = [1, 2].map((offset) => unpairedRowsByIndex.get(Math.min(...rowIndexes) - offset));
    const below = [1, 2].map((offset) => unpairedRowsByIndex.get(Math.max(...rowIndexes) + offset));
    const itemRows = [...new Set([priceRow.row, descriptionRow.row])];
    const nearbyRows = [...below, ...above].flatMap((nearby) => nearby?.row ?? []);
    const printedFactors = findPrintedFactors(amount, itemRows, nearbyRows);
    const item = {
      description: joinWrappedLines(descriptionRow, above[0], below[0]),
      ...(printedFactors ?? deriveFactors(amount, findCount(descriptionRow.row) ?? 1)),
      amount,
    };
    return { item, isAdjustment, isProduct: printedFactors !== null };
  });
}

/** Finds a last row that holds the sum of the others under a missing or unknown label. */
function findTrailingSum(rows: ClassifiedRow[], column: PriceColumn): ClassifiedRow | undefined {
  const itemRows = rows.filter((row) => row.kind === "item" && column.get(row));
  const prices = itemRows.map((row) => column.get(row) ?? 0);
  const lastPrice = prices.pop() ?? 0;
  return isSameAmount(sumAmounts(prices), lastPrice) ? itemRows.at(-1) : undefined;
}
