import type { invoiceDocument as english } from "@/src/i18n/en/invoiceDocument";

export const invoiceDocument: typeof english = {
  title: "Facture",
  proFormaTitle: "Facture pro forma",
  number: "N° %{number}",
  from: "Émetteur",
  billTo: "Facturé à",
  taxId: "N° fiscal : %{taxId}",
  issueDate: "Date d’émission",
  supplyDate: "Date de prestation",
  dueDate: "Échéance",
  amountDue: "Montant à payer",
  subtotal: "Total HT",
  tax: "TVA (%{rate} %)",
  total: "Total TTC",
  notes: "Remarques",
  payment: "Règlement",
  payee: "Bénéficiaire",
  reference: "Référence",
  scanToPay: "Scannez le code avec votre application bancaire pour payer.",
  page: "Page %{page} sur %{pageCount}",
  labeledValue: "%{label} : %{value}",
  reminder: {
    subject: "Rappel : facture %{number}",
    greeting: "Bonjour,",
    upcoming:
      "Je me permets de vous rappeler que la facture %{number} du %{issueDate}, d’un montant de %{total}, arrive à échéance le %{dueDate}.",
    overdue:
      "Je me permets de vous rappeler que la facture %{number} du %{issueDate}, d’un montant de %{total}, est arrivée à échéance le %{dueDate}. Je vous remercie de bien vouloir la régler dans les prochains jours.",
    alreadyPaid:
      "Si votre règlement a déjà été effectué, merci de ne pas tenir compte de ce message.",
    closing: "Cordialement,",
  },
};
