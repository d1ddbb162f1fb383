import { onnx } from "onnx-proto";

import {
  createNode,
  encodeGraph,
  findConsumers,
  getConstant,
  getInput,
  type Graph,
  setConstant,
} from "./onnxGraph";
import { MODEL_INPUT } from "../../src/read/ocr/imageModel";

const { DataType } = onnx.TensorProto;
const STOCK_INPUT = "x";

/** The stock network expects `(pixel / 255 - mean) / deviation` in each of three channels. */
interface Normalization {
  mean: number;
  deviation: number;
}

/** Makes the graph take gray uint8 pixels, by summing its first kernel over the colour channels. */
export function convertToGrayInput(graph: Graph, { mean, deviation }: Normalization): void {
  for (const convolution of findConsumers(graph, STOCK_INPUT)) {
    const { dims, values } = getConstant(graph, getInput(convolution, 1));
    const [filterCount = 0, channelCount = 0, height = 0, width = 0] = dims;
    const kernelSize = height * width;
    const grayValues = new Float32Array(filterCount * kernelSize);
    values.forEach((weight, index) => {
      const filterIndex = Math.floor(index / (channelCount * kernelSize));
      const grayIndex = filterIndex * kernelSize + (index % kernelSize);
      grayValues[grayIndex] = (grayValues[grayIndex] ?? 0) + weight / (255 * deviation);
    });
    const grayDims = [filterCount, 1, height, width];
    setConstant(graph, getInput(convolution, 1), { dims: grayDims, values: grayValues });
  }
  setConstant(graph, "pixelMean", { dims: [], values: Float32Array.of(255 * mean) });
  graph.nodes.unshift(
    createNode("Cast", [MODEL_INPUT], "floatPixels", { to: DataType.FLOAT }),
    createNode("Sub", ["floatPixels", "pixelMean"], STOCK_INPUT),
  );
}

export function encodeImageModel(graph: Graph, output: string): Uint8Array {
  return encodeGraph(
    graph,
    [{ name: MODEL_INPUT, type: DataType.UINT8, dims: [1, 1, "height", "width"] }],
    [output],
  );
}
