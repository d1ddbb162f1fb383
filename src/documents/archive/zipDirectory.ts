import type { ByteSource } from "./byteSource";

// fflate's streaming reader finds the end of an entry by searching for a signature, which a stored
// JPEG can contain by chance. Entries are therefore located through the central directory. The
// field offsets are those of the ZIP specification (APPNOTE.TXT), sections 4.3.7 to 4.3.16.

const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 };
const ZIP64_END_RECORD = { signature: 0x06064b50, byteCount: 56 };
const ZIP64_LOCATOR = { signature: 0x07064b50, byteCount: 20 };
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
type RecordLayout = typeof END_RECORD;

const ZIP64_EXTRA_FIELD_ID = 1;
const MAX_UINT32 = 0xffffffff;
/** Enough for 500,000 entries. */
const MAX_DIRECTORY_BYTES = 64 * 1024 * 1024;

export const STORED_METHOD = 0;
export const DEFLATE_METHOD = 8;

export interface ZipEntry {
  path: string;
  compressionMethod: number;
  crc32: number;
  size: number;
  compressedSize: number;
  headerOffset: number;
}

export class ZipFormatError extends Error {
  override name = "ZipFormatError";
}

export async function hasZipSignature(source: ByteSource): Promise<boolean> {
  if (source.size < LOCAL_HEADER.byteCount) return false;
  return readUint(await source.read(0, 4), 0, 4) === LOCAL_HEADER.signature;
}

/** Rejects with `ZipFormatError` if the archive is truncated, malformed or has a trailing comment. */
export async function listZipEntries(source: ByteSource): Promise<ZipEntry[]> {
  const { offset, byteCount } = await locateDirectory(source);
  if (byteCount > MAX_DIRECTORY_BYTES) {
    throw new ZipFormatError(`directory has ${byteCount} bytes, over ${MAX_DIRECTORY_BYTES}`);
  }
  const entries: ZipEntry[] = [];
  let directory = await readRange(source, offset, byteCount);
  while (directory.length > 0) {
    const { entry, headerByteCount } = parseDirectoryHeader(directory);
    entries.push(entry);
    directory = directory.subarray(headerByteCount);
  }
  return entries;
}

/** Returns the range of `source` that holds the entry's compressed bytes. */
export async function locateEntryData(source: ByteSource, entry: ZipEntry) {
  const header = await readRecord(source, entry.headerOffset, LOCAL_HEADER);
  const pathByteCount = readUint(header, 26, 2);
  const extraByteCount = readUint(header, 28, 2);
  const start = entry.headerOffset + LOCAL_HEADER.byteCount + pathByteCount + extraByteCount;
  assertRange(source, start, entry.compressedSize);
  return { start, end: start + entry.compressedSize };
}

async function locateDirectory(source: ByteSource) {
  const endOffset = source.size - END_RECORD.byteCount;
  const endRecord = await readRecord(source, endOffset, END_RECORD);
  const offset = readUint(endRecord, 16, 4);
  if (offset !== MAX_UINT32) return { offset, byteCount: readUint(endRecord, 12, 4) };

  const locator = await readRecord(source, endOffset - ZIP64_LOCATOR.byteCount, ZIP64_LOCATOR);
  const zip64Record = await readRecord(source, readUint(locator, 8, 8), ZIP64_END_RECORD);
  return { offset: readUint(zip64Record, 48, 8), byteCount: readUint(zip64Record, 40, 8) };
}

function parseDirectoryHeader(bytes: Uint8Array) {
  assertSignature(bytes, DIRECTORY_HEADER);
  const extraOffset = DIRECTORY_HEADER.byteCount + readUint(bytes, 28, 2);
  const commentOffset = extraOffset + readUint(bytes, 30, 2);
  const entry: ZipEntry = {
    path: new TextDecoder().decode(bytes.subarray(DIRECTORY_HEADER.byteCount, extraOffset)),
    compressionMethod: readUint(bytes, 10, 2),
    crc32: readUint(bytes, 16, 4),
    compressedSize: readUint(bytes, 20, 4),
    size: readUint(bytes, 24, 4),
    headerOffset: readUint(bytes, 42, 4),
  };

  // The ZIP64 extra field holds only the values that overflowed, in this order.
  const overflowedFields = (["size", "compressedSize", "headerOffset"] as const).filter(
    (field) => entry[field] === MAX_UINT32,
  );
  for (const [index, field] of overflowedFields.entries()) {
    entry[field] = readUint(
      findZip64Field(bytes.subarray(extraOffset, commentOffset)),
      8 * index,
      8,
    );
  }
  return { entry, headerByteCount: commentOffset + readUint(bytes, 32, 2) };
}

function findZip64Field(extraFields: Uint8Array): Uint8Array {
  let offset = 0;
  while (readUint(extraFields, offset, 2) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + readUint(extraFields, offset + 2, 2);
  }
  return extraFields.subarray(offset + 4);
}

async function readRecord(source: ByteSource, offset: number, layout: RecordLayout) {
  const bytes = await readRange(source, offset, layout.byteCount);
  assertSignature(bytes, layout);
  return bytes;
}

function readRange(source: ByteSource, offset: number, byteCount: number): Promise<Uint8Array> {
  assertRange(source, offset, byteCount);
  return source.read(offset, byteCount);
}

function assertRange({ size }: ByteSource, offset: number, byteCount: number): void {
  if (offset < 0 || offset + byteCount > size) {
    throw new ZipFormatError(`${byteCount} bytes at offset ${offset} exceed the size ${size}`);
  }
}

function assertSignature(bytes: Uint8Array, { signature }: RecordLayout): void {
  if (readUint(bytes, 0, 4) !== signature) {
    throw new ZipFormatError(`expected the signature 0x${signature.toString(16)}`);
  }
}

/** Reads a little-endian unsigned integer. */
function readUint(bytes: Uint8Array, offset: number, byteCount: 2 | 4 | 8): number {
  const field = bytes.subarray(offset, offset + byteCount);
  if (field.length < byteCount) throw new ZipFormatError(`field at offset ${offset} is truncated`);
  return field.reduceRight((value, byte) => value * 256 + byte, 0);
}
