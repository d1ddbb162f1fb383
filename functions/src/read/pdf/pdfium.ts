// TypeScript declares the WebAssembly global only in its web libraries.
/// <reference lib="webworker" />
import { readFile } from "node:fs/promises";

import { init, type WrappedPdfiumModule } from "@embedpdf/pdfium";

export type Pdfium = WrappedPdfiumModule;

/** A few kilobytes of compressed PDF streams can expand to gigabytes. */
const MAX_HEAP_BYTES = 256 * 1024 * 1024;

export async function compilePdfium(): Promise<WebAssembly.Module> {
  return WebAssembly.compile(await readFile(require.resolve("@embedpdf/pdfium/pdfium.wasm")));
}

/**
 * Each document gets its own instance. A WebAssembly heap never shrinks and is undefined after a
 * trap, so dropping the instance is the only complete way to free it.
 */
export async function instantiatePdfium(module: WebAssembly.Module): Promise<Pdfium> {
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
