import { Zip, type ZipInputFile } from "fflate";

import type { ChunkConsumer } from "./byteSource";
import { updateCrc32 } from "./crc32";
import { STORED_METHOD } from "./zipDirectory";

export const ZIP_MIME_TYPE = "application/zip";

export interface ZipInput {
  path: string;
  writeContent: (writeChunk: ChunkConsumer) => Promise<void>;
}

/** Streams `inputs` to `writeChunk`. They are stored, as JPEGs and PDFs are already compressed. */
export async function writeZip(
  inputs: readonly ZipInput[],
  writeChunk: ChunkConsumer,
): Promise<void> {
  const pendingChunks: Uint8Array<ArrayBuffer>[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks() {
    for (const chunk of pendingChunks.splice(0)) {
      if (chunk.length > 0) await writeChunk(chunk);
    }
  }

  for (const { path, writeContent } of inputs) {
    // The checksum takes most of the time, and that of fflate's `ZipPassThrough` is much slower.
    const entry: ZipInputFile = { filename: path, compression: STORED_METHOD, size: 0, crc: 0 };
    zip.add(entry);
    await writeContent((chunk) => {
      entry.size += chunk.length;
      entry.crc = updateCrc32(entry.crc, chunk);
      entry.ondata?.(null, chunk, false);
      return flushChunks();
    });
    entry.ondata?.(null, new Uint8Array(), true);
  }
  zip.end();
  await flushChunks();
}
