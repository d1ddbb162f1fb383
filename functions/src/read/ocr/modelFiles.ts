import { existsSync } from "node:fs";
import path from "node:path";

export type ModelName = "detector" | "recognizer";

/** This module runs both from `src/read/ocr` and, bundled, from `dist`. */
export const PACKAGE_DIRECTORY = findPackageDirectory(__dirname);
export const MODEL_DIRECTORY = path.join(PACKAGE_DIRECTORY, "generated", "models");

export function getModelPath(name: ModelName): string {
  return path.join(MODEL_DIRECTORY, `${name}.onnx`);
}

function findPackageDirectory(directory: string): string {
  if (existsSync(path.join(directory, "package.json"))) return directory;
  const parent = path.dirname(directory);
  if (parent === directory) throw new Error(`No package.json exists above ${__dirname}.`);
  return findPackageDirectory(parent);
}
