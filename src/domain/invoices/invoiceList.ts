import { type Money, sumByCurrency } from "@/src/domain/money";
import { compareText, createSearchKey } from "@/src/domain/text";

import type { Invoice } from "./invoice";
import { getInvoiceStatus } from "./invoiceStatus";

export const STATUS_FILTERS = ["all", "unpaid", "overdue", "paid"] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

export interface Receivables {
  /** Includes the overdue amounts. */
  outstanding: Money[];
  outstandingCount: number;
  overdue: Money[];
  overdueCount: number;
}

/** Newest issue date first. */
export function listInvoices(invoices: ReadonlyMap<string, Invoice>): Invoice[] {
  return [...invoices.values()].sort(
    (left, right) =>
      compareText(right.issueDate, left.issueDate) || compareText(right.createdAt, left.createdAt),
  );
}

/** Matches invoice numbers and client names. */
export function searchInvoices(invoices: readonly Invoice[], query: string): readonly Invoice[] {
  const queryKey = createSearchKey(query);
  if (queryKey === "") return invoices;
  return invoices.filter(({ number, buyer }) =>
    createSearchKey(`${number} ${buyer.name}`).includes(queryKey),
  );
}

/** Each invoice is in "all" and in the group that its status chip names. */
export function groupByStatus(
  invoices: readonly Invoice[],
  today: string,
): Record<StatusFilter, Invoice[]> {
  const groups: Record<StatusFilter, Invoice[]> = {
    all: [...invoices],
    unpaid: [],
    overdue: [],
    paid: [],
  };
  for (const invoice of invoices) groups[getInvoiceStatus(invoice, today)].push(invoice);
  return groups;
}

export function summarizeReceivables(
  invoices: readonly Invoice[],
  today: string,
  defaultCurrency: string,
): Receivables {
  const { unpaid, overdue } = groupByStatus(invoices, today);
  return {
    outstanding: sumByCurrency([...unpaid, ...overdue], defaultCurrency),
    outstandingCount: unpaid.length + overdue.length,
    overdue: sumByCurrency(overdue, defaultCurrency),
    overdueCount: overdue.length,
  };
}
