import { decode } from "base64-arraybuffer";
import { createStore, del, get, keys, set } from "idb-keyval";

import type { FileSystem } from "@/src/services/interfaces/fileSystem";

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Keeps files as Blobs in IndexedDB, keyed by path, and gives them object URLs. */
export function createBrowserFileSystem(): FileSystem {
  const database = createStore("plumslip-files", "files");
  const urlsByPath = new Map<string, string>();

  function registerUrl(path: string, blob: Blob): string {
    // The fragment gives the URL a file name, as a phone's file URI has.
    const url = `${URL.createObjectURL(blob)}#/${encodeURI(path)}`;
    urlsByPath.set(path, url);
    return url;
  }

  async function writeBlob(path: string, blob: Blob): Promise<string> {
    await set(path, blob, database);
    return registerUrl(path, blob);
  }

  async function removeFile(path: string): Promise<void> {
    urlsByPath.delete(path);
    await del(path, database);
  }

  async function listPaths(directory: string): Promise<string[]> {
    return (await keys<string>(database)).filter((path) => path.startsWith(`${directory}/`));
  }

  async function removeDirectory(directory: string): Promise<void> {
    await Promise.all((await listPaths(directory)).map(removeFile));
  }

  return {
    async getUri(path) {
      const knownUrl = urlsByPath.get(path);
      if (knownUrl) return knownUrl;
      const blob = await get<Blob>(path, database);
      return blob ? registerUrl(path, blob) : null;
    },

    // A Blob of a picked file only refers to the file on disk, so its bytes are copied.
    copyFile: async (sourceUri, path) =>
      writeBlob(path, new Blob([await (await fetch(sourceUri)).arrayBuffer()])),

    writeBase64: (path, base64) => writeBlob(path, new Blob([decode(base64)])),

    async openWriter(path) {
      const parts: Blob[] = [];
      return {
        write: async (bytes) => void parts.push(new Blob([bytes.slice()])),
        finish: () => writeBlob(path, new Blob(parts)),
        abort: async () => void parts.splice(0),
      };
    },

    async openReader(uri) {
      const blob = await fetchBlob(uri);
      return {
        size: blob.size,
        read: async (offset, length) =>
          new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
        close: () => undefined,
      };
    },

    listFiles: async (directory) =>
      (await listPaths(directory)).map((path) => path.slice(directory.length + 1)),
    removeFile,
    removeDirectory,
    async removeTemporaryFile(uri) {
      const [path] = [...urlsByPath].find(([, url]) => url === uri) ?? [];
      if (path) await removeFile(path);
      URL.revokeObjectURL(uri);
    },
    clearCache: () => removeDirectory("cache"),
  };
}
