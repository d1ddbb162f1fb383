import { randomUUID } from "node:crypto";

import { applyExtraction } from "@/src/domain/expenses/applyExtraction";
import { findReviewFlags, findSumMismatch } from "@/src/domain/expenses/reviewFlags";
import { buildDraft, buildExtractionResult } from "@/test/fixtures/records";

function extractDraft(resultFields, defaultCurrency = "USD") {
  return applyExtraction(
    buildDraft({ currency: defaultCurrency }),
    buildExtractionResult(resultFields),
    randomUUID,
  );
}

function findFlags(draft, checkedFields = []) {
  return findReviewFlags(draft, {
    date: draft.date,
    checkedFields: new Set(checkedFields),
    today: "2026-04-15",
  });
}

test("a confident result has no flags", () => {
  expect(findFlags(extractDraft({}))).toEqual({});
});

test("exactly the fields that the function is unsure of are flagged", () => {
  expect(findFlags(extractDraft({ uncertain: ["vendor", "total"] }))).toEqual({
    vendor: "uncertain",
    total: "uncertain",
  });
});

test("a flag goes once the user has checked the field", () => {
  expect(findFlags(extractDraft({ uncertain: ["total"] }), ["total"])).toEqual({});
});

test("fault case 3: a missing date is flagged and the other fields are kept", () => {
  const draft = extractDraft({ vendor: "Kiosk Nord", date: null, total: 7.8 });

  expect(draft).toMatchObject({ vendor: "Kiosk Nord", total: 780, currency: "EUR", date: null });
  expect(findFlags(draft)).toEqual({ date: "notFound" });
});

test("a future date is flagged", () => {
  expect(findFlags(extractDraft({ date: "2026-04-16" }))).toEqual({ date: "futureDate" });
});

test("a missing currency becomes the default one and is flagged", () => {
  const draft = extractDraft({ currency: null });

  expect(draft.currency).toBe("USD");
  expect(findFlags(draft)).toEqual({ currency: "assumedCurrency" });
});

test("an amount that was rounded to fit the default currency is flagged", () => {
  expect(findFlags(extractDraft({ currency: null }, "JPY")).total).toBe("uncertain");
});

test("fault case 8: yen are stored without scaling", () => {
  expect(extractDraft({ currency: "JPY", total: 2480 }).total).toBe(2480);
});

test.each([
  ["one minor unit", { subtotal: 1000, tax: 190, tip: null, total: 1191 }],
  ["a tip (fault case 4)", { subtotal: 4800, tax: 426, tip: 1000, total: 6226 }],
  ["a missing tax", { subtotal: 1000, tax: null, tip: null, total: 1190 }],
])("the sum check allows for %s", (_name, amounts) => {
  expect(findSumMismatch(amounts)).toBeNull();
});

test("the sum check states a difference of two minor units", () => {
  expect(findSumMismatch({ subtotal: 1000, tax: 190, tip: null, total: 1192 })).toEqual({
    sum: 1190,
    difference: 2,
  });
});
