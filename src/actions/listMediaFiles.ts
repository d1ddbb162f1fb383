import { MEDIA_DIRECTORY } from "@/src/domain/fieldSchemas";

import type { ActionContext } from "./actionContext";

/** Returns the `fileUri` of every file on disk. A system backup can restore records without files. */
export async function listMediaFiles({ services }: ActionContext): Promise<Set<string>> {
  const fileNames = await services.fileSystem.listFiles(`document/${MEDIA_DIRECTORY}`);
  return new Set(fileNames.map((fileName) => `${MEDIA_DIRECTORY}/${fileName}`));
}
