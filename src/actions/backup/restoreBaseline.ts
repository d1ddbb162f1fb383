import { encode } from "base64-arraybuffer";
import { z } from "zod";

import type { ActionContext } from "@/src/actions/actionContext";
import { readFile } from "@/src/actions/files/fileStreams";
import { listMediaFiles } from "@/src/actions/files/mediaFiles";
import type { AppPath } from "@/src/services/interfaces/fileSystem";

const BASELINE_PATH: AppPath = "document/restoreBaseline.json";

const baselineSchema = z.object({
  fileUris: z.array(z.string()),
  storageKeys: z.array(z.string()),
});

/**
 * What existed before a restore began. Unless the restore completes, the cleanup keeps all of it,
 * because it can include the keys and files of a store that could not be opened.
 */
export type RestoreBaseline = z.infer<typeof baselineSchema>;

export async function writeRestoreBaseline(context: ActionContext): Promise<void> {
  const { fileSystem, storage } = context.services;
  const baseline: RestoreBaseline = {
    fileUris: [...(await listMediaFiles(context))],
    storageKeys: [...(await storage.getAllKeys())],
  };
  const bytes = new TextEncoder().encode(JSON.stringify(baseline));
  await fileSystem.writeBase64(BASELINE_PATH, encode(bytes.buffer));
}

/** Returns null when no restore is unfinished. */
export async function readRestoreBaseline({
  services: { fileSystem },
}: ActionContext): Promise<RestoreBaseline | null> {
  const uri = await fileSystem.getUri(BASELINE_PATH);
  if (uri === null) return null;
  const bytes = await readFile(fileSystem, uri, (reader) => reader.read(0, reader.size));
  return baselineSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
}

export function removeRestoreBaseline({ services }: ActionContext): Promise<void> {
  return services.fileSystem.removeFile(BASELINE_PATH);
}
