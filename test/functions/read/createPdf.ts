import { PDFDocument, type PDFPage } from "@cantoo/pdf-lib";

/** Returns a PDF whose first page, 400 by 400 points, is filled by `draw`. */
export async function createPdf(draw: (page: PDFPage, pdf: PDFDocument) => unknown) {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([400, 400]);
  page.setFontSize(12);
  await draw(page, pdf);
  return pdf.save();
}
