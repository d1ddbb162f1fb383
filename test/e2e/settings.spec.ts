import { buildExpense } from "@/test/fixtures/records";

import { expect, test } from "./support/fixtures";

test("a new category and default currency are offered for the next expense", async ({
  app,
  page,
}) => {
  await app.open("/settings");
  await app.getButton(/^Default currency/).click();
  await page.getByLabel("Search currencies").fill("yen");
  await app.getRadio(/JPY$/).click();
  await app.getButton(/^Categories/).click();
  await app.getButton("Add category").click();
  await app.getField("Name").fill("Training");
  await app.getButton("Save").click();
  await expect(app.getButton("Training 0 expenses")).toBeVisible();

  await page.goto("/review");

  await expect(app.getButton("Currency: JPY")).toBeVisible();
  await expect(app.getRadio("Training")).toBeVisible();
});

test("closing the category sheet asks before it discards a typed name", async ({ app }) => {
  await app.open("/settings/categories");
  await app.getButton(/^Meals/).click();
  await app.getField("Name").fill("Client lunches");

  await app.getButton("Close").click();
  await app.getButton("Keep editing").click();
  await app.getButton("Save").click();

  await expect(app.getButton("Client lunches 0 expenses")).toBeVisible();
});

test("deleting a category moves its expenses to Other", async ({ app }) => {
  await app.open("/settings/categories", { state: { expenses: [buildExpense(), buildExpense()] } });
  await app.getButton("Meals 2 expenses").click();
  await app.getButton("Delete category").click();
  await app.getButton("Delete").click();

  await expect(app.getButton("Other 2 expenses")).toBeVisible();
  await expect(app.getButton(/^Meals/)).toBeHidden();
});
