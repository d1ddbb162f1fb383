import { z } from "zod";

import { splitIntoBatches } from "@/src/domain/batches";
import type { KeyValueStorage } from "@/src/domain/keyValueStorage";

import { applyChanges, type Change } from "./changes";
import {
  getStorageKey,
  JOURNAL_PARTITION,
  listChangedPartitions,
  MANIFEST_KEY,
  STORE_VERSION,
} from "./keys";
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordTypes,
  singletonsSchema,
  type StoreState,
} from "./state";

// AsyncStorage removes duplicate keys of one `multiGet` in quadratic time.
const READ_BATCH_SIZE = 32;

export interface Snapshot {
  generation: string;
  state: StoreState;
  /** Partitions whose stored value may differ from `state`. */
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

  const generation = await readGeneration(storage);
  const prefix = getStorageKey(generation, "");
  const values = await readJsonValues(
    storage,
    keys.filter((key) => key.startsWith(prefix)),
  );
  const partitions = Object.fromEntries(
    [...values].map(([key, value]) => [key.slice(prefix.length), value]),
  );

  const storedState: StoreState = {
    ...singletonsSchema.parse(partitions),
    expenses: collectRecords(partitions, "expenses"),
    invoices: collectRecords(partitions, "invoices"),
    clients: collectRecords(partitions, "clients"),
  };
  const journal = (partitions[JOURNAL_PARTITION] ?? []) as Change[];
  return {
    generation,
    state: applyChanges(storedState, journal),
    dirtyPartitions: listChangedPartitions(journal),
  };
}

function isBucketKey(key: string): boolean {
  return COLLECTION_NAMES.some((collection) => key.includes(`/${collection}/`));
}

async function readGeneration(storage: KeyValueStorage): Promise<string> {
  const manifest = (await readJsonValues(storage, [MANIFEST_KEY])).get(MANIFEST_KEY);
  const { version } = z.object({ version: z.int().positive() }).parse(manifest);
  if (version > STORE_VERSION) throw new NewerStoreError(version);
  return z.object({ generation: z.string() }).parse(manifest).generation;
}

async function readJsonValues(storage: KeyValueStorage, keys: readonly string[]) {
  const values = new Map<string, unknown>();
  for (const batch of splitIntoBatches(keys, READ_BATCH_SIZE)) {
    for (const [key, value] of await storage.multiGet(batch)) {
      // iOS reports a failed file read as a null value.
      if (value === null) throw new Error(`storage key "${key}" has no value`);
      values.set(key, JSON.parse(value));
    }
  }
  return values;
}

// Records are validated on their way into the store. Validating every field again would dominate
// the launch time, so only a bucket's structure is checked.
function collectRecords<Name extends CollectionName>(
  partitions: Record<string, unknown>,
  collection: Name,
) {
  const records = new Map<string, RecordTypes[Name]>();
  for (const [partition, bucket] of Object.entries(partitions)) {
    if (!partition.startsWith(`${collection}/`)) continue;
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
