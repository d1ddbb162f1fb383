import {
  createDuplicateValues,
  createNewInvoiceValues,
} from "@/src/domain/invoices/invoiceDefaults";
import { calculateLiveTotals, createInvoiceFormSchema } from "@/src/domain/invoices/invoiceForm";
import { parseTaxRateField } from "@/src/domain/invoices/taxRateField";
import { indexById } from "@/src/store/state";
import { buildClient, buildInvoice } from "@/test/fixtures/invoices";

import { buildDefaultsContext, buildValues, findErrors, parseValues } from "./invoiceContext";

test.each([
  [{ client: { name: "  " } }, { "client.name": "required" }],
  [{ client: { email: "northwind.example" } }, { "client.email": "invalidEmail" }],
  [{ client: { email: " büro@müller.example " } }, {}],
  [{ number: " " }, { number: "required" }],
  [{ lineItems: [{}, {}] }, { "lineItems.0.unitPrice": "required" }],
  [{ lineItems: [{}, { description: "Design" }] }, { "lineItems.1.unitPrice": "required" }],
  [
    { lineItems: [{ quantity: "two", unitPrice: "5" }] },
    { "lineItems.0.quantity": "invalidNumber" },
  ],
  [
    { lineItems: Array(2).fill({ unitPrice: "90000000000" }) },
    { "lineItems.0.unitPrice": "tooLarge" },
  ],
  [{ taxRatePct: "101" }, { taxRatePct: "invalidPercentage" }],
  [{ issueDate: "2026-04-15", dueDate: "2026-04-01" }, {}],
])("the values %j have the errors %j", (changes, expected) => {
  expect(findErrors(createInvoiceFormSchema("."), buildValues(changes))).toEqual(expected);
});

test.each([
  ["", ".", "0"],
  ["19 %", ".", "19"],
  ["8,10", ".", "8.1"],
  ["9.975", ",", "9.975"],
  ["9,975", ".", "9.975"],
  ["100", ".", "100"],
])("the tax rate %j with the separator %j is %s", (text, decimalSeparator, expected) => {
  expect(parseTaxRateField(text, decimalSeparator).value).toBe(expected);
});

test.each([
  ["-1", "invalidPercentage"],
  ["100.01", "invalidPercentage"],
  ["1.23456", "tooManyDecimals"],
  ["ten", "invalidNumber"],
])("the tax rate %j is refused as %s", (text, expected) => {
  expect(parseTaxRateField(text, ".").error).toBe(expected);
});

test("a blank line is dropped", () => {
  const fields = parseValues(buildValues({ lineItems: [{}, { unitPrice: "5" }, {}] }));
  expect(fields.lineItems).toMatchObject([{ amount: 500 }]);
});

test("live totals skip a line that does not parse yet", () => {
  const values = buildValues({ lineItems: [{ unitPrice: "5" }, { quantity: "", unitPrice: "7" }] });
  expect(calculateLiveTotals(values, ".").total).toBe(500);
});

test("the first invoice is due in 30 days, in the default currency and without tax", () => {
  expect(createNewInvoiceValues(buildDefaultsContext())).toMatchObject({
    number: "INV-0001",
    currency: "EUR",
    issueDate: "2026-04-15",
    dueDate: "2026-05-15",
    taxRatePct: "",
  });
});

test("a new invoice takes the tax rate and payment term of the latest one", () => {
  const invoices = indexById([
    buildInvoice({ taxRatePct: "7", createdAt: "2026-01-01T00:00:00Z" }),
    buildInvoice({ taxRatePct: "19", issueDate: "2026-04-01", dueDate: "2026-04-08" }),
  ]);
  expect(createNewInvoiceValues(buildDefaultsContext({ invoices }))).toMatchObject({
    taxRatePct: "19",
    dueDate: "2026-04-22",
  });
});

describe("a duplicate", () => {
  const client = buildClient();
  const source = buildInvoice({
    client,
    issueDate: "2026-03-01",
    dueDate: "2026-03-15",
    supplyDate: "2026-02-28",
  });
  const values = createDuplicateValues(
    source,
    buildDefaultsContext({
      invoices: indexById([source]),
      clients: indexById([{ ...client, address: "2 New Quay" }]),
    }),
  );

  test("has the next number and the same term from today", () => {
    expect(values).toMatchObject({
      number: "INV-0002",
      issueDate: "2026-04-15",
      dueDate: "2026-04-29",
      supplyDate: "",
    });
  });

  test("has the client's current address", () => {
    expect(values.client.address).toBe("2 New Quay");
  });

  test("has the same lines under new ids", () => {
    expect(values.lineItems).toMatchObject([{ description: "Design work", unitPrice: "125.00" }]);
    expect(values.lineItems[0].id).not.toBe(source.lineItems[0].id);
  });
});
