import type { invoiceDocument as english } from "@/src/i18n/en/invoiceDocument";

export const invoiceDocument: typeof english = {
  title: "Fatura",
  proFormaTitle: "Fatura pró-forma",
  number: "N.º %{number}",
  from: "Emitente",
  billTo: "Cliente",
  taxId: "ID fiscal: %{taxId}",
  issueDate: "Data de emissão",
  supplyDate: "Data da prestação",
  dueDate: "Vencimento",
  amountDue: "Valor a pagar",
  subtotal: "Subtotal",
  tax: "Imposto (%{rate}%)",
  total: "Total",
  notes: "Observações",
  payment: "Dados para pagamento",
  payee: "Beneficiário",
  reference: "Referência",
  scanToPay: "Leia o código com o app do seu banco para pagar.",
  page: "Página %{page} de %{pageCount}",
  labeledValue: "%{label}: %{value}",
  reminder: {
    subject: "Lembrete: fatura %{number}",
    greeting: "Olá,",
    upcoming:
      "Gostaria de lembrar que a fatura %{number}, de %{issueDate}, no valor de %{total}, vence em %{dueDate}.",
    overdue:
      "Gostaria de lembrar que a fatura %{number}, de %{issueDate}, no valor de %{total}, venceu em %{dueDate}. Agradeço se puder efetuar o pagamento nos próximos dias.",
    alreadyPaid:
      "Caso o pagamento já tenha sido feito, agradeço e peço que desconsidere esta mensagem.",
    closing: "Atenciosamente,",
  },
};
