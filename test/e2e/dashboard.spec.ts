import { buildDraft, buildExpense, TEST_NOW } from "@/test/fixtures/records";

import { expect, test } from "./support/fixtures";

const getDonutSlices = (page) => page.locator("circle[stroke-dasharray]");

test.beforeEach(({ page }) => page.clock.setSystemTime(TEST_NOW));

test("acceptance 3: mixed currencies stay separate", async ({ app, page }) => {
  const expenses = [buildExpense({ total: 2000, currency: "USD" }), buildExpense({ total: 1240 })];
  await app.open("/", { state: { expenses } });

  await expect(app.getText("Spent so far").locator("..")).toContainText("$20.00€12.40");
  await expect(page.getByText("32.40")).toHaveCount(0);
});

test("fault case 6: a refund reduces the totals and the chart still draws", async ({
  app,
  page,
}) => {
  const expenses = [
    buildExpense({ total: 11900, tax: 1900 }),
    buildExpense({ total: -3570, tax: -570, categoryId: "Office" }),
  ];
  await app.open("/", { state: { expenses } });

  await expect(app.getText("Spent so far").locator("..")).toContainText("€83.30");
  await expect(app.getText("€13.30")).toBeVisible();
  await expect(app.getButton("Office -€35.70 Refund")).toBeVisible();
  await expect(getDonutSlices(page)).toHaveCount(1);
});

test("a category row opens the expenses behind its figure", async ({ app, page }) => {
  const expenses = [
    buildExpense({ date: "2026-02-10", vendor: "Bistro Nord", total: 900 }),
    buildExpense({ date: "2026-02-10", currency: "USD" }),
    buildExpense({ date: "2026-02-10", categoryId: "Travel" }),
    buildExpense({ date: "2026-03-10" }),
  ];
  await app.open("/", { state: { expenses } });

  await app.getButton("Month: April 2026").click();
  await app.getRadio("February 2026, 3 expenses").click();
  await app.getRadio("EUR").click();
  await app.getButton(/^Meals €9.00/).click();

  await expect(page.getByRole("status")).toHaveText("1 expense€9.00");
  await expect(app.getText("Bistro Nord")).toBeVisible();
});

test("a receipt saved in another month is one tap from the Dashboard", async ({ app }) => {
  const draft = buildDraft({ vendor: "Kiosk Nord", date: "2025-11-23", total: 780 });
  await app.open("/", { state: { expenses: [draft] } });
  await app.getButton(/^1 draft is waiting/).click();
  await app.getButton("Save").click();
  await app.getButton("Back").click();
  await expect(app.getHeading("No expenses this month")).toBeVisible();

  await app.getButton(/^Saved in November 2025/).click();

  await expect(app.getButton("Month: November 2025")).toBeVisible();
  await expect(app.getText("Total spent").locator("..")).toContainText("€7.80");
});
