import { readFile } from "node:fs/promises";

import { foldBackbone } from "./foldBackbone";
import { convertToGrayInput, encodeImageModel } from "./grayInput";
import { findConsumers, getConstant, getInput, loadGraph, setConstant } from "./onnxGraph";
import { STOCK_PATHS } from "./stockModels";
import { ALPHABET } from "../../src/read/ocr/alphabet";

export async function buildRecognizer(): Promise<Uint8Array> {
  const graph = await loadGraph(STOCK_PATHS.recognizer);
  convertToGrayInput(graph, { mean: 0.5, deviation: 0.5 });
  foldBackbone(graph);
  const stock = [
    "",
    ...(await readFile(STOCK_PATHS.dictionary, "utf8")).split("\n").slice(0, 6623),
    " ",
  ];
  for (const [input, missing] of [
    ["transpose_51.tmp_0", 0],
    ["p2o.MatMul.25", -50],
  ] as const) {
    for (const node of findConsumers(graph, input)) {
      const { dims, values } = getConstant(graph, getInput(node, 1));
      const rows = Array.from({ length: values.length / 6625 }, (_, row) =>
        ALPHABET.map((c) =>
          stock.includes(c) ? (values[row * 6625 + stock.indexOf(c)] ?? 0) : missing,
        ),
      );
      setConstant(graph, getInput(node, 1), {
        dims: [...dims.slice(0, -1), ALPHABET.length],
        values: Float32Array.from(rows.flat()),
      });
    }
  }
  return encodeImageModel(graph, "softmax_11.tmp_0");
}
