import { type Category, OTHER_CATEGORY_ID } from "@/src/domain/category";
import { type Expense, listExpenseFiles } from "@/src/domain/expenses/expense";
import type { BusinessProfile } from "@/src/domain/invoices/businessProfile";
import type { Client } from "@/src/domain/invoices/client";
import { type Invoice, listInvoiceFiles } from "@/src/domain/invoices/invoice";
import { createMatchKey } from "@/src/domain/invoices/matchKey";

/**
 * What a backup holds, and what a restore or reset replaces. The entitlement, the usage counts and
 * the settings belong to the device and are never part of it.
 */
export interface UserRecords {
  profile: BusinessProfile;
  categories: Category[];
  clients: Client[];
  expenses: Expense[];
  invoices: Invoice[];
}

interface RecordState extends Pick<UserRecords, "profile" | "categories"> {
  clients: ReadonlyMap<string, Client>;
  expenses: ReadonlyMap<string, Expense>;
  invoices: ReadonlyMap<string, Invoice>;
}

export const RECORD_COUNT_NAMES = ["expenses", "receipts", "invoices", "clients"] as const;
export type RecordCounts = Record<(typeof RECORD_COUNT_NAMES)[number], number>;

export function selectUserRecords(state: RecordState): UserRecords {
  return {
    profile: state.profile,
    categories: state.categories,
    clients: [...state.clients.values()],
    expenses: [...state.expenses.values()],
    invoices: [...state.invoices.values()],
  };
}

export function countRecords({ expenses, invoices, clients }: UserRecords): RecordCounts {
  return {
    expenses: expenses.length,
    receipts: expenses.filter(({ fileUri }) => fileUri !== null).length,
    invoices: invoices.length,
    clients: clients.length,
  };
}

/** Returns each `fileUri` once. */
export function listReferencedFiles({ profile, expenses, invoices }: UserRecords): string[] {
  const fileUris = [
    profile.logoUri,
    ...expenses.flatMap(listExpenseFiles),
    ...invoices.flatMap(listInvoiceFiles),
  ];
  return [...new Set(fileUris)].filter((fileUri) => fileUri !== null);
}

/** Replaces each `fileUri` that is a key of `newFileUris` with its value. */
export function renameReferencedFiles(
  records: UserRecords,
  newFileUris: ReadonlyMap<string, string>,
): UserRecords {
  const renameFile = (fileUri: string | null) => fileUri && (newFileUris.get(fileUri) ?? fileUri);
  return {
    ...records,
    profile: { ...records.profile, logoUri: renameFile(records.profile.logoUri) },
    expenses: records.expenses.map((expense) => ({
      ...expense,
      fileUri: renameFile(expense.fileUri),
      thumbUri: renameFile(expense.thumbUri),
    })),
    invoices: records.invoices.map((invoice) => ({
      ...invoice,
      pdfUri: renameFile(invoice.pdfUri),
      seller: { ...invoice.seller, logoUri: renameFile(invoice.seller.logoUri) },
    })),
  };
}

/** Checks what the schemas cannot: that keys are unique and that references resolve. */
export function areRecordsConsistent(records: UserRecords): boolean {
  const { categories, clients, expenses, invoices } = records;
  const collectIds = (group: readonly { id: string }[]) => new Set(group.map(({ id }) => id));
  const categoryIds = collectIds(categories);
  const clientIds = collectIds(clients);
  const invoiceNumbers = new Set(invoices.map(({ number }) => createMatchKey(number)));
  return (
    [categories, clients, expenses, invoices].every(
      (group) => collectIds(group).size === group.length,
    ) &&
    invoiceNumbers.size === invoices.length &&
    categoryIds.has(OTHER_CATEGORY_ID) &&
    expenses.every(({ categoryId }) => categoryIds.has(categoryId)) &&
    invoices.every(({ clientId }) => clientIds.has(clientId)) &&
    [...expenses, ...invoices].every(({ id, lineItems }) =>
      lineItems.every(({ parentId }) => parentId === id),
    )
  );
}
