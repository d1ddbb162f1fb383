import { LANGUAGES } from "../../data/languages/languages";
import { splitPhraseList } from "../../data/phraseList";
import type { DateOrder } from "../../data/regions/region";
import { isOverlapping } from "../layout/row";
import { foldText } from "../text/foldText";
import { getMatchSpan } from "../text/spans";
import type { TaggedDate } from "./taggedDocument";

const MIN_YEAR = 1990;
const MAX_YEAR = 2059;

const MONTH_BY_NAME = new Map(
  LANGUAGES.flatMap(({ months }) =>
    months.flatMap((names, index) =>
      splitPhraseList(foldText(names)).map((name) => [name, index + 1] as const),
    ),
  ),
);

const MONTH_NAME = `(${[...MONTH_BY_NAME.keys()].sort((first, second) => second.length - first.length).join("|")})`;
const ORDINAL = "(?:st|nd|rd|th|er|o|°)?";
const GAP = "[\\s.,/'-]{0,3}(?:(?:del?|of)\\s?)?";
// OCR drops the space between a date and a time, on either side.
const START = "(?:(?<!\\d)|(?<=\\d:\\d\\d))";
const END = "(?=$|[^\\d:]|:\\D|\\d\\d?[:h]\\d\\d|\\d{3,4} ?[ap]m)";
const FULL_YEAR = "(?:199|20[0-5])\\d";
const YEAR = `(${FULL_YEAR}(?!:\\d\\d(?!:\\d\\d:))|\\d\\d${END}(?![.,]\\d\\d(?![\\d:])))`;

interface DateFormat {
  /** Captures three fields. */
  pattern: RegExp;
  orders: DateOrder[];
  /** True where codes and other numbers often match too. */
  isLoose?: boolean;
}

/** Where matches overlap, the earlier format wins. */
const DATE_FORMATS: DateFormat[] = [
  {
    pattern: compile(`${START}(${FULL_YEAR}) ?[./-] ?(\\d\\d?) ?[./-] ?(\\d\\d?)${END}`),
    orders: ["yearFirst"],
  },
  {
    pattern: compile(`${START}(${FULL_YEAR})[ ./-]?${MONTH_NAME}[ ./-]?(\\d\\d?)${END}`),
    orders: ["yearFirst"],
  },
  {
    pattern: compile(
      `${START}(?<!:)(\\d\\d?)${ORDINAL}${GAP}${MONTH_NAME}${GAP}${YEAR}(?! ?[,'] ?\\d\\d(?!:))`,
    ),
    orders: ["dayFirst"],
  },
  {
    pattern: compile(
      `${MONTH_NAME}${GAP}(\\d\\d?)${ORDINAL}(?:[\\s.,/'"-]{1,3}|(?=${FULL_YEAR}))${YEAR}`,
    ),
    orders: ["monthFirst"],
  },
  { pattern: compile(`(\\d\\d?)${GAP}${MONTH_NAME}${GAP}${YEAR}`), orders: ["dayFirst"] },
  ...["/", "\\.", "-"].map((separator): DateFormat => ({
    pattern: compile(
      `${START}(?<!\\d${separator})(\\d\\d?) ?${separator} ?(\\d\\d?) ?${separator} ?${YEAR}(?!${separator}\\d+(?![\\d:]))`,
    ),
    orders: ["dayFirst", "monthFirst", "yearFirst"],
  })),
  {
    pattern: compile(`(\\d\\d)[ .,/-]{1,2}(\\d\\d)[ .,/-]{1,2}(${FULL_YEAR})`),
    orders: ["dayFirst", "monthFirst"],
    isLoose: true,
  },
  {
    pattern: compile(`(\\d\\d)/(\\d\\d)/(\\d\\d)`),
    orders: ["dayFirst", "monthFirst"],
    isLoose: true,
  },
];

function compile(source: string): RegExp {
  return new RegExp(source, "g");
}

export function findDates(foldedText: string): TaggedDate[] {
  const dates: TaggedDate[] = [];
  for (const { pattern, orders, isLoose = false } of DATE_FORMATS) {
    for (const match of foldedText.matchAll(pattern)) {
      const span = getMatchSpan(match);
      const readings = orders.flatMap((order) => {
        const date = parseFields(match.slice(1), order);
        return date === null ? [] : [{ date, order }];
      });
      if (readings.length > 0 && !dates.some((other) => isOverlapping(other, span))) {
        dates.push({ ...span, readings, isLoose, hasFixedOrder: orders.length === 1 });
      }
    }
  }
  return dates.sort((first, second) => first.start - second.start);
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
