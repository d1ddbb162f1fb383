import type { exporting as english } from "@/src/i18n/en/exporting";

export const exporting: typeof english = {
  title: "Exportar",
  scope: "O que exportar",
  selectedItems: "Selecionados",
  months: "Meses",
  shortcuts: "Períodos de %{year}",
  wholeYear: "Ano",
  quarter: "T%{quarter}",
  generate: "Gerar",
  chooseMonths: "Escolha pelo menos um mês",
  sheetCount: {
    one: "%{count} planilha",
    other: "%{count} planilhas",
  },
  receiptCount: {
    one: "%{count} recibo",
    other: "%{count} recibos",
  },
  exportsLeft: "Exportações grátis restantes no mês: %{remaining} de %{limit}",
  draftsLeftOut: {
    one: "%{count} rascunho fica de fora",
    other: "%{count} rascunhos ficam de fora",
  },
  empty: {
    title: "Nada para exportar ainda",
    message: "Salve uma despesa e o mês dela aparece aqui.",
  },
  selection: {
    change: "Alterar",
    more: {
      one: "e mais %{count}",
      other: "e mais %{count}",
    },
    emptyTitle: "Nenhuma despesa selecionada",
    emptyMessage: "Escolha as que quiser na sua lista, como as de uma viagem ou de um projeto.",
    choose: "Escolher despesas",
  },
  pack: {
    title: "Pacote para o contador",
    help: "Um ZIP com a planilha, os recibos e as faturas",
    progress: "Empacotando seus documentos",
    missingTitle: {
      one: "Falta o arquivo de %{count} recibo",
      other: "Faltam os arquivos de %{count} recibos",
    },
  },
  preview: {
    title: "Prévia da exportação",
    sheets: "Planilhas",
    kilobytes: "%{size} KB",
    share: "Compartilhar",
    alreadyCounted: "Compartilhar este arquivo de novo é grátis",
    shareFailed:
      "Não foi possível compartilhar o arquivo. Verifique o espaço livre e tente de novo.",
    unavailableTitle: "Nenhuma exportação para mostrar",
    unavailableMessage: "Escolha meses ou despesas e gere de novo.",
    chooseAgain: "Escolher o que exportar",
  },
  files: {
    workbook: "Despesas %{period}",
    pack: "Contabilidade %{period}",
    period: "%{from} a %{to}",
    register: "Registro de faturas %{period}",
    receipts: "Recibos",
    missing: "Arquivo ausente",
  },
  columns: {
    month: "Mês",
    receipt: "Recibo",
    number: "Número",
    client: "Cliente",
    clientTaxId: "Nº fiscal do cliente",
    issueDate: "Data de emissão",
    dueDate: "Vencimento",
    paidDate: "Paga em",
    taxRate: "Alíquota (%)",
    file: "Arquivo",
  },
};
