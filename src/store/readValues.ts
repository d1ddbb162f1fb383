import { splitIntoBatches } from "@/src/domain/batches";
import type { KeyValueStorage } from "@/src/domain/keyValueStorage";

// AsyncStorage removes duplicate keys of one `multiGet` in quadratic time.
const READ_BATCH_SIZE = 32;

type StoredEntries = Awaited<ReturnType<KeyValueStorage["multiGet"]>>;

/**
 * Returns the parsed JSON of each of `keys`, after `decodeValue`. Storage reads on another thread,
 * so each batch is parsed while the next one is read.
 */
export async function readValues(
  storage: KeyValueStorage,
  keys: readonly string[],
  decodeValue: (data: unknown, key: string) => unknown = (data) => data,
): Promise<Map<string, unknown>> {
  const values = new Map<string, unknown>();

  function parseEntries(entries: StoredEntries) {
    for (const [key, json] of entries) {
      // iOS reports a failed file read as a null value.
      if (json === null) throw new Error(`storage key "${key}" has no value`);
      values.set(key, decodeValue(JSON.parse(json), key));
    }
  }

  let previousRead: Promise<StoredEntries> = Promise.resolve([]);
  for (const batch of splitIntoBatches(keys, READ_BATCH_SIZE)) {
    const read = storage.multiGet(batch);
    await Promise.all([read, previousRead.then(parseEntries)]);
    previousRead = read;
  }
  parseEntries(await previousRead);
  return values;
}
