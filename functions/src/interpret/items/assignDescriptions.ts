import type { ClassifiedRow } from "./classifyRow";
import type { PriceColumn } from "./findPriceColumns";

/** For each priced row, the row that holds its description. */
export type DescriptionRows = Map<ClassifiedRow, ClassifiedRow>;

/** Barcodes and quantities may lie between a description and its price. */
const MAX_ROW_DISTANCE = 3;

/**
 * Pairs prices with descriptions. A table prints the descriptions that do not share a row with
 * their price either all above or all below it, so the direction that pairs more prices wins.
 */
export function assignDescriptions(rows: ClassifiedRow[], column: PriceColumn): DescriptionRows {
  const relevantRows = rows.filter(
    (row) => column.has(row) || (row.description !== "" && row.kind !== "figures"),
  );
  const above = pairWithPrecedingRows(relevantRows, column);
  const below = pairWithPrecedingRows(relevantRows.toReversed(), column);
  return scorePairs(below) > scorePairs(above) ? below : above;
}

/**
 * Gives each price without a description the nearest unpaired text before it. Where complete rows
 * lie between the two, skew has moved their prices by one row, so their descriptions move too.
 */
function pairWithPrecedingRows(rows: ClassifiedRow[], column: PriceColumn): DescriptionRows {
  const pairs: DescriptionRows = new Map();
  let run: ClassifiedRow[] = [];
  for (const row of rows) {
    const previous = run.at(-1);
    if (previous && Math.abs(row.row.index - previous.row.index) > MAX_ROW_DISTANCE) run = [];
    if (!column.has(row)) {
      run = [row];
    } else if (row.description !== "") {
      pairs.set(row, row);
      if (run.length > 0) run.push(row);
    } else {
      for (const [index, descriptionRow] of run.entries())
        pairs.set(run[index + 1] ?? row, descriptionRow);
      run = [];
    }
  }
  return pairs;
}

/** Counts the pairs; among equal counts, prefers those that stay on their own row. */
function scorePairs(pairs: DescriptionRows): number {
  const sameRowCount = [...pairs].filter(
    ([priceRow, descriptionRow]) => priceRow === descriptionRow,
  ).length;
  return pairs.size + sameRowCount / (pairs.size + 1);
}
