import type { ActionContext } from "@/src/actions/actionContext";
import { writeZip, type ZipInput } from "@/src/documents/archive/zipWriter";
import type { AppPath } from "@/src/services/interfaces/fileSystem";

import { writeFileInChunks } from "./fileStreams";

/** Holds files under the names that recipients see. The receiving app may read them late. */
const SHARE_DIRECTORY: AppPath = "cache/share";

/** `fileName` must come from `createFileName`. */
export function getSharePath(fileName: string): AppPath {
  return `${SHARE_DIRECTORY}/${fileName}`;
}

export function removeSharedFiles({ services }: ActionContext): Promise<void> {
  return services.fileSystem.removeDirectory(SHARE_DIRECTORY);
}

/** Streams `inputs` into a ZIP file for the share sheet, and returns its URI. */
export function writeZipFile(
  { services }: ActionContext,
  fileName: string,
  inputs: readonly ZipInput[],
): Promise<string> {
  return writeFileInChunks(services.fileSystem, getSharePath(fileName), (writeChunk) =>
    writeZip(inputs, writeChunk),
  );
}
