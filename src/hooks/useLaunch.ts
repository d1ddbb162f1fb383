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

// Android can destroy and recreate the activity, which mounts the app again in the same JavaScript
// runtime. With a second store, the first one's scan queue would write stale records over new ones.
const sessionByServices = new WeakMap<Services, Session>();

function createLaunchState(services: Services, result: LaunchResult): LaunchState {
  if (!result.ok) return { status: "failed", failure: result.reason };
  const session = createSession({ services, store: result.store });
  sessionByServices.set(services, session);
  return { status: "ready", session };
}

async function openOrResumeSession(services: Services): Promise<LaunchState> {
  const session = sessionByServices.get(services);
  if (!session) return createLaunchState(services, await openStore(services));
  session.clock.setState({ now: services.getNow() });
  return { status: "ready", session };
}

export function useLaunch(services: Services) {
  const [launch, setLaunch] = useState<LaunchState>({ status: "loading" });

  useEffect(() => {
    void openOrResumeSession(services).then(setLaunch);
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
