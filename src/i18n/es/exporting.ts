import type { exporting as english } from "@/src/i18n/en/exporting";

export const exporting: typeof english = {
  title: "Exportar",
  scope: "Qué exportar",
  selectedItems: "Selección",
  months: "Meses",
  shortcuts: "Periodos de %{year}",
  wholeYear: "Año",
  quarter: "T%{quarter}",
  generate: "Generar",
  chooseMonths: "Elige al menos un mes",
  sheetCount: {
    one: "%{count} hoja",
    other: "%{count} hojas",
  },
  receiptCount: {
    one: "%{count} recibo",
    other: "%{count} recibos",
  },
  exportsLeft: "Exportaciones gratis restantes este mes: %{remaining} de %{limit}",
  draftsLeftOut: {
    one: "%{count} borrador queda fuera",
    other: "%{count} borradores quedan fuera",
  },
  empty: {
    title: "Aún no hay nada que exportar",
    message: "Guarda un gasto y su mes aparecerá aquí.",
  },
  selection: {
    change: "Cambiar",
    more: {
      one: "y %{count} más",
      other: "y %{count} más",
    },
    emptyTitle: "No hay gastos seleccionados",
    emptyMessage: "Elige los que quieras de tu lista, como los de un viaje o un proyecto.",
    choose: "Elegir gastos",
  },
  pack: {
    title: "Paquete para la gestoría",
    help: "Un ZIP con el Excel, los recibos y las facturas",
    progress: "Empaquetando tus documentos",
    missingTitle: {
      one: "Falta el archivo de %{count} recibo",
      other: "Faltan los archivos de %{count} recibos",
    },
  },
  preview: {
    title: "Vista previa",
    sheets: "Hojas",
    kilobytes: "%{size} KB",
    share: "Compartir",
    alreadyCounted: "Volver a compartir este archivo es gratis",
    shareFailed:
      "No se pudo compartir el archivo. Comprueba el espacio libre e inténtalo de nuevo.",
    unavailableTitle: "No hay exportación que mostrar",
    unavailableMessage: "Elige meses o gastos y vuelve a generarla.",
    chooseAgain: "Elegir qué exportar",
  },
  files: {
    workbook: "Gastos %{period}",
    pack: "Contabilidad %{period}",
    period: "%{from} a %{to}",
    register: "Registro de facturas %{period}",
    receipts: "Recibos",
    missing: "Falta el archivo",
  },
  columns: {
    month: "Mes",
    receipt: "Recibo",
    number: "Número",
    client: "Cliente",
    clientTaxId: "ID fiscal del cliente",
    issueDate: "Fecha de emisión",
    dueDate: "Vencimiento",
    paidDate: "Fecha de cobro",
    taxRate: "Tipo impositivo (%)",
    file: "Archivo",
  },
};
