import { splitIntoBatches } from "@/src/domain/batches";
import type { AppPath, FileReader, FileSystem } from "@/src/services/interfaces/fileSystem";

import type { ActionContext } from "./actionContext";
import { yieldToEventLoop } from "./progress";

const REMOVAL_BATCH_SIZE = 50;

/** Holds files under the names that recipients see. The receiving app may read them late. */
const SHARE_DIRECTORY: AppPath = "cache/share";

/** `fileName` must come from `createFileName`. */
export function getSharePath(fileName: string): AppPath {
  return `${SHARE_DIRECTORY}/${fileName}`;
}

export function removeSharedFiles({ services }: ActionContext): Promise<void> {
  return services.fileSystem.removeDirectory(SHARE_DIRECTORY);
}

/**
 * For files whose records are already gone, so a failure costs only disk space. It never rejects,
 * and returns whether every file was removed.
 */
export async function removeMediaFiles(
  { services }: ActionContext,
  fileUris: readonly string[],
): Promise<boolean> {
  let areAllRemoved = true;
  for (const batch of splitIntoBatches(fileUris, REMOVAL_BATCH_SIZE)) {
    const results = await Promise.allSettled(
      batch.map((fileUri) => services.media.remove(fileUri)),
    );
    areAllRemoved &&= results.every(({ status }) => status === "fulfilled");
    if (batch.length === REMOVAL_BATCH_SIZE) await yieldToEventLoop();
  }
  return areAllRemoved;
}

/** Opens the file at `uri` for the duration of `read`. */
export async function readFile<Result>(
  fileSystem: FileSystem,
  uri: string,
  read: (reader: FileReader) => Promise<Result>,
): Promise<Result> {
  const reader = await fileSystem.openReader(uri);
  try {
    return await read(reader);
  } finally {
    reader.close();
  }
}
