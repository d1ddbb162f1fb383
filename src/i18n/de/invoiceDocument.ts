import type { invoiceDocument as english } from "@/src/i18n/en/invoiceDocument";

export const invoiceDocument: typeof english = {
  title: "Rechnung",
  proFormaTitle: "Proforma-Rechnung",
  number: "Nr. %{number}",
  from: "Von",
  billTo: "Rechnung an",
  taxId: "St.-Nr./USt-IdNr.: %{taxId}",
  issueDate: "Rechnungsdatum",
  supplyDate: "Leistungsdatum",
  dueDate: "Fällig am",
  amountDue: "Zu zahlen",
  subtotal: "Nettobetrag",
  tax: "Umsatzsteuer (%{rate} %)",
  total: "Gesamtbetrag",
  notes: "Hinweise",
  payment: "Zahlung",
  payee: "Empfänger",
  reference: "Verwendungszweck",
  scanToPay: "Zum Bezahlen den Code mit der Banking-App scannen.",
  page: "Seite %{page} von %{pageCount}",
  labeledValue: "%{label}: %{value}",
  reminder: {
    subject: "Zahlungserinnerung: Rechnung %{number}",
    greeting: "Guten Tag,",
    upcoming:
      "ich möchte Sie freundlich daran erinnern, dass die Rechnung %{number} vom %{issueDate} über %{total} am %{dueDate} fällig ist.",
    overdue:
      "ich möchte Sie freundlich daran erinnern, dass die Rechnung %{number} vom %{issueDate} über %{total} am %{dueDate} fällig war. Bitte begleichen Sie den Betrag in den nächsten Tagen.",
    alreadyPaid:
      "Falls Sie bereits gezahlt haben, vielen Dank. Betrachten Sie diese Nachricht dann bitte als gegenstandslos.",
    closing: "Mit freundlichen Grüßen",
  },
};
