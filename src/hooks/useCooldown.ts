import { useEffect, useState } from "react";

/** `isActive` is true for `durationMs` after `start`. */
export function useCooldown(durationMs: number) {
  const [isActive, setIsActive] = useState(false);
  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => setIsActive(false), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, isActive]);
  return { isActive, start: () => setIsActive(true) };
}
