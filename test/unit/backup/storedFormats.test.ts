import { readFileSync } from "node:fs";

import { createMemoryStorage } from "@/test/doubles/memoryStorage";
import { createTestServices, launchApp } from "@/test/doubles/testContext";
import fileHashes from "@/test/fixtures/version1/fileHashes.json";
import version1Values from "@/test/fixtures/version1/store.json";
import version2Values from "@/test/fixtures/version2/store.json";

import { createInstall, readUserData, restoreArchive } from "./backupContext";

// These fixtures stand for data on users' phones. If a test fails, add a migration; never rewrite
// them. Each store holds the same records, and its last commit is still in its journal.

const ARCHIVE = readFileSync("test/fixtures/version1/backup.zip");

function launchStore(storedValues) {
  return launchApp(
    createTestServices({ storage: createMemoryStorage(Object.entries(storedValues)) }),
  );
}

describe.each([
  [1, version1Values],
  [2, version2Values],
])("a store of version %i", (_version, storedValues) => {
  let state;

  beforeAll(async () => {
    state = (await launchStore(storedValues)).store.getState();
  });

  const listExpenses = (status) =>
    [...state.expenses.values()].filter((expense) => expense.status === status);

  test("opens with its saved expenses", () => {
    expect(
      listExpenses("saved")
        .map(({ vendor, total, currency }) => `${vendor} ${total} ${currency}`)
        .sort(),
    ).toEqual([
      "Café Lumière 1440 EUR",
      "Missing photo 290 EUR",
      "Refund -12345 KWD",
      "東京セミナー 2480 JPY",
    ]);
  });

  test("opens with a draft in each scan state", () => {
    expect(
      listExpenses("draft")
        .map(({ scan }) => scan.state)
        .sort(),
    ).toEqual(["extracted", "held", "manual", "rejected", "waiting"]);
  });

  test("opens with its invoices and their clients", () => {
    const invoices = [...state.invoices.values()].map(
      ({ number, clientId, total, status }) =>
        `${number} ${state.clients.get(clientId).name} ${total} ${status}`,
    );

    expect(invoices.sort()).toEqual([
      "INV-0001 Northwind Studio 13750 paid",
      "INV-0002 Atelier Mirabelle 10550 unpaid",
      "PF-1 Northwind Studio 13750 unpaid",
    ]);
  });

  test("opens with its renamed, deleted and added categories", () => {
    expect(state.categories.map(({ name }) => name)).toEqual([
      "Meals",
      "Trips",
      "Transport",
      "Office",
      "Software",
      "Equipment",
      "Other",
      "Training",
    ]);
  });

  test("opens with its profile, settings, usage and entitlement", () => {
    expect(state).toMatchObject({
      profile: { name: "Studio Beispiel", defaultCurrency: "EUR", nextInvoiceNo: 3 },
      settings: { language: "de", lockEnabled: true, expenseLayout: "grid" },
      usage: [{ monthKey: "2026-04", scans: 5, exports: 1, invoices: 3 }],
      entitlement: { tier: "pro", plan: "yearly" },
    });
  });

  test("has every field and file that a backup of version 1 restores", async () => {
    const install = await createInstall();
    await restoreArchive(install, ARCHIVE);

    expect(readUserData(install)).toEqual({
      ...readUserData(await launchStore(storedValues)),
      fileHashes,
    });
  });
});
