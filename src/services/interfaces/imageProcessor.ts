import type { ImageRegion, ImageSize } from "@/src/domain/imageGeometry";

export interface ImageProcessor {
  /**
   * Decodes the image at `uri` upright, and encodes each region that `planRegions` returns as a
   * temporary file without metadata. Returns their URIs. Rejects if `uri` cannot be decoded.
   */
  renderRegions(
    uri: string,
    planRegions: (size: ImageSize) => ImageRegion[],
    format?: "jpg" | "png",
  ): Promise<string[]>;
  /** The same for a single region. */
  renderRegion(
    uri: string,
    planRegion: (size: ImageSize) => ImageRegion,
    format?: "jpg" | "png",
  ): Promise<string>;
}
