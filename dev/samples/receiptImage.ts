import type { ImageRegion, ImageSize } from "@/src/domain/imageGeometry";

import { layOutReceipt, type Purchase } from "./purchase";
import { drawReceiptSvg } from "./receiptSvg";

const JPEG_QUALITY = 0.8;

export async function drawReceiptImage(purchase: Purchase): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(drawReceiptSvg(layOutReceipt(purchase)))}`;
  await image.decode();
  return image;
}

/** Returns a data URI. The app's image processor takes too long in a browser for hundreds of these. */
export function encodeJpeg(
  image: HTMLImageElement,
  planRegion: (size: ImageSize) => ImageRegion,
): string {
  const { top, height, outputSize } = planRegion(image);
  const canvas = Object.assign(document.createElement("canvas"), outputSize);
  canvas
    .getContext("2d", { willReadFrequently: true })
    ?.drawImage(image, 0, top, image.width, height, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL("image/jpeg", JPEG_QUALITY);
}
