import { act, screen } from "@testing-library/react-native";
import { BackHandler, Platform, Text } from "react-native";

import { LockGate } from "@/components/lock/LockGate";
import { LockRow } from "@/components/settings/LockRow";
import { emitAppState } from "@/test/device/support/appState";
import { renderInSession } from "@/test/device/support/renderInSession";
import { createTestContext } from "@/test/doubles/testContext";

const LOCKED_STATE = { settings: { lockEnabled: true } };

beforeEach(() => jest.clearAllMocks());

async function renderLockGate(context, children = <Text>Café Lumière</Text>) {
  renderInSession(context, <LockGate>{children}</LockGate>);
  // Lets the launch prompt resolve.
  await act(async () => undefined);
}

test.each([true, false])(
  "the app switcher protection follows lockEnabled %s",
  async (lockEnabled) => {
    const context = await createTestContext({ settings: { lockEnabled } });
    await renderLockGate(context);
    expect(screen.queryByText("Plumslip")).toBeNull();

    await emitAppState("inactive");

    expect(screen.queryByText("Plumslip") !== null).toBe(lockEnabled);
    expect(context.services.setScreenPrivacy).toHaveBeenLastCalledWith(lockEnabled);
  },
);

test("locked content stays mounted but is hidden from screen readers", async () => {
  const context = await createTestContext(LOCKED_STATE);
  await renderLockGate(context);
  context.services.biometrics.authenticate.mockResolvedValue(false);

  await emitAppState("background");
  context.services.getNow = () => new Date("2030-01-01");
  await emitAppState("active");

  expect(screen.queryByText("Café Lumière")).toBeNull();
  expect(screen.getByText("Café Lumière", { includeHiddenElements: true })).not.toBeVisible();
});

test("without biometrics, the switch is disabled and says why", async () => {
  const context = await createTestContext();
  context.services.biometrics.getDeviceSecurity.mockResolvedValue("passcode");

  await renderLockGate(context, <LockRow />);

  expect(screen.getByRole("switch", { name: /Set up face or fingerprint/ })).toBeDisabled();
});

test("the lock can be turned off after biometrics are removed", async () => {
  const context = await createTestContext(LOCKED_STATE);
  context.services.biometrics.getDeviceSecurity.mockResolvedValue("passcode");

  await renderLockGate(context, <LockRow />);

  expect(screen.getByRole("switch", { checked: true })).toBeEnabled();
});

if (Platform.OS === "android") {
  test("the back button leaves the locked app instead of closing a hidden screen", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation();
    const context = await createTestContext(LOCKED_STATE);
    context.services.biometrics.authenticate.mockResolvedValue(false);
    await renderLockGate(context);

    const [, handleBackPress] = addListener.mock.lastCall;

    expect(handleBackPress()).toBe(true);
    expect(exitApp).toHaveBeenCalled();
  });
}
