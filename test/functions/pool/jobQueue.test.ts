import fc from "fast-check";

import { JobQueue } from "@/functions/src/pool/jobQueue";

const LIMITS = { perInstall: 2, perAddress: 3, total: 6 };

/** A name such as "pro1" or "free2" sets the priority. Each job has its own caller by default. */
function createJob(name, caller = {}) {
  const priority = name.startsWith("pro") ? "pro" : "free";
  return { name, priority, address: name, installId: name, ...caller };
}

function createQueue(names, caller = {}) {
  const queue = new JobQueue(LIMITS);
  for (const name of names) queue.enqueue(createJob(name, caller));
  return queue;
}

function drainQueue(queue) {
  const names = [];
  for (let job = queue.dequeue(); job; job = queue.dequeue()) names.push(job.name);
  return names;
}

test("Pro jobs leave first, and each priority in order of arrival", () => {
  const queue = createQueue(["free1", "pro1", "free2", "pro2"]);
  expect(drainQueue(queue)).toEqual(["pro1", "pro2", "free1", "free2"]);
});

test("a free job is overtaken at most three times", () => {
  const queue = createQueue(["free1", "free2", "pro1", "pro2", "pro3", "pro4"]);
  expect(drainQueue(queue)).toEqual(["pro1", "pro2", "pro3", "free1", "pro4", "free2"]);
});

test("Pro jobs that overtook nothing do not delay the next Pro job", () => {
  const queue = createQueue(["pro1", "pro2", "pro3"]);
  drainQueue(queue);
  queue.enqueue(createJob("free1"));
  queue.enqueue(createJob("pro4"));
  expect(drainQueue(queue)).toEqual(["pro4", "free1"]);
});

describe("a full queue", () => {
  const MIXED_JOBS = ["free1", "free2", "free3", "pro1", "pro2", "pro3"];

  test("sheds a new free job", () => {
    expect(createQueue(MIXED_JOBS).enqueue(createJob("free4")).name).toBe("free4");
  });

  test("sheds its newest free job for a Pro job", () => {
    expect(createQueue(MIXED_JOBS).enqueue(createJob("pro4")).name).toBe("free3");
  });

  test("sheds a new Pro job when it holds no free job", () => {
    const queue = createQueue(["pro1", "pro2", "pro3", "pro4", "pro5", "pro6"]);
    expect(queue.enqueue(createJob("pro7")).name).toBe("pro7");
  });
});

describe("one caller", () => {
  const ADDRESS = { address: "192.0.2.1" };
  const INSTALL = { ...ADDRESS, installId: "install" };

  test.each(["free", "pro"])("cannot exceed the install limit with %s jobs", (priority) => {
    const queue = createQueue([`${priority}1`, `${priority}2`], INSTALL);
    expect(queue.enqueue(createJob(`${priority}3`, INSTALL)).name).toBe(`${priority}3`);
  });

  test("cannot exceed the address limit by changing its install id", () => {
    const queue = createQueue(["free1", "free2", "free3"], ADDRESS);
    expect(queue.enqueue(createJob("free4", ADDRESS)).name).toBe("free4");
  });

  test("at its limit leaves room for another address", () => {
    const queue = createQueue(["free1", "free2", "free3"], ADDRESS);
    expect(queue.enqueue(createJob("free4"))).toBeUndefined();
  });

  test("cannot block a Pro user who shares its address", () => {
    const queue = createQueue(["free1", "free2", "free3"], ADDRESS);
    expect(queue.enqueue(createJob("pro1", ADDRESS)).name).toBe("free3");
  });
});

test("every job is either shed or dequeued exactly once, within the total limit", () => {
  const callers = fc.record({
    address: fc.constantFrom("a", "b", "c"),
    installId: fc.constantFrom("x", "y"),
    priority: fc.constantFrom("free", "pro"),
  });
  fc.assert(
    fc.property(fc.array(callers, { maxLength: 30, size: "max" }), (jobs) => {
      const queue = new JobQueue(LIMITS);
      const shed = jobs.flatMap((job, index) => queue.enqueue({ ...job, name: index })?.name ?? []);
      const dequeued = drainQueue(queue);
      expect(dequeued.length).toBeLessThanOrEqual(LIMITS.total);
      expect([...shed, ...dequeued].sort((a, b) => a - b)).toEqual([...jobs.keys()]);
    }),
  );
});
