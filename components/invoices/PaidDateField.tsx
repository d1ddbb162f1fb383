import { DateField } from "@/components/form/DateField";
import type { Invoice } from "@/src/domain/invoices/invoice";
import { getPaidDay } from "@/src/domain/invoices/invoiceStatus";
import { useInvoiceActions } from "@/src/hooks/invoices/useInvoiceActions";
import { useAsyncTask } from "@/src/hooks/useAsyncTask";
import { useText } from "@/src/hooks/useText";

/** Shows nothing for an unpaid invoice. A change is saved at once. */
export function PaidDateField({ invoice }: { invoice: Invoice }) {
  const { t } = useText();
  const { markInvoicePaid } = useInvoiceActions();
  const saveTask = useAsyncTask((day: string) => markInvoicePaid(invoice.id, day));
  const paidDay = getPaidDay(invoice);
  if (paidDay === null) return null;
  return (
    <DateField label={t("invoices.detail.paidDate")} value={paidDay} onChange={saveTask.run} />
  );
}
