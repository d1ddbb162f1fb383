import { useEffect, useState } from "react";

import { useOnAppState } from "@/src/hooks/useOnAppState";
import { useServices } from "@/src/hooks/useSession";
import type { DeviceSecurity } from "@/src/services/interfaces/biometrics";

/** Returns undefined while loading. Follows changes made in the system's settings. */
export function useDeviceSecurity(): DeviceSecurity | undefined {
  const { biometrics } = useServices();
  const [security, setSecurity] = useState<DeviceSecurity>();

  useEffect(() => {
    biometrics.getDeviceSecurity().then(setSecurity, console.error);
  }, [biometrics]);
  useOnAppState("active", () => biometrics.getDeviceSecurity().then(setSecurity, console.error));

  return security;
}
