import type { ActionContext } from "@/src/actions/actionContext";
import { createLineItemRecords } from "@/src/domain/forms/lineItemForm";
import { getSeller } from "@/src/domain/invoices/businessProfile";
import type { Client } from "@/src/domain/invoices/client";
import { type Invoice, invoiceSchema, listInvoiceFiles } from "@/src/domain/invoices/invoice";
import { findInvoiceClient, mergeClientDetails } from "@/src/domain/invoices/invoiceClient";
import type { InvoiceFields } from "@/src/domain/invoices/invoiceForm";
import { advanceSequence, isInvoiceNumberUsed } from "@/src/domain/invoices/invoiceNumber";
import { calculateInvoiceTotals } from "@/src/domain/invoices/invoiceTotals";
import { getRegionPaper } from "@/src/domain/invoices/paper";
import { createRefusal, type Outcome } from "@/src/domain/outcome";
import { getRemainingQuota, incrementUsage } from "@/src/domain/quota";
import type { Services } from "@/src/services/interfaces/services";
import { putRecord, setSingleton } from "@/src/store/changes";
import type { StoreState } from "@/src/store/state";

import { removeUnusedFiles } from "./removeUnusedFiles";

type SaveRefusal = "duplicateNumber" | "quotaExceeded";

/** Stores the invoice, its client, the next number and the monthly count in one commit. */
export async function saveInvoice(
  context: ActionContext,
  invoiceId: string,
  fields: InvoiceFields,
): Promise<Outcome<SaveRefusal>> {
  const { store, services } = context;
  const replacedInvoice = store.getState().invoices.get(invoiceId);

  const outcome = await store.commit<SaveRefusal>((state) => {
    const now = services.getNow();
    const original = state.invoices.get(invoiceId);
    if (isInvoiceNumberUsed(state.invoices, fields.number, invoiceId)) {
      return createRefusal("duplicateNumber");
    }
    if (!original && getRemainingQuota(state, "invoices", now) === 0) {
      return createRefusal("quotaExceeded");
    }

    const client = createClientRecord(services, state, fields, original);
    const invoice = createInvoiceRecord(services, state, {
      ...fields,
      id: invoiceId,
      clientId: client.id,
    });
    const changes = [putRecord("invoices", invoice), putRecord("clients", client)];
    if (fields.number !== original?.number) {
      changes.push(setSingleton("profile", advanceSequence(state.profile, fields.number)));
    }
    if (!original) {
      changes.push(setSingleton("usage", incrementUsage(state.usage, "invoices", now)));
    }
    return changes;
  });

  if (replacedInvoice) await removeUnusedFiles(context, listInvoiceFiles(replacedInvoice));
  return outcome;
}

function createClientRecord(
  { createId, getNow }: Services,
  { clients }: StoreState,
  { client: entered }: InvoiceFields,
  original: Invoice | undefined,
): Client {
  const stored = findInvoiceClient(clients, entered.name, original);
  const client = stored
    ? mergeClientDetails(stored, entered, original)
    : { ...entered, id: createId() };
  return { ...client, lastUsedAt: getNow().toISOString() };
}

function createInvoiceRecord(
  { regionalFormat, getNow }: Services,
  { invoices, profile }: StoreState,
  fields: InvoiceFields & Pick<Invoice, "id" | "clientId">,
): Invoice {
  const original = invoices.get(fields.id);
  const savedAt = getNow().toISOString();
  // Parsing drops the fields that only the form has.
  return invoiceSchema.parse({
    ...fields,
    ...calculateInvoiceTotals(fields.lineItems, fields.taxRatePct),
    seller: original && !fields.usesCurrentProfile ? original.seller : getSeller(profile),
    buyer: fields.client,
    language: fields.client.language,
    regionalFormat,
    paper: getRegionPaper(regionalFormat.region),
    lineItems: createLineItemRecords(fields.lineItems, "invoice", fields.id),
    status: original?.status ?? "unpaid",
    paidAt: original?.paidAt ?? null,
    pdfUri: null,
    createdAt: original?.createdAt ?? savedAt,
    updatedAt: savedAt,
  } satisfies Invoice);
}
