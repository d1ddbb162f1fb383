import { z } from "zod";

import { categorySchema, createBuiltInCategories } from "@/src/domain/category";
import { createFreeEntitlement, entitlementSchema } from "@/src/domain/entitlement";
import type { Expense } from "@/src/domain/expenses/expense";
import { unsavedFormSchema } from "@/src/domain/forms/unsavedForm";
import { businessProfileSchema, createEmptyProfile } from "@/src/domain/invoices/businessProfile";
import type { Client } from "@/src/domain/invoices/client";
import type { Invoice } from "@/src/domain/invoices/invoice";
import type { Language } from "@/src/domain/locale";
import { getRegionCurrency } from "@/src/domain/money";
import { usageCounterSchema } from "@/src/domain/quota";
import { createDefaultSettings, settingsSchema } from "@/src/domain/settings";

/** The record type of each collection. A collection is spread over several storage keys. */
export interface RecordTypes {
  expenses: Expense;
  invoices: Invoice;
  clients: Client;
}
export type CollectionName = keyof RecordTypes;

/** Small values with one storage key each. */
export const singletonsSchema = z.object({
  categories: z.array(categorySchema),
  profile: businessProfileSchema,
  settings: settingsSchema,
  usage: z.array(usageCounterSchema),
  entitlement: entitlementSchema,
  /** Store version 1 has no such key. */
  unsavedForms: z.array(unsavedFormSchema).default([]),
});
export type Singletons = z.infer<typeof singletonsSchema>;
export type SingletonName = keyof Singletons;

export const SINGLETON_NAMES = singletonsSchema.keyof().options;
export const COLLECTION_NAMES: readonly CollectionName[] = ["expenses", "invoices", "clients"];

export type StoreState = Singletons & {
  [Name in CollectionName]: ReadonlyMap<string, RecordTypes[Name]>;
};

interface Installation {
  installId: string;
  language: Language;
  region: string | null;
  now: Date;
}

export function createInitialState({ installId, language, region, now }: Installation): StoreState {
  return {
    expenses: new Map(),
    invoices: new Map(),
    clients: new Map(),
    categories: createBuiltInCategories(),
    profile: createEmptyProfile(getRegionCurrency(region)),
    settings: createDefaultSettings(installId, language),
    usage: [],
    entitlement: createFreeEntitlement(now),
    unsavedForms: [],
  };
}

export function indexById<Item extends { id: string }>(
  records: readonly Item[],
): Map<string, Item> {
  return new Map(records.map((record) => [record.id, record]));
}
