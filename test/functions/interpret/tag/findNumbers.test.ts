import fc from "fast-check";

import { findNumbers } from "@/functions/src/interpret/tag/findNumbers";
import { tokenizeText } from "@/functions/src/interpret/tag/tokenizeText";

const POINT_FORMAT = { decimalSeparator: ".", fractionDigitCount: 2 };
const COMMA_FORMAT = { decimalSeparator: ",", fractionDigitCount: 2 };
const INTEGER_FORMAT = { decimalSeparator: null, fractionDigitCount: 0 };

function findValues(text: string, format = POINT_FORMAT) {
  return findNumbers(tokenizeText(text).maskedText, format).map(({ value }) => value);
}

function groupDigits(integer: number, separator: string) {
  return integer.toLocaleString("en-US").replaceAll(",", separator);
}

test.each([
  ["6€00", 6],
  ["1.49E", 1.49],
  [",12", 0.12],
  ["53 .27", 53.27],
  ["53, 27", 53.27],
  ["12,OO", 12],
  ["2S0.00", 250],
  ["3.000 PCS", 3],
  ["1 800.00", 1800],
  ["1 800 €", 1800],
  ["1,23,456.00", 123456],
  ["-$4.50", -4.5],
  ["$-4.50", -4.5],
  ["4,50-", -4.5],
  ["(4.50)", -4.5],
  ["Total-----4.50", 4.5],
  ["Total - 4.50", 4.5],
  ["Total.....4.50", 4.5],
])("reads %s as %d", (text, expectedValue) => {
  expect(findValues(text)).toEqual([expectedValue]);
});

test.each(["23.11.2026", "12:45", "19,00 %"])("finds no number in %s", (text) => {
  expect(findValues(text)).toEqual([]);
});

test("reads any amount with two decimals in any grouping, whatever the document's format", () => {
  const separators = fc.constantFrom(
    [",", "."],
    [".", ","],
    ["'", "."],
    [" ", ","],
    ["", "."],
    ["", ","],
  );
  const formats = fc.constantFrom(POINT_FORMAT, COMMA_FORMAT, INTEGER_FORMAT);
  fc.assert(
    fc.property(fc.nat(999_999_999), separators, formats, (cents, [group, decimal], format) => {
      const text =
        groupDigits(Math.floor(cents / 100), group) +
        decimal +
        String(cents % 100).padStart(2, "0");
      expect(findValues(`Total ${text} EUR`, format)).toEqual([cents / 100]);
    }),
  );
});

test("reads any grouped integer on a document whose prices have no fraction", () => {
  fc.assert(
    fc.property(fc.nat(99_999_999), fc.constantFrom(".", ","), (amount, separator) => {
      expect(findValues(`$${groupDigits(amount, separator)}`, INTEGER_FORMAT)).toEqual([amount]);
    }),
  );
});
