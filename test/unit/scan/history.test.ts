import { applyVendorHistory, findDuplicate } from "@/src/domain/expenses/history";
import { indexById } from "@/src/store/state";
import { buildDraft, buildExpense } from "@/test/fixtures/records";

function buildExtractedDraft(vendor) {
  return buildDraft({
    scan: { state: "extracted" },
    vendor,
    extractedVendor: vendor,
    categoryId: "Meals",
  });
}

test("a vendor's last category overrides the suggestion", () => {
  const expenses = indexById([
    buildExpense({
      vendor: "CAFE LUMIERE",
      categoryId: "Travel",
      updatedAt: "2026-03-02T00:00:00.000Z",
    }),
    buildExpense({
      vendor: "Café Lumière",
      categoryId: "Office",
      updatedAt: "2026-03-01T00:00:00.000Z",
    }),
  ]);

  expect(applyVendorHistory(buildExtractedDraft("Café Lumière"), expenses).categoryId).toBe(
    "Travel",
  );
});

test("a corrected vendor is applied to the same misreading", () => {
  const expenses = indexById([
    buildExpense({ vendor: "Café Lumière", extractedVendor: "Cafe Lumlere" }),
  ]);

  expect(applyVendorHistory(buildExtractedDraft("Cafe Lumlere"), expenses).vendor).toBe(
    "Café Lumière",
  );
});

test("a new vendor keeps what was extracted", () => {
  const draft = buildExtractedDraft("Kiosk Nord");

  expect(applyVendorHistory(draft, indexById([buildExpense({ categoryId: "Office" })]))).toEqual(
    draft,
  );
});

test("a saved expense with the same date, total and currency is a duplicate", () => {
  const saved = buildExpense();

  expect(findDuplicate(indexById([saved]), buildExpense({ vendor: "Kiosk Nord" }))).toBe(saved);
});

test.each([{ date: "2026-04-02" }, { total: 1241 }, { currency: "CHF" }])(
  "an expense that differs in %j is no duplicate",
  (fields) => {
    expect(findDuplicate(indexById([buildExpense()]), buildExpense(fields))).toBeUndefined();
  },
);

test("an expense is no duplicate of itself", () => {
  const saved = buildExpense();

  expect(findDuplicate(indexById([saved]), saved)).toBeUndefined();
});
