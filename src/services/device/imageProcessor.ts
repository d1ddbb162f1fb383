import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from "expo-image-manipulator";

import type { ImageRegion } from "@/src/domain/imageGeometry";
import type { ImageProcessor } from "@/src/services/interfaces/imageProcessor";

const SAVE_OPTIONS = {
  jpg: { format: SaveFormat.JPEG, compress: 0.8 },
  png: { format: SaveFormat.PNG },
};

// A decoded 48 MP photo takes about 190 MB, so native objects are released without waiting for
// the garbage collector.
async function processImage<Result>(
  context: ImageManipulatorContext,
  consumeImage: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    return await consumeImage(image);
  } finally {
    image?.release();
    context.release();
  }
}

async function saveRegion(source: ImageRef, region: ImageRegion, format: "jpg" | "png") {
  const context = ImageManipulator.manipulate(source);
  if (region.height < source.height) {
    context.crop({ originX: 0, originY: region.top, width: source.width, height: region.height });
  }
  if (region.outputSize.height < region.height) context.resize(region.outputSize);
  const { uri } = await processImage(context, (image) => image.saveAsync(SAVE_OPTIONS[format]));
  return uri;
}

export const deviceImageProcessor: ImageProcessor = {
  renderRegion: (uri, planRegion, format = "jpg") =>
    processImage(ImageManipulator.manipulate(uri), (source) =>
      saveRegion(source, planRegion(source), format),
    ),

  renderRegions: (uri, planRegions, format = "jpg") =>
    processImage(ImageManipulator.manipulate(uri), async (source) => {
      const uris: string[] = [];
      for (const region of planRegions(source)) uris.push(await saveRegion(source, region, format));
      return uris;
    }),
};
