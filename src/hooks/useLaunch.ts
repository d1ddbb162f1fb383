import { useEffect, useState } from "react";

import {
  createEmptyStore,
  type LaunchFailure,
  type LaunchResult,
  openStore,
} from "@/src/actions/launch";
import type { Services } from "@/src/services/interfaces/services";

import { createSession, type Session } from "./useSession";

export interface FailedLaunch {
  status: "failed";
  failure: LaunchFailure;
}

type LaunchState = { status: "loading" } | { status: "ready"; session: Session } | FailedLaunch;

function createLaunchState(services: Services, result: LaunchResult): LaunchState {
  if (!result.ok) return { status: "failed", failure: result.reason };
  return { status: "ready", session: createSession({ services, store: result.store }) };
}

export function useLaunch(services: Services) {
  const [launch, setLaunch] = useState<LaunchState>({ status: "loading" });

  useEffect(() => {
    void openStore(services).then((result) => setLaunch(createLaunchState(services, result)));
  }, [services]);

  async function retryLaunch() {
    const result = await openStore(services);
    setLaunch(createLaunchState(services, result));
    if (!result.ok) throw new Error(`openStore failed with reason "${result.reason}"`);
  }

  async function startEmpty() {
    setLaunch(createLaunchState(services, { ok: true, store: await createEmptyStore(services) }));
  }

  return { launch, retryLaunch, startEmpty };
}
