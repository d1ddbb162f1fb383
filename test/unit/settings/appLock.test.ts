import { createAppLock } from "@/src/actions/appLock";
import { hasLockTimedOut } from "@/src/domain/lockTimeout";
import { createTestContext } from "@/test/doubles/testContext";
import { TEST_NOW } from "@/test/fixtures/records";

async function createTestLock(settings = { lockEnabled: true }) {
  let nowMs = TEST_NOW.getTime();
  const context = await createTestContext({ settings }, { getNow: () => new Date(nowMs) });
  const lock = createAppLock(context);
  return {
    lock,
    biometrics: context.services.biometrics,
    isLocked: () => lock.state.getState().isLocked,
    isEnabled: () => context.store.getState().settings.lockEnabled,
    simulateAppState(appState, durationMs) {
      lock.handleAppStateChange(appState);
      nowMs += durationMs;
    },
  };
}

test.each([
  ["just under 60 s", 59_999, 59_999, false],
  ["exactly 60 s", 60_000, 60_000, true],
  ["the phone slept", 600_000, 1_000, true],
  ["the wall clock was set back to the start", 1_000, 600_000, true],
  ["the wall clock went backwards", -1, 1_000, true],
])("timeout check: %s", (_title, wallClockMs, monotonicMs, expected) => {
  expect(hasLockTimedOut({ wallClockMs: 0, monotonicMs: 0 }, { wallClockMs, monotonicMs })).toBe(
    expected,
  );
});

test.each([true, false])(
  "with lockEnabled %s, isLocked is the same at launch",
  async (lockEnabled) => {
    const { isLocked } = await createTestLock({ lockEnabled });

    expect(isLocked()).toBe(lockEnabled);
  },
);

test.each([
  { lockEnabled: true, appState: "background", durationMs: 60_000, expected: true },
  { lockEnabled: true, appState: "background", durationMs: 59_000, expected: false },
  { lockEnabled: true, appState: "inactive", durationMs: 120_000, expected: false },
  { lockEnabled: false, appState: "background", durationMs: 120_000, expected: false },
])(
  "lockEnabled $lockEnabled, $appState for $durationMs ms: locked is $expected",
  async ({ lockEnabled, appState, durationMs, expected }) => {
    const { lock, isLocked, simulateAppState } = await createTestLock({ lockEnabled });
    await lock.unlock();

    simulateAppState(appState, durationMs);
    lock.handleAppStateChange("active");

    expect(isLocked()).toBe(expected);
  },
);

test("a short absence does not unlock a locked app", async () => {
  const { lock, isLocked, simulateAppState } = await createTestLock();

  simulateAppState("background", 1_000);
  lock.handleAppStateChange("active");

  expect(isLocked()).toBe(true);
});

test.each([
  ["fails", async () => false],
  ["throws", () => Promise.reject(new Error("no activity"))],
])("the app stays locked when the prompt %s", async (_title, authenticate) => {
  const { lock, biometrics, isLocked } = await createTestLock();
  biometrics.authenticate.mockImplementation(authenticate);

  expect(await lock.unlock()).toBe("denied");
  expect(isLocked()).toBe(true);
});

test("with biometrics removed, unlocking still takes the prompt", async () => {
  const { lock, biometrics } = await createTestLock();
  biometrics.getDeviceSecurity.mockResolvedValue("passcode");
  biometrics.authenticate.mockResolvedValue(false);

  expect(await lock.unlock()).toBe("denied");
});

test("with no screen lock, the app opens without a prompt", async () => {
  const { lock, biometrics, isLocked } = await createTestLock();
  biometrics.getDeviceSecurity.mockResolvedValue("none");

  expect(await lock.unlock()).toBe("unprotected");
  expect(isLocked()).toBe(false);
  expect(biometrics.authenticate).not.toHaveBeenCalled();
});

test("concurrent unlocks share one prompt", async () => {
  const { lock, biometrics } = await createTestLock();

  await Promise.all([lock.unlock(), lock.unlock()]);

  expect(biometrics.authenticate).toHaveBeenCalledTimes(1);
});

test.each([
  ["a slow passcode entry does not lock the app", true],
  ["leaving the app during a prompt still locks it", false],
])("%s", async (_title, isConfirmed) => {
  const { lock, biometrics, isLocked, simulateAppState } = await createTestLock();
  await lock.unlock();
  biometrics.authenticate.mockImplementation(async () => {
    simulateAppState("background", 120_000);
    return isConfirmed;
  });

  await lock.setEnabled(true);
  lock.handleAppStateChange("active");

  expect(isLocked()).toBe(!isConfirmed);
});

test.each([true, false])(
  "setting lockEnabled to %s takes a confirmed prompt",
  async (lockEnabled) => {
    const { lock, biometrics, isEnabled } = await createTestLock({ lockEnabled: !lockEnabled });

    biometrics.authenticate.mockResolvedValueOnce(false);
    await lock.setEnabled(lockEnabled);
    expect(isEnabled()).toBe(!lockEnabled);

    await lock.setEnabled(lockEnabled);
    expect(isEnabled()).toBe(lockEnabled);
  },
);

test("the prompt is in the chosen language", async () => {
  const { lock, biometrics } = await createTestLock({ lockEnabled: true, language: "de" });

  await lock.unlock();

  expect(biometrics.authenticate).toHaveBeenCalledWith({
    prompt: "Plumslip entsperren",
    cancel: "Abbrechen",
  });
});
