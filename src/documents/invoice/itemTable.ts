import type { Invoice } from "@/src/domain/invoices/invoice";
import type { LineItem } from "@/src/domain/lineItem";

import {
  createBox,
  createRow,
  createStack,
  createText,
  EMPTY_LAYOUT,
  getColumnWidth,
  type Layout,
} from "./blocks";
import type { InvoiceLocalizer } from "./invoiceLocalizer";
import type { TextStyleName } from "./styles";

const COLUMN_GAP = 16;
const NUMBER_COLUMNS = ["quantity", "unitPrice", "amount"] as const;
const TOTALS_LABEL_WIDTH = 170;

type Cells = Record<"description" | (typeof NUMBER_COLUMNS)[number], string>;

/** Each number column is as wide as its widest cell, so that no figure wraps. */
export function createItemTable(
  { lineItems, currency }: Invoice,
  localizer: InvoiceLocalizer,
): { heading: Layout; rows: Layout[] } {
  const { t } = localizer;
  const headings: Cells = {
    description: t("common.fields.description"),
    quantity: t("common.fields.quantity"),
    unitPrice: `${t("common.fields.unitPrice")} (${currency})`,
    amount: `${t("common.fields.amount")} (${currency})`,
  };
  const rows = lineItems.map((item) => formatCells(item, localizer));
  const numberColumns = NUMBER_COLUMNS.map((name) => {
    const cellTexts = rows.map((cells) => cells[name]);
    return {
      name,
      width: Math.max(
        getColumnWidth([headings[name]], "label"),
        getColumnWidth(cellTexts, "strong"),
      ),
    };
  });

  function createTableRow(cells: Cells, styleName: TextStyleName, className: string): Layout {
    const columns = [
      { layout: createText(cells.description, styleName) },
      ...numberColumns.map(({ name, width }) => ({
        layout: createText(cells[name], styleName),
        width,
        isRightAligned: true,
      })),
    ];
    return createBox(createRow(columns, COLUMN_GAP), { top: 6, bottom: 6, className });
  }

  return {
    heading: createTableRow(headings, "label", "table-heading"),
    rows: rows.map((cells) => createTableRow(cells, "body", "table-row")),
  };
}

function formatCells(item: LineItem, localizer: InvoiceLocalizer): Cells {
  const { t, formatDecimalText, formatUnitPrice, formatAmount } = localizer;
  return {
    description:
      item.description ||
      t(item.amount < 0 ? "common.lineItem.discount" : "common.lineItem.unnamed"),
    quantity: formatDecimalText(item.quantity),
    unitPrice: formatUnitPrice(item),
    amount: formatAmount(item.amount),
  };
}

export function createTotals(
  invoice: Invoice,
  { t, formatMoney, formatDecimalText }: InvoiceLocalizer,
): Layout {
  const amountWidth = getColumnWidth([formatMoney(invoice.total)], "heading");

  function createTotalsRow(label: string, amount: number, styleName: TextStyleName): Layout {
    const columns = [
      { layout: EMPTY_LAYOUT },
      { layout: createText(label, styleName), width: TOTALS_LABEL_WIDTH },
      {
        layout: createText(formatMoney(amount), styleName),
        width: amountWidth,
        isRightAligned: true,
      },
    ];
    return createRow(columns, COLUMN_GAP);
  }

  const taxLabel = t("invoiceDocument.tax", { rate: formatDecimalText(invoice.taxRatePct) });
  const rows = [
    createTotalsRow(t("invoiceDocument.subtotal"), invoice.subtotal, "secondary"),
    createTotalsRow(taxLabel, invoice.taxAmount, "secondary"),
    createBox(createTotalsRow(t("invoiceDocument.total"), invoice.total, "heading"), { top: 6 }),
  ];
  return createBox(createStack(rows, 6), { top: 16 });
}
