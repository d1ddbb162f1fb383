const LOCK_TIMEOUT_MS = 60_000;

export interface ClockReading {
  /** The user can set this clock back. */
  wallClockMs: number;
  /** This clock stops while the phone sleeps. */
  monotonicMs: number;
}

/** True when either clock advanced by the timeout, or the wall clock went backwards. */
export function hasLockTimedOut(start: ClockReading, end: ClockReading): boolean {
  const wallClockElapsedMs = end.wallClockMs - start.wallClockMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  return (
    wallClockElapsedMs < 0 || Math.max(wallClockElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS
  );
}
