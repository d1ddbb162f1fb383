import path from "node:path";

import { PDFDocument } from "@cantoo/pdf-lib";
import sharp from "sharp";

const FONT_PATH = path.join(__dirname, "../../assets/fonts/Inter-Regular.ttf");
const MARGIN = 40;

const RECEIPT_TEXT = [
  "Juniper Coffee",
  "Portland, OR 97205",
  "2026-03-14 09:41",
  "Latte\t\t\t$4.50",
  "Sandwich\t\t$8.00",
  "Subtotal\t\t\t$12.50",
  "Tax\t\t\t\t$1.00",
  "Total\t\t\t$13.50",
].join("\n");

export const EXPECTED_RESULT = {
  vendor: "Juniper Coffee",
  date: "2026-03-14",
  currency: "USD",
  subtotal: 12.5,
  tax: 1,
  total: 13.5,
};

export function drawSampleReceipt() {
  const text = {
    text: RECEIPT_TEXT,
    font: "Inter 30",
    fontfile: FONT_PATH,
    spacing: 16,
    rgba: true,
  };
  return sharp({ text })
    .flatten({ background: "white" })
    .extend({ top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN, background: "white" })
    .jpeg()
    .toBuffer();
}

/** Returns a PDF with the receipt as text on its first page. */
export async function createSamplePdf({ pageCount = 1, password = "", invoiceXml = "" } = {}) {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText(RECEIPT_TEXT, { x: MARGIN, y: 780, size: 12, lineHeight: 18 });
  while (pdf.getPageCount() < pageCount) pdf.addPage();
  if (invoiceXml) await pdf.attach(Buffer.from(invoiceXml).toString("base64"), "factur-x.xml");
  if (password) pdf.encrypt({ userPassword: password, ownerPassword: password });
  return pdf.save();
}
