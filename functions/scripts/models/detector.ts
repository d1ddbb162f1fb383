import { foldBackbone } from "./foldBackbone";
import { convertToGrayInput, encodeImageModel } from "./grayInput";
import { loadGraph } from "./onnxGraph";
import { STOCK_PATHS } from "./stockModels";

export async function buildDetector(): Promise<Uint8Array> {
  const graph = await loadGraph(STOCK_PATHS.detector);
  convertToGrayInput(graph, { mean: 0.449, deviation: 0.226 });
  foldBackbone(graph);
  return encodeImageModel(graph, "sigmoid_0.tmp_0");
}
