/** @jest-environment ./test/functions/read/nativeEnvironment.js */
import sharp from "sharp";

import { extractionResultSchema } from "@/contract/extraction";
import { extractDocument } from "@/functions/src/extract";
import {
  CAFE_ROWS,
  createBlankImage,
  drawReceipt,
  encodeWithOrientation,
  sliceImage,
} from "@/test/fixtures/receiptImages";

import { createPdf } from "./createPdf";
import { readerPromise } from "./readFiles";

async function extractFiles(...files) {
  return extractDocument(await readerPromise, { files, region: null });
}

test("extracts a photo into a result that matches the contract", async () => {
  const result = await extractFiles(await drawReceipt(CAFE_ROWS));
  expect(extractionResultSchema.parse(result)).toMatchObject({
    vendor: "Harbour Street Bakery",
    date: "2026-03-14",
    total: 10.25,
    model: "pp-ocrv4-latin-1",
  });
});

test("names the text layer as the model when no page needed OCR", async () => {
  const file = await createPdf((page) => page.drawText("Total 10.25", { x: 20, y: 300 }));
  expect(await extractFiles(file)).toMatchObject({ total: 10.25, model: "pdf-text-1" });
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  "fault case 19: a photo with EXIF orientation %i gives the same total",
  async (orientation) => {
    const photo = await encodeWithOrientation(await drawReceipt(CAFE_ROWS), orientation);
    expect((await extractFiles(photo)).total).toBe(10.25);
  },
);

test("fault case 19: a 4000 × 3000 photo with EXIF orientation 6 is read without the app's downscaling", async () => {
  const receipt = await drawReceipt(CAFE_ROWS, { width: 600, height: 800 });
  const upright = await sharp(receipt).resize(3000, 4000).jpeg().toBuffer();
  expect((await extractFiles(await encodeWithOrientation(upright, 6))).total).toBe(10.25);
});

test.each([1, 4])(
  "fault case 21: a 900 × 7200 receipt in %i file(s) gives its total and every item",
  async (sliceCount) => {
    const itemRows = Array.from({ length: 100 }, (_, index) => [
      "Apfelsaft",
      index === 0 ? "4,67" : "1,40",
    ]);
    const rows = [["MARKT AM DOM"], ...itemRows, ["TOTAL", "143,27"]];
    const receipt = await drawReceipt(rows, { width: 900, height: 7200 });
    const result = await extractFiles(...(await sliceImage(receipt, sliceCount)));
    expect(result.total).toBe(143.27);
    expect(result.lineItems).toHaveLength(100);
  },
);

test("refuses a blank image as unreadable", async () => {
  const file = await createBlankImage(600, 800).jpeg().toBuffer();
  await expect(extractFiles(file)).rejects.toMatchObject({ code: "nothingReadable" });
});

test("refuses text without an amount or a date as unreadable", async () => {
  const file = await drawReceipt([["Please keep"], ["this door closed"]]);
  await expect(extractFiles(file)).rejects.toMatchObject({ code: "nothingReadable" });
});
