import { randomUUID } from "node:crypto";

import { applyExtraction } from "@/src/domain/expenses/applyExtraction";
import {
  createExpenseSchema,
  formatExpense,
  parseExpense,
} from "@/src/domain/expenses/expenseForm";
import { buildDraft, buildExpense, buildExtractionResult } from "@/test/fixtures/records";

function parseValues(values) {
  return parseExpense({ ...formatExpense(buildExpense(), "."), ...values }, ".");
}

function buildItemValues(fields) {
  return {
    id: randomUUID(),
    description: "Item",
    quantity: "1",
    isDiscount: false,
    printedAmount: null,
    ...fields,
  };
}

test("saving needs a date and a total", () => {
  const { error } = createExpenseSchema(".").safeParse(formatExpense(buildDraft(), "."));

  expect(error.issues).toMatchObject([
    { path: ["date"], message: "required" },
    { path: ["total"], message: "required" },
  ]);
});

test("an empty tax is null, not zero", () => {
  expect(parseValues({ tax: "" }).fields.tax).toBeNull();
});

test("fault case 6: the Refund switch stores negative amounts", () => {
  const { fields } = parseValues({ total: "35.70", tax: "5.70", isRefund: true });

  expect(fields).toMatchObject({ total: -3570, tax: -570 });
});

test("a total typed with a minus is a refund", () => {
  expect(parseValues({ total: "-35.70", tax: "5.70" }).fields).toMatchObject({
    total: -3570,
    tax: -570,
  });
});

test("fault case 6: a voucher is a negative line", () => {
  const lineItems = [
    buildItemValues({ unitPrice: "30" }),
    buildItemValues({ unitPrice: "25", isDiscount: true }),
  ];

  expect(parseValues({ total: "5", lineItems }).fields).toMatchObject({
    total: 500,
    lineItems: [{ amount: 3000 }, { amount: -2500 }],
  });
});

test("fault case 9: 15.00 switched to yen is 15 yen", () => {
  expect(parseValues({ total: "15.00", currency: "JPY" }).fields.total).toBe(15);
});

test("fault case 9: 15.40 switched to yen is an error", () => {
  expect(parseValues({ total: "15.40", currency: "JPY" }).errors.total).toBe("tooManyDecimals");
});

describe.each([
  [
    "fuel whose printed amount is not quantity × price",
    {
      total: 60,
      lineItems: [{ description: "Diesel", quantity: 35.32, unitPrice: 1.699, amount: 60 }],
    },
  ],
  [
    "a refund",
    {
      subtotal: -30,
      tax: -5.7,
      total: -35.7,
      lineItems: [{ description: "Cable", quantity: 1, unitPrice: -35.7, amount: -35.7 }],
    },
  ],
  ["a three-decimal currency", { currency: "KWD", total: 12.345 }],
])("fault case 7: reopening and saving %s", (_name, resultFields) => {
  test.each([".", ","])('changes nothing with the separator "%s"', (decimalSeparator) => {
    const draft = applyExtraction(buildDraft(), buildExtractionResult(resultFields), randomUUID);

    const fields = createExpenseSchema(decimalSeparator).parse(
      formatExpense(draft, decimalSeparator),
    );

    expect(draft).toMatchObject(fields);
  });
});
