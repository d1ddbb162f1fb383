const URI_PREFIX = "memory:///";

/** A `FileSystem` whose `files` map holds the bytes of each path. */
export function createMemoryFileSystem() {
  const files = new Map<string, Buffer>();

  function writeBytes(path, bytes) {
    files.set(path, Buffer.from(bytes));
    return URI_PREFIX + path;
  }

  function readBytes(uri) {
    const bytes = files.get(uri.slice(URI_PREFIX.length));
    if (!bytes) throw new Error(`uri "${uri}" does not exist`);
    return bytes;
  }

  const listPaths = (directory) =>
    [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
  const removeDirectory = async (directory) =>
    listPaths(directory).forEach((path) => files.delete(path));

  return {
    files,
    writeBytes,
    readBytes,

    getUri: async (path) => (files.has(path) ? URI_PREFIX + path : null),
    copyFile: async (sourceUri, path) => writeBytes(path, readBytes(sourceUri)),
    writeBase64: async (path, base64) => writeBytes(path, Buffer.from(base64, "base64")),

    async openWriter(path) {
      const chunks = [];
      return {
        write: async (bytes) => void chunks.push(Buffer.from(bytes)),
        finish: async () => writeBytes(path, Buffer.concat(chunks)),
        abort: async () => undefined,
      };
    },

    async openReader(uri) {
      const bytes = readBytes(uri);
      return {
        size: bytes.length,
        read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
        close: () => undefined,
      };
    },

    listFiles: async (directory) =>
      listPaths(directory).map((path) => path.slice(directory.length + 1)),
    removeFile: async (path) => void files.delete(path),
    removeDirectory,
    removeTemporaryFile: async (uri) => void files.delete(uri.slice(URI_PREFIX.length)),
    clearCache: () => removeDirectory("cache"),
  };
}
