import { type ChunkConsumer, readChunks } from "@/src/documents/archive/byteSource";
import { writeZip, type ZipInput } from "@/src/documents/archive/zipWriter";
import type { AppPath, FileSystem } from "@/src/services/interfaces/fileSystem";

import type { ActionContext } from "./actionContext";
import { getSharePath, readFile } from "./files";
import type { AdvanceProgress } from "./progress";

/** Returns the file's URI. If `writeContent` rejects, nothing is left at `path`. */
export async function writeFileInChunks(
  fileSystem: FileSystem,
  path: AppPath,
  writeContent: (writeChunk: ChunkConsumer) => Promise<void>,
): Promise<string> {
  const writer = await fileSystem.openWriter(path);
  try {
    await writeContent(writer.write);
  } catch (error) {
    await writer.abort();
    throw error;
  }
  return writer.finish();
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

/** Streams a file of the media store to `writeChunk`, as one unit of work. */
export async function streamMediaFile(
  { services }: ActionContext,
  fileUri: string,
  writeChunk: ChunkConsumer,
  advanceProgress: AdvanceProgress,
): Promise<void> {
  const uri = await services.media.get(fileUri);
  if (uri === null) throw new Error(`fileUri "${fileUri}" does not exist`);
  await readFile(services.fileSystem, uri, (reader) =>
    readChunks(reader, async (chunk) => {
      await writeChunk(chunk);
      await advanceProgress(chunk.length / reader.size);
    }),
  );
}
