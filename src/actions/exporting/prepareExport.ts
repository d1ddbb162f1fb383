import type { ActionContext } from "@/src/actions/actionContext";
import { listMediaFiles } from "@/src/actions/files/mediaFiles";
import { yieldToEventLoop } from "@/src/actions/progress";
import { updateCrc32 } from "@/src/documents/archive/crc32";
import { createExpenseSheets, defineReceiptColumn } from "@/src/documents/exporting/expenseSheets";
import { createExportFileNames } from "@/src/documents/exporting/exportFileNames";
import { createInvoiceRegister } from "@/src/documents/exporting/invoiceRegister";
import { planPackContents } from "@/src/documents/exporting/packContents";
import { buildWorkbook } from "@/src/documents/workbook/buildWorkbook";
import {
  type ExportRequest,
  isExportEmpty,
  selectExportRecords,
} from "@/src/domain/exporting/exportScope";
import type { PreparedExport, WorkbookFile } from "@/src/domain/exporting/preparedExport";
import type { Sheet } from "@/src/domain/exporting/sheet";
import { createLocalizer } from "@/src/i18n/localizer";

/** Builds the export in memory, which uses no quota. Returns null if its scope has no records. */
export async function prepareExport(
  context: ActionContext,
  request: ExportRequest,
): Promise<PreparedExport | null> {
  // Building blocks the JavaScript thread, so the loading state is rendered first.
  await yieldToEventLoop();
  const state = context.store.getState();
  const records = selectExportRecords(state, request);
  if (isExportEmpty(records)) return null;

  const { mode } = request.scope;
  const localizer = createLocalizer(state.settings.language, context.services.regionalFormat);
  const fileNames = createExportFileNames(records, mode, localizer);
  const pack =
    request.format === "pack"
      ? planPackContents(records, await listMediaFiles(context), localizer)
      : null;

  const sheets = createExpenseSheets(records.expenses, {
    mode,
    localizer,
    categories: state.categories,
    defaultCurrency: state.profile.defaultCurrency,
    extraColumns: pack ? [defineReceiptColumn(pack, localizer)] : [],
  });
  const workbook = await buildWorkbookFile(fileNames.workbook, sheets);
  if (!pack) return { format: "workbook", ...workbook, contentKey: createContentKey([workbook]) };

  const workbooks = records.expenses.length > 0 ? [workbook] : [];
  if (records.invoices.length > 0) {
    const register = createInvoiceRegister(records.invoices, pack.invoicePaths, localizer);
    workbooks.push(await buildWorkbookFile(fileNames.register, [register]));
  }
  return {
    format: "pack",
    ...pack,
    workbooks,
    fileName: fileNames.pack,
    sheets: workbooks.flatMap((file) => file.sheets),
    contentKey: createContentKey(workbooks),
  };
}

async function buildWorkbookFile(fileName: string, sheets: Sheet[]): Promise<WorkbookFile> {
  await yieldToEventLoop();
  return { fileName, sheets, bytes: await buildWorkbook(sheets) };
}

function createContentKey(workbooks: readonly WorkbookFile[]): string {
  return workbooks.map(({ bytes }) => updateCrc32(0, bytes).toString(16)).join("-");
}
