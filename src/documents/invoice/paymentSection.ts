import { renderSVG } from "uqr";

import { createEpcPayload } from "@/src/domain/invoices/epcPayload";
import type { Invoice } from "@/src/domain/invoices/invoice";
import { formatIban } from "@/src/domain/invoices/profileForm";

import {
  type Column,
  createBox,
  createRow,
  createStack,
  createText,
  EMPTY_LAYOUT,
  type Layout,
} from "./blocks";
import type { InvoiceLocalizer } from "./invoiceLocalizer";

const LABEL_WIDTH = 130;
/** 33 mm, including the quiet zone. */
const QR_CODE_SIZE = 124;
const QUIET_ZONE_MODULES = 4;

interface BankDetail {
  label: string;
  value: string;
}

/** Returns what a bank transfer needs, or nothing if the seller has neither IBAN nor BIC. */
export function listBankDetails(
  { seller, number }: Invoice,
  { t }: InvoiceLocalizer,
): BankDetail[] {
  if (seller.iban === "" && seller.bic === "") return [];
  return [
    { label: t("invoiceDocument.payee"), value: seller.name },
    { label: "IBAN", value: formatIban(seller.iban) },
    { label: "BIC", value: seller.bic },
    { label: t("invoiceDocument.reference"), value: number },
  ].filter(({ value }) => value !== "");
}

export function createPaymentSection(invoice: Invoice, localizer: InvoiceLocalizer): Layout {
  const { t } = localizer;
  const { paymentDetails } = invoice.seller;
  const bankDetails = listBankDetails(invoice, localizer);
  if (bankDetails.length === 0 && paymentDetails === "") return EMPTY_LAYOUT;

  const epcPayload = createEpcPayload(invoice);
  const details = [
    createText(t("invoiceDocument.payment"), "label"),
    createStack(bankDetails.map(createBankDetailRow)),
    createText(paymentDetails, "body"),
    createText(epcPayload === null ? "" : t("invoiceDocument.scanToPay"), "small"),
  ];
  const columns: Column[] = [{ layout: createStack(details, 6) }];
  if (epcPayload !== null) columns.push({ layout: createQrCode(epcPayload), width: QR_CODE_SIZE });

  const panel = createBox(createRow(columns, 24, "center"), {
    top: 14,
    bottom: 14,
    horizontal: 16,
    className: "panel",
  });
  return createBox(panel, { top: 24 });
}

function createBankDetailRow({ label, value }: BankDetail): Layout {
  return createRow(
    [
      { layout: createText(label, "secondary"), width: LABEL_WIDTH },
      { layout: createText(value, "body") },
    ],
    8,
  );
}

function createQrCode(payload: string): Layout {
  return (width) => ({
    html: renderSVG(payload, { ecc: "M", border: QUIET_ZONE_MODULES }),
    height: width,
  });
}
