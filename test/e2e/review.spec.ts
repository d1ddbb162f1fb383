import { buildDraft, buildExpense } from "@/test/fixtures/records";

import { expect, test } from "./support/fixtures";
import { openWithNewerStore } from "./support/screens";
import { TIME_ZONES } from "./support/timeZones";

test("a double tap on Save stores one manual expense and uses no scan", async ({ app }) => {
  await app.open("/capture");
  await app.getButton(/^Enter manually/).click();
  await app.getField("Total").fill("1.234,56");

  await app.getButton("Save").dblclick();

  await expect
    .poll(() => app.readExpenses())
    .toMatchObject([{ total: 123456, sourceType: "manual" }]);
  expect((await app.readState()).usage).toEqual([]);
});

test("line items can be added, edited and removed", async ({ app }) => {
  const expense = buildExpense();
  await app.open(`/expenses/${expense.id}`, { state: { expenses: [expense] } });
  await app.getButton("Edit").click();
  for (const description of ["Espresso", "Croissant"]) {
    await app.getButton("Add item").click();
    await app.getField("Description").fill(description);
    await app.getField("Unit price").fill("2,30");
    await app.getButton("Done").click();
  }

  await app.getButton(/^Espresso/).click();
  await app.getField("Quantity").fill("3");
  await app.getButton("Done").click();
  await app.getButton(/^Croissant/).click();
  await app.getButton("Remove item").click();
  await app.getButton("Save").click();

  await expect(app.getHeading("Expense")).toBeVisible();
  expect(await app.readExpenses()).toMatchObject([
    { lineItems: [{ description: "Espresso", amount: 690 }] },
  ]);
});

test("amounts that do not add up warn and still save", async ({ app }) => {
  await app.open("/review");
  await app.getField("Total").fill("12");
  await app.getField("Subtotal").fill("10");
  await app.getField("Tax").fill("1");
  await expect(app.getText(/\$1\.00 off the total/)).toBeVisible();

  await app.getButton("Save").click();

  await expect(app.getHeading("Expense")).toBeVisible();
});

test("fault case 25: a second ticket of the same price warns, and both are kept", async ({
  app,
}) => {
  const ticket = buildExpense({ vendor: "City Tram", total: 290 });
  const draft = buildDraft({ date: ticket.date, total: 290 });
  await app.open(`/review?expenseId=${draft.id}`, { state: { expenses: [ticket, draft] } });

  await app.getButton("View that expense").click();
  await expect(app.getHeading("City Tram")).toBeVisible();
  await app.getButton("Back").click();
  await app.getButton("Save").click();

  await expect
    .poll(() => app.readExpenses())
    .toMatchObject([{ status: "saved" }, { status: "saved" }]);
});

test("a draft that is kept for later keeps what was typed", async ({ app }) => {
  const draft = buildDraft();
  await app.open(`/review?expenseId=${draft.id}`, { state: { expenses: [draft] } });
  await app.getField("Notes").fill("Lunch with a client");

  await app.getButton("Close").click();
  await app.getButton("Keep as draft").click();

  await expect(app.getTab("Dashboard")).toBeVisible();
  expect(await app.readExpenses()).toMatchObject([
    { status: "draft", notes: "Lunch with a client" },
  ]);
});

test("discarding a draft also closes its detail screen", async ({ app }) => {
  const draft = buildDraft();
  await app.open(`/expenses/${draft.id}`, { state: { expenses: [draft] } });
  await app.getButton("Review and save").click();

  await app.getButton("Close").click();
  await app.getButton("Discard").click();

  await expect(app.getTab("Dashboard")).toBeVisible();
});

test("a batch ends on a draft that was over the free limit", async ({ app }) => {
  const draft = buildDraft({ date: "2026-04-01", total: 100 });
  const heldDraft = buildDraft({ scan: { state: "held" } });
  await app.open(`/review?expenseId=${draft.id}`, { state: { expenses: [draft, heldDraft] } });

  await app.getButton("Save and next").click();

  await expect(app.getText(/free scans were used up/)).toBeVisible();
});

for (const timezoneId of TIME_ZONES) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("fault case 1: a date does not shift in the form or the detail", async ({ app }) => {
      const draft = buildDraft({ date: "2026-04-01", total: 100 });
      await app.open(`/review?expenseId=${draft.id}`, { state: { expenses: [draft] } });

      await app.getButton("Date: 04/01/2026").click();
      await app.getButton("Done").click();
      await app.getButton("Save").click();

      await expect(app.getText("April 1, 2026")).toBeVisible();
    });
  });
}

test("records from a newer version open the recovery screen", async ({ app, page }) => {
  await openWithNewerStore({ app, page });

  await expect(app.getText(/saved by a newer version/)).toBeVisible();
});
