import { countDaysBetween, shiftDay } from "@/src/domain/dates";
import { createEmptyLineItemValues } from "@/src/domain/forms/lineItemForm";
import type { DecimalSeparator, Language } from "@/src/domain/locale";
import { compareText } from "@/src/domain/text";

import type { BusinessProfile } from "./businessProfile";
import type { Client } from "./client";
import { createEmptyClientValues, formatClient } from "./clientForm";
import type { Invoice } from "./invoice";
import { formatInvoice, type InvoiceValues } from "./invoiceForm";
import { getNextInvoiceNumber } from "./invoiceNumber";
import { formatTaxRateField } from "./taxRateField";

/** The due date shortcuts, in days after the issue date. */
export const PAYMENT_TERM_DAYS = [0, 7, 14, 30, 60];
const DEFAULT_PAYMENT_TERM_DAYS = 30;

export interface DefaultsContext {
  profile: BusinessProfile;
  invoices: ReadonlyMap<string, Invoice>;
  clients: ReadonlyMap<string, Client>;
  today: string;
  language: Language;
  decimalSeparator: DecimalSeparator;
  createId: () => string;
}

function getPaymentTermDays({ issueDate, dueDate }: Invoice): number {
  return Math.max(0, countDaysBetween(issueDate, dueDate));
}

/** Takes the tax rate and the payment term from the invoice that was created last. */
export function createNewInvoiceValues(context: DefaultsContext): InvoiceValues {
  const { profile, invoices, today } = context;
  const [latest] = [...invoices.values()].sort((left, right) =>
    compareText(right.createdAt, left.createdAt),
  );
  return {
    client: createEmptyClientValues(context.language),
    number: getNextInvoiceNumber(invoices, profile.nextInvoiceNo),
    currency: profile.defaultCurrency,
    issueDate: today,
    dueDate: shiftDay(today, latest ? getPaymentTermDays(latest) : DEFAULT_PAYMENT_TERM_DAYS),
    supplyDate: "",
    lineItems: [createEmptyLineItemValues(context.createId())],
    taxRatePct: formatTaxRateField(latest?.taxRatePct ?? "0", context.decimalSeparator),
    notes: "",
    isProForma: false,
    usesCurrentProfile: true,
  };
}

/** Copies `source` with the next number, today's dates and its client's current details. */
export function createDuplicateValues(source: Invoice, context: DefaultsContext): InvoiceValues {
  const { profile, invoices, today } = context;
  const values = formatInvoice(source, context.decimalSeparator);
  const client = context.clients.get(source.clientId);
  return {
    ...values,
    client: client ? formatClient(client) : values.client,
    number: getNextInvoiceNumber(invoices, profile.nextInvoiceNo),
    issueDate: today,
    dueDate: shiftDay(today, getPaymentTermDays(source)),
    supplyDate: "",
    lineItems: values.lineItems.map((item) => ({ ...item, id: context.createId() })),
  };
}
