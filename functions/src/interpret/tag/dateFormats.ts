import { LANGUAGES } from "../../data/languages/languages";
import { splitPhraseList } from "../../data/phraseList";
import type { DateOrder } from "../../data/regions/region";
import { foldText } from "../text/foldText";

export interface DateFormat {
  /** Captures the three fields. */
  pattern: RegExp;
  orders: DateOrder[];
  /** True where codes and other numbers often match too. */
  isLoose: boolean;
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
const PADDED_FIELD = String.raw`(\d\d)`;
const ORDINAL = "(?:st|nd|rd|th|er|o|°)?";
const GAP = String.raw`[\s.,/'"-]{0,3}(?:(?:del?|of)\s?)?`;
const ANY_SEPARATOR = String.raw`[\s.,/-]{1,3}`;
/** A field that may touch a preceding code, but is not the second digit of another field. */
const TOUCHING_FIELD = String.raw`(\d\d|(?<!(?<!\d)\d)\d)`;
/** A slash is misread as 1 or 7. */
const MISREAD_SLASH = "[/17]";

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

function createFormat(parts: string[], orders: DateOrder[]): DateFormat {
  return { pattern: new RegExp(parts.join(""), "g"), orders, isLoose: false };
}

function createLooseFormat(parts: string[], orders: DateOrder[]): DateFormat {
  return { ...createFormat(parts, orders), isLoose: true };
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
  createLooseFormat(
    [TOUCHING_FIELD, ANY_SEPARATOR, PADDED_FIELD, ANY_SEPARATOR, FULL_YEAR],
    YEAR_LAST,
  ),
  createLooseFormat(["(?<=\\d\\d)(\\d)/", FIELD, "/", FULL_YEAR], YEAR_LAST),
  createLooseFormat(
    [START, PADDED_FIELD, `(?=\\d{0,3}[./-])[./17-]?`, PADDED_FIELD, "[./17-]?", FULL_YEAR],
    YEAR_LAST,
  ),
  createLooseFormat(
    [START, FULL_YEAR, `(?=\\d{0,3}[./-])[./17-]`, PADDED_FIELD, "[./17-]", PADDED_FIELD],
    YEAR_FIRST,
  ),
  createLooseFormat([PADDED_FIELD, "/", PADDED_FIELD, "/(?!20[0-3]\\d)", PADDED_FIELD], ANY_ORDER),
  createLooseFormat(
    [START, PADDED_FIELD, `(?=\\d{0,3}/)`, MISREAD_SLASH, PADDED_FIELD, MISREAD_SLASH, SHORT_YEAR],
    YEAR_LAST,
  ),
  createLooseFormat(["(?<!\\w)", FULL_YEAR, PADDED_FIELD, PADDED_FIELD, END], YEAR_FIRST),
  createLooseFormat(["(?<!\\w)", PADDED_FIELD, PADDED_FIELD, FULL_YEAR, END], YEAR_LAST),
];
