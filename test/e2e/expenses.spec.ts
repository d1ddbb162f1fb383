import { buildExpense, TEST_NOW } from "@/test/fixtures/records";

import { expect, test } from "./support/fixtures";
import { TIME_ZONES } from "./support/timeZones";

const LONG_PRESS_MS = 1000;

const expenses = [
  buildExpense({ vendor: "Café Central", date: "2026-04-02" }),
  buildExpense({ vendor: "Café Lumière", date: "2026-03-31" }),
  buildExpense({ vendor: "Internet Cafe", date: "2026-03-20", categoryId: "Office" }),
  buildExpense({ vendor: "Bistro Nord", date: "2026-03-10" }),
];

const getRows = (app) => app.getButton(/€12\.40/);
const getCheckbox = (page, name) => page.getByRole("checkbox", { name });

test.beforeEach(({ page }) => page.clock.setSystemTime(TEST_NOW));

test("acceptance 4: search and filter combine", async ({ app, page }) => {
  await app.open("/expenses", { state: { expenses } });

  await page.getByRole("searchbox").fill("cafe");
  await app.getButton("Filter").click();
  await getCheckbox(page, "Meals").click();
  await getCheckbox(page, "Last month").click();
  await app.getButton("Show 1 expense").click();
  await expect(getRows(app)).toHaveText([/Café Lumière/]);

  await app.getButton("Clear search").click();
  await app.getButton("Clear").click();
  await expect(getRows(app)).toHaveCount(4);
});

test("the grid layout is remembered after a restart", async ({ app, page }) => {
  await app.open("/expenses", { state: { expenses } });
  await app.getRadio("Grid").click();
  await expect(app.getRadio("Grid")).toBeChecked();

  await page.reload();

  await expect(app.getRadio("Grid")).toBeChecked();
});

test("a long press starts a selection whose category can be changed", async ({ app, page }) => {
  await app.open("/expenses", { state: { expenses } });

  await app.getButton(/^Café Central/).click({ delay: LONG_PRESS_MS });
  await getCheckbox(page, "Bistro Nord").click();
  await app.getButton("Change category").click();
  await app.getRadio("Travel").click();
  await app.getButton("Change 2 expenses").click();

  await expect(app.getButton(/Travel$/)).toHaveText([/Café Central/, /Bistro Nord/]);
});

test("Select all and Delete remove only the matches of the search", async ({ app, page }) => {
  await app.open("/expenses", { state: { expenses } });
  await page.getByRole("searchbox").fill("cafe");

  await app.getButton("Select").click();
  await app.getButton("Select all").click();
  await app.getButton("Delete").click();
  await page
    .getByRole("dialog", { name: "Delete 3 expenses?" })
    .getByRole("button", { name: "Delete" })
    .click();

  await expect(app.getHeading("No matching expenses")).toBeVisible();
  expect(await app.readExpenses()).toMatchObject([{ vendor: "Bistro Nord" }]);
});

test("fault case 8: yen are shown without decimals", async ({ app }) => {
  const state = { expenses: [buildExpense({ total: 2480, currency: "JPY" })] };
  await app.open("/expenses", { state });
  await expect(app.getText("JPY 2,480")).toBeVisible();

  await app.getTab("Dashboard").click();
  await expect(app.getButton("Meals JPY 2,480 100%")).toBeVisible();
});

for (const timezoneId of TIME_ZONES) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("fault case 1: 1 April is listed and totalled in April", async ({ app }) => {
      await app.open("/expenses", { state: { expenses: [buildExpense({ date: "2026-04-01" })] } });
      await expect(app.getHeading("April 2026")).toBeVisible();
      await expect(app.getText("Apr 1 · Meals")).toBeVisible();

      await app.getTab("Dashboard").click();
      await expect(app.getRadio("April 2026, €12.40")).toBeChecked();
    });
  });
}
