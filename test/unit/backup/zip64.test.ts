import { Zip } from "fflate";

import { listZipEntries, locateEntryData } from "@/src/documents/archive/zipDirectory";

const PADDING_CHUNK = new Uint8Array(2 ** 24);

/** Returns a `ByteSource` over an archive whose first entry has 5 GiB, without allocating them. */
function createLargeArchive() {
  const chunks = [];
  let size = 0;
  const zip = new Zip((_error, bytes) => {
    chunks.push({ start: size, bytes });
    size += bytes.length;
  });
  for (const [filename, content] of [
    ["large", Array(320).fill(PADDING_CHUNK)],
    ["small", [Buffer.from("receipt")]],
  ]) {
    const entry = { filename, compression: 0, crc: 0, size: content.length * content[0].length };
    zip.add(entry);
    content.forEach((bytes, index) => entry.ondata(null, bytes, index === content.length - 1));
  }
  zip.end();

  const readRange = async (offset, length) =>
    Buffer.concat(
      chunks.map(({ start, bytes }) =>
        bytes.subarray(Math.max(0, offset - start), Math.max(0, offset + length - start)),
      ),
    );
  return { size, read: readRange };
}

test("an entry over 4 GiB has its full size", async () => {
  expect(await listZipEntries(createLargeArchive())).toMatchObject([
    { size: 5 * 2 ** 30 },
    { size: 7 },
  ]);
});

test("an entry beyond the first 4 GiB is located", async () => {
  const source = createLargeArchive();
  const [, entry] = await listZipEntries(source);

  const { start, end } = await locateEntryData(source, entry);

  expect((await source.read(start, end - start)).toString()).toBe("receipt");
});
