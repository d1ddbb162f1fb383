import { createContext, use } from "react";

import type { AppLock } from "@/src/actions/appLock";

export const AppLockContext = createContext<AppLock | null>(null);

export function useAppLock(): AppLock {
  const appLock = use(AppLockContext);
  if (!appLock) throw new Error("useAppLock requires an AppLockContext provider");
  return appLock;
}
