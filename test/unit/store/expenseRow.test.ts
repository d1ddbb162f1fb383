import fc from "fast-check";

import { expenseSchema } from "@/src/domain/expenses/expense";
import { lineItemsSchema } from "@/src/domain/lineItem";
import { decodeExpense, encodeExpense } from "@/src/store/expenseRow";
import { buildDraft } from "@/test/fixtures/records";

const text = fc.string({ unit: "grapheme" });
const minorUnits = fc.maxSafeInteger();

const LINE_ITEM_ARBITRARIES = {
  id: fc.uuid(),
  parentId: fc.constant("expense-id"),
  parentType: fc.constant("expense"),
  description: text,
  quantity: text,
  unitPrice: minorUnits,
  priceBase: fc.constantFrom(undefined, 10, 100, 1000),
  amount: minorUnits,
  sort: fc.nat(),
};

const EXPENSE_ARBITRARIES = {
  id: LINE_ITEM_ARBITRARIES.parentId,
  status: fc.constant("saved"),
  vendor: text,
  date: text,
  currency: text,
  subtotal: fc.option(minorUnits),
  tax: fc.option(minorUnits),
  tip: fc.option(minorUnits),
  total: minorUnits,
  categoryId: text,
  notes: text,
  lineItems: fc.array(fc.record(LINE_ITEM_ARBITRARIES)),
  sourceType: fc.constantFrom("camera", "photo", "pdf", "manual"),
  fileUri: fc.option(text),
  thumbUri: fc.option(text),
  extractionModel: fc.option(text),
  extractedVendor: fc.option(text),
  createdAt: text,
  updatedAt: text,
};

const encodeAndDecode = (expense) =>
  decodeExpense(JSON.parse(JSON.stringify(encodeExpense(expense))));

test("any saved expense is decoded as it was encoded", () => {
  fc.assert(
    fc.property(fc.record(EXPENSE_ARBITRARIES), (expense) => {
      expect(encodeAndDecode(expense)).toEqual(expense);
    }),
  );
});

test("a draft is decoded as it was encoded", () => {
  const draft = buildDraft({ uncertainFields: ["total"], isCurrencyAssumed: true });

  expect(encodeAndDecode(draft)).toEqual(draft);
});

// A field that is added to a schema but not to its row would be dropped on save.
test.each([
  ["an expense", EXPENSE_ARBITRARIES, expenseSchema.options[0]],
  ["a line item", LINE_ITEM_ARBITRARIES, lineItemsSchema.element],
])("the property test covers every field of %s", (_name, arbitraries, schema) => {
  expect(Object.keys(arbitraries)).toEqual(Object.keys(schema.shape));
});
