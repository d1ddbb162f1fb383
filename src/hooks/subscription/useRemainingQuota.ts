import { getRemainingQuota, type QuotaKind } from "@/src/domain/quota";
import { useClock } from "@/src/hooks/useClock";
import { useStore } from "@/src/hooks/useStore";

/** Returns `Infinity` for Pro. */
export function useRemainingQuota(kind: QuotaKind): number {
  const entitlement = useStore((state) => state.entitlement);
  const usage = useStore((state) => state.usage);
  return useClock((now) => getRemainingQuota({ entitlement, usage }, kind, now));
}
