import { runLaunchTasks } from "@/src/actions/runLaunchTasks";
import { putRecord } from "@/src/store/changes";
import { MANIFEST_KEY } from "@/src/store/keys";
import { createMemoryStorage } from "@/test/doubles/memoryStorage";
import { crashAtEachWrite, createTestServices, launchApp } from "@/test/doubles/testContext";
import { buildExpense } from "@/test/fixtures/records";
import version1Values from "@/test/fixtures/version1/store.json";

function launchVersion1Store() {
  const storage = createMemoryStorage(Object.entries(version1Values));
  return launchApp(createTestServices({ storage }));
}

const flushStore = ({ store }) => store.flush();
const readVersion = ({ services }) => JSON.parse(services.storage.values.get(MANIFEST_KEY)).version;

function countExpenseRows({ services }) {
  return [...services.storage.values]
    .filter(([key]) => key.includes("/expenses/"))
    .flatMap(([, bucket]) => JSON.parse(bucket))
    .filter(Array.isArray).length;
}

describe("a store of version 1", () => {
  test("opens without a write", async () => {
    const { services } = await launchVersion1Store();

    expect(services.storage.writeCount).toBe(0);
  });

  test("has its four saved expenses rewritten as rows by the launch tasks", async () => {
    const context = await launchVersion1Store();

    await runLaunchTasks(context);

    expect(countExpenseRows(context)).toBe(4);
  });

  test("has version 2 after its first commit", async () => {
    const context = await launchVersion1Store();

    await context.store.commit(() => [putRecord("expenses", buildExpense())]);

    expect(readVersion(context)).toBe(2);
  });

  test("keeps its whole state after a crash at any write of the migration", async () => {
    const expectedState = (await launchVersion1Store()).store.getState();

    const runs = await crashAtEachWrite(launchVersion1Store, flushStore);

    for (const { state } of runs) expect(state).toEqual(expectedState);
  });

  test("holds no row while its manifest has version 1", async () => {
    const runs = await crashAtEachWrite(launchVersion1Store, flushStore);

    const rowCounts = runs
      .map(({ restarted }) => restarted)
      .filter((context) => readVersion(context) === 1)
      .map(countExpenseRows);
    expect(rowCounts).toEqual([0]);
  });
});
