import type { ActionContext } from "@/src/actions/actionContext";
import { listInvoiceFiles } from "@/src/domain/invoices/invoice";
import { advanceSequence } from "@/src/domain/invoices/invoiceNumber";
import { removeRecords, setSingleton } from "@/src/store/changes";

import { removeUnusedFiles } from "./removeUnusedFiles";

export async function deleteInvoice(context: ActionContext, invoiceId: string): Promise<void> {
  const invoice = context.store.getState().invoices.get(invoiceId);
  if (!invoice) return;
  await context.store.commit(({ profile }) => [
    removeRecords("invoices", [invoiceId]),
    // If `nextInvoiceNo` was set back, the deleted number would otherwise be offered again.
    setSingleton("profile", advanceSequence(profile, invoice.number)),
  ]);
  await removeUnusedFiles(context, listInvoiceFiles(invoice));
}
