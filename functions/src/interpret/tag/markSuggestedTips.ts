import { hasKeyword } from "./resolveRole";
import type { TaggedRow } from "./taggedDocument";

const MIN_TIP_PERCENT = 10;
/** A heading, a row of column titles and up to four suggestions. */
const MAX_TABLE_HEIGHT = 6;

/** Marks the rows of a table of tips by percentage, whose labels also read "Tip" and "Total". */
export function markSuggestedTips(rows: TaggedRow[]): TaggedRow[] {
  return rows.map((row, index) => {
    if (listTipPercents(row).length === 0) return row;
    const nearbyPercents = rows.slice(Math.max(0, index - 1), index + 2).flatMap(listTipPercents);
    const mentionsTip = rows
      .slice(Math.max(0, index + 1 - MAX_TABLE_HEIGHT), index + 1)
      .some((other) => hasKeyword(other, "tip", "suggestion"));
    return mentionsTip && new Set(nearbyPercents).size > 1 ? { ...row, role: "suggestion" } : row;
  });
}

/** A row of a tax table has a tax label or three prices. */
function listTipPercents({ role, rates, prices }: TaggedRow): number[] {
  if (role === "tax" || prices.length > 2 * rates.length) return [];
  return rates.map(({ percent }) => percent).filter((percent) => percent >= MIN_TIP_PERCENT);
}
