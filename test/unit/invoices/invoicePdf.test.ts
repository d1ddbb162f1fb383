import { updateClient } from "@/src/actions/invoices/clients";
import { deleteInvoice } from "@/src/actions/invoices/deleteInvoice";
import { ensureInvoicePdf } from "@/src/actions/invoices/ensureInvoicePdf";
import { saveLogo, updateProfile } from "@/src/actions/invoices/profile";
import { printInvoice, shareInvoice } from "@/src/actions/invoices/sendInvoice";
import { updateSettings } from "@/src/actions/updateSettings";
import { createTestContext, launchApp } from "@/test/doubles/testContext";
import { GERMAN_FORMAT } from "@/test/fixtures/records";

import {
  createInvoice,
  createPickedImage,
  editInvoice,
  listMediaFiles,
  readPrintedHtml,
} from "./invoiceContext";

async function createContextWithInvoice(serviceOverrides = {}) {
  const context = await createTestContext({}, serviceOverrides);
  return { context, invoice: await createInvoice(context), ...context.services };
}

test("fault case 13: later changes to the client, profile and locale leave an invoice as it was", async () => {
  const context = await createTestContext({ profile: { name: "Old Name" } });
  await saveLogo(context, await createPickedImage(context, "green"));
  const invoice = await createInvoice(context, { client: { address: "1 Old Quay" } });
  const originalHtml = await readPrintedHtml(context, invoice);

  await updateClient(context, invoice.clientId, {
    ...invoice.buyer,
    address: "2 New Quay",
    language: "fr",
  });
  await updateProfile(context, { name: "New Name" });
  await saveLogo(context, await createPickedImage(context, "red"));
  await updateSettings(context, { language: "de" });
  await context.services.media.remove(await ensureInvoicePdf(context, invoice.id));
  const restarted = await launchApp({ ...context.services, regionalFormat: GERMAN_FORMAT });

  expect(originalHtml).toContain("1 Old Quay");
  expect(await readPrintedHtml(restarted, invoice)).toBe(originalHtml);
});

test("fault case 16: the logo is inlined, and the HTML refers to no other resource", async () => {
  const context = await createTestContext({}, { regionalFormat: GERMAN_FORMAT });
  await saveLogo(context, await createPickedImage(context));
  const html = await readPrintedHtml(context, await createInvoice(context));
  expect(html.match(/(src=|href=|url\().{0,28}/g)).toEqual(['src="data:image/png;base64,iVBOR']);
});

test.each([
  ["DE", { width: 595, height: 842 }],
  [null, { width: 595, height: 842 }],
  ["US", { width: 612, height: 792 }],
  ["CA", { width: 612, height: 792 }],
  ["MX", { width: 612, height: 792 }],
])("fault case 16: the region %s requests the paper %j", async (region, expected) => {
  const { context, invoice, printer } = await createContextWithInvoice({
    regionalFormat: { ...GERMAN_FORMAT, region },
  });
  await ensureInvoicePdf(context, invoice.id);
  expect(printer.createPdf).toHaveBeenCalledWith(expect.any(String), expected);
});

test("an existing PDF is not printed again", async () => {
  const { context, invoice, printer } = await createContextWithInvoice();
  await ensureInvoicePdf(context, invoice.id);
  await ensureInvoicePdf(context, invoice.id);
  expect(printer.createPdf).toHaveBeenCalledTimes(1);
});

test("an edit replaces the PDF", async () => {
  const { context, invoice } = await createContextWithInvoice();
  await ensureInvoicePdf(context, invoice.id);
  await editInvoice(context, invoice, { notes: "Order 4711" });
  expect(await readPrintedHtml(context, invoice)).toContain("Order 4711");
  expect(await listMediaFiles(context)).toHaveLength(1);
});

test("a PDF that was printing during an edit is discarded", async () => {
  const { context, invoice, printer } = await createContextWithInvoice();
  const createPdf = printer.createPdf.getMockImplementation();
  printer.createPdf.mockImplementationOnce(async (html) => {
    await editInvoice(context, invoice, { notes: "Order 4711" });
    return createPdf(html);
  });
  expect(await readPrintedHtml(context, invoice)).toContain("Order 4711");
});

test("concurrent requests end with one PDF", async () => {
  const { context, invoice } = await createContextWithInvoice();
  const [first, second] = await Promise.all([
    ensureInvoicePdf(context, invoice.id),
    ensureInvoicePdf(context, invoice.id),
  ]);
  expect(second).toBe(first);
  expect(await listMediaFiles(context)).toHaveLength(1);
});

test("a failed print can be retried", async () => {
  const { context, invoice, printer } = await createContextWithInvoice();
  printer.createPdf.mockRejectedValueOnce(new Error("disk is full"));
  await expect(ensureInvoicePdf(context, invoice.id)).rejects.toThrow("disk is full");
  expect(await readPrintedHtml(context, invoice)).toContain("INV-0001");
});

test("deleting an invoice removes its PDF", async () => {
  const { context, invoice } = await createContextWithInvoice();
  await ensureInvoicePdf(context, invoice.id);
  await deleteInvoice(context, invoice.id);
  expect(await listMediaFiles(context)).toEqual([]);
});

test("the PDF is shared under a readable name without path characters", async () => {
  const context = await createTestContext();
  await shareInvoice(
    context,
    await createInvoice(context, { number: "2026/17", client: { name: "Müller: R&D" } }),
  );
  expect(context.services.sharing.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/\/share\/2026 17 Müller R&D\.pdf$/),
    "application/pdf",
  );
});

test("printing opens the PDF in the print preview", async () => {
  const { context, invoice, printer } = await createContextWithInvoice();
  await printInvoice(context, invoice);
  expect(printer.openPrintPreview).toHaveBeenCalledWith(
    expect.stringContaining("INV-0001 Northwind Studio.pdf"),
  );
});

test("fault case 22: records name the logo and the PDF relative to the document directory", async () => {
  const context = await createTestContext();
  await saveLogo(context, await createPickedImage(context));
  const { id } = await createInvoice(context);
  await ensureInvoicePdf(context, id);

  const { profile, invoices } = (await launchApp(context.services)).store.getState();
  const { seller, pdfUri } = invoices.get(id);
  for (const fileUri of [profile.logoUri, seller.logoUri, pdfUri]) {
    expect(context.services.fileSystem.files.has(`document/${fileUri}`)).toBe(true);
  }
});
