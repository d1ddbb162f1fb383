import { createFakeWorkerPool } from "./createFakeWorkerPool";

let pool;

beforeEach(() => {
  pool = createFakeWorkerPool();
});

afterEach(async () => {
  jest.restoreAllMocks();
  await pool.terminateWorkers();
});

function runCommand(command) {
  return pool.extractDocument({ files: [Buffer.from(command)], region: null });
}

async function getThreadId() {
  return (await runCommand("echo")).threadId;
}

test("a refusal keeps its code across threads", async () => {
  await expect(runCommand("refuse")).rejects.toMatchObject({ code: "corruptFile" });
});

test("a worker is reused after a refusal", async () => {
  const threadId = await getThreadId();
  await expect(runCommand("refuse")).rejects.toBeDefined();
  expect(await getThreadId()).toBe(threadId);
});

test.each(["exit", "uncaught"])("a worker that crashes (%s) is replaced", async (command) => {
  const threadId = await getThreadId();
  await expect(runCommand(command)).rejects.toBeDefined();
  expect(await getThreadId()).not.toBe(threadId);
});

test("a worker in an infinite loop is terminated and replaced", async () => {
  const threadId = await getThreadId();
  const timeout = new AbortController();
  jest.spyOn(AbortSignal, "timeout").mockReturnValue(timeout.signal);

  const job = runCommand("loop");
  jest.restoreAllMocks();
  setTimeout(() => timeout.abort(), 100);

  await expect(job).rejects.toMatchObject({ code: "timeout" });
  expect(await getThreadId()).not.toBe(threadId);
});
