import { chooseDetectionScale, chooseRetryScale } from "./detectionScale";
import { type Detection, detectText } from "./detectText";
import type { OcrModels } from "./imageModel";
import { selectSampleBoxes } from "./recognitionPlan";
import { type BoxReader, createBoxReader } from "./recognizeText";
import type { TextLine } from "../../evidence";
import type { GrayImage } from "../image/grayImage";

/** An image with all of its lines detected and a sample of them read. */
export interface SampledImage {
  image: GrayImage;
  readBox: BoxReader;
  detection: Detection;
  sampleLines: TextLine[];
}

export async function sampleImage(
  { detector, recognizer }: OcrModels,
  image: GrayImage,
): Promise<SampledImage> {
  let detection = await detectText(detector, image, chooseDetectionScale(image));
  const retryScale = chooseRetryScale(image, detection.boxes);
  if (retryScale !== null) detection = await detectText(detector, image, retryScale);
  const readBox = createBoxReader(recognizer, image);
  const sampleBoxes = selectSampleBoxes(detection.boxes);
  const sampleLines = await Promise.all(sampleBoxes.map((box) => readBox(box)));
  return { image, readBox, detection, sampleLines };
}
