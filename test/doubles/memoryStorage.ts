const MAX_READABLE_BYTES = 2 * 1024 * 1024;
const MAX_DATABASE_BYTES = 512 * 1024 * 1024;

/** AsyncStorage with Android's size limits, and switches that make it fail. */
export function createMemoryStorage(initialValues: Iterable<[string, string]> = []) {
  const values = new Map(initialValues);

  function countWrite() {
    storage.writeCount += 1;
    if (storage.shouldFailWrite(storage.writeCount)) {
      throw new Error(`write ${storage.writeCount} failed`);
    }
  }

  function readValue(key) {
    const value = values.get(key) ?? null;
    if (storage.shouldFailRead(key)) throw new Error(`read of key "${key}" failed`);
    if (Buffer.byteLength(value ?? "") > MAX_READABLE_BYTES) {
      throw new Error("Row too big to fit into CursorWindow");
    }
    return value;
  }

  const storage = {
    values,
    writeCount: 0,
    writtenByteCount: 0,
    shouldFailWrite: (_writeNumber: number) => false,
    shouldFailRead: (_key: string) => false,

    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),

    async setItem(key, value) {
      countWrite();
      const databaseBytes = [...values.values()].reduce(
        (sum, stored) => sum + stored.length,
        value.length,
      );
      if (databaseBytes > MAX_DATABASE_BYTES) throw new Error("database or disk is full");
      storage.writtenByteCount += Buffer.byteLength(value);
      values.set(key, value);
    },

    async multiRemove(keys) {
      countWrite();
      for (const key of keys) values.delete(key);
    },
  };
  return storage;
}
