import type { BusinessProfile } from "./businessProfile";
import type { Invoice } from "./invoice";
import { createMatchKey } from "./matchKey";

export const MAX_SEQUENCE_NUMBER = 999_999_999;

const SEQUENCE_PATTERN = /^inv-(\d{1,9})$/;

type Invoices = ReadonlyMap<string, Invoice>;

export function formatInvoiceNumber(sequenceNumber: number): string {
  return `INV-${String(sequenceNumber).padStart(4, "0")}`;
}

/** Returns the first unused number from `nextInvoiceNo` on. */
export function getNextInvoiceNumber(invoices: Invoices, nextInvoiceNo: number): string {
  const usedKeys = new Set([...invoices.values()].map(({ number }) => createMatchKey(number)));
  let sequenceNumber = nextInvoiceNo;
  while (usedKeys.has(createMatchKey(formatInvoiceNumber(sequenceNumber)))) sequenceNumber += 1;
  return formatInvoiceNumber(sequenceNumber);
}

/** Returns whether an invoice other than `invoiceId` has `number`. */
export function isInvoiceNumberUsed(
  invoices: Invoices,
  number: string,
  invoiceId: string,
): boolean {
  const key = createMatchKey(number);
  return [...invoices.values()].some(
    (invoice) => invoice.id !== invoiceId && createMatchKey(invoice.number) === key,
  );
}

/** Moves `nextInvoiceNo` past `number`. A number in another format leaves the sequence unchanged. */
export function advanceSequence(profile: BusinessProfile, number: string): BusinessProfile {
  const digits = SEQUENCE_PATTERN.exec(createMatchKey(number))?.[1];
  if (digits === undefined) return profile;
  return { ...profile, nextInvoiceNo: Math.max(profile.nextInvoiceNo, Number(digits) + 1) };
}
