import { Inflate } from "fflate";

import { type ByteSource, type ChunkConsumer, readChunks } from "./byteSource";
import { updateCrc32 } from "./crc32";
import {
  DEFLATE_METHOD,
  locateEntryData,
  STORED_METHOD,
  type ZipEntry,
  ZipFormatError,
} from "./zipDirectory";

/** Deflate expands its input at most 1,032 times, so one chunk yields at most about 16 MB. */
const DEFLATE_CHUNK_BYTES = 16 * 1024;

/** Streams the entry's content. Rejects with `ZipFormatError` unless it has the declared size. */
export async function readZipEntry(
  source: ByteSource,
  entry: ZipEntry,
  consumeChunk: ChunkConsumer,
): Promise<void> {
  const { path, size, compressionMethod } = entry;
  const range = await locateEntryData(source, entry);
  let byteCount = 0;

  const consumeContent: ChunkConsumer = (chunk) => {
    byteCount += chunk.length;
    if (byteCount > size) throw new ZipFormatError(`entry "${path}" exceeds its size ${size}`);
    return consumeChunk(chunk);
  };

  if (compressionMethod === STORED_METHOD) {
    await readChunks(source, consumeContent, range);
  } else if (compressionMethod === DEFLATE_METHOD) {
    const inflateChunk = createInflater(consumeContent);
    await readChunks(source, inflateChunk, { ...range, chunkBytes: DEFLATE_CHUNK_BYTES });
  } else {
    throw new ZipFormatError(`entry "${path}" has the unsupported method ${compressionMethod}`);
  }
  if (byteCount < size) throw new ZipFormatError(`entry "${path}" is below its size ${size}`);
}

/** Like `readZipEntry`, and also rejects, after the last chunk, if the checksum differs. */
export async function readVerifiedZipEntry(
  source: ByteSource,
  entry: ZipEntry,
  consumeChunk: ChunkConsumer,
): Promise<void> {
  let crc32 = 0;
  await readZipEntry(source, entry, (chunk) => {
    crc32 = updateCrc32(crc32, chunk);
    return consumeChunk(chunk);
  });
  if (crc32 !== entry.crc32) {
    throw new ZipFormatError(`entry "${entry.path}" has CRC ${crc32}; expected ${entry.crc32}`);
  }
}

function createInflater(consumeChunk: ChunkConsumer): ChunkConsumer {
  const inflatedChunks: Uint8Array<ArrayBuffer>[] = [];
  const inflate = new Inflate((chunk) => inflatedChunks.push(chunk));
  return async (compressedChunk) => {
    try {
      inflate.push(compressedChunk);
    } catch (error) {
      throw new ZipFormatError("invalid deflate stream", { cause: error });
    }
    for (const chunk of inflatedChunks.splice(0)) await consumeChunk(chunk);
  };
}
