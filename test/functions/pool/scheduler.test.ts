import { Scheduler } from "@/functions/src/pool/scheduler";

const QUEUE_TIMEOUT_MS = 1000;
const FREE = { address: "192.0.2.1", installId: "free", priority: "free" };
const PRO = { address: "192.0.2.2", installId: "pro", priority: "pro" };

/** Returns a scheduler with a queue of two, whose only slot is held until `releaseSlot`. */
function createOccupiedScheduler() {
  const scheduler = new Scheduler({
    concurrency: 1,
    queueLimits: { perInstall: 2, perAddress: 2, total: 2 },
    queueTimeoutMs: QUEUE_TIMEOUT_MS,
  });
  let releaseSlot;
  const released = new Promise((resolve) => (releaseSlot = resolve));
  scheduler.runTask(FREE, () => released);
  return { scheduler, releaseSlot };
}

/** Resolves to "done", or to the code of the rejection. */
function getOutcome(promise) {
  return promise.then(
    () => "done",
    (error) => error.code,
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a task does not start while all slots are occupied", async () => {
  const { scheduler } = createOccupiedScheduler();
  const task = jest.fn();
  scheduler.runTask(PRO, task);
  await jest.advanceTimersByTimeAsync(QUEUE_TIMEOUT_MS - 1);
  expect(task).not.toHaveBeenCalled();
});

test("a released slot goes to the Pro task", async () => {
  const { scheduler, releaseSlot } = createOccupiedScheduler();
  const startOrder = [];
  const tasks = [FREE, PRO].map((caller) =>
    scheduler.runTask(caller, async () => startOrder.push(caller.priority)),
  );
  releaseSlot();
  await Promise.all(tasks);
  expect(startOrder).toEqual(["pro", "free"]);
});

test("a task that is shed for a Pro task rejects as busy", async () => {
  const { scheduler, releaseSlot } = createOccupiedScheduler();
  const outcomes = [FREE, FREE, PRO].map((caller) =>
    getOutcome(scheduler.runTask(caller, jest.fn())),
  );
  releaseSlot();
  expect(await Promise.all(outcomes)).toEqual(["done", "busy", "done"]);
});

test("a task that reaches the queue timeout rejects as busy and takes no slot", async () => {
  const { scheduler, releaseSlot } = createOccupiedScheduler();
  const expired = getOutcome(scheduler.runTask(FREE, jest.fn()));
  await jest.advanceTimersByTimeAsync(QUEUE_TIMEOUT_MS);
  const next = getOutcome(scheduler.runTask(FREE, jest.fn()));
  releaseSlot();
  expect(await Promise.all([expired, next])).toEqual(["busy", "done"]);
});

test("a task that fails releases its slot", async () => {
  const { scheduler, releaseSlot } = createOccupiedScheduler();
  const failed = getOutcome(scheduler.runTask(FREE, () => Promise.reject({ code: "internal" })));
  const next = getOutcome(scheduler.runTask(FREE, jest.fn()));
  releaseSlot();
  expect(await Promise.all([failed, next])).toEqual(["internal", "done"]);
});
