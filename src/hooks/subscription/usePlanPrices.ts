import { useState } from "react";

import { useAsyncValue } from "@/src/hooks/useAsyncValue";
import { useServices } from "@/src/hooks/useSession";

/** `prices` is undefined while loading, and null when the store is unreachable. */
export function usePlanPrices() {
  const { billing } = useServices();
  const [attemptCount, setAttemptCount] = useState(1);
  return {
    prices: useAsyncValue(String(attemptCount), () => billing.getPlans()),
    reloadPrices: () => setAttemptCount(attemptCount + 1),
  };
}
