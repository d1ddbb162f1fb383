import { useKeepAwake } from "expo-keep-awake";

/** Keeps the screen on while the caller is mounted, because a locked phone suspends the app. */
export function useScreenWakeLock(): void {
  // Releasing the lock rejects if Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
