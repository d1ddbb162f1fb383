import { randomUUID } from "node:crypto";

import { captureReceipt } from "@/src/actions/scan/captureReceipt";
import { createScanQueue } from "@/src/actions/scan/scanQueue";
import { getCurrentUsage } from "@/src/domain/quota";
import { createTestContext } from "@/test/doubles/testContext";
import { createBlankImage } from "@/test/fixtures/receiptImages";
import { buildExtractionResult, buildUsage } from "@/test/fixtures/records";

export const SUCCESS_RESPONSE = { type: "success", result: buildExtractionResult() };
export const OFFLINE_RESPONSE = { type: "transientFailure", failure: "network" };

// The queue's retry timer must not outlive a test.
beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] }));
afterEach(() => jest.useRealTimers());

export function createBlankJpeg(width = 60, height = 80) {
  return createBlankImage(width, height).jpeg();
}

export async function createScanContext({ usedScans = 0, ...state } = {}) {
  const usage = buildUsage({ scans: usedScans });
  const actionContext = await createTestContext({ usage, ...state });
  const context = { ...actionContext, scanQueue: createScanQueue(actionContext) };
  const { store, services } = context;

  /** Returns the draft's id without waiting for its scan. */
  async function captureFile(bytes, source = "photo") {
    const uri = services.fileSystem.writeBytes(
      `cache/${randomUUID()}`,
      bytes ?? (await createBlankJpeg().toBuffer()),
    );
    return (await captureReceipt(context, uri, source)).id;
  }

  const runQueue = jest.spyOn(context.scanQueue, "run");
  const waitForQueue = () => runQueue.mock.results.at(-1).value;

  return {
    ...context,
    captureFile,
    waitForQueue,
    async scanReceipt(bytes, source) {
      const id = await captureFile(bytes, source);
      await waitForQueue();
      return id;
    },
    getExpense: (id) => store.getState().expenses.get(id),
    getScanCount: () => getCurrentUsage(store.getState().usage, services.getNow()).scans,
  };
}
