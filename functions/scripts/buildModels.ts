import { mkdir, rename, writeFile } from "node:fs/promises";

import { buildDetector } from "./models/detector";
import { buildRecognizer } from "./models/recognizer";
import { getModelPath, MODEL_DIRECTORY, type ModelName } from "../src/read/ocr/modelFiles";

/** Derives the function's two ONNX models from PaddleOCR's networks and the committed head. */
export async function buildModels(): Promise<void> {
  await mkdir(MODEL_DIRECTORY, { recursive: true });
  await writeModel("detector", await buildDetector());
  await writeModel("recognizer", await buildRecognizer());
}

/** Replaces the file atomically, because a running emulator may load it at any time. */
async function writeModel(name: ModelName, model: Uint8Array): Promise<void> {
  const temporaryPath = `${getModelPath(name)}.${process.pid}.tmp`;
  await writeFile(temporaryPath, model);
  await rename(temporaryPath, getModelPath(name));
}
