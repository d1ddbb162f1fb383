import { readFile } from "node:fs/promises";

import { foldBackbone } from "./foldBackbone";
import { convertToGrayInput } from "./grayInput";
import { createNode, getConstant, type Graph, loadGraph, setConstant } from "./onnxGraph";
import { STOCK_PATHS } from "./stockModels";
import { ALPHABET } from "../../src/read/ocr/alphabet";

/** Tensors of shape [1, channels, 1, frames] that connect the frozen network and the head. */
export const FEATURES = "features";
export const STOCK_LOGITS = "stockLogits";
export const LOGIT_CORRECTIONS = "logitCorrections";

/** The stock classifier's input, the backbone's output, and three bands of a middle layer. */
export const FEATURE_COUNT = 120 + 480 + 3 * 240;

/** What the stock network reads in place of a character that has no base letter. */
const LOOKALIKES: Record<string, string> = { ß: "B", "€": "E", "£": "E", "¥": "Y", "°": "o" };
const NEW_CLASS_BIAS = -4;

/** The folded stock recognizer, extended with the tensors `FEATURES` and `STOCK_LOGITS`. */
export async function loadFrozenRecognizer(): Promise<Graph> {
  const graph = await loadGraph(STOCK_PATHS.recognizer);
  convertToGrayInput(graph, { mean: 0.5, deviation: 0.5 });
  foldBackbone(graph);
  addFeatures(graph);
  await addStockLogits(graph);
  return graph;
}

/** The last layers have learned to ignore accents, so earlier ones are included. */
function addFeatures(graph: Graph): void {
  const bandNames = ["topBand", "middleBand", "bottomBand"];
  graph.nodes.push(
    createNode("AveragePool", ["p2o.Add.159"], "bands", { kernel_shape: [4, 2], strides: [4, 2] }),
    ...bandNames.map((name, row) =>
      createNode("Slice", ["bands"], name, { axes: [2], starts: [row], ends: [row + 1] }),
    ),
    createNode("Concat", ["swish_17.tmp_0", "p2o.AveragePool.1", ...bandNames], FEATURES, {
      axis: 1,
    }),
  );
}

/** Reduces the stock classifier's 6,625 classes to `ALPHABET`. A new class copies its base letter. */
async function addStockLogits(graph: Graph): Promise<void> {
  const dictionary = await readFile(STOCK_PATHS.dictionary, "utf8");
  const stockAlphabet = ["", ...dictionary.trimEnd().split("\n"), " "];
  const stockWeights = getConstant(graph, "linear_85.w_0").values;
  const stockBias = getConstant(graph, "linear_85.b_0").values;
  const inputCount = stockWeights.length / stockAlphabet.length;

  const weights = new Float32Array(ALPHABET.length * inputCount);
  const bias = new Float32Array(ALPHABET.length);
  ALPHABET.forEach((character, classIndex) => {
    const baseLetter = LOOKALIKES[character] ?? character.normalize("NFD").charAt(0);
    const column = stockAlphabet.indexOf(baseLetter);
    bias[classIndex] = (stockBias[column] ?? 0) + (baseLetter === character ? 0 : NEW_CLASS_BIAS);
    for (let row = 0; row < inputCount; row++) {
      weights[classIndex * inputCount + row] =
        stockWeights[row * stockAlphabet.length + column] ?? 0;
    }
  });
  setConstant(graph, "stockWeights", {
    dims: [ALPHABET.length, inputCount, 1, 1],
    values: weights,
  });
  setConstant(graph, "stockBias", { dims: [ALPHABET.length], values: bias });
  graph.nodes.push(
    createNode("Conv", ["swish_17.tmp_0", "stockWeights", "stockBias"], STOCK_LOGITS),
  );
}
