import { isProActive } from "@/src/domain/entitlement";
import { useClock } from "@/src/hooks/useClock";
import { useStore } from "@/src/hooks/useStore";

export function useIsPro(): boolean {
  const entitlement = useStore((state) => state.entitlement);
  return useClock((now) => isProActive(entitlement, now));
}
