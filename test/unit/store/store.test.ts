import { createRefusal } from "@/src/domain/outcome";
import { putRecord, removeRecords, setSingleton, updateRecords } from "@/src/store/changes";
import { indexById } from "@/src/store/state";
import { crashAtEachWrite, createTestContext, launchApp } from "@/test/doubles/testContext";
import { buildExpense, buildUsage } from "@/test/fixtures/records";

const EXPENSE = buildExpense();
const USAGE = buildUsage({ scans: 1 });

const commitTwoKeys = ({ store }) =>
  store.commit(() => [putRecord("expenses", EXPENSE), setSingleton("usage", USAGE)]);
const readAfterRestart = async ({ services }) => (await launchApp(services)).store.getState();

test("a commit is there after a restart", async () => {
  const context = await createTestContext();

  await context.store.commit(() => [putRecord("expenses", EXPENSE)]);

  expect((await readAfterRestart(context)).expenses).toEqual(indexById([EXPENSE]));
});

test("a removal is there after a restart", async () => {
  const context = await createTestContext({ expenses: [EXPENSE] });

  await context.store.commit(() => [removeRecords("expenses", [EXPENSE.id])]);

  expect((await readAfterRestart(context)).expenses.size).toBe(0);
});

test("saving one record is one write", async () => {
  const { store, services } = await createTestContext();
  services.storage.writeCount = 0;

  await store.commit(() => [putRecord("expenses", EXPENSE)]);

  expect(services.storage.writeCount).toBe(1);
});

test("concurrent commits each decide on the latest state", async () => {
  const { store } = await createTestContext({ expenses: [{ ...EXPENSE, total: 0 }] });
  const incrementTotal = ({ expenses }) => [
    updateRecords("expenses", [EXPENSE.id], { total: expenses.get(EXPENSE.id).total + 1 }),
  ];

  await Promise.all(Array.from({ length: 10 }, () => store.commit(incrementTotal)));

  expect(store.getState().expenses.get(EXPENSE.id).total).toBe(10);
});

test("a refusal is returned to the caller", async () => {
  const { store } = await createTestContext();

  expect(await store.commit(() => createRefusal("clientInUse"))).toEqual({
    ok: false,
    reason: "clientInUse",
  });
});

test("a failed write rejects and leaves the state unchanged", async () => {
  const { store, services } = await createTestContext();
  services.storage.shouldFailWrite = () => true;

  await expect(store.commit(() => [putRecord("expenses", EXPENSE)])).rejects.toThrow("failed");

  expect(store.getState().expenses.size).toBe(0);
});

test("a value that Android could not read back is not written", async () => {
  const { store } = await createTestContext();
  const oversized = { ...EXPENSE, notes: "é".repeat(600_000) };

  await expect(store.commit(() => [putRecord("expenses", oversized)])).rejects.toThrow(RangeError);
});

test("a commit to several keys is stored whole exactly when it resolves", async () => {
  const runs = await crashAtEachWrite(createTestContext, commitTwoKeys);

  expect(
    runs.map(({ didResolve, state }) => [didResolve, state.expenses.size, state.usage.length]),
  ).toEqual([[false, 0, 0], ...Array(4).fill([true, 1, 1])]);
});

test("a leftover journal never undoes a later commit", async () => {
  const runs = await crashAtEachWrite(createTestContext, commitTwoKeys);

  for (const { restarted } of runs) {
    await restarted.store.commit(() => [putRecord("expenses", { ...EXPENSE, total: 1 })]);
    expect((await readAfterRestart(restarted)).expenses.get(EXPENSE.id).total).toBe(1);
  }
});

test("replacing the state gives either all old or all new records after a crash", async () => {
  const replacement = indexById([buildExpense(), buildExpense()]);

  const runs = await crashAtEachWrite(
    () => createTestContext({ expenses: [EXPENSE] }),
    ({ store }) => store.replaceState((state) => ({ ...state, expenses: replacement })),
  );

  for (const { didResolve, state } of runs) {
    expect(state.expenses).toEqual(didResolve ? replacement : indexById([EXPENSE]));
  }
});
