import { useEffect } from "react";

import { useIsPro } from "@/src/hooks/subscription/useIsPro";
import { useOnAppState } from "@/src/hooks/useOnAppState";
import { useSession } from "@/src/hooks/useSession";

/** Runs the scan queue at launch, on foreground, on reconnect and after a purchase. */
export function useScanQueueTriggers(): void {
  const { scanQueue, services } = useSession();
  const isPro = useIsPro();

  useOnAppState("active", scanQueue.run);
  useEffect(() => services.subscribeToReconnect(scanQueue.run), [scanQueue, services]);
  useEffect(() => {
    void scanQueue.run();
    return scanQueue.cancelScheduledRun;
  }, [isPro, scanQueue]);
}
