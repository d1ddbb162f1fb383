import type { Buyer } from "@/src/domain/invoices/client";
import type { Invoice } from "@/src/domain/invoices/invoice";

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

const LOGO_SIZE = { width: 200, height: 72 };
const DATE_NAMES = ["issueDate", "supplyDate", "dueDate"] as const;

/** The title and logo, both parties, and the dates with the amount to pay. */
export function createOpeningSection(
  invoice: Invoice,
  localizer: InvoiceLocalizer,
  logoDataUri: string | null,
): Layout {
  const { t, title } = localizer;
  const heading = createStack(
    [
      createText(title, "title"),
      createText(t("invoiceDocument.number", { number: invoice.number }), "secondary"),
    ],
    4,
  );
  const parties = [
    { label: t("invoiceDocument.billTo"), party: invoice.buyer },
    { label: t("invoiceDocument.from"), party: invoice.seller },
  ].filter(({ party }) => party.name || party.address || party.email || party.taxId);

  const content = createStack(
    [
      createRow(
        [{ layout: heading }, { layout: createLogo(logoDataUri), width: LOGO_SIZE.width }],
        32,
      ),
      createRow(
        parties.map(({ label, party }) => ({ layout: createParty(label, party, localizer) })),
        32,
      ),
      createSummaryPanel(invoice, localizer),
    ],
    28,
  );
  return createBox(content, { bottom: 24 });
}

function createLogo(logoDataUri: string | null): Layout {
  if (logoDataUri === null) return EMPTY_LAYOUT;
  const { width, height } = LOGO_SIZE;
  const style = `margin-left:auto;max-width:${width}px;max-height:${height}px`;
  return () => ({ html: `<img alt="" style="${style}" src="${logoDataUri}">`, height });
}

function createParty(label: string, party: Buyer, { t }: InvoiceLocalizer): Layout {
  return createStack([
    createText(label, "label"),
    createText(party.name, "strong"),
    createText(party.address ?? "", "secondary"),
    createText(party.email ?? "", "secondary"),
    createText(party.taxId ? t("invoiceDocument.taxId", { taxId: party.taxId }) : "", "secondary"),
  ]);
}

function createSummaryPanel(
  invoice: Invoice,
  { t, formatDay, formatMoney }: InvoiceLocalizer,
): Layout {
  const dateColumns = DATE_NAMES.flatMap((name) => {
    const day = invoice[name];
    if (day === null) return [];
    return {
      layout: createStack(
        [createText(t(`invoiceDocument.${name}`), "label"), createText(formatDay(day), "strong")],
        3,
      ),
    };
  });
  const label = t("invoiceDocument.amountDue");
  const amount = formatMoney(invoice.total);
  const amountColumn = {
    layout: createStack([createText(label, "label"), createText(amount, "heading")]),
    width: Math.max(getColumnWidth([label], "label"), getColumnWidth([amount], "heading")),
    isRightAligned: true,
  };
  return createBox(createRow([...dateColumns, amountColumn], 12), {
    top: 12,
    bottom: 13,
    horizontal: 16,
    className: "panel",
  });
}
