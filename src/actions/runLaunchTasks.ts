import { removeSharedFiles } from "./files";
import { recoverPickedPhotos } from "./photoPicker";
import type { ScanContext } from "./scan/scanQueue";

/** Finishes what the previous run of the app left undone. */
export async function runLaunchTasks(context: ScanContext): Promise<void> {
  await recoverPickedPhotos(context);
  await removeSharedFiles(context);
}
