import type { z } from "zod";

import type { AdvanceProgress } from "@/src/actions/progress";
import type { ByteSource } from "@/src/documents/archive/byteSource";
import { type ZipEntry, ZipFormatError } from "@/src/documents/archive/zipDirectory";
import { readVerifiedZipEntry } from "@/src/documents/archive/zipEntryReader";

export type BackupReader = ReturnType<typeof createBackupReader>;

/**
 * Reads entries by path, and advances the progress by their unpacked bytes. A missing or invalid
 * entry rejects with a `ZipFormatError`, `SyntaxError` or `ZodError`.
 */
export function createBackupReader(
  source: ByteSource,
  entries: readonly ZipEntry[],
  advanceProgress: AdvanceProgress,
) {
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));

  async function verifyEntry(path: string, onChunk?: (chunk: Uint8Array) => void) {
    const entry = entriesByPath.get(path);
    if (!entry) throw new ZipFormatError(`entry "${path}" does not exist`);
    await readVerifiedZipEntry(source, entry, (chunk) => {
      onChunk?.(chunk);
      return advanceProgress(chunk.length);
    });
    return entry;
  }

  async function readLines(path: string, onLine: (line: string) => void) {
    const decoder = new TextDecoder();
    let partialLine = "";
    await verifyEntry(path, (chunk) => {
      const lines = (partialLine + decoder.decode(chunk, { stream: true })).split("\n");
      partialLine = lines.pop() ?? "";
      for (const line of lines) onLine(line);
    });
    if (partialLine !== "") onLine(partialLine);
  }

  async function readJson(path: string): Promise<unknown> {
    const lines: string[] = [];
    await readLines(path, (line) => lines.push(line));
    return JSON.parse(lines.join("\n"));
  }

  async function readJsonLines<Value>(path: string, schema: z.ZodType<Value>): Promise<Value[]> {
    const values: Value[] = [];
    await readLines(path, (line) => values.push(schema.parse(JSON.parse(line))));
    return values;
  }

  return { verifyEntry, readJson, readJsonLines };
}
