import type { DateQuality } from "./taggedDocument";
import { LANGUAGES } from "../../data/languages/languages";
import { splitPhraseList } from "../../data/phraseList";
import type { DateOrder } from "../../data/regions/region";
import { foldText } from "../text/foldText";

export interface DateFormat {
  /** Captures the three fields. */
  pattern: RegExp;
  orders: DateOrder[];
  quality: DateQuality;
}

/** Month numbers by name, including the spellings in which OCR took a letter for a digit. */
export const MONTH_BY_NAME = new Map(
  LANGUAGES.flatMap(({ months }) =>
    months.flatMap((names, index) =>
      splitPhraseList(foldText(names))
        .flatMap((name) => [
          name,
          name.replace("l", "1"),
          name.replace("l", "i"),
          name.replace(/^[od]/, "0"),
        ])
        .map((name) => [name, index + 1] as const),
    ),
  ),
);

const MONTH_NAMES = [...MONTH_BY_NAME.keys()].sort((first, second) => second.length - first.length);
const MONTH_NAME = `(${MONTH_NAMES.join("|")})`;
const FIELD = String.raw`(\d\d?)`;
const PAIR = String.raw`(\d\d)`;
const ORDINAL = "(?:st|nd|rd|th|er|o|°)?";
const GAP = String.raw`[\s.,/'"-]{0,3}(?:(?:del?|of)\s?)?`;
const ANY_SEPARATOR = String.raw`[\s.,/-]{1,3}`;
/** A field that may touch a preceding code, but is not the second digit of another field. */
const TOUCHING_FIELD = String.raw`(\d\d|(?<!(?<!\d)\d)\d)`;
/** A slash is misread as 1 or 7. */
const SLASH = "[./17-]";
const HAS_SEPARATOR = String.raw`(?=\d{0,3}[./-])`;
const WORD_START = String.raw`(?<!\w)`;
const BEFORE_TIME = String.raw`(?=\W{0,3}\d\d?:\d\d)`;

// OCR drops the space between a date and a time, on either side.
const START = String.raw`(?:(?<!\d|\d:)|(?<=\d:\d\d))`;
const END = String.raw`(?=$|[^\d:]|:\D|\d\d?[:h]\d\d|\d{3,4} ?[ap]m)`;
const FULL_YEAR = String.raw`((?:199|20[0-5])\d)(?!:\d\d(?!:\d\d:))`;
/** Two digits that do not start a price or another date. */
const SHORT_YEAR = String.raw`(\d\d)${END}(?![.,/]\d+(?![\d:]))`;

const DAY_FIRST: DateOrder[] = ["dayFirst"];
const MONTH_FIRST: DateOrder[] = ["monthFirst"];
const YEAR_FIRST: DateOrder[] = ["yearFirst"];
const YEAR_LAST: DateOrder[] = ["dayFirst", "monthFirst"];
const ANY_ORDER: DateOrder[] = [...YEAR_LAST, "yearFirst"];

function createFormat(
  parts: string[],
  orders: DateOrder[],
  quality: DateQuality = "strict",
): DateFormat {
  return { pattern: new RegExp(parts.join(""), "g"), orders, quality };
}

/** Three fields with one kind of separator, and no fourth as in a phone number. */
function createNumericFormats(fields: string[], orders: DateOrder[]): DateFormat[] {
  return ["/", "\\.", "-"].map((separator) =>
    createFormat(
      [
        START,
        `(?<!\\d${separator})`,
        fields.join(` ?${separator} ?`),
        `(?!${separator}\\d+(?![\\d:]))`,
      ],
      orders,
    ),
  );
}

function createNamedFormats(year: string): DateFormat[] {
  return [
    createFormat(
      [START, FIELD, ORDINAL, GAP, MONTH_NAME, GAP, year, "(?! ?['\"] ?\\d\\d)"],
      DAY_FIRST,
    ),
    createFormat(
      [MONTH_NAME, GAP, FIELD, ORDINAL, year === SHORT_YEAR ? "(?![.,]?\\d)" : "", GAP, year],
      MONTH_FIRST,
    ),
  ];
}

/** Where matches overlap, the earlier format wins. */
export const DATE_FORMATS: DateFormat[] = [
  ...createNumericFormats([FIELD, FIELD, FULL_YEAR], YEAR_LAST),
  ...createNumericFormats([FULL_YEAR, FIELD, FIELD + END], YEAR_FIRST),
  ...createNamedFormats(FULL_YEAR),
  createFormat([START, FULL_YEAR, GAP, MONTH_NAME, GAP, FIELD, END], YEAR_FIRST),
  ...createNumericFormats([FIELD, FIELD, SHORT_YEAR], ANY_ORDER),
  ...createNamedFormats(SHORT_YEAR),
  // 23,09. 2026 and 0013/30/2026
  createFormat([TOUCHING_FIELD, ANY_SEPARATOR, PAIR, ANY_SEPARATOR, FULL_YEAR], YEAR_LAST, "loose"),
  createFormat(["(?<=\\d\\d)(\\d)/", FIELD, "/", FULL_YEAR], YEAR_LAST, "loose"),
  // 23709/2026, 2309.2026, 2026709/23 and 23/09726
  createFormat(
    [START, PAIR, HAS_SEPARATOR, `${SLASH}?`, PAIR, `${SLASH}?`, FULL_YEAR],
    YEAR_LAST,
    "loose",
  ),
  createFormat([START, FULL_YEAR, HAS_SEPARATOR, SLASH, PAIR, SLASH, PAIR], YEAR_FIRST, "loose"),
  createFormat([START, PAIR, "(?=\\d{0,3}/)[/17]", PAIR, "[/17]", SHORT_YEAR], YEAR_LAST, "loose"),
  // 23,09,26 14:33
  createFormat(
    [START, PAIR, ANY_SEPARATOR, PAIR, ANY_SEPARATOR, PAIR, BEFORE_TIME],
    ANY_ORDER,
    "loose",
  ),
  // 20260923 and 23092026
  createFormat([WORD_START, FULL_YEAR, PAIR, PAIR, END], YEAR_FIRST, "loose"),
  createFormat([WORD_START, PAIR, PAIR, FULL_YEAR, END], YEAR_LAST, "loose"),
  // 23/89/2826, where a slashed zero was read as 8, and 16-RUG-2026
  createFormat([START, PAIR, "[./-]", PAIR, "[./-](2[08][0-2]\\d)"], YEAR_LAST, "repaired"),
  createFormat([START, PAIR, "/", PAIR, "/", SHORT_YEAR], YEAR_LAST, "repaired"),
  createFormat([START, PAIR, "[ ./-]?([a-z]{3})[ ./-]?", FULL_YEAR], DAY_FIRST, "repaired"),
  // 471123/09/261433, between other numbers
  createFormat([PAIR, "/", PAIR, "/(?!20\\d\\d)", PAIR], ANY_ORDER, "loose"),
];
