import { Zip, ZipPassThrough } from "fflate";

import type { ChunkConsumer } from "./byteSource";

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
  const pendingChunks: Uint8Array[] = [];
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
    const entry = new ZipPassThrough(path);
    zip.add(entry);
    await writeContent((chunk) => {
      entry.push(chunk);
      return flushChunks();
    });
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  await flushChunks();
}
