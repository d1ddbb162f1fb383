import { formatDecimal } from "@/contract/decimal";
import { getInvoiceFileName } from "@/src/documents/invoice/invoiceFileName";
import { getMonthKey } from "@/src/domain/dates";
import type { SavedExpense } from "@/src/domain/expenses/expense";
import type { ExportRecords } from "@/src/domain/exporting/exportScope";
import type { PackContents, PackedReceipt } from "@/src/domain/exporting/preparedExport";
import { createFileName } from "@/src/domain/fileName";
import type { Invoice } from "@/src/domain/invoices/invoice";
import { convertToMajorUnits } from "@/src/domain/money";
import { createSearchKey } from "@/src/domain/text";
import type { Localizer } from "@/src/i18n/localizer";

/** Leaves room in the file name for the date and the amount. */
const MAX_VENDOR_CHARACTERS = 26;

/** `storedFiles` holds the `fileUri` of every file on the device. */
export function planPackContents(
  { expenses, invoices }: ExportRecords,
  storedFiles: ReadonlySet<string>,
  localizer: Localizer,
): PackContents {
  const receipts = assignReceiptPaths(expenses, storedFiles, localizer);
  return {
    receipts,
    invoicePaths: assignInvoicePaths(invoices, localizer),
    missingReceiptCount: expenses.filter(({ fileUri }) => fileUri !== null).length - receipts.size,
  };
}

/** For example "Receipts/2026-04/2026-04-01 Café Lumière 12.40 EUR.jpg". */
function assignReceiptPaths(
  expenses: readonly SavedExpense[],
  storedFiles: ReadonlySet<string>,
  { t }: Localizer,
): Map<string, PackedReceipt> {
  const directory = t("exporting.files.receipts");
  const reservePath = createPathReserver();
  const receipts = new Map<string, PackedReceipt>();
  for (const { id, fileUri, date, vendor, total, currency } of expenses) {
    if (fileUri === null || !storedFiles.has(fileUri)) continue;
    const shortVendor = [...vendor].slice(0, MAX_VENDOR_CHARACTERS).join("");
    const amount = formatDecimal(convertToMajorUnits(total, currency));
    const extension = fileUri.slice(fileUri.lastIndexOf(".") + 1);
    const fileName = createFileName(`${date} ${shortVendor} ${amount} ${currency}`, extension);
    receipts.set(id, {
      fileUri,
      path: reservePath(`${directory}/${getMonthKey(date)}/${fileName}`),
    });
  }
  return receipts;
}

function assignInvoicePaths(invoices: readonly Invoice[], { t }: Localizer): Map<string, string> {
  const directory = t("common.tabs.Invoices");
  const reservePath = createPathReserver();
  return new Map(
    invoices.map((invoice) => [
      invoice.id,
      reservePath(`${directory}/${getInvoiceFileName(invoice)}`),
    ]),
  );
}

/** Returns a function that numbers repeated paths. Windows and macOS ignore a name's case. */
function createPathReserver(): (path: string) => string {
  const reservedKeys = new Set<string>();
  return (path) => {
    let candidate = path;
    for (let copyNumber = 2; reservedKeys.has(createSearchKey(candidate)); copyNumber++) {
      candidate = path.replace(/\.\w+$/, (suffix) => ` (${copyNumber})${suffix}`);
    }
    reservedKeys.add(createSearchKey(candidate));
    return candidate;
  };
}
