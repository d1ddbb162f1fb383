import { deleteExpenses } from "@/src/actions/expenses/deleteExpenses";
import { cancelScan, retryScan } from "@/src/actions/scan/draftScan";
import { createBuiltInCategories } from "@/src/domain/category";
import { setSingleton } from "@/src/store/changes";
import { crashAtEachWrite } from "@/test/doubles/testContext";
import { PRO_ENTITLEMENT } from "@/test/fixtures/records";

import { createScanContext, OFFLINE_RESPONSE, SUCCESS_RESPONSE } from "./scanContext";

/** Captures `count` receipts offline, then restores the connection without running the queue. */
async function captureReceiptsOffline(context, count = 1) {
  context.services.extractDocument.mockResolvedValue(OFFLINE_RESPONSE);
  const ids = [];
  for (let index = 0; index < count; index++) ids.push(await context.scanReceipt());
  context.services.extractDocument.mockReset().mockResolvedValue(SUCCESS_RESPONSE);
  return ids;
}

test("a successful scan fills the draft and is counted", async () => {
  const context = await createScanContext();

  const id = await context.scanReceipt();

  expect(context.getExpense(id)).toMatchObject({
    status: "draft",
    vendor: "Café Lumière",
    total: 1240,
  });
  expect(context.getScanCount()).toBe(1);
});

test("a suggestion for a deleted category becomes Other", async () => {
  const context = await createScanContext({
    categories: createBuiltInCategories().filter(({ id }) => id !== "Meals"),
  });

  expect(context.getExpense(await context.scanReceipt()).categoryId).toBe("Other");
});

test("Pro uploads with priority and its purchase proof", async () => {
  const context = await createScanContext({ entitlement: PRO_ENTITLEMENT });

  await context.scanReceipt();

  expect(context.services.extractDocument).toHaveBeenCalledWith(
    expect.objectContaining({ priority: true, purchaseProof: PRO_ENTITLEMENT.proof }),
  );
});

test("the result and its count are stored together or not at all", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  async function createContext() {
    const context = await createScanContext();
    await captureReceiptsOffline(context);
    return context;
  }

  const runs = await crashAtEachWrite(createContext, ({ scanQueue }) => scanQueue.run());

  const outcomes = runs.map(
    ({ state }) => `${[...state.expenses.values()][0].scan.state}, ${state.usage[0].scans} counted`,
  );
  expect(new Set(outcomes)).toEqual(new Set(["waiting, 0 counted", "extracted, 1 counted"]));
});

describe("failures", () => {
  test("an offline capture waits and is not counted", async () => {
    const context = await createScanContext();

    const [id] = await captureReceiptsOffline(context);

    expect(context.getExpense(id).scan).toEqual({ state: "waiting", failure: "network" });
    expect(context.getScanCount()).toBe(0);
  });

  test("the delay between retries doubles", async () => {
    const { services, scanReceipt } = await createScanContext();
    const startTime = Date.now();
    const attemptTimes = [];
    services.extractDocument.mockImplementation(async () => {
      attemptTimes.push(Date.now() - startTime);
      return OFFLINE_RESPONSE;
    });

    await scanReceipt("%PDF-1.7", "pdf");
    await jest.advanceTimersByTimeAsync(60_000);

    expect(attemptTimes).toEqual([0, 5_000, 15_000, 35_000]);
  });

  test("a retry waits as long as the server asks", async () => {
    const { services, scanReceipt } = await createScanContext();
    services.extractDocument.mockResolvedValue({
      type: "transientFailure",
      failure: "busy",
      retryAfterMs: 30_000,
    });

    await scanReceipt("%PDF-1.7", "pdf");
    await jest.advanceTimersByTimeAsync(30_000);

    expect(services.extractDocument).toHaveBeenCalledTimes(2);
  });

  test("a refused file is not retried", async () => {
    const { services, scanReceipt, scanQueue } = await createScanContext();
    services.extractDocument.mockResolvedValue({
      type: "permanentFailure",
      failure: "nothingReadable",
    });

    await scanReceipt();
    await scanQueue.run();

    expect(services.extractDocument).toHaveBeenCalledTimes(1);
  });

  test("a draft that the server fails on does not block the next", async () => {
    const context = await createScanContext();
    const ids = await captureReceiptsOffline(context, 2);
    context.services.extractDocument.mockResolvedValueOnce({
      type: "transientFailure",
      failure: "server",
    });

    await context.scanQueue.run();

    expect(ids.map((id) => context.getExpense(id).scan.state)).toEqual(["waiting", "extracted"]);
  });

  test("a draft whose file is gone is rejected", async () => {
    const context = await createScanContext();
    const [id] = await captureReceiptsOffline(context);
    await context.services.media.remove(context.getExpense(id).fileUri);

    await context.scanQueue.run();

    expect(context.getExpense(id).scan).toEqual({ state: "rejected", failure: "fileMissing" });
  });

  test("fault case 25: two taps on Retry while the queue runs make one expense and one scan", async () => {
    const context = await createScanContext();
    const [id] = await captureReceiptsOffline(context);

    await Promise.all([context.scanQueue.run(), retryScan(context, id), retryScan(context, id)]);
    await context.waitForQueue();

    expect(context.services.extractDocument).toHaveBeenCalledTimes(1);
    expect(context.store.getState().expenses.size).toBe(1);
    expect(context.getScanCount()).toBe(1);
  });
});

