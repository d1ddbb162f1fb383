import fc from "fast-check";

import { interpretEvidence } from "@/functions/src/interpret/interpretEvidence";

import { createEvidence } from "../createEvidence";
import { interpretText, OPTIONS } from "../interpretText";

const itemArbitrary = fc.record({
  description: fc.constantFrom("Olives", "Rye bread", "Green tea", "Notebook", "Candle"),
  quantity: fc.integer({ min: 1, max: 9 }),
  unitCents: fc.integer({ min: 5, max: 9999 }),
});

test("any table of quantities, unit prices and amounts is read back exactly", () => {
  fc.assert(
    fc.property(
      fc.array(itemArbitrary, { minLength: 1, maxLength: 8 }),
      fc.constantFrom(".", ","),
      (items, separator) => {
        const formatCents = (cents: number) =>
          (cents / 100).toFixed(2).replace(".", separator).padStart(10);
        const totalCents = items.reduce((sum, item) => sum + item.quantity * item.unitCents, 0);
        const rows = items.map(
          ({ description, quantity, unitCents }) =>
            `${quantity} ${description.padEnd(12)}${formatCents(unitCents)}${formatCents(quantity * unitCents)}`,
        );
        const text = [...rows, "Total".padEnd(24) + formatCents(totalCents)].join("\n");

        expect(interpretText(text).lineItems).toEqual(
          items.map(({ description, quantity, unitCents }) => ({
            description,
            quantity,
            unitPrice: unitCents / 100,
            amount: (quantity * unitCents) / 100,
          })),
        );
      },
    ),
  );
});

test("keeps a last item that costs as much as the others together", () => {
  const { lineItems } = interpretText("Tea      2.00\nBun      3.00\nSoup     5.00\nTotal   10.00");
  expect(lineItems.map(({ amount }) => amount)).toEqual([2, 3, 5]);
});

test("restores a decimal separator that OCR lost", () => {
  const rows = [
    "Butter    2,70 B",
    { text: "Lauch      149 B", confidence: 0.9 },
    "Summe     4,19",
  ];
  const { lineItems } = interpretEvidence(createEvidence(rows), OPTIONS).result;
  expect(lineItems.map(({ amount }) => amount)).toEqual([2.7, 1.49]);
});

test("removes a long run of leader dots without exponential backtracking", () => {
  const { lineItems } = interpretText(`Tea${".".repeat(120)}large  2.00\nTotal  2.00`);
  expect(lineItems[0]?.description).toBe("Tea large");
});
