import { removeSharedFiles } from "@/src/actions/files/sharedFiles";

import { runPendingCleanup } from "./backup/runPendingCleanup";
import { recoverPickedPhotos } from "./photoPicker";
import type { ScanContext } from "./scan/scanQueue";

/** Completes the tasks that are pending from the previous run of the app. */
export async function runLaunchTasks(context: ScanContext): Promise<void> {
  // Recovered photos are in the cache, which the cleanup empties.
  await recoverPickedPhotos(context);
  await runPendingCleanup(context);
  await removeSharedFiles(context);
  await context.store.flush();
}
