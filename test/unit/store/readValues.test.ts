import { readValues } from "@/src/store/readValues";
import { createMemoryStorage } from "@/test/doubles/memoryStorage";

const createKeys = (count) => Array.from({ length: count }, (_, index) => `key${index}`);
const createStorage = (keys) => createMemoryStorage(keys.map((key, index) => [key, String(index)]));

test.each([0, 1, 32, 33, 100])("each of %i keys is read", async (keyCount) => {
  const keys = createKeys(keyCount);

  const values = await readValues(createStorage(keys), keys);

  expect(values).toEqual(new Map(keys.map((key, index) => [key, index])));
});

test.each(["key0", "key50", "key99"])("invalid JSON in %s rejects", async (invalidKey) => {
  const keys = createKeys(100);
  const storage = createStorage(keys);
  storage.values.set(invalidKey, "{");

  await expect(readValues(storage, keys)).rejects.toThrow("JSON");
});

test("the second batch is requested before the first one is parsed", async () => {
  const keys = createKeys(100);
  const storage = createStorage(keys);
  const multiGet = jest.spyOn(storage, "multiGet");
  const decodeValue = jest.fn();

  await readValues(storage, keys, decodeValue);

  expect(multiGet.mock.invocationCallOrder[1]).toBeLessThan(
    decodeValue.mock.invocationCallOrder[0],
  );
});
