import { deleteClient, updateClient } from "@/src/actions/invoices/clients";
import { deleteInvoice } from "@/src/actions/invoices/deleteInvoice";
import { ensureInvoicePdf } from "@/src/actions/invoices/ensureInvoicePdf";
import { markInvoicePaid, markInvoiceUnpaid } from "@/src/actions/invoices/markInvoice";
import { removeLogo, saveLogo, updateProfile } from "@/src/actions/invoices/profile";
import { saveInvoice } from "@/src/actions/invoices/saveInvoice";
import { printInvoice, shareInvoice, shareReminder } from "@/src/actions/invoices/sendInvoice";
import { pickPhotos } from "@/src/actions/photoPicker";

import { useActions } from "./useActions";

const INVOICE_ACTIONS = {
  deleteInvoice,
  ensureInvoicePdf,
  markInvoicePaid,
  markInvoiceUnpaid,
  printInvoice,
  saveInvoice,
  shareInvoice,
  shareReminder,
};
const CLIENT_ACTIONS = { deleteClient, updateClient };
const PROFILE_ACTIONS = { pickPhotos, removeLogo, saveLogo, updateProfile };

export function useInvoiceActions() {
  return useActions(INVOICE_ACTIONS);
}

export function useClientActions() {
  return useActions(CLIENT_ACTIONS);
}

export function useProfileActions() {
  return useActions(PROFILE_ACTIONS);
}
