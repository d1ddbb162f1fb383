import type { ActionContext } from "@/src/actions/actionContext";
import { captureReceipt } from "@/src/actions/scan/captureReceipt";
import type { ScanQueue } from "@/src/actions/scan/scanQueue";
import { escapeMarkup } from "@/src/documents/escapeMarkup";
import { getLocalDay } from "@/src/domain/dates";
import type { DraftExpense } from "@/src/domain/expenses/expense";
import { planStoredReceipt } from "@/src/domain/imageGeometry";
import { PAPER_SIZES } from "@/src/domain/invoices/paper";

import { type Merchant, MERCHANTS } from "./merchants";
import { layOutReceipt, listProductLines, type Purchase } from "./purchase";
import { drawReceiptImage, encodeJpeg } from "./receiptImage";
import type { ReceiptRow } from "./receiptSvg";

export interface SampleReceipt {
  label: string;
  merchant: Merchant;
  source: "photo" | "pdf";
}

export const SAMPLE_RECEIPTS: SampleReceipt[] = [
  { label: "English", merchant: MERCHANTS.bistro, source: "photo" },
  { label: "Spanish", merchant: MERCHANTS.spanishTaxi, source: "photo" },
  { label: "French", merchant: MERCHANTS.frenchCafe, source: "photo" },
  { label: "Portuguese", merchant: MERCHANTS.portugueseCafe, source: "photo" },
  { label: "German", merchant: MERCHANTS.germanStationer, source: "photo" },
  { label: "PDF", merchant: MERCHANTS.designSoftware, source: "pdf" },
];

/** The app's own queue uploads the draft at its next launch. */
const INACTIVE_SCAN_QUEUE: ScanQueue = {
  run: async () => undefined,
  cancelScheduledRun: () => undefined,
};

function renderRow(row: ReceiptRow): string {
  if (row === null) return "<hr>";
  const cells = [row].flat().map((text) => `<span>${escapeMarkup(text)}</span>`);
  return `<p style="display: flex; justify-content: space-between">${cells.join("")}</p>`;
}

function renderReceiptHtml(purchase: Purchase): string {
  const { vendor, rows } = layOutReceipt(purchase);
  return `<body style="margin: 96px; font: 20px sans-serif">
<h1>${escapeMarkup(vendor)}</h1>${rows.map(renderRow).join("")}</body>`;
}

/** Stores `sample`, dated today, as a draft that waits for extraction. */
export async function captureSampleReceipt(
  context: ActionContext,
  { merchant, source }: SampleReceipt,
): Promise<DraftExpense> {
  const { printer, getNow } = context.services;
  const purchase = { merchant, date: getLocalDay(getNow()), lines: listProductLines(merchant) };
  const uri =
    source === "pdf"
      ? await printer.createPdf(renderReceiptHtml(purchase), PAPER_SIZES.letter)
      : encodeJpeg(await drawReceiptImage(purchase), planStoredReceipt);
  return captureReceipt({ ...context, scanQueue: INACTIVE_SCAN_QUEUE }, uri, source);
}
