import { unzipSync } from "fflate";

import { prepareExport } from "@/src/actions/exporting/prepareExport";
import { writePackFile } from "@/src/actions/exporting/writeExportFile";
import { createTaskMonitor } from "@/test/doubles/taskMonitor";
import { createTestContext } from "@/test/doubles/testContext";
import { createFileUri, writeMediaFiles } from "@/test/fixtures/files";
import { buildInvoice } from "@/test/fixtures/invoices";
import { buildExpense } from "@/test/fixtures/records";
import { parseWorkbook, readSheetRows } from "@/test/fixtures/workbooks";

import { createMonthsRequest } from "./exportWorkbook";

const WORKBOOK_PATH = "Expenses 2026-04.xlsx";
const REGISTER_PATH = "Invoice register 2026-04.xlsx";

/** Returns the bytes of each entry in April's pack, by path. */
async function exportPack(state, contentByFileUri = {}) {
  const context = await createTestContext(state);
  writeMediaFiles(context, contentByFileUri);
  const prepared = await prepareExport(context, createMonthsRequest(["2026-04"], "pack"));
  const uri = await writePackFile(context, prepared, createTaskMonitor());
  return unzipSync(context.services.fileSystem.readBytes(uri));
}

async function listReceiptPaths(vendors) {
  const expenses = vendors.map((vendor) => buildExpense({ vendor, fileUri: createFileUri() }));
  const entries = await exportPack(
    { expenses },
    Object.fromEntries(expenses.map(({ fileUri }) => [fileUri, "photo"])),
  );
  return Object.keys(entries).filter((path) => path !== WORKBOOK_PATH);
}

async function exportRegister(invoices) {
  const entries = await exportPack({ invoices });
  return readSheetRows(await parseWorkbook(entries[REGISTER_PATH]), "Invoices");
}

test("a row links to the entry that holds its receipt", async () => {
  const expense = buildExpense({ vendor: "A&B Café", fileUri: createFileUri("pdf") });
  const entries = await exportPack({ expenses: [expense] }, { [expense.fileUri]: "receipt bytes" });

  const [{ Receipt: link }] = readSheetRows(await parseWorkbook(entries[WORKBOOK_PATH]), "2026-04");

  expect(link.text).toBe("Receipts/2026-04/2026-04-01 A&B Café 12.40 EUR.pdf");
  expect(Buffer.from(entries[decodeURI(link.hyperlink)]).toString()).toBe("receipt bytes");
});

test("receipt names that differ only in case are numbered", async () => {
  const paths = await listReceiptPaths(["Tram", "TRAM"]);

  expect(paths.map((path) => path.toLowerCase())).toEqual([
    "receipts/2026-04/2026-04-01 tram 12.40 eur.jpg",
    "receipts/2026-04/2026-04-01 tram 12.40 eur (2).jpg",
  ]);
});

test("a vendor's name cannot change a receipt's directory", async () => {
  expect(await listReceiptPaths(["a/../b\\c:d"])).toEqual([
    "Receipts/2026-04/2026-04-01 a .. b c d 12.40 EUR.jpg",
  ]);
});

test("a row says that its receipt file is missing", async () => {
  const entries = await exportPack({ expenses: [buildExpense({ fileUri: createFileUri() })] });

  expect(readSheetRows(await parseWorkbook(entries[WORKBOOK_PATH]), "2026-04")).toMatchObject([
    { Receipt: "File missing" },
  ]);
});

test("a month without expenses packs its register and invoice PDFs", async () => {
  const entries = await exportPack({ invoices: [buildInvoice()] });

  expect(Object.keys(entries)).toEqual([REGISTER_PATH, "Invoices/INV-0001 Northwind Studio.pdf"]);
});

test("the register lists invoices that were issued or paid in the period", async () => {
  const rows = await exportRegister([
    buildInvoice({ number: "issued", issueDate: "2026-04-30" }),
    buildInvoice({
      number: "paid",
      issueDate: "2026-03-10",
      status: "paid",
      paidAt: new Date(2026, 3, 2, 12).toISOString(),
    }),
    buildInvoice({ number: "later", issueDate: "2026-05-01" }),
  ]);

  expect(rows).toMatchObject([
    { Number: "paid", "Paid on": new Date("2026-04-02"), Subtotal: 125, Tax: 12.5, Total: 137.5 },
    { Number: "issued", "Paid on": null },
  ]);
});

test("the register leaves out pro forma invoices", async () => {
  const rows = await exportRegister([
    buildInvoice({ number: "PF-1", isProForma: true }),
    buildInvoice(),
  ]);

  expect(rows).toMatchObject([{ Number: "INV-0001" }]);
});
