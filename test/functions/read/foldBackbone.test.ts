/** @jest-environment ./test/functions/read/nativeEnvironment.js */
import { foldBackbone } from "@/functions/scripts/models/foldBackbone";
import { convertToGrayInput, encodeImageModel } from "@/functions/scripts/models/grayInput";
import { getOutput, loadGraph } from "@/functions/scripts/models/onnxGraph";
import { STOCK_PATHS } from "@/functions/scripts/models/stockModels";
import { decodeSlices } from "@/functions/src/read/image/decodeSlices";
import { resizeImage } from "@/functions/src/read/image/grayImage";
import { loadImageModel } from "@/functions/src/read/ocr/imageModel";
import { drawReceipt } from "@/test/fixtures/receiptImages";

async function runGraph(graph, image) {
  const model = await loadImageModel(encodeImageModel(graph, getOutput(graph.nodes.at(-1))), 1);
  return model(image);
}

test.each([
  ["detector", 96],
  ["recognizer", 48],
])("folding does not change the output of the %s", async (name, inputHeight) => {
  const receipt = await decodeSlices([await drawReceipt([["TOTAL", "10.25"]])]);
  const image = await resizeImage(receipt, 320, inputHeight);
  const graph = await loadGraph(STOCK_PATHS[name]);
  convertToGrayInput(graph, { mean: 0.5, deviation: 0.5 });
  const expected = await runGraph(graph, image);
  const stockNodeCount = graph.nodes.length;

  foldBackbone(graph);
  const actual = await runGraph(graph, image);

  expect(graph.nodes.length).toBeLessThan(stockNodeCount - 100);
  expect(actual.filter((value, index) => Math.abs(value - expected[index]) > 0.001)).toHaveLength(
    0,
  );
});
