import type { ActionContext } from "@/src/actions/actionContext";
import { type AdvanceProgress, yieldToEventLoop } from "@/src/actions/progress";
import { type ChunkConsumer, readChunks } from "@/src/documents/archive/byteSource";
import { splitIntoBatches } from "@/src/domain/batches";
import { MEDIA_DIRECTORY } from "@/src/domain/fieldSchemas";
import type { MediaStore } from "@/src/services/interfaces/mediaStore";

import { readFile } from "./fileStreams";

const REMOVAL_BATCH_SIZE = 50;

/** Returns the `fileUri` of every file on disk. A system backup can restore records without files. */
export async function listMediaFiles({ services }: ActionContext): Promise<Set<string>> {
  const fileNames = await services.fileSystem.listFiles(`document/${MEDIA_DIRECTORY}`);
  return new Set(fileNames.map((fileName) => `${MEDIA_DIRECTORY}/${fileName}`));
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

/** Like `media.get`, but rejects when the file is missing. */
export async function resolveMediaUri(media: MediaStore, fileUri: string): Promise<string> {
  const uri = await media.get(fileUri);
  if (uri === null) throw new Error(`fileUri "${fileUri}" does not exist`);
  return uri;
}

/** Streams a file of the media store to `writeChunk`, as one unit of work. */
export async function streamMediaFile(
  { services }: ActionContext,
  fileUri: string,
  writeChunk: ChunkConsumer,
  advanceProgress: AdvanceProgress,
): Promise<void> {
  const uri = await resolveMediaUri(services.media, fileUri);
  await readFile(services.fileSystem, uri, (reader) =>
    readChunks(reader, async (chunk) => {
      await writeChunk(chunk);
      await advanceProgress(chunk.length / reader.size);
    }),
  );
}
