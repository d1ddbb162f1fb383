import { useEffect } from "react";

import { refreshEntitlement } from "@/src/actions/subscription";
import { useOnAppState } from "@/src/hooks/useOnAppState";
import { type Session, useSession } from "@/src/hooks/useSession";

function startRefresh(session: Session): void {
  refreshEntitlement(session).catch(console.error);
}

/** Queries the app store at launch, on foreground and after each store event. */
export function useEntitlementRefresh(): void {
  const session = useSession();
  useOnAppState("active", () => startRefresh(session));
  useEffect(() => {
    startRefresh(session);
    return session.services.billing.subscribeToUpdates(() => startRefresh(session));
  }, [session]);
}
