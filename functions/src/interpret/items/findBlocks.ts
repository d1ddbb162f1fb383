import type { ClassifiedRow } from "./classifyRow";
import { TOTAL_ROLES } from "../../data/items/labelRoles";

/** Consecutive rows with at least one item, between column headings and summary rows. */
export interface Block {
  rows: ClassifiedRow[];
  followsHeadings: boolean;
  /** True where a total lies between the document's first items and this block. */
  followsTotal: boolean;
  precedesSummary: boolean;
}

export function findBlocks(rows: ClassifiedRow[]): Block[] {
  const blocks: Block[] = [];
  let startIndex = 0;
  let followsTotal = false;
  for (let endIndex = 0; endIndex <= rows.length; endIndex++) {
    const delimiter = rows[endIndex];
    if (delimiter && !isDelimiter(delimiter, rows[endIndex - 1])) continue;
    const blockRows = rows.slice(startIndex, endIndex);
    const precedesSummary = delimiter?.kind === "summary";
    if (blockRows.some(({ kind }) => kind === "item")) {
      const followsHeadings = rows[startIndex - 1]?.kind === "headings";
      blocks.push({ rows: blockRows, followsHeadings, followsTotal, precedesSummary });
    }
    if (blocks.length > 0 && precedesSummary && TOTAL_ROLES.includes(delimiter.row.role)) {
      followsTotal = true;
    }
    startIndex = endIndex + 1;
  }
  return blocks;
}

function isDelimiter({ kind, description }: ClassifiedRow, previous?: ClassifiedRow): boolean {
  const followsBareLabel = previous?.kind === "summary" && previous.prices.length === 0;
  return kind === "headings" || kind === "summary" || (followsBareLabel && description === "");
}
