import DecimalJs from "decimal.js";
import fc from "fast-check";

import { calculateLiveTotals, formatInvoice } from "@/src/domain/invoices/invoiceForm";
import { createTestContext } from "@/test/doubles/testContext";

import { buildValues, createInvoice, readPrintedHtml } from "./invoiceContext";

const Decimal = DecimalJs.clone({ precision: 60, rounding: DecimalJs.ROUND_HALF_UP });

function createDecimalArbitrary(maxValue, maxScale) {
  return fc
    .nat(maxScale)
    .chain((scale) =>
      fc
        .nat(maxValue * 10 ** scale)
        .map((digits) => new Decimal(digits).div(10 ** scale).toFixed()),
    );
}

test.each([
  ["JPY", 0],
  ["EUR", 2],
  ["KWD", 3],
])("totals in %s equal those of decimal.js", (currency, exponent) => {
  const lineItem = fc.record({
    description: fc.constant(""),
    quantity: createDecimalArbitrary(500, 3),
    unitPrice: createDecimalArbitrary(2000, exponent + 3),
    isDiscount: fc.boolean(),
  });
  const lineItemList = fc.array(lineItem, { minLength: 1, maxLength: 6 });

  const property = fc.property(
    lineItemList,
    createDecimalArbitrary(100, 3),
    (lineItems, taxRatePct) => {
      const amounts = lineItems.map(({ quantity, unitPrice, isDiscount }) =>
        Decimal.mul(quantity, unitPrice)
          .mul(isDiscount ? -1 : 1)
          .mul(10 ** exponent)
          .round(),
      );
      const subtotal = Decimal.sum(...amounts);
      const taxAmount = subtotal.mul(taxRatePct).div(100).round();

      // Adding 0 turns the negative zero of decimal.js into 0.
      expect(calculateLiveTotals({ lineItems, taxRatePct, currency }, ".")).toEqual({
        subtotal: subtotal.toNumber() + 0,
        taxAmount: taxAmount.toNumber() + 0,
        total: subtotal.add(taxAmount).toNumber() + 0,
      });
    },
  );
  fc.assert(property, { numRuns: 500 });
});

describe("fault case 10: a unit price finer than the currency", () => {
  const changes = { currency: "EUR", lineItems: [{ quantity: "1235", unitPrice: "0.085" }] };

  test("is billed without rounding the price", async () => {
    const invoice = await createInvoice(await createTestContext(), changes);
    expect(invoice.total).toBe(10498);
  });

  test("is printed as typed", async () => {
    const context = await createTestContext();
    const invoice = await createInvoice(context, changes);
    expect(await readPrintedHtml(context, invoice)).toContain(">0.085<");
  });

  test("reopens as typed", async () => {
    const invoice = await createInvoice(await createTestContext(), changes);
    expect(formatInvoice(invoice, ",").lineItems[0].unitPrice).toBe("0,085");
  });
});

test.each([
  {
    lineItems: Array(3).fill({ quantity: "0.25", unitPrice: "33.30" }),
    taxRatePct: "19",
    expected: { subtotal: 2499, taxAmount: 475, total: 2974 },
    printed: ["8.33", "24.99", "4.75", "29.74"],
  },
  {
    lineItems: [{ quantity: "0.35", unitPrice: "12.90" }],
    taxRatePct: "",
    expected: { subtotal: 452, taxAmount: 0, total: 452 },
    printed: ["4.52"],
  },
  {
    lineItems: [{ unitPrice: "140.00" }],
    taxRatePct: "9.975",
    expected: { subtotal: 14000, taxAmount: 1397, total: 15397 },
    printed: ["13.97", "153.97"],
  },
])(
  "fault case 11: the editor, the record and the PDF agree on $printed",
  async ({ expected, printed, ...changes }) => {
    const context = await createTestContext();
    const invoice = await createInvoice(context, changes);
    const html = await readPrintedHtml(context, invoice);

    expect(calculateLiveTotals(buildValues(changes), ".")).toEqual(expected);
    expect(invoice).toMatchObject(expected);
    for (const figure of printed) expect(html).toContain(`${figure}<`);
  },
);
