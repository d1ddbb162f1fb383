import { useEffect, useEffectEvent, useState } from "react";
import { AppState, Keyboard } from "react-native";
import { toast } from "sonner-native";
import { useStore as useZustandStore } from "zustand";

import { createAppLock } from "@/src/actions/appLock";
import { showToast } from "@/src/hooks/showToast";
import { useAsyncTask } from "@/src/hooks/useAsyncTask";
import { useSession } from "@/src/hooks/useSession";
import { useStore } from "@/src/hooks/useStore";
import { useText } from "@/src/hooks/useText";

/** Creates the lock, and shows its prompt at launch and after a timeout in the background. */
export function useLockGate() {
  const session = useSession();
  const { t } = useText();
  const [appLock] = useState(() => createAppLock(session));
  const { isLocked, hasBeenUnlocked, isAppActive } = useZustandStore(appLock.state);
  const isEnabled = useStore((state) => state.settings.lockEnabled);
  const [wasDenied, setWasDenied] = useState(false);

  const unlockTask = useAsyncTask(async () => {
    const result = await appLock.unlock();
    setWasDenied(result === "denied");
    if (result === "unprotected") showToast("warning", t("settings.lock.none"));
  });
  const promptToUnlock = useEffectEvent(unlockTask.run);

  useEffect(() => {
    if (appLock.state.getState().isLocked) void promptToUnlock();
    const subscription = AppState.addEventListener("change", (appState) => {
      const didLock = appLock.handleAppStateChange(appState);
      if (!didLock) return;
      Keyboard.dismiss();
      toast.dismiss();
      void promptToUnlock();
    });
    return () => subscription.remove();
  }, [appLock]);

  useEffect(() => {
    session.services.setScreenPrivacy(isEnabled).catch(console.error);
  }, [isEnabled, session]);

  return {
    appLock,
    isLocked,
    hasBeenUnlocked,
    /** Also true while the app switcher may be showing the unlocked app. */
    isCovered: isLocked || (isEnabled && !isAppActive),
    wasDenied,
    unlockApp: unlockTask.run,
  };
}
