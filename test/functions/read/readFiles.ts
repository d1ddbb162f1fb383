import { createDocumentReader } from "@/functions/src/read/documentReader";

/** The real reader, with the models that `npm run build` writes. */
export const readerPromise = createDocumentReader({ threadCount: 1 });

export async function readEvidence(...files: Uint8Array[]) {
  const reader = await readerPromise;
  return (await reader.readDocument(files)).evidence;
}

export async function readTexts(...files: Uint8Array[]) {
  const { pages } = await readEvidence(...files);
  return pages.flatMap((page) => page.lines.map((line) => line.text));
}
