// TypeScript declares the WebAssembly global only in its web libraries.
/// <reference lib="webworker" />
import { readFile } from "node:fs/promises";

import { init, type WrappedPdfiumModule } from "@embedpdf/pdfium";

export type Pdfium = WrappedPdfiumModule;

/** Sizes of PDFium's FS_RECTF and FS_MATRIX structs. */
export const RECTANGLE_BYTES = 16;
export const MATRIX_BYTES = 24;

/** A few kilobytes of compressed PDF streams can expand to gigabytes. */
const MAX_HEAP_BYTES = 256 * 1024 * 1024;
const MAX_REUSED_HEAP_BYTES = 64 * 1024 * 1024;

/** Runs a synchronous `task`, which must free what it allocates unless it throws. */
export type PdfiumRunner = <T>(task: (pdfium: Pdfium) => T) => Promise<T>;

/**
 * A WebAssembly heap never shrinks and is undefined after a trap, so the instance is replaced
 * whenever a task has thrown or has made the heap large.
 */
export async function loadPdfium(): Promise<PdfiumRunner> {
  const binary = await readFile(require.resolve("@embedpdf/pdfium/pdfium.wasm"));
  const module = await WebAssembly.compile(binary);
  const idleInstances: Pdfium[] = [];
  return async (task) => {
    const pdfium = idleInstances.pop() ?? (await instantiatePdfium(module));
    const result = task(pdfium);
    if (pdfium.pdfium.HEAPU8.length <= MAX_REUSED_HEAP_BYTES) idleInstances.push(pdfium);
    return result;
  };
}

async function instantiatePdfium(module: WebAssembly.Module): Promise<Pdfium> {
  const pdfium = await init({
    instantiateWasm(imports, receiveInstance) {
      const instance = new WebAssembly.Instance(module, limitHeapGrowth(imports));
      receiveInstance(instance);
      return instance.exports;
    },
  });
  pdfium.PDFiumExt_Init();
  return pdfium;
}

function limitHeapGrowth(imports: WebAssembly.Imports): WebAssembly.Imports {
  const resizeHeap = imports.env?.emscripten_resize_heap;
  if (typeof resizeHeap !== "function") {
    throw new Error("The PDFium build does not import emscripten_resize_heap.");
  }
  const resizeWithinLimit = (byteCount: number) =>
    byteCount >>> 0 <= MAX_HEAP_BYTES && resizeHeap(byteCount);
  return { ...imports, env: { ...imports.env, emscripten_resize_heap: resizeWithinLimit } };
}

/** Lends `fill` a zeroed buffer on the WebAssembly heap and returns a copy of what it wrote. */
export function readOutputBuffer(
  { pdfium: runtime }: Pdfium,
  byteCount: number,
  fill: (pointer: number) => void,
): ArrayBuffer {
  const pointer = runtime.wasmExports.malloc(byteCount);
  if (pointer === 0) throw new WebAssembly.RuntimeError(`malloc(${byteCount}) failed.`);
  runtime.HEAPU8.fill(0, pointer, pointer + byteCount);
  fill(pointer);
  const { buffer } = runtime.HEAPU8.slice(pointer, pointer + byteCount);
  runtime.wasmExports.free(pointer);
  return buffer;
}
