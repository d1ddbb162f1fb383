import { onnx } from "onnx-proto";

import type { FeatureStatistics } from "./dataset";
import { type Head, WINDOW_SIZE } from "./headNetwork";
import type { LinearLayer } from "./linearLayer";
import { FEATURE_COUNT, FEATURES, LOGIT_CORRECTIONS } from "../scripts/models/frozenRecognizer";
import {
  createGraph,
  createNode,
  encodeGraph,
  type FloatTensor,
  setConstant,
} from "../scripts/models/onnxGraph";

/** The stock recognizer's operator set, since the build appends the head to that graph. */
const OPSET_VERSION = 9;

/** Serializes `head` as an ONNX model from `FEATURES` to `LOGIT_CORRECTIONS`. */
export function encodeHead({ hiddenLayer, outputLayer }: Head, statistics: FeatureStatistics) {
  const graph = createGraph(OPSET_VERSION, [
    createNode("Conv", [FEATURES, "hiddenKernel", "hiddenBias"], "hidden"),
    createNode("Relu", ["hidden"], "activations"),
    createNode("Conv", ["activations", "outputKernel", "outputBias"], LOGIT_CORRECTIONS, {
      pads: [0, 1, 0, 1],
    }),
  ]);
  const hiddenKernel = convertToKernel(hiddenLayer, 1);
  const hiddenBias = foldStandardization(hiddenKernel.values, hiddenLayer.bias, statistics);
  setConstant(graph, "hiddenKernel", hiddenKernel);
  setConstant(graph, "hiddenBias", { dims: [hiddenBias.length], values: hiddenBias });
  setConstant(graph, "outputKernel", convertToKernel(outputLayer, WINDOW_SIZE));
  setConstant(graph, "outputBias", { dims: [outputLayer.bias.length], values: outputLayer.bias });
  const dims = [1, FEATURE_COUNT, 1, "frames"];
  const input = { name: FEATURES, type: onnx.TensorProto.DataType.FLOAT, dims };
  return encodeGraph(graph, [input], [LOGIT_CORRECTIONS]);
}

/** Reorders weights from [position, channel, output] to ONNX's [output, channel, 1, position]. */
function convertToKernel({ weights }: LinearLayer, kernelWidth: number): FloatTensor {
  const channelCount = weights.rowCount / kernelWidth;
  const values = weights.values.map((_, index) => {
    const position = index % kernelWidth;
    const channel = Math.floor(index / kernelWidth) % channelCount;
    const output = Math.floor(index / weights.rowCount);
    return weights.values[(position * channelCount + channel) * weights.columnCount + output] ?? 0;
  });
  return { dims: [weights.columnCount, channelCount, 1, kernelWidth], values };
}

/** Rescales `kernel` in place to take raw features, and returns the matching bias. */
function foldStandardization(
  kernel: Float32Array,
  bias: Float32Array,
  statistics: FeatureStatistics,
) {
  return bias.map((unitBias, unit) => {
    let foldedBias = unitBias;
    statistics.forEach(({ mean, deviation }, feature) => {
      const weight = (kernel[unit * FEATURE_COUNT + feature] ?? 0) / deviation;
      kernel[unit * FEATURE_COUNT + feature] = weight;
      foldedBias -= weight * mean;
    });
    return foldedBias;
  });
}
