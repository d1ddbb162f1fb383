import { encode } from "base64-arraybuffer";

import type { ActionContext } from "@/src/actions/actionContext";
import { streamMediaFile } from "@/src/actions/files/mediaFiles";
import { getSharePath, writeZipFile } from "@/src/actions/files/sharedFiles";
import { ensureInvoicePdf } from "@/src/actions/invoices/ensureInvoicePdf";
import { type TaskMonitor, trackProgress } from "@/src/actions/progress";
import type { ZipInput } from "@/src/documents/archive/zipWriter";
import type { PreparedPack, WorkbookFile } from "@/src/domain/exporting/preparedExport";

/** Returns the URI to share. */
export function writeWorkbookFile(
  { services }: ActionContext,
  { fileName, bytes }: WorkbookFile,
): Promise<string> {
  return services.fileSystem.writeBase64(getSharePath(fileName), encode(bytes.slice().buffer));
}

/** Streams the accountant's pack into a ZIP file, and returns the URI to share. */
export function writePackFile(
  context: ActionContext,
  { fileName, workbooks, receipts, invoicePaths }: PreparedPack,
  monitor: TaskMonitor,
): Promise<string> {
  const advanceProgress = trackProgress(monitor, receipts.size + invoicePaths.size);

  const workbookInputs = workbooks.map((workbook): ZipInput => ({
    path: workbook.fileName,
    writeContent: (writeChunk) => writeChunk(workbook.bytes.slice()),
  }));
  const receiptInputs = [...receipts.values()].map(({ fileUri, path }): ZipInput => ({
    path,
    writeContent: (writeChunk) => streamMediaFile(context, fileUri, writeChunk, advanceProgress),
  }));
  const invoiceInputs = [...invoicePaths].map(([invoiceId, path]): ZipInput => ({
    path,
    async writeContent(writeChunk) {
      const pdfUri = await ensureInvoicePdf(context, invoiceId);
      await streamMediaFile(context, pdfUri, writeChunk, advanceProgress);
    },
  }));
  return writeZipFile(context, fileName, [...workbookInputs, ...receiptInputs, ...invoiceInputs]);
}
