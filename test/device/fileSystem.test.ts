import { randomUUID } from "node:crypto";

import { Directory, File, Paths } from "expo-file-system";
import { readDirectoryAsync } from "expo-file-system/legacy";

import { deviceFileSystem } from "@/src/services/device/fileSystem";
import { createMediaStore } from "@/src/services/device/mediaStore";

const media = createMediaStore({ fileSystem: deviceFileSystem, createId: randomUUID });

function createCacheFile(text) {
  const file = new File(Paths.cache, randomUUID());
  file.write(text);
  return file;
}

const readStoredText = async (fileUri) => new File(await media.get(fileUri)).text();

afterEach(() => jest.restoreAllMocks());

test("put moves a file out of the cache", async () => {
  const source = createCacheFile("receipt");

  const fileUri = await media.put(source.uri, "jpg");

  expect(await readStoredText(fileUri)).toBe("receipt");
  expect(source.exists).toBe(false);
});

test("get returns null for a removed file", async () => {
  const fileUri = await media.put(createCacheFile("receipt").uri, "jpg");

  await media.remove(fileUri);

  expect(await media.get(fileUri)).toBeNull();
});

test("fault case 22: a fileUri does not mention the document directory", async () => {
  expect(await media.put(createCacheFile("receipt").uri, "jpg")).toMatch(/^media\/[\w-]+\.jpg$/);
});

test.each([
  ["receipt", "jpg"],
  ["logo", "png"],
  ["invoice", "pdf"],
])(
  "fault case 22: a stored %s opens after the document directory has moved",
  async (text, extension) => {
    const fileUri = await media.put(createCacheFile(text).uri, extension);
    const newDocumentDirectory = new Directory(Paths.cache, randomUUID());
    newDocumentDirectory.create();

    await new Directory(Paths.document, "media").move(newDocumentDirectory);
    jest.spyOn(Paths, "document", "get").mockReturnValue(newDocumentDirectory);

    expect(await readStoredText(fileUri)).toBe(text);
  },
);

test("a file that is being written is not yet at its path", async () => {
  const writer = await deviceFileSystem.openWriter("cache/unfinished/backup.zip");

  await writer.write(Uint8Array.of(1));

  expect(await deviceFileSystem.getUri("cache/unfinished/backup.zip")).toBeNull();
});

test("an aborted write leaves no file", async () => {
  const writer = await deviceFileSystem.openWriter("cache/aborted/backup.zip");

  await writer.abort();

  expect(new Directory(Paths.cache, "aborted").list()).toEqual([]);
});

test("a directory is listed by the asynchronous native call", async () => {
  await deviceFileSystem.writeBase64("cache/listed/first.jpg", "");
  readDirectoryAsync.mockImplementation(async (uri) =>
    new Directory(uri).list().map(({ name }) => name),
  );

  expect(await deviceFileSystem.listFiles("cache/listed")).toEqual(["first.jpg"]);
  expect(readDirectoryAsync).toHaveBeenCalledTimes(1);
});

test("chunks that were written can be read from any offset", async () => {
  const writer = await deviceFileSystem.openWriter("cache/share/Café 2026.zip");
  await writer.write(Uint8Array.of(1, 2));
  await writer.write(Uint8Array.of(3, 4));

  const reader = await deviceFileSystem.openReader(await writer.finish());

  expect([...(await reader.read(1, 10))]).toEqual([2, 3, 4]);
});
