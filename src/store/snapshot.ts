import { z } from "zod";

import type { KeyValueStorage } from "@/src/domain/keyValueStorage";

import { applyChanges, type Change } from "./changes";
import { decodeExpense, type StoredExpense } from "./expenseRow";
import {
  getStorageKey,
  isBucketOf,
  JOURNAL_PARTITION,
  listChangedPartitions,
  MANIFEST_KEY,
  STORE_VERSION,
} from "./keys";
import { readValues } from "./readValues";
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordTypes,
  singletonsSchema,
  type StoreState,
} from "./state";

export interface Snapshot {
  /** The manifest's version. The store rewrites an older manifest before any other value. */
  version: number;
  generation: string;
  state: StoreState;
  /** Partitions whose stored value may differ from `state`, or has an older format. */
  dirtyPartitions: ReadonlySet<string>;
}

export class NewerStoreError extends Error {
  constructor(version: number) {
    super(`store version ${version} is newer than the supported version ${STORE_VERSION}`);
    this.name = "NewerStoreError";
  }
}

/** Reads without writing. Returns null for a new install, and rejects if anything is unreadable. */
export async function readSnapshot(storage: KeyValueStorage): Promise<Snapshot | null> {
  const keys = await storage.getAllKeys();
  if (!keys.includes(MANIFEST_KEY) && !keys.some(isBucketKey)) return null;

  const { version, generation } = await readManifest(storage);
  const partitions = await readPartitions(storage, keys, generation);
  const storedState: StoreState = {
    ...singletonsSchema.parse(partitions),
    expenses: collectRecords(partitions, "expenses"),
    invoices: collectRecords(partitions, "invoices"),
    clients: collectRecords(partitions, "clients"),
  };
  const journal = (partitions[JOURNAL_PARTITION] ?? []) as Change[];
  return {
    version,
    generation,
    state: applyChanges(storedState, journal),
    dirtyPartitions: new Set([
      ...listChangedPartitions(journal),
      ...listOutdatedPartitions(Object.keys(partitions), version),
    ]),
  };
}

/** Version 1 differs only in its expense buckets, which hold objects instead of rows. */
function listOutdatedPartitions(partitions: readonly string[], version: number): string[] {
  return version === 1 ? partitions.filter((partition) => isBucketOf("expenses", partition)) : [];
}

function isBucketKey(key: string): boolean {
  return COLLECTION_NAMES.some((collection) => key.includes(`/${collection}/`));
}

async function readManifest(storage: KeyValueStorage) {
  const manifest = (await readValues(storage, [MANIFEST_KEY])).get(MANIFEST_KEY);
  const { version } = z.object({ version: z.int().positive() }).parse(manifest);
  if (version > STORE_VERSION) throw new NewerStoreError(version);
  const { generation } = z.object({ generation: z.string() }).parse(manifest);
  return { version, generation };
}

/** Returns the decoded value of each partition of `generation` that has a key in `keys`. */
async function readPartitions(
  storage: KeyValueStorage,
  keys: readonly string[],
  generation: string,
) {
  const prefix = getStorageKey(generation, "");
  const getPartition = (key: string) => key.slice(prefix.length);
  const values = await readValues(
    storage,
    keys.filter((key) => key.startsWith(prefix)),
    (data, key) => decodePartition(getPartition(key), data),
  );
  return Object.fromEntries([...values].map(([key, value]) => [getPartition(key), value]));
}

function decodePartition(partition: string, data: unknown): unknown {
  return isBucketOf("expenses", partition) ? (data as StoredExpense[]).map(decodeExpense) : data;
}

// Records are validated on their way into the store. Validating every field again would dominate
// the launch time, so only a bucket's structure is checked.
function collectRecords<Name extends CollectionName>(
  partitions: Record<string, unknown>,
  collection: Name,
) {
  const records = new Map<string, RecordTypes[Name]>();
  for (const [partition, bucket] of Object.entries(partitions)) {
    if (!isBucketOf(collection, partition)) continue;
    if (!Array.isArray(bucket) || !bucket.every(hasId)) {
      throw new TypeError(`partition "${partition}" is not an array of records`);
    }
    for (const record of bucket) records.set(record.id, record as RecordTypes[Name]);
  }
  return records;
}

function hasId(value: unknown): value is { id: string } {
  return (
    typeof value === "object" && value !== null && "id" in value && typeof value.id === "string"
  );
}
