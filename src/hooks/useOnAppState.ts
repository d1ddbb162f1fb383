import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Calls `listener` each time the app enters `targetState`. */
export function useOnAppState(targetState: "active" | "background", listener: () => void): void {
  const notifyListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === targetState) notifyListener();
    });
    return () => subscription.remove();
  }, [targetState]);
}
