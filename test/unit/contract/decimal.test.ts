import ReferenceDecimal from "decimal.js";
import fc from "fast-check";

import {
  convertNumberToDecimal,
  createDecimal,
  formatDecimal,
  parseDecimal,
  roundDecimal,
} from "@/contract/decimal";

const scaleArbitrary = fc.integer({ min: 0, max: 6 });
const decimalArbitrary = fc
  .tuple(fc.integer(), scaleArbitrary)
  .map(([coefficient, scale]) => createDecimal(coefficient, scale));

test("parseDecimal inverts formatDecimal", () => {
  fc.assert(
    fc.property(decimalArbitrary, (value) => {
      expect(parseDecimal(formatDecimal(value))).toEqual(value);
    }),
  );
});

test("roundDecimal agrees with decimal.js", () => {
  fc.assert(
    fc.property(decimalArbitrary, scaleArbitrary, (value, scale) => {
      const expected = new ReferenceDecimal(formatDecimal(value)).toDecimalPlaces(
        scale,
        ReferenceDecimal.ROUND_HALF_UP,
      );
      expect(expected.equals(formatDecimal(roundDecimal(value, scale)))).toBe(true);
    }),
  );
});

test.each([
  ["0.125", "0.13"],
  ["-0.125", "-0.13"],
])("roundDecimal rounds the half in %s away from zero", (text, expected) => {
  expect(formatDecimal(roundDecimal(parseDecimal(text), 2))).toBe(expected);
});

test("convertNumberToDecimal drops binary rounding noise", () => {
  expect(formatDecimal(convertNumberToDecimal(0.1 + 0.2))).toBe("0.3");
});
