import CRC32 from "crc-32";

/** Continues `crc32`, which starts at 0, over `bytes`. The result is unsigned, as in a ZIP header. */
export function updateCrc32(crc32: number, bytes: Uint8Array): number {
  return CRC32.buf(bytes, crc32) >>> 0;
}
