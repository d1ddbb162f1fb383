import { createFileUri, summarizeUserData } from "@/test/fixtures/files";
import { buildClient, buildInvoice } from "@/test/fixtures/invoices";
import { buildDraft, buildExpense } from "@/test/fixtures/records";

import { expect, test } from "./support/fixtures";
import { createReceiptPhoto } from "./support/receipts";

async function readUserData(app) {
  return summarizeUserData(await app.readState(), await app.readFiles());
}

test("backup: back up, reset and restore gives equal records and file hashes", async ({ app }) => {
  const receipt = buildExpense({ sourceType: "photo", fileUri: createFileUri() });
  const client = buildClient();
  await app.open("/settings", {
    state: {
      expenses: [receipt, buildDraft()],
      invoices: [buildInvoice({ client })],
      clients: [client],
      profile: { name: "Studio Beispiel", nextInvoiceNo: 2 },
    },
    files: { [receipt.fileUri]: (await createReceiptPhoto()).buffer },
  });
  const originalData = await readUserData(app);

  await app.getButton(/^Reset data/).click();
  const { fileName, path } = await app.share(app.getButton("Back up first"));
  expect(fileName).toMatch(/^Plumslip backup \d{4}-\d{2}-\d{2}\.zip$/);

  await app.getButton("Continue").click();
  await app.getButton("Erase everything").click();
  await expect(app.getText("All data erased")).toBeVisible();
  expect((await app.readState()).expenses.size).toBe(0);
  expect(await app.readFiles()).toEqual({});

  await app.getButton(/^Backup and restore/).click();
  await app.pickFiles(app.getButton(/^Restore from a backup/), path);
  await app.getButton("Replace and restore").click();
  await expect(app.getText("Backup restored")).toBeVisible();
  expect(await readUserData(app)).toEqual(originalData);
});

test("backup: a file that is not a backup is refused with its reason", async ({ app, page }) => {
  await app.open("/settings/backup");
  await app.pickFiles(app.getButton(/^Restore from a backup/), await createReceiptPhoto());

  await expect(page.getByRole("dialog")).toContainText("This file is not a Plumslip backup.");
});

test("backup: the Dashboard's reminder goes away after a backup", async ({ app }) => {
  const savedAt = "2025-01-01T12:00:00.000Z";
  await app.open("/", {
    state: { expenses: [buildExpense({ createdAt: savedAt, updatedAt: savedAt })] },
  });
  await app.getButton(/^Time for a backup/).click();
  await app.share(app.getButton("Back up now"));
  await app.getButton("Back").click();

  await expect(app.getTab("Dashboard")).toBeVisible();
  await expect(app.getButton(/^Time for a backup/)).toBeHidden();
});
