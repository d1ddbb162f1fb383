const CHUNK_BYTES = 256 * 1024;

export interface ByteSource {
  size: number;
  /** Returns fewer than `length` bytes at the end of the source. */
  read(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
}

export type ChunkConsumer = (chunk: Uint8Array<ArrayBuffer>) => Promise<void>;

/** Passes a range of `source`, by default all of it, to `consumeChunk` one chunk at a time. */
export async function readChunks(
  source: ByteSource,
  consumeChunk: ChunkConsumer,
  { start = 0, end = source.size, chunkBytes = CHUNK_BYTES } = {},
): Promise<void> {
  for (let offset = start; offset < end; offset += chunkBytes) {
    await consumeChunk(await source.read(offset, Math.min(chunkBytes, end - offset)));
  }
}
