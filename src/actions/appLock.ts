import { createStore, type StoreApi } from "zustand/vanilla";

import { type ClockReading, hasLockTimedOut } from "@/src/domain/lockTimeout";
import { createLocalizer } from "@/src/i18n/localizer";
import type { MessageKey } from "@/src/i18n/messageKey";

import type { ActionContext } from "./actionContext";
import { updateSettings } from "./updateSettings";

/** "unprotected" grants access without a prompt, which would always fail with no screen lock. */
type AuthenticationResult = "confirmed" | "unprotected" | "denied";

interface LockState {
  isLocked: boolean;
  /** False until the first unlock after a locked launch. */
  hasBeenUnlocked: boolean;
  isAppActive: boolean;
}

export interface AppLock {
  state: Omit<StoreApi<LockState>, "setState">;
  /** Takes React Native's `AppState` value. Returns true when the unlock prompt is due. */
  handleAppStateChange(appState: string): boolean;
  unlock(): Promise<AuthenticationResult>;
  /** Changes the setting unless the result is "denied". */
  setEnabled(lockEnabled: boolean): Promise<AuthenticationResult>;
}

export function createAppLock(context: ActionContext): AppLock {
  const { store, services } = context;
  const isLockEnabled = () => store.getState().settings.lockEnabled;
  const state = createStore<LockState>(() => ({
    isLocked: isLockEnabled(),
    hasBeenUnlocked: !isLockEnabled(),
    isAppActive: true,
  }));
  let backgroundedAt: ClockReading | null = null;
  let activePrompt: Promise<AuthenticationResult> | null = null;

  function readClocks(): ClockReading {
    return { wallClockMs: services.getNow().getTime(), monotonicMs: performance.now() };
  }

  function handleAppStateChange(appState: string): boolean {
    if (appState !== "active") {
      // "inactive" does not start the timeout: iOS reports it during Face ID and other dialogs.
      if (appState === "background") backgroundedAt ??= readClocks();
      state.setState({ isAppActive: false });
      return false;
    }
    const shouldLock =
      isLockEnabled() && backgroundedAt !== null && hasLockTimedOut(backgroundedAt, readClocks());
    backgroundedAt = null;
    state.setState(({ isLocked }) => ({ isAppActive: true, isLocked: isLocked || shouldLock }));
    return shouldLock;
  }

  async function authenticateUser(promptKey: MessageKey): Promise<AuthenticationResult> {
    // A second system prompt would cancel the first, so concurrent callers share one.
    activePrompt ??= showPrompt(context, promptKey)
      .catch((): AuthenticationResult => "denied")
      .finally(() => {
        activePrompt = null;
      });
    const result = await activePrompt;
    if (result === "denied") return result;

    // Android's passcode screen puts the app in the background. That time does not count.
    if (backgroundedAt) backgroundedAt = readClocks();
    state.setState({ isLocked: false, hasBeenUnlocked: true });
    return result;
  }

  async function setEnabled(lockEnabled: boolean): Promise<AuthenticationResult> {
    const result = await authenticateUser("settings.lock.changePrompt");
    if (result !== "denied") await updateSettings(context, { lockEnabled });
    return result;
  }

  return {
    state,
    handleAppStateChange,
    unlock: () => authenticateUser("settings.lock.unlockPrompt"),
    setEnabled,
  };
}

async function showPrompt(
  { store, services }: ActionContext,
  promptKey: MessageKey,
): Promise<AuthenticationResult> {
  const { biometrics, regionalFormat } = services;
  if ((await biometrics.getDeviceSecurity()) === "none") return "unprotected";

  const { t } = createLocalizer(store.getState().settings.language, regionalFormat);
  const labels = { prompt: t(promptKey), cancel: t("common.cancel") };
  return (await biometrics.authenticate(labels)) ? "confirmed" : "denied";
}
