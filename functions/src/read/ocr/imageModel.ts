import { InferenceSession, Tensor } from "onnxruntime-node";

import type { GrayImage } from "../image/grayImage";

/** Every built model takes uint8 pixels of shape [1, 1, height, width] under this name. */
export const MODEL_INPUT = "pixels";

/** Runs a network on an image and returns its only output. */
export type ImageModel = (image: GrayImage) => Promise<Float32Array>;

export interface OcrModels {
  detector: ImageModel;
  recognizer: ImageModel;
}

export async function loadImageModel(model: Uint8Array, threadCount: number): Promise<ImageModel> {
  const session = await InferenceSession.create(model, {
    intraOpNumThreads: threadCount,
    interOpNumThreads: 1,
    // Memory patterns are cached per input shape, and almost every input has a new shape.
    enableMemPattern: false,
    // Each session has its own threads, which would otherwise busy-wait while the other one runs.
    extra: { session: { force_spinning_stop: "1" } },
  });
  return async ({ pixels, width, height }) => {
    const input = new Tensor("uint8", pixels, [1, 1, height, width]);
    const [output] = Object.values(await session.run({ [MODEL_INPUT]: input }));
    return output?.data as Float32Array;
  };
}
