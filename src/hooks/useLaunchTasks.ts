import { useEffect } from "react";

import { runLaunchTasks } from "@/src/actions/runLaunchTasks";

import { useSession } from "./useSession";

export function useLaunchTasks(): void {
  const session = useSession();
  useEffect(() => {
    runLaunchTasks(session).catch(console.error);
  }, [session]);
}
