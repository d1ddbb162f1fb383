import { parseISO } from "date-fns/parseISO";

import { getLocalDay } from "@/src/domain/dates";

import type { Invoice } from "./invoice";

export type InvoiceStatus = Invoice["status"] | "overdue";

/** An invoice that is due today is not overdue. */
export function getInvoiceStatus({ status, dueDate }: Invoice, today: string): InvoiceStatus {
  return status === "unpaid" && today > dueDate ? "overdue" : status;
}

export function getPaidDay({ paidAt }: Invoice): string | null {
  return paidAt === null ? null : getLocalDay(new Date(paidAt));
}

/** Returns local noon, which stays on `day` in time zones less than 12 hours away. */
export function convertDayToPaidAt(day: string): string {
  return parseISO(`${day}T12:00`).toISOString();
}
