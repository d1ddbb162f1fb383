import { randomUUID } from "node:crypto";

import sharp from "sharp";

/** An `ImageProcessor` that really decodes and encodes, on a memory file system. */
export function createSharpImageProcessor(fileSystem) {
  async function renderRegions(uri, planRegions, format = "jpg") {
    const source = sharp(fileSystem.readBytes(uri)).autoOrient();
    const size = (await source.metadata()).autoOrient;
    return Promise.all(
      planRegions(size).map(async ({ top, height, outputSize }) => {
        const bytes = await source
          .clone()
          .extract({ left: 0, top, width: size.width, height })
          .resize({ ...outputSize, fit: "fill" })
          .toFormat(format)
          .toBuffer();
        return fileSystem.writeBytes(`cache/${randomUUID()}.${format}`, bytes);
      }),
    );
  }

  async function renderRegion(uri, planRegion, format) {
    const [outputUri] = await renderRegions(uri, (size) => [planRegion(size)], format);
    return outputUri;
  }

  return { renderRegion, renderRegions };
}
