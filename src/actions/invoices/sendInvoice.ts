import type { ActionContext } from "@/src/actions/actionContext";
import { resolveMediaUri } from "@/src/actions/files/mediaFiles";
import { getSharePath } from "@/src/actions/files/sharedFiles";
import { getInvoiceFileName } from "@/src/documents/invoice/invoiceFileName";
import { createReminder } from "@/src/documents/invoice/reminder";
import { getLocalDay } from "@/src/domain/dates";
import type { Invoice } from "@/src/domain/invoices/invoice";

import { ensureInvoicePdf } from "./ensureInvoicePdf";

export async function shareInvoice(context: ActionContext, invoice: Invoice): Promise<void> {
  await context.services.sharing.shareFile(
    await createNamedCopy(context, invoice),
    "application/pdf",
  );
}

export async function printInvoice(context: ActionContext, invoice: Invoice): Promise<void> {
  await context.services.printer.openPrintPreview(await createNamedCopy(context, invoice));
}

export function shareReminder({ store, services }: ActionContext, invoice: Invoice): Promise<void> {
  const { language } = store.getState().clients.get(invoice.clientId) ?? invoice;
  return services.sharing.shareText(
    createReminder(invoice, language, getLocalDay(services.getNow())),
  );
}

/** Returns the URI of a copy of the PDF under the file name that the recipient sees. */
async function createNamedCopy(context: ActionContext, invoice: Invoice): Promise<string> {
  const { media, fileSystem } = context.services;
  const uri = await resolveMediaUri(media, await ensureInvoicePdf(context, invoice.id));
  return fileSystem.copyFile(uri, getSharePath(getInvoiceFileName(invoice)));
}
