import path from "node:path";

import { loadFrozenRecognizer, LOGIT_CORRECTIONS, STOCK_LOGITS } from "./frozenRecognizer";
import { encodeImageModel } from "./grayInput";
import { createNode, loadGraph, setConstant } from "./onnxGraph";
import { ALPHABET } from "../../src/read/ocr/alphabet";
import { PACKAGE_DIRECTORY } from "../../src/read/ocr/modelFiles";

export const HEAD_PATH = path.join(PACKAGE_DIRECTORY, "models", "latinHead.onnx");

/** The head has seen only synthetic text, and reads real receipts better at reduced strength. */
const HEAD_WEIGHT = 0.75;
/** The training text has far more accents and currency signs than receipts do. */
const NON_ASCII_LOG_PRIOR = -1.5;

/** The model's output has one row of `ALPHABET` probabilities per frame. */
export async function buildRecognizer(): Promise<Uint8Array> {
  const graph = await loadFrozenRecognizer();
  const head = await loadGraph(HEAD_PATH);
  head.constants.forEach((tensor, name) => graph.constants.set(name, tensor));
  setConstant(graph, "headWeight", { dims: [], values: Float32Array.of(HEAD_WEIGHT) });
  setConstant(graph, "logPriors", {
    dims: [1, ALPHABET.length, 1, 1],
    values: Float32Array.from(ALPHABET, (character) =>
      /\P{ASCII}/u.test(character) ? NON_ASCII_LOG_PRIOR : 0,
    ),
  });
  graph.nodes.push(
    ...head.nodes,
    createNode("Mul", [LOGIT_CORRECTIONS, "headWeight"], "weightedCorrections"),
    createNode("Sum", [STOCK_LOGITS, "weightedCorrections", "logPriors"], "logits"),
    createNode("Transpose", ["logits"], "frameLogits", { perm: [0, 2, 3, 1] }),
    createNode("Softmax", ["frameLogits"], "probabilities", { axis: 3 }),
  );
  return encodeImageModel(graph, "probabilities");
}
