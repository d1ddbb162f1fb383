import { fireEvent, screen } from "@testing-library/react-native";
import { useCameraPermissions } from "expo-camera";

import { findTexts, mountApp } from "@/test/device/support/mountApp";
import { createTestContext } from "@/test/doubles/testContext";
import { listScreens, RECEIPT_FILE_URI, SCREEN_STATE } from "@/test/fixtures/screens";

jest.mock("expo-camera", () => ({ CameraView: () => null, useCameraPermissions: jest.fn() }));

// The navigator and FlashList set state from timers, which must fire inside `act`.
jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });

async function renderApp(
  path,
  { settings = {}, isCameraGranted = false, isStorageBroken = false } = {},
) {
  const { services } = await createTestContext({ ...SCREEN_STATE, settings });
  services.fileSystem.writeBytes(`document/${RECEIPT_FILE_URI}`, "");
  services.biometrics.authenticate.mockResolvedValue(false);
  services.storage.shouldFailRead = () => isStorageBroken;
  useCameraPermissions.mockReturnValue([{ granted: isCameraGranted }, jest.fn(), jest.fn()]);
  mountApp(services, path);
}

test.each(listScreens())("$name renders", async ({ path, text }) => {
  await renderApp(path);

  expect(await findTexts(text)).not.toHaveLength(0);
});

test("the camera renders with its permission", async () => {
  await renderApp("/camera", { isCameraGranted: true });

  expect(await findTexts("Several receipts")).toHaveLength(1);
});

test("the lock screen renders", async () => {
  await renderApp("/", { settings: { lockEnabled: true } });

  expect(await findTexts("Unlock")).toHaveLength(1);
});

test("the recovery screen renders", async () => {
  await renderApp("/", { isStorageBroken: true });

  expect(await findTexts("Your records could not be opened")).toHaveLength(1);
});

test("an open sheet hides its screen from screen readers", async () => {
  await renderApp("/review");
  const [addItemLabel] = await findTexts("Add item");

  fireEvent.press(addItemLabel);

  expect(await findTexts("Unit price")).toHaveLength(1);
  expect(screen.queryByText("Vendor")).toBeNull();
});
