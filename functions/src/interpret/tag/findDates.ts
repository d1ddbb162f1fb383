import { DATE_FORMATS } from "./dateFormats";
import { findSimilarMonth, MONTH_BY_NAME } from "./monthNames";
import type { TaggedDate } from "./taggedDocument";
import type { DateOrder } from "../../data/regions/region";
import { isOverlapping } from "../layout/row";
import { findMatches } from "../text/findMatches";
import { getMatchSpan } from "../text/spans";

const MIN_YEAR = 1990;
const MAX_YEAR = 2059;
/** Every date has three digits. Most rows have fewer, and skip the formats. */
const MIN_DATE_PATTERN = /\d\D*\d\D*\d/;

export function findDates(foldedText: string): TaggedDate[] {
  if (!MIN_DATE_PATTERN.test(foldedText)) return [];
  const dates: TaggedDate[] = [];
  for (const { pattern, orders, quality } of DATE_FORMATS) {
    for (const match of findMatches(foldedText, pattern)) {
      const span = getMatchSpan(match);
      const fields = quality === "repaired" ? match.slice(1).map(repairField) : match.slice(1);
      const readings = orders.flatMap((order) => {
        const date = parseFields(fields, order);
        return date === null ? [] : [{ date, order }];
      });
      if (readings.length > 0 && !dates.some((other) => isOverlapping(other, span))) {
        dates.push({ ...span, readings, quality, hasFixedOrder: orders.length === 1 });
      }
    }
  }
  return dates.sort((first, second) => first.start - second.start);
}

/** True for text that may be a date with a misread character, or that holds a time. */
export function resemblesDate(text: string): boolean {
  return /\w[/.-]\w{1,3}[/.-]\d\d|\d\/\d|\b20[0-5]\d\b|\d:\d\d/.test(text);
}

const FIELD_INDEXES: Record<DateOrder, [year: number, month: number, day: number]> = {
  dayFirst: [2, 1, 0],
  monthFirst: [2, 0, 1],
  yearFirst: [0, 1, 2],
};

function parseFields(fields: string[], order: DateOrder): string | null {
  const [yearText = "", monthText = "", dayText = ""] = FIELD_INDEXES[order].map(
    (index) => fields[index],
  );
  const year = yearText.length === 2 ? expandYear(Number(yearText)) : Number(yearText);
  const month = MONTH_BY_NAME.get(monthText) ?? Number(monthText);
  const day = Number(dayText);
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid =
    year >= MIN_YEAR &&
    year <= MAX_YEAR &&
    date.getUTCMonth() === month - 1 &&
    date.getUTCDate() === day;
  return isValid ? date.toISOString().slice(0, 10) : null;
}

function expandYear(twoDigitYear: number): number {
  return twoDigitYear + (1900 + twoDigitYear >= MIN_YEAR ? 1900 : 2000);
}

/** Turns an impossible 6 or 8 into a zero, and a misspelled month into the only similar one. */
function repairField(field: string): string {
  if (/\d/.test(field)) return field.replace(/^[68]|(?<=^2)8(?=\d\d)/, "0");
  return String(findSimilarMonth(field) ?? field);
}
