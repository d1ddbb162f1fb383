import { escapeMarkup } from "@/src/documents/escapeMarkup";
import type { Invoice } from "@/src/domain/invoices/invoice";
import { PAPER_SIZES } from "@/src/domain/invoices/paper";

import { createBox, createRow, createStack, createText, type Layout } from "./blocks";
import { createInvoiceLocalizer, type InvoiceLocalizer } from "./invoiceLocalizer";
import { createItemTable, createTotals } from "./itemTable";
import { createOpeningSection } from "./openingSection";
import { paginateBlocks } from "./paginate";
import { createPaymentSection } from "./paymentSection";
import { STYLE_SHEET } from "./styles";

const PIXELS_PER_POINT = 96 / 72;
/**
 * WebKit prints at least 1.25 pixels per point, and more when it shrinks a wider page to fit. A page
 * of this height fits the paper at any of its scales, and the remainder is the bottom margin.
 */
const WEBKIT_MIN_PIXELS_PER_POINT = 1.25;
const PAGE_MARGIN = { top: 56, horizontal: 64 };
const PAGE_NUMBER_WIDTH = 110;

/**
 * Returns a self-contained HTML document. Its pages are laid out here, because WebKit neither repeats
 * a table's heading nor keeps its rows whole when it prints.
 */
export function renderInvoiceHtml(invoice: Invoice, logoDataUri: string | null): string {
  const localizer = createInvoiceLocalizer(invoice);
  return `<!DOCTYPE html>
<html lang="${invoice.language}">
<head>
<meta charset="utf-8">
<meta name="format-detection" content="telephone=no">
<title>${escapeMarkup(`${localizer.title} ${invoice.number}`)}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>${renderPages(invoice, localizer, logoDataUri).join("")}</body>
</html>`;
}

function renderPages(
  invoice: Invoice,
  localizer: InvoiceLocalizer,
  logoDataUri: string | null,
): string[] {
  const paperSize = PAPER_SIZES[invoice.paper];
  const pageWidth = Math.floor(paperSize.width * PIXELS_PER_POINT);
  const pageHeight = Math.floor(paperSize.height * WEBKIT_MIN_PIXELS_PER_POINT) - 1;
  const width = pageWidth - 2 * PAGE_MARGIN.horizontal;
  const maxHeight =
    pageHeight - PAGE_MARGIN.top - createPageFooter(invoice, localizer, 1, 1)(width).height;

  const table = createItemTable(invoice, localizer);
  // The last row stays with the totals, so that they never start a page.
  const rows = [
    ...table.rows.slice(0, -1),
    createStack([...table.rows.slice(-1), createTotals(invoice, localizer)]),
  ];
  const blocks = [
    createOpeningSection(invoice, localizer, logoDataUri)(width),
    ...rows.map((row) => ({ ...row(width), isTableRow: true })),
    ...createNotes(invoice, localizer).map((paragraph) => paragraph(width)),
    createPaymentSection(invoice, localizer)(width),
  ];
  const pages = paginateBlocks(blocks, {
    maxHeight,
    pageHeader: createPageHeader(invoice, localizer)(width),
    tableHeading: table.heading(width),
  });

  const pageStyle = `width:${pageWidth}px;padding:${PAGE_MARGIN.top}px ${PAGE_MARGIN.horizontal}px 0`;
  return pages.map((page, index) => {
    const content = `<div style="min-height:${maxHeight}px">${page.map(({ html }) => html).join("")}</div>`;
    const footer = createPageFooter(invoice, localizer, index + 1, pages.length)(width);
    return `<section class="page" style="${pageStyle}">${content}${footer.html}</section>`;
  });
}

/** Returns one layout per line of the notes, so that long notes can continue on the next page. */
function createNotes({ notes }: Invoice, { t }: InvoiceLocalizer): Layout[] {
  if (notes === "") return [];
  const [firstLine = "", ...otherLines] = notes.split("\n");
  const opening = createStack([
    createText(t("invoiceDocument.notes"), "label"),
    createText(firstLine, "body"),
  ]);
  return [createBox(opening, { top: 24 }), ...otherLines.map((line) => createText(line, "body"))];
}

function createPageHeader({ number, buyer }: Invoice, { title }: InvoiceLocalizer): Layout {
  const columns = [
    { layout: createText(`${title} ${number}`, "strong") },
    { layout: createText(buyer.name, "secondary"), isRightAligned: true },
  ];
  return createBox(createRow(columns, 32), { bottom: 16 });
}

function createPageFooter(
  { seller }: Invoice,
  { t }: InvoiceLocalizer,
  page: number,
  pageCount: number,
): Layout {
  const columns = [
    { layout: createText(seller.footer || seller.name, "small") },
    {
      layout: createText(t("invoiceDocument.page", { page, pageCount }), "small"),
      width: PAGE_NUMBER_WIDTH,
      isRightAligned: true,
    },
  ];
  return createBox(createBox(createRow(columns, 16), { top: 10, className: "page-footer" }), {
    top: 16,
  });
}
