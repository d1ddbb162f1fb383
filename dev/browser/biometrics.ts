import type { Biometrics } from "@/src/services/interfaces/biometrics";

import { readDevOptions } from "@/dev/devOptions";

export const browserBiometrics: Biometrics = {
  getDeviceSecurity: async () => (await readDevOptions()).deviceSecurity,
  authenticate: async () => (await readDevOptions()).biometricOutcome === "success",
};
