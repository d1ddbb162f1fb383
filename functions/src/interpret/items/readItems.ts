import type { ExtractedLineItem } from "../../../../contract/extraction";
import { isSameAmount, sumAmounts } from "../arithmetic";
import { assignDescriptions } from "./assignDescriptions";
import type { ClassifiedRow } from "./classifyRow";
import type { PriceColumn } from "./findPriceColumns";
import { deriveFactors, findCount, findPrintedFactors } from "./findQuantity";

export interface TableEntry {
  item: ExtractedLineItem;
  rowIndex: number;
  isAdjustment: boolean;
  /** True where the printed quantity times the printed unit price is the amount. */
  isProduct: boolean;
}

/** Reads one item for each price of `column`. */
export function readItems(blockRows: ClassifiedRow[], column: PriceColumn): TableEntry[] {
  const rows = truncateAtRunningSum(blockRows, column);
  const descriptionRows = assignDescriptions(rows, column);

  return rows.flatMap((priceRow, index) => {
    const price = column.get(priceRow);
    const descriptionRow = descriptionRows.get(priceRow);
    if (!price || !descriptionRow) return [];
    const isAdjustment = priceRow.kind === "adjustment";
    const amount = isAdjustment && priceRow.row.role === "discount" ? -Math.abs(price) : price;
    const neighbors = [rows[index + 1], rows[index - 1]]
      .filter((row) => row !== undefined)
      .filter((row) => !column.has(row));
    const printedFactors = [priceRow, descriptionRow, ...neighbors]
      .map(({ row }) => findPrintedFactors(row, amount))
      .find((factors) => factors !== null);
    const factors = printedFactors ?? deriveFactors(amount, findCount(descriptionRow.row) ?? 1);
    return {
      item: { description: descriptionRow.description, ...factors, amount },
      rowIndex: priceRow.row.index,
      isAdjustment,
      isProduct: printedFactors !== undefined,
    };
  });
}

/** Ends the table at a subtotal whose label is missing or unknown, such as "Food". */
function truncateAtRunningSum(rows: ClassifiedRow[], column: PriceColumn): ClassifiedRow[] {
  let sum = 0;
  let itemCount = 0;
  for (const [index, row] of rows.entries()) {
    const price = column.get(row);
    if (!price || row.kind !== "item") continue;
    // Two items in a row may cost the same, but then the second has a description.
    if (
      isSameAmount(price, sum) &&
      (itemCount > 1 || (row.row.amounts.length === 1 && row.description === "")) &&
      !rows.slice(index + 1).some((other) => column.has(other))
    )
      return rows.slice(0, index);
    sum = sumAmounts([sum, price]);
    itemCount += 1;
  }
  return rows;
}
