import { useEffect } from "react";
import { useStore } from "zustand";

import { getLocalDay } from "@/src/domain/dates";

import { useOnAppState } from "./useOnAppState";
import { useSession } from "./useSession";

const MINUTE_MS = 60_000;

/** Re-renders only when the result of `selector` changes. */
export function useClock<Selection>(selector: (now: Date) => Selection): Selection {
  return useStore(useSession().clock, ({ now }) => selector(now));
}

export function useToday(): string {
  return useClock(getLocalDay);
}

/** Advances the clock on each full minute, which includes midnight, and on foreground. */
export function useClockUpdates(): void {
  const { clock, services } = useSession();
  const now = useClock((instant) => instant);

  useOnAppState("active", () => clock.setState({ now: services.getNow() }));
  useEffect(() => {
    const delayMs = MINUTE_MS - (now.getTime() % MINUTE_MS);
    const timer = setTimeout(() => clock.setState({ now: services.getNow() }), delayMs);
    return () => clearTimeout(timer);
  }, [clock, now, services]);
}
