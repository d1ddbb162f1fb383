import { Directory, File, FileMode, Paths } from "expo-file-system";
import { readDirectoryAsync } from "expo-file-system/legacy";

import type { AppPath, FileSystem } from "@/src/services/interfaces/fileSystem";

function splitPath(path: AppPath): [Directory, ...string[]] {
  const [root, ...segments] = path.split("/");
  return [root === "document" ? Paths.document : Paths.cache, ...segments];
}

function deleteEntryIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

// Native writes are not atomic, so content goes to a staging file that is then moved to `path`.
function createStagingFile(path: AppPath): File {
  const stagingFile = new File(...splitPath(`${path}.partial`));
  stagingFile.create({ intermediates: true, overwrite: true });
  return stagingFile;
}

async function publishStagingFile(stagingFile: File, path: AppPath): Promise<string> {
  const file = new File(...splitPath(path));
  await stagingFile.move(file, { overwrite: true });
  return file.uri;
}

export const deviceFileSystem: FileSystem = {
  async getUri(path) {
    const file = new File(...splitPath(path));
    return file.exists ? file.uri : null;
  },

  async copyFile(sourceUri, path) {
    const stagingFile = createStagingFile(path);
    await new File(sourceUri).copy(stagingFile, { overwrite: true });
    return publishStagingFile(stagingFile, path);
  },

  async writeBase64(path, base64) {
    const stagingFile = createStagingFile(path);
    stagingFile.write(base64, { encoding: "base64" });
    return publishStagingFile(stagingFile, path);
  },

  async openWriter(path) {
    const stagingFile = createStagingFile(path);
    const handle = stagingFile.open(FileMode.WriteOnly);
    return {
      write: async (bytes) => handle.writeBytes(bytes),
      async finish() {
        handle.close();
        return publishStagingFile(stagingFile, path);
      },
      async abort() {
        handle.close();
        deleteEntryIfExists(stagingFile);
      },
    };
  },

  async openReader(uri) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: () => handle.close(),
    };
  },

  async listFiles(path) {
    const directory = new Directory(...splitPath(path));
    // `directory.list()` parses each file's URL on the JavaScript thread, which takes seconds.
    return directory.exists ? readDirectoryAsync(directory.uri) : [];
  },

  removeFile: async (path) => deleteEntryIfExists(new File(...splitPath(path))),
  removeDirectory: async (path) => deleteEntryIfExists(new Directory(...splitPath(path))),
  removeTemporaryFile: async (uri) => deleteEntryIfExists(new File(uri)),
  clearCache: async () => Paths.cache.list().forEach(deleteEntryIfExists),
};
