import {
  authenticateAsync,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
} from "expo-local-authentication";

import type { Biometrics } from "@/src/services/interfaces/biometrics";

export const deviceBiometrics: Biometrics = {
  async getDeviceSecurity() {
    if (await isEnrolledAsync()) return "biometrics";
    return (await getEnrolledLevelAsync()) === SecurityLevel.NONE ? "none" : "passcode";
  },

  async authenticate({ prompt, cancel }) {
    const { success } = await authenticateAsync({ promptMessage: prompt, cancelLabel: cancel });
    return success;
  },
};
