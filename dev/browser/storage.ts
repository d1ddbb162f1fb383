import { createStore, delMany, getMany, keys, set } from "idb-keyval";

import type { KeyValueStorage } from "@/src/domain/keyValueStorage";

/** AsyncStorage uses localStorage in a browser, which ends at 5 MB. */
export function createBrowserStorage(): KeyValueStorage {
  const database = createStore("plumslip-records", "records");
  return {
    getAllKeys: () => keys<string>(database),
    setItem: (key, value) => set(key, value, database),
    multiRemove: (removedKeys) => delMany([...removedKeys], database),
    async multiGet(requestedKeys) {
      const values = await getMany<string>([...requestedKeys], database);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
  };
}
