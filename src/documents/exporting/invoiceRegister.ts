import {
  type ColumnDefinition,
  createCell,
  createSheet,
  defineMoneyColumn,
  type Sheet,
} from "@/src/domain/exporting/sheet";
import type { Invoice } from "@/src/domain/invoices/invoice";
import { getPaidDay } from "@/src/domain/invoices/invoiceStatus";
import type { Localizer } from "@/src/i18n/localizer";

const REGISTER_SHEET_NAME = "Invoices";

/** `pdfPaths` holds the path of each invoice's PDF, by invoice id. */
export function createInvoiceRegister(
  invoices: readonly Invoice[],
  pdfPaths: ReadonlyMap<string, string>,
  { t }: Localizer,
): Sheet {
  const columns: ColumnDefinition<Invoice>[] = [
    { title: t("exporting.columns.number"), getCell: (row) => createCell("text", row.number) },
    { title: t("exporting.columns.client"), getCell: (row) => createCell("text", row.buyer.name) },
    {
      title: t("exporting.columns.issueDate"),
      getCell: (row) => createCell("date", row.issueDate),
    },
    { title: t("exporting.columns.dueDate"), getCell: (row) => createCell("date", row.dueDate) },
    {
      title: t("exporting.columns.paidDate"),
      getCell: (row) => createCell("date", getPaidDay(row)),
    },
    { title: t("common.fields.currency"), getCell: (row) => createCell("text", row.currency) },
    defineMoneyColumn(t("common.fields.subtotal"), (row) => row.subtotal),
    {
      title: t("exporting.columns.taxRate"),
      isNumeric: true,
      getCell: (row) => createCell("number", row.taxRatePct),
    },
    defineMoneyColumn(t("common.fields.tax"), (row) => row.taxAmount),
    defineMoneyColumn(t("common.fields.total"), (row) => row.total),
    {
      title: t("exporting.columns.clientTaxId"),
      getCell: (row) => createCell("text", row.buyer.taxId),
    },
    {
      title: t("exporting.columns.file"),
      getCell: (row) => createCell("link", pdfPaths.get(row.id)),
    },
  ];
  return createSheet(REGISTER_SHEET_NAME, columns, invoices);
}
