import {
  LEADING_CODE_PATTERN,
  LEADING_COUNT_PATTERN,
  MEASURE_PATTERN,
  MULTIPLICATION_PATTERN,
  PER_UNIT_PATTERN,
} from "./itemPatterns";
import { CELL_SEPARATOR } from "../layout/row";
import type { TaggedRow } from "../tag/taggedDocument";
import { countLetters } from "../text/letterCoverage";
import { maskSpans } from "../text/spans";

/** Bullets, and a tax class in parentheses. */
const PREFIX_PATTERN = /^[^\p{L}\d([]*(?:\(?[A-Z]\) ?)?/u;
/** Leader dots, masked spans and runs of spaces. */
const FILLER_PATTERN = /[\s._]{3,}|__|\s+/g;
const TRAILING_SYMBOLS_PATTERN = /[ _$€£*:=@(,-]+$/;
/** A barcode or a unit price. "0,33" is a size. */
const TRAILING_FIGURE_PATTERN = / (?:\d{8,}(?: ?[A-Z]{1,2})?|(?:[@aà] ?)?[$€£]?[1-9]\d*[.,]\d\d)$/;
/** A number with a short prefix or suffix, which never describes an item. */
const CODE_PATTERN = /^[A-Z]{0,4}[-_#]?\d{3,}\S{0,3}$/;
/** "KB-20X", which describes the item only where nothing else does. */
const ARTICLE_NUMBER_PATTERN = /^(?=.*\d)[A-Z][A-Z\d/_-]+$/;
/** A cell after the description that starts a column of figures or tax classes. */
const FIGURE_CELL_PATTERN = /^[\W_]*\d|^[A-Z]{1,2}$/;

const MIN_LETTER_COUNT = 2;
/** In a row of quantities and prices, two letters are a tax class or a unit. */
const MIN_LETTER_COUNT_AMONG_FIGURES = 3;

/** Returns the words of `row` before offset `end`, without quantity, codes and other columns. */
export function parseDescription(row: TaggedRow, end: number): string {
  const currencyCodes = row.currencySigns.filter(({ start, end }) => end - start > 1);
  const cells = maskSpans(row.text, [...row.dates, ...row.times, ...currencyCodes])
    .replace(MULTIPLICATION_PATTERN, (match) => CELL_SEPARATOR.repeat(match.length))
    .slice(0, end)
    .split(CELL_SEPARATOR);
  const minLetterCount = row.amounts.length > 2 ? MIN_LETTER_COUNT_AMONG_FIGURES : MIN_LETTER_COUNT;
  const wordCells = cells.filter((cell) => countDescriptiveLetters(cell) >= minLetterCount);
  const firstCell = wordCells.find((cell) => !ARTICLE_NUMBER_PATTERN.test(cell)) ?? wordCells[0];
  if (firstCell === undefined) return "";
  const startIndex = cells.indexOf(firstCell);
  const endIndex = cells.findIndex(
    (cell, index) => index > startIndex && FIGURE_CELL_PATTERN.test(cell),
  );

  return cells
    .slice(startIndex, endIndex < 0 ? undefined : endIndex)
    .join(" ")
    .replace(PREFIX_PATTERN, "")
    .replace(LEADING_CODE_PATTERN, "")
    .replace(LEADING_COUNT_PATTERN, "")
    .replace(FILLER_PATTERN, " ")
    .replace(TRAILING_SYMBOLS_PATTERN, "")
    .replace(TRAILING_FIGURE_PATTERN, "")
    .trim();
}

function countDescriptiveLetters(cell: string): number {
  const text = cell.replace(MEASURE_PATTERN, "").replace(PER_UNIT_PATTERN, "");
  return CODE_PATTERN.test(text) ? 0 : countLetters(text);
}
