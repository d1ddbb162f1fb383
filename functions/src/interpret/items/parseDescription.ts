import { CELL_SEPARATOR } from "../layout/row";
import type { TaggedRow } from "../tag/taggedDocument";
import { maskSpans } from "../text/spans";
import {
  LEADING_COUNT_PATTERN,
  MEASURE_PATTERN,
  MULTIPLICATION_PATTERN,
  PER_UNIT_PATTERN,
} from "./itemPatterns";

/** Bullets, a tax class in parentheses, and an article number with its position. */
const PREFIX_PATTERN = /^[^\p{L}\d([]*(?:\(?[A-Z]\) ?)?(?:(?:\d{1,3} )?\d{5,} ?)?/u;
/** An article number, a unit price, a currency symbol and leader dots. "0,33" is a size. */
const SUFFIX_PATTERN =
  /(?: \d{8,}(?: ?[A-Z]{1,2})?| (?:[@aà] ?)?[$€£]?[1-9]\d*[.,]\d\d)?(?:[ _$€£*:=@(-]|\.{2,})*$/;
const CODE_PATTERN = /^[A-Z]{0,4}[-_#]?\d{3,}\S{0,3}$/;
/** A cell after the description that starts a column of figures or tax classes. */
const FIGURE_CELL_PATTERN = /^[\W_]*\d|^[A-Z]{1,2}$/;

/** Returns the words of `row` before offset `end`, without quantity, codes and other columns. */
export function parseDescription(row: TaggedRow, end: number): string {
  const currencyCodes = row.currencySigns.filter(({ isCode }) => isCode);
  const cells = maskSpans(row.text, [...row.dates, ...currencyCodes])
    .replace(MULTIPLICATION_PATTERN, (match) => CELL_SEPARATOR.repeat(match.length))
    .slice(0, end)
    .split(CELL_SEPARATOR);
  const startIndex = cells.findIndex(hasDescriptiveWord);
  if (startIndex < 0) return "";
  const endIndex = cells.findIndex(
    (cell, index) => index > startIndex && FIGURE_CELL_PATTERN.test(cell),
  );

  return cells
    .slice(startIndex, endIndex < 0 ? undefined : endIndex)
    .join(" ")
    .replace(PREFIX_PATTERN, "")
    .replace(LEADING_COUNT_PATTERN, "")
    .replace(SUFFIX_PATTERN, "")
    .replace(/(?:_{2,}|\s)+/g, " ")
    .trim();
}

function hasDescriptiveWord(cell: string): boolean {
  const text = cell.replace(MEASURE_PATTERN, "").replace(PER_UNIT_PATTERN, "");
  return /\p{L}\d?\p{L}/u.test(text) && !CODE_PATTERN.test(text);
}
