import fc from "fast-check";

import { formatAmountField, parseAmountField } from "@/src/domain/forms/amountInput";

function parseAmount(text, currency = "EUR", decimalSeparator = ".") {
  const { value, error } = parseAmountField(text, { currency, decimalSeparator });
  return error ?? value;
}

describe.each([".", ","])('in a region whose decimal separator is "%s"', (decimalSeparator) => {
  test.each([
    ["8,45", 845],
    ["8.45", 845],
    ["1.234,56", 123456],
    ["1,234.56", 123456],
    ["1 234,56", 123456],
    ["1,2,3", "invalidNumber"],
  ])("fault case 7: %s parses as %s", (text, expected) => {
    expect(parseAmount(text, "EUR", decimalSeparator)).toBe(expected);
  });

  test.each([
    ["€ 12,40", 1240],
    ["12.40 eur", 1240],
    ["R$ 1.234,50", 123450],
    ["CHF 1’234.50", 123450],
    ["1\u202f234,56\u00a0€", 123456],
    ["12,34,567.00", 123456700],
    ["1.234.567", 123456700],
    [",5", 50],
    ["12.", 1200],
    ["−35,70", -3570],
    ["-$35.70", -3570],
    ["35,70-", -3570],
    ["($35.70)", -3570],
    ["12,-", 1200],
    ["Fr. 12.–", 1200],
  ])("the pasted text %s parses as %s", (text, expected) => {
    expect(parseAmount(text, "EUR", decimalSeparator)).toBe(expected);
  });

  test.each(["abc", "12k", "1e3", "12 50", "1.234.56", "1,23.45", "--5", "-5-", "5+5", "."])(
    "%s is not a number",
    (text) => {
      expect(parseAmount(text, "EUR", decimalSeparator)).toBe("invalidNumber");
    },
  );

  test("fault case 9: the third decimal of a three-decimal currency can be typed", () => {
    expect(parseAmount("12.345", "KWD", decimalSeparator)).toBe(12345);
  });
});

test("a lone separator before three digits is grouping where the region groups with it", () => {
  expect(parseAmount("12.345", "EUR", ",")).toBe(1234500);
});

test("a digit finer than the currency is an error, not rounded away", () => {
  expect(parseAmount("12.345", "EUR", ".")).toBe("tooManyDecimals");
});

test("an amount above the limit is refused", () => {
  expect(parseAmount("100000000000")).toBe("tooLarge");
});

const minorUnitsArbitrary = fc.integer({ min: -2_000_000_000, max: 2_000_000_000 });

test("a formatted amount parses back to itself", () => {
  const formatArbitrary = fc.record({
    currency: fc.constantFrom("EUR", "JPY", "KWD"),
    decimalSeparator: fc.constantFrom(".", ","),
  });
  fc.assert(
    fc.property(minorUnitsArbitrary, formatArbitrary, (amount, format) => {
      expect(parseAmountField(formatAmountField(amount, format), format).value).toBe(amount);
    }),
  );
});

test("an amount as any region prints it parses to the same value", () => {
  const localeArbitrary = fc.constantFrom(
    "en-US",
    "en-IN",
    "de-DE",
    "de-CH",
    "fr-FR",
    "es-ES",
    "pt-BR",
  );
  fc.assert(
    fc.property(minorUnitsArbitrary, localeArbitrary, (amount, locale) => {
      const text = (amount / 100).toLocaleString(locale, { style: "currency", currency: "EUR" });
      expect(parseAmount(text)).toBe(amount);
    }),
  );
});

test("any text gives a safe integer or an error code", () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0019.,-' €e") }), (text) => {
      const result = parseAmount(text);
      expect(typeof result === "string" || Number.isSafeInteger(result)).toBe(true);
    }),
    { numRuns: 2000 },
  );
});
