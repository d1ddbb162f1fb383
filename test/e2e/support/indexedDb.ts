const DOCUMENT_PREFIX = "document/";

/** Runs in the page. Puts `entries` into a stand-in's database, and returns all of its entries. */
async function accessDatabase([storeName, entries, shouldRead]) {
  const awaitRequest = (request) =>
    new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  const encodeValue = async (value) =>
    value instanceof Blob ? new Uint8Array(await value.arrayBuffer()) : value;

  const openRequest = indexedDB.open(`plumslip-${storeName}`);
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(storeName);
  const database = await awaitRequest(openRequest);

  const writeStore = database.transaction(storeName, "readwrite").objectStore(storeName);
  for (const [key, value] of entries) {
    writeStore.put(typeof value === "string" ? value : new Blob([value]), key);
  }

  // This transaction starts only after the one above has committed.
  const readStore = database.transaction(storeName).objectStore(storeName);
  const keys = await awaitRequest(readStore.getAllKeys());
  const values = shouldRead ? await awaitRequest(readStore.getAll()) : [];
  database.close();
  return Promise.all(values.map(async (value, index) => [keys[index], await encodeValue(value)]));
}

export function writeRecords(page, entries) {
  return page.evaluate(accessDatabase, ["records", entries, false]);
}

export function readRecords(page) {
  return page.evaluate(accessDatabase, ["records", [], true]);
}

export function writeFiles(page, bytesByFileUri) {
  const entries = Object.entries(bytesByFileUri).map(([fileUri, bytes]) => [
    DOCUMENT_PREFIX + fileUri,
    new Uint8Array(bytes),
  ]);
  return page.evaluate(accessDatabase, ["files", entries, false]);
}

/** Returns the bytes of each file in the media store, by fileUri. */
export async function readFiles(page) {
  const entries = await page.evaluate(accessDatabase, ["files", [], true]);
  return Object.fromEntries(
    entries
      .filter(([path]) => path.startsWith(`${DOCUMENT_PREFIX}media/`))
      .map(([path, bytes]) => [path.slice(DOCUMENT_PREFIX.length), Buffer.from(bytes)]),
  );
}
