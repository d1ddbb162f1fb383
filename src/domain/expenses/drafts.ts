import { OTHER_CATEGORY_ID } from "@/src/domain/category";
import { compareText } from "@/src/domain/text";

import type { DraftExpense, Expense } from "./expense";

export type ExpensesById = ReadonlyMap<string, Expense>;

export function createEmptyDraft(id: string, currency: string, now: Date): DraftExpense {
  return {
    id,
    status: "draft",
    scan: { state: "manual" },
    vendor: "",
    date: null,
    currency,
    isCurrencyAssumed: false,
    subtotal: null,
    tax: null,
    tip: null,
    total: null,
    categoryId: OTHER_CATEGORY_ID,
    notes: "",
    lineItems: [],
    uncertainFields: [],
    sourceType: "manual",
    fileUri: null,
    thumbUri: null,
    extractionModel: null,
    extractedVendor: null,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

/** Oldest first. */
export function listDrafts(expenses: ExpensesById): DraftExpense[] {
  return [...expenses.values()]
    .filter((expense) => expense.status === "draft")
    .sort((left, right) => compareText(left.createdAt, right.createdAt));
}

export function isWaitingForScan(expense: Expense | undefined): boolean {
  return expense?.status === "draft" && expense.scan.state === "waiting";
}

export function isBeingScanned({ scan }: DraftExpense): boolean {
  return scan.state === "waiting" && scan.failure === null;
}

export function isReadyForReview({ scan }: DraftExpense): boolean {
  return scan.state === "extracted" || scan.state === "manual";
}

/** Oldest first, except that a draft the server failed on goes last, so it cannot block the rest. */
export function listScanQueue(expenses: ExpensesById): DraftExpense[] {
  const hasServerFailure = ({ scan }: DraftExpense) =>
    scan.state === "waiting" && (scan.failure === "server" || scan.failure === "timeout");
  return listDrafts(expenses)
    .filter(isWaitingForScan)
    .sort((left, right) => Number(hasServerFailure(left)) - Number(hasServerFailure(right)));
}

/** Prefers a draft that is ready over one that is still being scanned. */
export function findNextDraftToReview(drafts: readonly DraftExpense[]): DraftExpense | undefined {
  return drafts.find(isReadyForReview) ?? drafts.find(isBeingScanned);
}

/** Like `findNextDraftToReview`, but falls back to a draft whose scan failed or is held. */
export function findDraftToOpen(drafts: readonly DraftExpense[]): DraftExpense | undefined {
  return findNextDraftToReview(drafts) ?? drafts[0];
}

/** `unread` counts the drafts whose scan failed. */
export function countDraftsByProgress(drafts: readonly DraftExpense[]) {
  const ready = drafts.filter(isReadyForReview).length;
  const reading = drafts.filter(isBeingScanned).length;
  const held = drafts.filter(({ scan }) => scan.state === "held").length;
  return { ready, reading, held, unread: drafts.length - ready - reading - held };
}
