import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Calls `listener` each time the app becomes active again. */
export function useOnForeground(listener: () => void): void {
  const notifyListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") notifyListener();
    });
    return () => subscription.remove();
  }, []);
}
