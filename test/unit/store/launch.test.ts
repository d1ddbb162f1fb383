import { randomUUID } from "node:crypto";

import { createEmptyStore, openStore } from "@/src/actions/launch";
import { MANIFEST_KEY, STORE_VERSION } from "@/src/store/keys";
import { createTestContext, createTestServices, launchApp } from "@/test/doubles/testContext";
import { buildExpense } from "@/test/fixtures/records";

const findKey = (storage, part) => [...storage.values.keys()].find((key) => key.includes(part));

test("a new install takes its language and currency from the device", async () => {
  const regionalFormat = { localeTag: "de-CH", region: "CH", decimalSeparator: "." };

  const { store } = await launchApp(createTestServices({ deviceLanguage: "de", regionalFormat }));

  expect(store.getState()).toMatchObject({
    settings: { language: "de" },
    profile: { defaultCurrency: "CHF" },
  });
});

test("a first launch that was interrupted starts again as a new install", async () => {
  const services = createTestServices();
  services.storage.shouldFailWrite = (writeNumber) => writeNumber === 3;
  await openStore(services);

  expect((await openStore(services)).ok).toBe(true);
});

test("fault case 24: 5000 expenses of eight lines load after a restart", async () => {
  const lineItem = {
    id: randomUUID(),
    parentId: randomUUID(),
    parentType: "expense",
    description: "Printer paper, 500 sheets",
    quantity: "1",
    unitPrice: 599,
    amount: 599,
    sort: 0,
  };
  const expenses = Array.from({ length: 5000 }, () =>
    buildExpense({ lineItems: Array(8).fill(lineItem) }),
  );
  const { services } = await createTestContext({ expenses });

  const { store } = await launchApp(services);

  expect(store.getState().expenses.size).toBe(5000);
});

describe.each([
  [
    "fault case 24: a failed read",
    "unreadable",
    (storage) => (storage.shouldFailRead = (key) => key.includes("/expenses/")),
  ],
  [
    "a read that returns null",
    "unreadable",
    (storage) => (storage.multiGet = async (keys) => keys.map((key) => [key, null])),
  ],
  [
    "a truncated bucket",
    "unreadable",
    (storage) => storage.values.set(findKey(storage, "/expenses/"), '[{"id":'),
  ],
  [
    "a bucket of the wrong shape",
    "unreadable",
    (storage) => storage.values.set(findKey(storage, "/expenses/"), "{}"),
  ],
  [
    "an expense row with missing columns",
    "unreadable",
    (storage) => storage.values.set(findKey(storage, "/expenses/"), '[["id","Café Lumière"]]'),
  ],
  [
    "lost settings",
    "unreadable",
    (storage) => storage.values.delete(findKey(storage, "/settings")),
  ],
  ["a lost manifest", "unreadable", (storage) => storage.values.delete(MANIFEST_KEY)],
  ["a database that came back empty", "missing", (storage) => storage.values.clear()],
  [
    "a newer format",
    "newerVersion",
    (storage) => storage.values.set(MANIFEST_KEY, JSON.stringify({ version: STORE_VERSION + 1 })),
  ],
])("%s", (_name, reason, damageStorage) => {
  test(`is reported as ${reason} and not overwritten`, async () => {
    const { services } = await createTestContext({ expenses: [buildExpense()] });
    damageStorage(services.storage);
    const valuesBefore = new Map(services.storage.values);

    expect(await openStore(services)).toEqual({ ok: false, reason });
    expect(services.storage.values).toEqual(valuesBefore);
  });
});

test("starting empty after a failure keeps the unreadable keys", async () => {
  const { services } = await createTestContext({ expenses: [buildExpense()] });
  const damagedKey = findKey(services.storage, "/expenses/");
  services.storage.values.set(damagedKey, "damaged");

  await createEmptyStore(services);

  expect((await openStore(services)).ok).toBe(true);
  expect(services.storage.values.get(damagedKey)).toBe("damaged");
});
