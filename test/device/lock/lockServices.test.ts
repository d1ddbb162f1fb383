import {
  authenticateAsync,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
} from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

import { deviceBiometrics } from "@/src/services/device/biometrics";
import { setScreenPrivacy } from "@/src/services/device/screenPrivacy";

jest.mock("expo-local-authentication");
jest.mock("expo-screen-capture");

const LABELS = { prompt: "Unlock Plumslip", cancel: "Cancel" };

test.each([
  ["biometrics", true, SecurityLevel.BIOMETRIC_STRONG],
  ["passcode", false, SecurityLevel.SECRET],
  ["none", false, SecurityLevel.NONE],
])("getDeviceSecurity reports %s", async (expected, isEnrolled, securityLevel) => {
  isEnrolledAsync.mockResolvedValue(isEnrolled);
  getEnrolledLevelAsync.mockResolvedValue(securityLevel);

  expect(await deviceBiometrics.getDeviceSecurity()).toBe(expected);
});

test("the prompt takes our labels and leaves the passcode fallback on", async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  expect(await deviceBiometrics.authenticate(LABELS)).toBe(true);
  expect(authenticateAsync).toHaveBeenLastCalledWith({
    promptMessage: "Unlock Plumslip",
    cancelLabel: "Cancel",
  });
});

test("a cancelled prompt is not a success", async () => {
  authenticateAsync.mockResolvedValue({ success: false, error: "user_cancel" });

  expect(await deviceBiometrics.authenticate(LABELS)).toBe(false);
});

test.each([
  [true, { ios: "enableAppSwitcherProtectionAsync", android: "preventScreenCaptureAsync" }],
  [false, { ios: "disableAppSwitcherProtectionAsync", android: "allowScreenCaptureAsync" }],
])(
  "setScreenPrivacy(%s) uses the platform's own protection",
  async (isEnabled, functionNameByPlatform) => {
    await setScreenPrivacy(isEnabled);

    expect(ScreenCapture[Platform.select(functionNameByPlatform)]).toHaveBeenCalledTimes(1);
  },
);
