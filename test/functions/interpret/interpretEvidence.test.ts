import fc from "fast-check";

import { extractionResultSchema } from "@/contract/extraction";
import { interpretEvidence } from "@/functions/src/interpret/interpretEvidence";

import { createEvidence } from "./createEvidence";
import { interpretText, OPTIONS } from "./interpretText";

const tokenArbitrary = fc.oneof(
  fc.constantFrom(
    "Total",
    "Subtotal",
    "Tax",
    "Tip",
    "Cash",
    "Change",
    "Credit note",
    "19%",
    "0%",
    "€",
    "$",
    "KWD",
    "-",
    "x",
    " ",
    "constructor",
  ),
  fc.constantFrom("0.00", "99999999999.00", "99,999,999,999.99", "31/02/2026", "04/11/26"),
  fc.stringMatching(/^\d{1,14}([.,]\d{1,3})?$/),
  fc.string({ unit: "binary", maxLength: 8 }),
);
const rowArbitrary = fc.array(tokenArbitrary, { maxLength: 5 }).map((tokens) => tokens.join(" "));

test("returns a result that the wire schema accepts, whatever the text", () => {
  fc.assert(
    fc.property(fc.array(rowArbitrary, { maxLength: 12 }), (rows) => {
      const { error } = extractionResultSchema.safeParse({
        ...interpretText(rows.join("\n")),
        model: "test",
      });
      expect(error).toBeUndefined();
    }),
    { numRuns: 500 },
  );
});

test("proposes no sum above the largest amount of the wire schema", () => {
  const { total } = interpretText(
    "Subtotal  99999999990.00\nTax  9999999999.00\nTotal  19999999989.00",
  );
  expect(total).toBe(19999999989);
});

test("flags the required fields of a document without text", () => {
  const { result } = interpretEvidence(createEvidence([]), OPTIONS);
  expect(result).toMatchObject({
    total: null,
    confidence: 0,
    uncertain: ["vendor", "date", "currency", "total"],
  });
});

test("is more confident of a total that a sum confirms", () => {
  const header = "Denver, CO 80202\n03/14/2026\n";
  const confirmed = interpretText(`${header}Subtotal  17.00\nTax  1.36\n18.36`);
  const unconfirmed = interpretText(`${header}18.36`);
  expect(confirmed.confidence).toBeGreaterThan(unconfirmed.confidence);
});
