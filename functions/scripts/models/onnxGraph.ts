import { readFile } from "node:fs/promises";

import { onnx } from "onnx-proto";

const { AttributeType } = onnx.AttributeProto;
const { DataType } = onnx.TensorProto;

/** An editable ONNX graph. `nodes` is in topological order. */
export interface Graph {
  opsetVersion: number;
  nodes: onnx.NodeProto[];
  constants: Map<string, onnx.ITensorProto>;
}

export interface FloatTensor {
  dims: number[];
  values: Float32Array;
}

export interface GraphInput {
  name: string;
  type: onnx.TensorProto.DataType;
  /** A string names a dimension of variable size. */
  dims: (number | string)[];
}

export async function loadGraph(modelPath: string): Promise<Graph> {
  const model = onnx.ModelProto.decode(await readFile(modelPath));
  const graph = createGraph(Number(model.opsetImport[0]?.version));
  for (const tensor of model.graph?.initializer ?? []) {
    graph.constants.set(tensor.name ?? "", tensor);
  }
  for (const node of (model.graph?.node ?? []).map((node) => onnx.NodeProto.create(node))) {
    const tensor = node.opType === "Constant" ? node.attribute[0]?.t : null;
    if (tensor) graph.constants.set(getOutput(node), tensor);
    else graph.nodes.push(node);
  }
  return graph;
}

export function createGraph(opsetVersion: number, nodes: onnx.NodeProto[] = []): Graph {
  return { opsetVersion, nodes, constants: new Map() };
}

/** Serializes the part of `graph` that its float32 `outputs` depend on. */
export function encodeGraph(graph: Graph, inputs: GraphInput[], outputs: string[]): Uint8Array {
  const usedNames = new Set(outputs);
  for (const node of graph.nodes.toReversed()) {
    if (usedNames.has(getOutput(node))) node.input.forEach((name) => usedNames.add(name));
  }
  return onnx.ModelProto.encode({
    irVersion: 8,
    opsetImport: [{ version: graph.opsetVersion }],
    graph: {
      name: "plumslip",
      node: graph.nodes.filter((node) => usedNames.has(getOutput(node))),
      initializer: [...graph.constants]
        .filter(([name]) => usedNames.has(name))
        .map(([name, tensor]) => ({ ...tensor, name })),
      input: inputs.map(describeInput),
      output: outputs.map((name) => ({ name, type: { tensorType: { elemType: DataType.FLOAT } } })),
    },
  }).finish();
}

function describeInput({ name, type, dims }: GraphInput): onnx.IValueInfoProto {
  const dim = dims.map((size) =>
    typeof size === "string" ? { dimParam: size } : { dimValue: size },
  );
  return { name, type: { tensorType: { elemType: type, shape: { dim } } } };
}

/** An attribute is encoded as INTS, INT or FLOAT according to its value. */
export function createNode(
  opType: string,
  inputs: string[],
  output: string,
  attributes: Record<string, number | number[]> = {},
): onnx.NodeProto {
  const attribute = Object.entries(attributes).map(([name, value]) => {
    if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value };
    if (Number.isInteger(value)) return { name, type: AttributeType.INT, i: value };
    return { name, type: AttributeType.FLOAT, f: value };
  });
  return onnx.NodeProto.create({ opType, input: inputs, output: [output], attribute });
}

export function getInput(node: onnx.NodeProto, index: number): string {
  return node.input[index] ?? "";
}

export function getOutput(node: onnx.NodeProto): string {
  return node.output[0] ?? "";
}

export function findConsumers(graph: Graph, name: string): onnx.NodeProto[] {
  return graph.nodes.filter((node) => node.input.includes(name));
}

/** Puts `replacements` at the position of the first of `nodes`, and removes all of `nodes`. */
export function replaceNodes(
  graph: Graph,
  nodes: onnx.NodeProto[],
  replacements: onnx.NodeProto[],
): void {
  graph.nodes = graph.nodes.flatMap((node) => {
    if (node === nodes[0]) return replacements;
    return nodes.includes(node) ? [] : [node];
  });
}

export function getConstant(graph: Graph, name: string): FloatTensor {
  const tensor = graph.constants.get(name);
  if (!tensor?.rawData || tensor.dataType !== DataType.FLOAT) {
    throw new Error(`The graph has no float32 constant named "${name}".`);
  }
  return {
    dims: (tensor.dims ?? []).map(Number),
    values: new Float32Array(new Uint8Array(tensor.rawData).buffer),
  };
}

/** Returns `name`, for use as a node input. */
export function setConstant(graph: Graph, name: string, { dims, values }: FloatTensor): string {
  const rawData = new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
  graph.constants.set(name, { dims, dataType: DataType.FLOAT, rawData });
  return name;
}
