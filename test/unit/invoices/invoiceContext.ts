import { randomUUID } from "node:crypto";

import sharp from "sharp";

import { ensureInvoicePdf } from "@/src/actions/invoices/ensureInvoicePdf";
import { saveInvoice } from "@/src/actions/invoices/saveInvoice";
import { createEmptyLineItemValues } from "@/src/domain/forms/lineItemForm";
import { createEmptyProfile } from "@/src/domain/invoices/businessProfile";
import { createNewInvoiceValues } from "@/src/domain/invoices/invoiceDefaults";
import { createInvoiceFormSchema, formatInvoice } from "@/src/domain/invoices/invoiceForm";

export const VALID_IBAN = "DE79000000001234567890";

export function buildDefaultsContext(state = {}) {
  return {
    profile: createEmptyProfile("EUR"),
    invoices: new Map(),
    clients: new Map(),
    ...state,
    today: "2026-04-15",
    language: "en",
    decimalSeparator: ".",
    createId: randomUUID,
  };
}

/** `client` and each of `lineItems` are the fields that differ. */
function mergeValues(values, { client = {}, lineItems, ...changes }) {
  return {
    ...values,
    ...changes,
    client: { ...values.client, ...client },
    lineItems:
      lineItems?.map((item) => ({ ...createEmptyLineItemValues(randomUUID()), ...item })) ??
      values.lineItems,
  };
}

/** Returns valid form values for a new invoice, with `changes` typed in. */
export function buildValues(changes = {}, state = {}) {
  const requiredValues = {
    client: { name: "Northwind Studio" },
    lineItems: [{ unitPrice: "125" }],
  };
  return mergeValues(
    mergeValues(createNewInvoiceValues(buildDefaultsContext(state)), requiredValues),
    changes,
  );
}

export function parseValues(values) {
  return createInvoiceFormSchema(".").parse(values);
}

/** Returns the message of each issue that `schema` finds, by dotted path. */
export function findErrors(schema, values) {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join("."), message]));
}

async function submitValues(context, invoiceId, values) {
  const outcome = await saveInvoice(context, invoiceId, parseValues(values));
  return outcome.ok ? context.store.getState().invoices.get(invoiceId) : outcome;
}

/** Saves a new invoice as the editor does. Returns the stored record, or the refusal. */
export function createInvoice(context, changes = {}) {
  return submitValues(context, randomUUID(), buildValues(changes, context.store.getState()));
}

export function editInvoice(context, invoice, changes = {}) {
  return submitValues(context, invoice.id, mergeValues(formatInvoice(invoice, "."), changes));
}

/** The test printer writes the HTML itself into the PDF file. */
export async function readPrintedHtml(context, invoice) {
  const { media, fileSystem } = context.services;
  return fileSystem
    .readBytes(await media.get(await ensureInvoicePdf(context, invoice.id)))
    .toString();
}

/** Returns the URI of a temporary image, as the photo picker does. */
export async function createPickedImage({ services }, background = "green") {
  const bytes = await sharp({ create: { width: 1280, height: 320, channels: 3, background } })
    .jpeg()
    .toBuffer();
  return services.fileSystem.writeBytes(`cache/${randomUUID()}.jpg`, bytes);
}

export function listMediaFiles({ services }) {
  return services.fileSystem.listFiles("document/media");
}
