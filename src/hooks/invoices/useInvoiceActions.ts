import { deleteInvoice } from "@/src/actions/invoices/deleteInvoice";
import { ensureInvoicePdf } from "@/src/actions/invoices/ensureInvoicePdf";
import { markInvoicePaid, markInvoiceUnpaid } from "@/src/actions/invoices/markInvoice";
import { saveInvoice } from "@/src/actions/invoices/saveInvoice";
import { printInvoice, shareInvoice, shareReminder } from "@/src/actions/invoices/sendInvoice";
import { useActions } from "@/src/hooks/useActions";

const ACTIONS = {
  deleteInvoice,
  ensureInvoicePdf,
  markInvoicePaid,
  markInvoiceUnpaid,
  printInvoice,
  saveInvoice,
  shareInvoice,
  shareReminder,
};

export function useInvoiceActions() {
  return useActions(ACTIONS);
}
