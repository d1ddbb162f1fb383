import type { invoiceDocument as english } from "@/src/i18n/en/invoiceDocument";

export const invoiceDocument: typeof english = {
  title: "Factura",
  proFormaTitle: "Factura proforma",
  number: "N.º %{number}",
  from: "Emisor",
  billTo: "Cliente",
  taxId: "ID fiscal: %{taxId}",
  issueDate: "Fecha de emisión",
  supplyDate: "Fecha de operación",
  dueDate: "Vencimiento",
  amountDue: "Importe a pagar",
  subtotal: "Base imponible",
  tax: "Impuesto (%{rate} %)",
  total: "Total",
  notes: "Observaciones",
  payment: "Datos de pago",
  payee: "Beneficiario",
  reference: "Concepto",
  scanToPay: "Escanee el código con su app bancaria para pagar.",
  page: "Página %{page} de %{pageCount}",
  labeledValue: "%{label}: %{value}",
  reminder: {
    subject: "Recordatorio: factura %{number}",
    greeting: "Buenos días:",
    upcoming:
      "Le recuerdo que la factura %{number} del %{issueDate}, por importe de %{total}, vence el %{dueDate}.",
    overdue:
      "Le recuerdo que la factura %{number} del %{issueDate}, por importe de %{total}, venció el %{dueDate}. Le agradecería que realizara el pago en los próximos días.",
    alreadyPaid: "Si ya ha realizado el pago, muchas gracias; puede ignorar este mensaje.",
    closing: "Un cordial saludo,",
  },
};
