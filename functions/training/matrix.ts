import { onnx } from "onnx-proto";
import { InferenceSession, Tensor } from "onnxruntime-node";

import { createGraph, createNode, encodeGraph } from "../scripts/models/onnxGraph";

export interface Matrix {
  rowCount: number;
  columnCount: number;
  /** Row-major. */
  values: Float32Array;
}

type Product = (left: Matrix, right: Matrix) => Promise<Matrix>;

export interface MatrixProducts {
  multiply: Product;
  multiplyLeftTransposed: Product;
  multiplyRightTransposed: Product;
}

export function createMatrix(rowCount: number, columnCount: number): Matrix {
  return { rowCount, columnCount, values: new Float32Array(rowCount * columnCount) };
}

/** Runs matrix products on onnxruntime's vectorized kernels. */
export async function loadMatrixProducts(): Promise<MatrixProducts> {
  return {
    multiply: await loadProduct({}),
    multiplyLeftTransposed: await loadProduct({ transA: 1 }),
    multiplyRightTransposed: await loadProduct({ transB: 1 }),
  };
}

async function loadProduct(attributes: Record<string, number>): Promise<Product> {
  const graph = createGraph(13, [createNode("Gemm", ["left", "right"], "product", attributes)]);
  const inputs = ["left", "right"].map((name) => ({
    name,
    type: onnx.TensorProto.DataType.FLOAT,
    dims: [`${name}Rows`, `${name}Columns`],
  }));
  const model = encodeGraph(graph, inputs, ["product"]);
  const session = await InferenceSession.create(model, { intraOpNumThreads: 1 });
  return async (left, right) => {
    const { product } = await session.run({ left: createTensor(left), right: createTensor(right) });
    const [rowCount = 0, columnCount = 0] = product?.dims ?? [];
    return { rowCount, columnCount, values: product?.data as Float32Array };
  };
}

function createTensor({ rowCount, columnCount, values }: Matrix): Tensor {
  return new Tensor("float32", values, [rowCount, columnCount]);
}
