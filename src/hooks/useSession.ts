import { createContext, use } from "react";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { ActionContext } from "@/src/actions/actionContext";
import { createScanQueue, type ScanQueue } from "@/src/actions/scan/scanQueue";
import type { Services } from "@/src/services/interfaces/services";

/** Everything that lives from the opening of the store until the app exits. */
export interface Session extends ActionContext {
  scanQueue: ScanQueue;
  /** The time that views render with. `useClockUpdates` keeps it current. */
  clock: StoreApi<{ now: Date }>;
}

export const SessionContext = createContext<Session | null>(null);

export function createSession(context: ActionContext): Session {
  return {
    ...context,
    scanQueue: createScanQueue(context),
    clock: createStore(() => ({ now: context.services.getNow() })),
  };
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error("useSession requires a SessionContext provider");
  return session;
}

export function useServices(): Services {
  return useSession().services;
}
