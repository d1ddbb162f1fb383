import { createBuiltInCategories } from "@/src/domain/category";
import { searchCurrencies } from "@/src/i18n/currencySearch";
import { createLocalizer } from "@/src/i18n/localizer";
import { GERMAN_FORMAT, US_FORMAT } from "@/test/fixtures/records";

const [MEALS] = createBuiltInCategories();

test.each([
  [1240, "USD", "$12.40"],
  [1240, "EUR", "€12.40"],
  [1240, "CAD", "CAD\u00a012.40"],
  [2480, "JPY", "JPY\u00a02,480"],
  [12345, "KWD", "KWD\u00a012.345"],
  [150000, "HUF", "HUF\u00a01,500.00"],
])("%i minor units of %s show as %s", (amount, currency, expected) => {
  expect(createLocalizer("en", US_FORMAT).formatMoney(amount, currency)).toBe(expected);
});

test("numbers follow the region, not the language", () => {
  expect(createLocalizer("en", GERMAN_FORMAT).formatMoney(123456, "EUR")).toBe("1.234,56\u00a0€");
});

test("month names follow the language, not the region", () => {
  expect(createLocalizer("de", US_FORMAT).formatMonth("2026-03")).toBe("März 2026");
});

test.each([
  ["en", 1, "1 expense"],
  ["en", 0, "0 expenses"],
  ["fr", 0, "0 dépense"],
  ["pt", 0, "0 despesas"],
  ["es", 1_000_000, "1,000,000 gastos"],
])("the plural in %s of %i is %s", (language, count, expected) => {
  expect(createLocalizer(language, US_FORMAT).t("common.expenseCount", { count })).toBe(expected);
});

test("a user's text is inserted into a message as it is", () => {
  const values = { vendor: "$& %{amount}", amount: "$1.00" };

  expect(createLocalizer("en", US_FORMAT).t("scan.detail.deleteMessage", values)).toContain(
    "$& %{amount}, $1.00,",
  );
});

test("a built-in category is translated", () => {
  expect(createLocalizer("fr", GERMAN_FORMAT).getCategoryName(MEALS)).toBe("Repas");
});

test("a renamed built-in category keeps its name", () => {
  expect(createLocalizer("fr", GERMAN_FORMAT).getCategoryName({ ...MEALS, name: "Lunch" })).toBe(
    "Lunch",
  );
});

test("a currency is found by its name without accents", () => {
  expect(searchCurrencies("dolar canad", "es", [])).toMatchObject([{ code: "CAD" }]);
});
