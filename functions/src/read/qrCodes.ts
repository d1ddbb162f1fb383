import { readFile } from "node:fs/promises";

import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

import { createPipeline, type GrayImage, renderPipeline } from "./image/grayImage";

/** Thermal printers leave white streaks inside modules, which a blur closes. */
const RETRY_BLUR_SIGMAS = [1.2, 2];

/** Without a local binary, zxing-wasm would download one on first use. */
export async function loadQrDecoder(): Promise<void> {
  const binary = await readFile(require.resolve("zxing-wasm/reader/zxing_reader.wasm"));
  const wasmBinary = new Uint8Array(binary).buffer;
  await prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true });
}

export async function readQrPayloads(image: GrayImage): Promise<string[]> {
  let symbols = await findSymbols(image);
  if (symbols.length === 0) return [];
  for (const sigma of RETRY_BLUR_SIGMAS) {
    if (symbols.some((symbol) => symbol.isValid)) break;
    symbols = await findSymbols(await renderPipeline(createPipeline(image).blur(sigma)));
  }
  return symbols.filter((symbol) => symbol.isValid).map((symbol) => symbol.text);
}

/** Also returns the symbols that were located but could not be decoded. */
function findSymbols({ pixels, width, height }: GrayImage) {
  // The PGM format passes gray pixels as they are; ImageData would need four channels.
  const pgmFile = Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), pixels]);
  return readBarcodes(pgmFile, {
    formats: ["QRCodeModel2"],
    tryInvert: false,
    tryRotate: false,
    returnErrors: true,
  });
}
