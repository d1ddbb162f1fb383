import type { onnx } from "onnx-proto";

import {
  createNode,
  findConsumers,
  getConstant,
  getInput,
  getOutput,
  type Graph,
  replaceNodes,
  setConstant,
} from "./onnxGraph";

/** `scale * x + shift` with scalar operands, exported as a Mul node and an Add node. */
interface ScalarAffine {
  nodes: onnx.NodeProto[];
  output: string;
  scale: number;
  shift: number;
}

/**
 * Each PP-LCNetV3 layer is exported as nine nodes: a convolution, a scalar affine transform, a
 * four-node hard swish and a second affine transform. This rewrites every layer into three or four
 * equivalent nodes that onnxruntime can run without leaving its blocked NCHWc memory layout.
 */
export function foldBackbone(graph: Graph): void {
  for (const convolution of graph.nodes.filter((node) => node.opType === "Conv")) {
    const innerAffine = matchScalarAffine(graph, getOutput(convolution));
    if (!innerAffine) continue;
    foldIntoProducer(graph, convolution, innerAffine);

    const activation = fuseHardSwish(graph, innerAffine.output);
    const outerAffine = activation && matchScalarAffine(graph, activation);
    if (!outerAffine) continue;
    const consumers = findConsumers(graph, outerAffine.output);
    if (consumers.every((consumer) => isPointwiseConvolution(graph, consumer))) {
      consumers.forEach((consumer) => foldIntoConsumer(graph, consumer, activation, outerAffine));
      replaceNodes(graph, outerAffine.nodes, []);
    } else {
      // A consumer's zero padding is not shifted, so the shift cannot move into its bias.
      const channelCount = getConstant(graph, getInput(convolution, 2)).values.length;
      convertToDepthwise(graph, activation, outerAffine, channelCount);
    }
  }
}

function matchScalarAffine(graph: Graph, input: string): ScalarAffine | null {
  const [multiply] = findConsumers(graph, input);
  if (multiply?.opType !== "Mul" || !graph.constants.has(getInput(multiply, 0))) return null;
  const [add] = findConsumers(graph, getOutput(multiply));
  if (add?.opType !== "Add") return null;
  const [scale = 1] = getConstant(graph, getInput(multiply, 0)).values;
  const [shift = 0] = getConstant(graph, getInput(add, 1)).values;
  return { nodes: [multiply, add], output: getOutput(add), scale, shift };
}

/** Rewrites `x * clip(x + 3, 0, 6) / 6` and returns its output, or null if `input` has none. */
function fuseHardSwish(graph: Graph, input: string): string | null {
  const [add, multiply] = findConsumers(graph, input);
  if (add?.opType !== "Add" || multiply?.opType !== "Mul") return null;
  const [clip] = findConsumers(graph, getOutput(add));
  const [divide] = findConsumers(graph, getOutput(multiply));
  if (clip?.opType !== "Clip" || divide?.opType !== "Div") return null;
  replaceNodes(
    graph,
    [add, clip, multiply, divide],
    [
      createNode("HardSigmoid", [input], getOutput(clip), { alpha: 1 / 6, beta: 0.5 }),
      createNode("Mul", [input, getOutput(clip)], getOutput(divide)),
    ],
  );
  return getOutput(divide);
}

function isPointwiseConvolution(graph: Graph, node: onnx.NodeProto): boolean {
  if (node.opType !== "Conv") return false;
  const kernelShape = getConstant(graph, getInput(node, 1)).dims.slice(2);
  return kernelShape.every((size) => size === 1);
}

function foldIntoProducer(graph: Graph, convolution: onnx.NodeProto, affine: ScalarAffine): void {
  mapConstant(graph, getInput(convolution, 1), (weight) => weight * affine.scale);
  mapConstant(graph, getInput(convolution, 2), (bias) => bias * affine.scale + affine.shift);
  convolution.output = [affine.output];
  replaceNodes(graph, affine.nodes, []);
}

function foldIntoConsumer(
  graph: Graph,
  convolution: onnx.NodeProto,
  input: string,
  affine: ScalarAffine,
): void {
  const weights = getConstant(graph, getInput(convolution, 1));
  const [, inputCount = 0] = weights.dims;
  mapConstant(graph, getInput(convolution, 2), (bias, channel) =>
    weights.values
      .subarray(channel * inputCount, (channel + 1) * inputCount)
      .reduce((sum, weight) => sum + weight * affine.shift, bias),
  );
  mapConstant(graph, getInput(convolution, 1), (weight) => weight * affine.scale);
  convolution.input[0] = input;
}

function convertToDepthwise(
  graph: Graph,
  input: string,
  { nodes, output, scale, shift }: ScalarAffine,
  channelCount: number,
): void {
  const weights = setConstant(graph, `${output}.weights`, {
    dims: [channelCount, 1, 1, 1],
    values: new Float32Array(channelCount).fill(scale),
  });
  const bias = setConstant(graph, `${output}.bias`, {
    dims: [channelCount],
    values: new Float32Array(channelCount).fill(shift),
  });
  replaceNodes(graph, nodes, [
    createNode("Conv", [input, weights, bias], output, { group: channelCount }),
  ]);
}

function mapConstant(
  graph: Graph,
  name: string,
  transform: (value: number, index: number) => number,
): void {
  const { dims, values } = getConstant(graph, name);
  setConstant(graph, name, { dims, values: values.map(transform) });
}
