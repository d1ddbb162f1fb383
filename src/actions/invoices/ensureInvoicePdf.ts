import { encode } from "base64-arraybuffer";

import type { ActionContext } from "@/src/actions/actionContext";
import { readFile } from "@/src/actions/files/fileStreams";
import { removeMediaFiles } from "@/src/actions/files/mediaFiles";
import { renderInvoiceHtml } from "@/src/documents/invoice/invoiceHtml";
import type { Invoice } from "@/src/domain/invoices/invoice";
import { PAPER_SIZES } from "@/src/domain/invoices/paper";
import { createRefusal } from "@/src/domain/outcome";
import type { Services } from "@/src/services/interfaces/services";
import { updateRecords } from "@/src/store/changes";

/** Returns the `fileUri` of a stored invoice's PDF, and prints the PDF first if it is missing. */
export async function ensureInvoicePdf(context: ActionContext, invoiceId: string): Promise<string> {
  const { store, services } = context;
  const invoice = store.getState().invoices.get(invoiceId);
  if (!invoice) throw new Error(`invoices has no record with id "${invoiceId}"`);
  if (invoice.pdfUri !== null && (await services.media.get(invoice.pdfUri))) return invoice.pdfUri;

  const pdfUri = await services.media.put(await createPdf(services, invoice), "pdf");
  const outcome = await store.commit(({ invoices }) =>
    invoices.get(invoiceId) === invoice
      ? [updateRecords("invoices", [invoiceId], { pdfUri })]
      : createRefusal("recordChanged"),
  );
  if (outcome.ok) return pdfUri;

  // While this call was printing, the invoice was edited or another call attached its PDF.
  await removeMediaFiles(context, [pdfUri]);
  return ensureInvoicePdf(context, invoiceId);
}

async function createPdf(services: Services, invoice: Invoice): Promise<string> {
  const logoDataUri = await readLogoDataUri(services, invoice.seller.logoUri);
  return services.printer.createPdf(
    renderInvoiceHtml(invoice, logoDataUri),
    PAPER_SIZES[invoice.paper],
  );
}

/** iOS does not load file URIs when printing. Returns null when there is no logo file. */
async function readLogoDataUri(
  { media, fileSystem }: Services,
  logoUri: string | null,
): Promise<string | null> {
  const uri = logoUri === null ? null : await media.get(logoUri);
  if (uri === null) return null;
  const bytes = await readFile(fileSystem, uri, (reader) => reader.read(0, reader.size));
  return `data:image/png;base64,${encode(bytes.slice().buffer)}`;
}
