import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useRef } from "react";

import { getRemainingQuota, type QuotaKind } from "@/src/domain/quota";
import { useSession } from "@/src/hooks/useSession";

/**
 * Returns a function that runs `task` if the quota allows. Otherwise it opens the Paywall, and runs
 * `task` when the user comes back with a subscription.
 */
export function useQuotaGate(kind: QuotaKind): (task: () => void) => void {
  const navigation = useNavigation();
  const { store, services } = useSession();
  const deferredTask = useRef<(() => void) | null>(null);

  const hasQuota = useCallback(
    () => getRemainingQuota(store.getState(), kind, services.getNow()) > 0,
    [kind, services, store],
  );

  useFocusEffect(
    useCallback(() => {
      const task = deferredTask.current;
      deferredTask.current = null;
      if (hasQuota()) task?.();
    }, [hasQuota]),
  );

  return (task) => {
    if (hasQuota()) return task();
    deferredTask.current = task;
    navigation.navigate("Paywall", { reason: kind });
  };
}
