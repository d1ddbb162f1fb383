import type { ChunkConsumer } from "@/src/documents/archive/byteSource";
import type { AppPath, FileReader, FileSystem } from "@/src/services/interfaces/fileSystem";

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

/** Opens the file at `uri` for the duration of `readContent`. */
export async function readFile<Result>(
  fileSystem: FileSystem,
  uri: string,
  readContent: (reader: FileReader) => Promise<Result>,
): Promise<Result> {
  const reader = await fileSystem.openReader(uri);
  try {
    return await readContent(reader);
  } finally {
    reader.close();
  }
}
