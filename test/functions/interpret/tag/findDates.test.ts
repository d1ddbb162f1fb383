import { format } from "date-fns/format";
import { de, enUS, es, fr, pt } from "date-fns/locale";
import fc from "fast-check";

import { tokenizeText } from "@/functions/src/interpret/tag/tokenizeText";

function findReadings(text: string) {
  return tokenizeText(text).dates.flatMap(({ readings }) => readings.map(({ date }) => date));
}

const dayArbitrary = fc.nat(14_000).map((dayCount) => new Date(2000, 0, 1 + dayCount, 14, 35));

test.each([
  ["14Mar260945AM", "2026-03-14"],
  ["Mar14'26 09:45AM", "2026-03-14"],
  ["Ju1.14'26", "2026-07-14"],
  ["23/09/202614:33", "2026-09-23"],
  ["14:3323/09/2026", "2026-09-23"],
  ["23/O9/2O26", "2026-09-23"],
  ["23709/2026", "2026-09-23"],
  ["23. 09. 2026", "2026-09-23"],
  ["2026-09-23T14:33:00", "2026-09-23"],
  ["23.09.'26", "2026-09-23"],
  ["23:09.2026", "2026-09-23"],
  ["Narch 14, 2026", "2026-03-14"],
  ["May 6 10:31:02 CDT 2026", "2026-05-06"],
  ["12 de març de 2026", "2026-03-12"],
  ["20260923", "2026-09-23"],
  ["March 3rd, 2026", "2026-03-03"],
  ["Server: Jan 23/09/2026", "2026-09-23"],
])("reads %s as %s", (text, expectedDate) => {
  expect(findReadings(text)).toEqual([expectedDate]);
});

test("keeps both readings of an ambiguous date", () => {
  expect(findReadings("04/11/2026")).toEqual(["2026-11-04", "2026-04-11"]);
});

test.each([
  "1/2 DUCK",
  "31/02/2026",
  "Tel 01.02.03.04.05",
  "2 MAYO 12.50",
  "1 SET 10,00",
  "v1.2.3",
  "12.50 10.20",
  "1.\t16.00",
])("finds no date in %s", (text) => {
  expect(findReadings(text)).toEqual([]);
});

test("finds any day in any numeric format, with or without a space before the time", () => {
  const patterns = fc.constantFrom(
    "dd/MM/yyyy",
    "M/d/yyyy",
    "dd.MM.yy",
    "MM-dd-yy",
    "yyyy-MM-dd",
    "yy/MM/dd",
  );
  fc.assert(
    fc.property(
      dayArbitrary,
      patterns,
      fc.constantFrom("", " HH:mm", "HH:mm", " HH:mm:ss"),
      (day, pattern, time) => {
        expect(findReadings(format(day, pattern + time))).toContain(format(day, "yyyy-MM-dd"));
      },
    ),
    { numRuns: 500 },
  );
});

test("finds exactly one reading of any day that is spelled in one of the app's languages", () => {
  fc.assert(
    fc.property(
      dayArbitrary,
      fc.constantFrom(de, enUS, es, fr, pt),
      fc.constantFrom("PP", "PPP", "PPPP"),
      (day, locale, pattern) => {
        expect(findReadings(format(day, pattern, { locale }))).toEqual([format(day, "yyyy-MM-dd")]);
      },
    ),
    { numRuns: 500 },
  );
});
