import { MONTH_BY_NAME } from "./monthNames";
import type { DateQuality } from "./taggedDocument";
import type { DateOrder } from "../../data/regions/region";

/** The possible orders of the fields, and the source of a pattern that captures the three. */
type FormatDefinition = [orders: DateOrder[], source: string];

const DAY_FIRST: DateOrder[] = ["dayFirst"];
const MONTH_FIRST: DateOrder[] = ["monthFirst"];
const YEAR_FIRST: DateOrder[] = ["yearFirst"];
const YEAR_LAST: DateOrder[] = ["dayFirst", "monthFirst"];
const ANY_ORDER: DateOrder[] = [...YEAR_LAST, "yearFirst"];

// A date touches no other digits, except those of a time: OCR drops the space between the two.
const START = /(?:(?<!\d|\d:)|(?<=\d:\d\d))/.source;
const END = /(?=$|[^\d:]|:\D|\d\d?[:h]\d\d|\d{3,4} ?[ap]m)/.source;

const MONTH_NAMES = [...MONTH_BY_NAME.keys()].sort((first, second) => second.length - first.length);
const MONTH_NAME = `(${MONTH_NAMES.join("|")})`;
const FIELD = /(\d\d?)/.source;
const PAIR = /(\d\d)/.source;
const ORDINAL_DAY = /(\d\d?)(?:st|nd|rd|th|er|o|°)?/.source;
/** In "19-03-2012:30" the year is 20. */
const FULL_YEAR = /((?:199|20[0-5])\d)(?!:\d\d(?!:\d\d:))/.source;
/** Two digits that do not start a price or another date. */
const SHORT_YEAR = PAIR + END + /(?![.,/]\d+(?![\d:]))/.source;
/** What stands around a month's name. */
const GAP = /[\s.,/'"-]{0,3}(?:(?:del?|of)\s?)?/.source;
const MIXED_SEPARATOR = /[\s.,/-]{1,3}/.source;
/** A slash is misread as 1 or 7. */
const MISREAD_SEPARATOR = /[./17-]/.source;
/** Requires one of the next two separators to be intact. */
const ONE_INTACT = /(?=\d{0,3}[./-])/.source;

/** Three fields with one kind of separator, and no fourth as in a phone number. */
function defineNumericFormats(orders: DateOrder[], fields: string[]): FormatDefinition[] {
  return ["/", "\\.", "-"].map((separator) => {
    const date = fields.join(` ?${separator} ?`);
    return [orders, `${START}(?<!\\d${separator})${date}(?!${separator}\\d+(?![\\d:]))`];
  });
}

const STRICT_FORMATS: FormatDefinition[] = [
  ...defineNumericFormats(YEAR_LAST, [FIELD, FIELD, FULL_YEAR]),
  ...defineNumericFormats(YEAR_FIRST, [FULL_YEAR, FIELD, FIELD + END]),
  [DAY_FIRST, START + [ORDINAL_DAY, MONTH_NAME, FULL_YEAR].join(GAP)],
  [MONTH_FIRST, [MONTH_NAME, ORDINAL_DAY, FULL_YEAR].join(GAP)],
  // May 6 10:31:02 CDT 2026
  [MONTH_FIRST, `${MONTH_NAME} ?${FIELD} \\d\\d?:[\\d:]{2,5} (?:[a-z]{2,4} )?${FULL_YEAR}`],
  [YEAR_FIRST, START + [FULL_YEAR, MONTH_NAME, FIELD].join(GAP) + END],
  ...defineNumericFormats(ANY_ORDER, [FIELD, FIELD, SHORT_YEAR]),
  ...defineNumericFormats(YEAR_LAST, [FIELD, FIELD, `'${SHORT_YEAR}`]),
  // In "4 Mar14'26" the apostrophe marks the year, so 4 is not the day.
  [DAY_FIRST, START + [ORDINAL_DAY, MONTH_NAME, `${SHORT_YEAR}(?! ?['"] ?\\d)`].join(GAP)],
  [MONTH_FIRST, [MONTH_NAME, `${ORDINAL_DAY}(?![.,]?\\d)`, SHORT_YEAR].join(GAP)],
];

const LOOSE_FORMATS: FormatDefinition[] = [
  // 23,09. 2026
  [YEAR_LAST, ["(\\d\\d|\\b\\d)", PAIR, FULL_YEAR].join(MIXED_SEPARATOR)],
  // 23:09.2026 and 23|09|2026
  [YEAR_LAST, START + [PAIR, PAIR, FULL_YEAR].join(/[./:|\\_]/.source)],
  // 4719/23/2026, where a code touches the date
  [YEAR_LAST, `(?<=\\d\\d)(\\d)/${FIELD}/${FULL_YEAR}`],
  // 23709/2026 and 2309.2026
  [YEAR_LAST, START + [PAIR + ONE_INTACT, PAIR, FULL_YEAR].join(`${MISREAD_SEPARATOR}?`)],
  // 2026709/23
  [YEAR_FIRST, START + [FULL_YEAR + ONE_INTACT, PAIR, PAIR].join(MISREAD_SEPARATOR)],
  // 23/09726
  [YEAR_LAST, START + [`${PAIR}(?=\\d{0,3}/)`, PAIR, SHORT_YEAR].join("[/17]")],
  // 23,09,26 14:33
  [ANY_ORDER, START + [PAIR, PAIR, `${PAIR}(?=\\W{0,3}\\d\\d?:\\d\\d)`].join(MIXED_SEPARATOR)],
  // 471123/09/261433
  [ANY_ORDER, `${PAIR}/${PAIR}/(?!2[08]\\d)${PAIR}`],
  // 20260923 and 23092026
  [YEAR_FIRST, `\\b${FULL_YEAR}${PAIR}${PAIR}${END}`],
  [YEAR_LAST, `\\b${PAIR}${PAIR}${FULL_YEAR}${END}`],
];

const REPAIRED_FORMATS: FormatDefinition[] = [
  // 23/89/2826 and 23/89/26, where a slashed zero was read as 8
  [YEAR_LAST, START + [PAIR, PAIR, "(2[08][0-2]\\d)"].join("[./-]")],
  [YEAR_LAST, START + [PAIR, PAIR, SHORT_YEAR].join("/")],
  [YEAR_FIRST, START + [FULL_YEAR, PAIR, PAIR].join("[/-]") + END],
  // 16-RUG-2026 and Narch 14, 2026
  [DAY_FIRST, START + [FIELD, "([a-z]{3,9})", FULL_YEAR].join("[ ./-]?")],
  [MONTH_FIRST, `\\b([a-z]{3,9}) ?${FIELD}, ?${FULL_YEAR}`],
];

function compileFormats(definitions: FormatDefinition[], quality: DateQuality) {
  return definitions.map(([orders, source]) => ({
    pattern: new RegExp(source, "g"),
    orders,
    quality,
  }));
}

/** Where matches overlap, the earlier format wins. */
export const DATE_FORMATS = [
  ...compileFormats(STRICT_FORMATS, "strict"),
  ...compileFormats(LOOSE_FORMATS, "loose"),
  ...compileFormats(REPAIRED_FORMATS, "repaired"),
];
