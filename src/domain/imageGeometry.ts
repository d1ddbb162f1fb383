import { MAX_IMAGE_SLICES, MAX_UPLOAD_EDGE } from "@/contract/extraction";

export interface ImageSize {
  width: number;
  height: number;
}

/** A full-width horizontal band of a source image, and the size to scale it to. */
export interface ImageRegion {
  top: number;
  height: number;
  outputSize: ImageSize;
}

/** Height ÷ width above which the stored copy keeps its width. */
const LONG_RECEIPT_RATIO = 2;
/** Height ÷ width above which the upload is sliced instead of shrunk. */
const SLICED_RECEIPT_RATIO = 3;
/** Below the largest texture that phones can draw. */
const MAX_STORED_HEIGHT = 12_000;

const THUMBNAIL_WIDTH = 360;
export const THUMBNAIL_ASPECT_RATIO = 3 / 4;

function createRegion(width: number, top: number, height: number, maxScale: number): ImageRegion {
  const scale = Math.min(1, maxScale);
  const scaleLength = (length: number) => Math.max(1, Math.round(length * scale));
  return { top, height, outputSize: { width: scaleLength(width), height: scaleLength(height) } };
}

/** Fits the whole image within `maxEdge` pixels, without enlarging it. */
export function planFittedImage({ width, height }: ImageSize, maxEdge: number): ImageRegion {
  return createRegion(width, 0, height, maxEdge / Math.max(width, height));
}

export function planStoredReceipt(size: ImageSize): ImageRegion {
  const { width, height } = size;
  if (height <= width * LONG_RECEIPT_RATIO) return planFittedImage(size, MAX_UPLOAD_EDGE);
  return createRegion(
    width,
    0,
    height,
    Math.min(MAX_UPLOAD_EDGE / width, MAX_STORED_HEIGHT / height),
  );
}

/** Returns the parts to upload, top to bottom, or none when the image can be uploaded as it is. */
export function planUploadParts(size: ImageSize): ImageRegion[] {
  const { width, height } = size;
  if (Math.max(width, height) <= MAX_UPLOAD_EDGE) return [];
  if (height <= width * SLICED_RECEIPT_RATIO) return [planFittedImage(size, MAX_UPLOAD_EDGE)];

  const sliceCount = Math.min(MAX_IMAGE_SLICES, Math.ceil(height / MAX_UPLOAD_EDGE));
  const sliceHeight = Math.ceil(height / sliceCount);
  const maxScale = MAX_UPLOAD_EDGE / Math.max(width, sliceHeight);
  return Array.from({ length: sliceCount }, (_, index) => {
    const top = index * sliceHeight;
    return createRegion(width, top, Math.min(sliceHeight, height - top), maxScale);
  });
}

/** Crops from the top, where a receipt names its vendor. */
export function planThumbnail({ width, height }: ImageSize): ImageRegion {
  const croppedHeight = Math.min(height, Math.round(width / THUMBNAIL_ASPECT_RATIO));
  return createRegion(width, 0, croppedHeight, THUMBNAIL_WIDTH / width);
}
