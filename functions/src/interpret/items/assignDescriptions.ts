import type { ClassifiedRow } from "./classifyRow";
import type { PriceColumn } from "./findPriceColumns";
import { LEADING_CODE_PATTERN } from "./itemPatterns";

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
    (row) =>
      column.has(row) || row.kind === "text" || (row.kind === "item" && row.description !== ""),
  );
  const above = pairWithPrecedingRows(relevantRows, column);
  const below = pairWithPrecedingRows(relevantRows.toReversed(), column);
  if (above.size !== below.size) return above.size > below.size ? above : below;

  // An article number opens its item, unless the table's first row is already a description.
  const startsWithCodes = [...column.keys()].every(({ row }) =>
    LEADING_CODE_PATTERN.test(row.text),
  );
  const startsWithDescription = [...above.values()].some(
    (row) => row === rows[0] && row.row.index > 0,
  );
  return startsWithCodes && !startsWithDescription ? below : above;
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
    const price = column.get(row);
    if (price === undefined) {
      run = [row];
    } else if (row.description !== "") {
      pairs.set(row, row);
      // Only a text layer has full confidence, and it has no skew.
      const canBeSkewed = row.prices.some(({ cell }) => cell.confidence < 1);
      run = run[0]?.kind === "text" && canBeSkewed ? [...run, row] : [];
    } else if (price > 0 || run.length === 1) {
      for (const [index, descriptionRow] of run.entries()) {
        pairs.set(run[index + 1] ?? row, descriptionRow);
      }
      run = [];
    }
  }
  return pairs;
}
