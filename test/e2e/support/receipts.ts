import sharp from "sharp";

import { drawReceiptSvg } from "@/dev/samples/receiptSvg";

export const CAFE_RECEIPT = {
  vendor: "Café Lumière",
  rows: [
    "12 rue des Tilleuls",
    "69002 Lyon",
    "Tél. 04 65 71 20 18",
    null,
    ["Le 23/11/2025", "12:41"],
    null,
    ["1 Croque monsieur", "7,80"],
    ["2 Espresso", "4,60"],
    null,
    ["TOTAL TTC", "12,40 €"],
    ["Total HT", "11,27"],
    ["TVA 10%", "1,13"],
    ["Carte bancaire", "12,40"],
    null,
    "Merci de votre visite",
  ],
};

/** Returns `receipt` as a JPEG, in the form that a file chooser takes. */
export async function createReceiptPhoto(receipt = CAFE_RECEIPT) {
  const buffer = await sharp(Buffer.from(drawReceiptSvg(receipt)))
    .jpeg()
    .toBuffer();
  return { name: "receipt.jpg", mimeType: "image/jpeg", buffer };
}

/** Returns `receipt` as a PDF with a text layer, printed in a page of the browser `context`. */
export async function createReceiptPdf(context, receipt = CAFE_RECEIPT) {
  const page = await context.newPage();
  await page.setContent(drawReceiptSvg(receipt));
  const buffer = await page.pdf({ format: "A4" });
  await page.close();
  return { name: "receipt.pdf", mimeType: "application/pdf", buffer };
}
