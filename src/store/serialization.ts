import type { KeyValueStorage } from "@/src/domain/keyValueStorage";

import { encodeExpense } from "./expenseRow";
import {
  getBucket,
  getStorageKey,
  isBucketOf,
  listAllPartitions,
  MANIFEST_KEY,
  STORE_VERSION,
} from "./keys";
import { type CollectionName, SINGLETON_NAMES, type StoreState } from "./state";

// Android accepts a value over about 2 MB but can never read it back.
const MAX_VALUE_BYTES = 1_000_000;

export interface StorageEntry {
  key: string;
  value: string;
}

export function serializeEntry(generation: string, partition: string, data: unknown): StorageEntry {
  const value = JSON.stringify(data);
  const byteCount = new TextEncoder().encode(value).length;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new RangeError(
      `partition "${partition}" has ${byteCount} bytes; the limit is ${MAX_VALUE_BYTES}`,
    );
  }
  return { key: getStorageKey(generation, partition), value };
}

export function serializePartitions(
  generation: string,
  state: StoreState,
  partitions: ReadonlySet<string>,
): StorageEntry[] {
  const values = [
    ...SINGLETON_NAMES.filter((name) => partitions.has(name)).map(
      (name) => [name, state[name]] as const,
    ),
    ...encodeBuckets("expenses", state.expenses, partitions, encodeExpense),
    ...encodeBuckets("invoices", state.invoices, partitions),
    ...encodeBuckets("clients", state.clients, partitions),
  ];
  return values.map(([partition, data]) => serializeEntry(generation, partition, data));
}

/** Returns the stored records of each bucket of `collection` that is in `partitions`. */
function encodeBuckets<Item>(
  collection: CollectionName,
  records: ReadonlyMap<string, Item>,
  partitions: ReadonlySet<string>,
  encodeRecord: (record: Item) => unknown = (record) => record,
): Map<string, unknown[]> {
  const buckets = new Map<string, unknown[]>();
  for (const partition of partitions) {
    if (isBucketOf(collection, partition)) buckets.set(partition, []);
  }
  if (buckets.size === 0) return buckets;

  records.forEach((record, id) =>
    buckets.get(getBucket(collection, id))?.push(encodeRecord(record)),
  );
  return buckets;
}

export async function writeEntries(
  storage: KeyValueStorage,
  entries: readonly StorageEntry[],
): Promise<void> {
  for (const { key, value } of entries) await storage.setItem(key, value);
}

/** Writes `state` under an unused `generation`. It takes effect with the last write, or not at all. */
export async function writeGeneration(
  storage: KeyValueStorage,
  generation: string,
  state: StoreState,
): Promise<void> {
  await writeEntries(storage, serializePartitions(generation, state, listAllPartitions(state)));
  await writeManifest(storage, generation);
}

export function writeManifest(storage: KeyValueStorage, generation: string): Promise<void> {
  return storage.setItem(MANIFEST_KEY, JSON.stringify({ version: STORE_VERSION, generation }));
}
