import type { Change } from "./changes";
import { COLLECTION_NAMES, type CollectionName, SINGLETON_NAMES, type StoreState } from "./state";

// A storage key is "plumslip/<generation>/<partition>". A partition is a singleton's name, a bucket
// such as "expenses/3f", or the journal. The manifest names the current generation, so one write
// can replace all records.

export const STORE_VERSION = 2;
export const KEY_PREFIX = "plumslip/";
export const MANIFEST_KEY = `${KEY_PREFIX}manifest`;
export const JOURNAL_PARTITION = "journal";

/** Count of leading hex digits of a record's id that select its bucket. */
const BUCKET_DIGITS: Record<CollectionName, number> = { expenses: 2, invoices: 2, clients: 1 };

export function getStorageKey(generation: string, partition: string): string {
  return `${KEY_PREFIX}${generation}/${partition}`;
}

export function getBucket(collection: CollectionName, id: string): string {
  return `${collection}/${id.slice(0, BUCKET_DIGITS[collection])}`;
}

export function isBucketOf(collection: CollectionName, partition: string): boolean {
  return partition.startsWith(`${collection}/`);
}

export function listChangedPartitions(changes: readonly Change[]): Set<string> {
  return new Set(
    changes.flatMap((change) => {
      if (change.type === "set") return change.name;
      const ids = change.type === "put" ? [change.record.id] : change.ids;
      return ids.map((id) => getBucket(change.collection, id));
    }),
  );
}

export function listAllPartitions(state: StoreState): Set<string> {
  const buckets = COLLECTION_NAMES.flatMap((collection) =>
    [...state[collection].keys()].map((id) => getBucket(collection, id)),
  );
  return new Set([...SINGLETON_NAMES, ...buckets]);
}