describe("a result that arrives late", () => {
  async function scanWithConcurrentAction(action) {
    const context = await createScanContext();
    const [id] = await captureReceiptsOffline(context);
    context.services.extractDocument.mockImplementation(() =>
      action(context, id).then(() => SUCCESS_RESPONSE),
    );
    await context.scanQueue.run();
    return { expense: context.getExpense(id), scanCount: context.getScanCount() };
  }

  test("does not overwrite manual entry or count", async () => {
    expect(await scanWithConcurrentAction(cancelScan)).toMatchObject({
      expense: { vendor: "", scan: { state: "manual" } },
      scanCount: 0,
    });
  });

  test("does not recreate a deleted draft", async () => {
    const { expense } = await scanWithConcurrentAction((context, id) =>
      deleteExpenses(context, [id]),
    );

    expect(expense).toBeUndefined();
  });
});

describe("the quota", () => {
  test("holds a sixth scan without uploading it", async () => {
    const context = await createScanContext({ usedScans: 5 });

    const id = await context.scanReceipt();

    expect(context.getExpense(id).scan).toEqual({ state: "held" });
    expect(context.services.extractDocument).not.toHaveBeenCalled();
  });

  test("reads the oldest two of eight drafts when two scans are left", async () => {
    const context = await createScanContext({ usedScans: 3 });
    const ids = await captureReceiptsOffline(context, 8);

    await context.scanQueue.run();

    expect(ids.map((id) => context.getExpense(id).scan.state)).toEqual([
      "extracted",
      "extracted",
      ...Array(6).fill("held"),
    ]);
  });

  test("does not spend a new month's scans on held drafts", async () => {
    const context = await createScanContext({ usedScans: 5 });
    const id = await context.scanReceipt();
    context.services.getNow = () => new Date("2026-05-15T12:00:00Z");

    await context.scanQueue.run();

    expect(context.getExpense(id).scan.state).toBe("held");
  });

  test("releases held drafts after a purchase", async () => {
    const context = await createScanContext({ usedScans: 5 });
    const id = await context.scanReceipt();
    await context.store.commit(() => [setSingleton("entitlement", PRO_ENTITLEMENT)]);

    await context.scanQueue.run();

    expect(context.getExpense(id).scan.state).toBe("extracted");
  });

  test("charges the month in which the answer arrives", async () => {
    const { services, store, scanReceipt } = await createScanContext();
    services.extractDocument.mockImplementation(async () => {
      services.getNow = () => new Date("2026-05-15T12:00:00Z");
      return SUCCESS_RESPONSE;
    });

    await scanReceipt();

    expect(store.getState().usage).toMatchObject([
      { monthKey: "2026-04", scans: 0 },
      { monthKey: "2026-05", scans: 1 },
    ]);
  });
});
