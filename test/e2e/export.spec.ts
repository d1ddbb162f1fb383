import { readFileSync } from "node:fs";

import JSZip from "jszip";

import { createFileUri } from "@/test/fixtures/files";
import { buildClient, buildInvoice } from "@/test/fixtures/invoices";
import { buildDraft, buildExpense, buildUsage } from "@/test/fixtures/records";
import { listSheetNames, parseWorkbook, readSheetRows } from "@/test/fixtures/workbooks";

import { expect, test } from "./support/fixtures";
import { createReceiptPhoto } from "./support/receipts";
import { TIME_ZONES } from "./support/timeZones";

const MARCH_EXPENSE = buildExpense({ date: "2025-03-14", vendor: "Café Lumière", total: 1240 });
const APRIL_EXPENSE = buildExpense({
  date: "2025-04-01",
  vendor: "Ramen Ya",
  currency: "JPY",
  total: 2480,
});
const EXPENSES = [MARCH_EXPENSE, APRIL_EXPENSE];

async function shareWorkbook(app) {
  const { fileName, path } = await app.share(app.getButton("Share"));
  return { fileName, workbook: await parseWorkbook(readFileSync(path)) };
}

test("acceptance 5: a multi-month export has the right sheets", async ({ app, page }) => {
  await app.open("/export", { state: { expenses: [...EXPENSES, buildDraft()] } });
  await expect(app.getButton("Generate")).toBeDisabled();
  await page.getByRole("checkbox", { name: "March 2025" }).click();
  await page.getByRole("checkbox", { name: "April 2025" }).click();
  await expect(app.getText("2 expenses · 3 sheets")).toBeVisible();
  await expect(app.getText("1 draft is left out")).toBeVisible();
  await app.getButton("Generate").click();

  await expect(page.getByRole("radio")).toHaveText([/Summary/, "2025-03", "2025-04"]);
  await app.getRadio("2025-04").click();
  await expect(app.getText("Ramen Ya")).toBeVisible();

  const { fileName, workbook } = await shareWorkbook(app);
  expect(fileName).toBe("Expenses 2025-03 to 2025-04.xlsx");
  expect(listSheetNames(workbook)).toEqual(["Summary", "2025-03", "2025-04"]);
  expect(readSheetRows(workbook, "Summary")).toEqual([
    { Month: "2025-03", Currency: "EUR", Category: "Meals", Total: 12.4 },
    { Month: "2025-04", Currency: "JPY", Category: "Meals", Total: 2480 },
  ]);
});

test("expenses chosen in the list are exported as one sheet", async ({ app, page }) => {
  await app.open("/export", { state: { expenses: EXPENSES } });
  await app.getRadio("Selected items").click();
  await app.getButton("Choose expenses").click();
  await page.getByRole("checkbox", { name: "Ramen Ya" }).click();
  await app.getButton("Export").click();
  await app.getButton("Generate").click();

  const { workbook } = await shareWorkbook(app);
  expect(readSheetRows(workbook, "Expenses")).toMatchObject([{ Vendor: "Ramen Ya" }]);
});

test("over the limit, Share leads to the Paywall and a purchase resumes it", async ({ app }) => {
  const usage = buildUsage({ monthKey: new Date().toISOString().slice(0, 7), exports: 3 });
  await app.open("/export/preview?months=2025-03", { state: { expenses: EXPENSES, usage } });
  await app.getButton("Share").click();

  const { fileName } = await app.share(app.getButton(/^Subscribe/));

  expect(fileName).toBe("Expenses 2025-03.xlsx");
});

test("accountant pack: one export holds the workbook, receipts, invoices and register", async ({
  app,
  page,
}) => {
  const photo = (await createReceiptPhoto()).buffer;
  const fileUri = createFileUri();
  const client = buildClient();
  const invoice = buildInvoice({
    client,
    issueDate: "2025-02-03",
    status: "paid",
    paidAt: "2025-02-20T12:00:00.000Z",
  });
  await app.open("/export", {
    state: {
      expenses: [{ ...MARCH_EXPENSE, fileUri }, APRIL_EXPENSE],
      clients: [client],
      invoices: [invoice],
    },
    files: { [fileUri]: photo },
  });
  await page.getByRole("checkbox", { name: "Q1 2025" }).click();
  await page.getByRole("switch", { name: "Accountant’s pack" }).click();
  await app.getButton("Generate").click();
  await expect(app.getText("1 receipt · 1 invoice")).toBeVisible();

  const { fileName, path } = await app.share(app.getButton("Share"));
  const zip = await JSZip.loadAsync(readFileSync(path), { checkCRC32: true });
  const readEntry = (entryPath) => zip.file(entryPath).async("nodebuffer");
  const workbook = await parseWorkbook(await readEntry("Expenses 2025-02 to 2025-03.xlsx"));
  const register = await parseWorkbook(await readEntry("Invoice register 2025-02 to 2025-03.xlsx"));
  const [expenseRow] = readSheetRows(workbook, "2025-03");
  const [invoiceRow] = readSheetRows(register, "Invoices");

  expect(fileName).toBe("Bookkeeping 2025-02 to 2025-03.zip");
  expect(await readEntry(expenseRow.Receipt.text)).toEqual(photo);
  expect((await readEntry(invoiceRow.File.text)).toString()).toMatch(/^%PDF-/);
  expect(invoiceRow["Paid on"]).toEqual(new Date("2025-02-20"));
  await expect.poll(async () => (await app.readState()).usage).toMatchObject([{ exports: 1 }]);
});

for (const timezoneId of TIME_ZONES) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("fault case 1: 1 April stays 1 April in the preview and the workbook", async ({ app }) => {
      await app.open("/export/preview?months=2025-04", { state: { expenses: EXPENSES } });
      await app.getRadio("2025-04").click();
      await expect(app.getText("04/01/2025")).toBeVisible();

      const { workbook } = await shareWorkbook(app);
      expect(readSheetRows(workbook, "2025-04")).toMatchObject([{ Date: new Date("2025-04-01") }]);
    });
  });
}
