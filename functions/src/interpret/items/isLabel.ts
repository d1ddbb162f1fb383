import { findCount } from "./findQuantity";
import { DISTINCTIVE_ROLES, NUMBERED_ROLES } from "../../data/items/labelRoles";
import { CELL_SEPARATOR } from "../layout/row";
import type { TaggedRow } from "../tag/taggedDocument";
import { countLetters } from "../text/letterCoverage";

/** The share of a description's letters that keywords must exceed. */
const MIN_COVERAGE = 0.5;
const MIN_DISTINCTIVE_COVERAGE = 0.2;

/** True for "Total" or "Visa", and false for an item with a keyword, such as "Birthday card". */
export function isLabel(row: TaggedRow, description: string): boolean {
  if (row.role === null || description === "") return false;
  if (findCount(row) !== null && !NUMBERED_ROLES.includes(row.role)) return false;

  const keywords = row.keywords
    .map(({ start, end }) => row.text.slice(start, end).replaceAll(CELL_SEPARATOR, " "))
    .filter((keyword) => description.includes(keyword));
  const hasKeywordAtEdge = keywords.some((keyword) =>
    description.split(keyword).some((rest) => countLetters(rest) === 0),
  );
  const isDistinctive = hasKeywordAtEdge && DISTINCTIVE_ROLES.includes(row.role);
  const coverage = countLetters(keywords.join("")) / countLetters(description);
  return coverage > (isDistinctive ? MIN_DISTINCTIVE_COVERAGE : MIN_COVERAGE);
}
