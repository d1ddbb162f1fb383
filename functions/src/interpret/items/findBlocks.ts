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
    if (delimiter && delimiter.kind !== "headings" && delimiter.kind !== "summary") continue;
    const blockRows = rows.slice(startIndex, endIndex);
    if (blockRows.some(({ kind }) => kind === "item")) {
      blocks.push({
        rows: blockRows,
        followsHeadings: rows[startIndex - 1]?.kind === "headings",
        followsTotal,
        precedesSummary: delimiter?.kind === "summary",
      });
    }
    followsTotal ||=
      blocks.length > 0 &&
      delimiter?.kind === "summary" &&
      TOTAL_ROLES.includes(delimiter.row.role);
    startIndex = endIndex + 1;
  }
  return blocks;
}
