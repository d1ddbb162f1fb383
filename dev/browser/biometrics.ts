import { readDevOptions } from "@/dev/devOptions";
import type { Biometrics } from "@/src/services/interfaces/biometrics";

export const browserBiometrics: Biometrics = {
  getDeviceSecurity: async () => (await readDevOptions()).deviceSecurity,
  authenticate: async () => (await readDevOptions()).biometricOutcome === "success",
};
