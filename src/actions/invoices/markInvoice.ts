import type { ActionContext } from "@/src/actions/actionContext";
import type { Invoice } from "@/src/domain/invoices/invoice";
import { convertDayToPaidAt } from "@/src/domain/invoices/invoiceStatus";
import { updateRecords } from "@/src/store/changes";

/** Without `paidDay`, the invoice was paid now. */
export function markInvoicePaid(
  context: ActionContext,
  invoiceId: string,
  paidDay?: string,
): Promise<void> {
  const paidAt = paidDay ? convertDayToPaidAt(paidDay) : context.services.getNow().toISOString();
  return updatePayment(context, invoiceId, { status: "paid", paidAt });
}

export function markInvoiceUnpaid(context: ActionContext, invoiceId: string): Promise<void> {
  return updatePayment(context, invoiceId, { status: "unpaid", paidAt: null });
}

async function updatePayment(
  { store, services }: ActionContext,
  invoiceId: string,
  payment: Pick<Invoice, "status" | "paidAt">,
): Promise<void> {
  const updatedAt = services.getNow().toISOString();
  await store.commit(() => [updateRecords("invoices", [invoiceId], { ...payment, updatedAt })]);
}
