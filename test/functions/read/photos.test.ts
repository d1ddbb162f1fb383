/** @jest-environment ./test/functions/read/nativeEnvironment.js */
import sharp from "sharp";

import {
  CAFE_ROWS,
  createBlankImage,
  drawQrCode,
  drawReceipt,
  photographReceipt,
  sliceImage,
} from "@/test/fixtures/receiptImages";

import { readerPromise, readEvidence, readTexts } from "./readFiles";

const ALL_CAFE_TEXTS = expect.arrayContaining(CAFE_ROWS.flat());

let receipt;
beforeAll(async () => {
  receipt = await drawReceipt(CAFE_ROWS);
});

test.each(["jpeg", "png", "webp"])("reads every line of a %s image", async (format) => {
  expect(await readTexts(await sharp(receipt).toFormat(format).toBuffer())).toEqual(ALL_CAFE_TEXTS);
});

test.each([6, 35, 90, 140, 180, 270, 315])(
  "reads a photo turned by %i degrees from top to bottom",
  async (degrees) => {
    const texts = await readTexts(await photographReceipt(receipt, degrees));
    expect(texts).toEqual(ALL_CAFE_TEXTS);
    expect(texts[0]).toBe("Harbour Street Bakery");
  },
);

test("reports a line that descends to the right with a positive angle", async () => {
  const { pages } = await readEvidence(await photographReceipt(receipt, 6));
  expect(pages[0].lines[0].box.angle).toBeCloseTo((6 * Math.PI) / 180, 1);
});

test("reads faded print", async () => {
  const faded = await sharp(receipt).blur(1).linear(0.15, 200).jpeg().toBuffer();
  expect(await readTexts(faded)).toEqual(ALL_CAFE_TEXTS);
});

test("reads black text on a transparent background", async () => {
  expect(await readTexts(await sharp(receipt).unflatten().png().toBuffer())).toEqual(
    ALL_CAFE_TEXTS,
  );
});

test.each([
  ["English", "Amount due £12.40"],
  ["German", "Größe Käse Rückgeld 7,80 €"],
  ["French", "Café Lumière reçu à payer"],
  ["Spanish", "Señor Martínez jamón menú"],
  ["Portuguese", "Pão Açúcar cartões três"],
])("writes the letters and signs of %s", async (_language, text) => {
  expect(await readTexts(await drawReceipt([...CAFE_ROWS, [text]]))).toContain(text);
});

test("reads a line that is cut in two by a slice boundary", async () => {
  const image = await drawReceipt([["TOTAL 143,27"]], { height: 122 });
  expect(await readTexts(...(await sliceImage(image, 2)))).toEqual(["TOTAL 143,27"]);
});

test.each([
  [1, 1],
  [1, 9000],
  [9000, 1],
  [800, 600],
])("finds no line in a blank image of %i by %i pixels", async (width, height) => {
  expect(await readTexts(await createBlankImage(width, height).png().toBuffer())).toEqual([]);
});

test("returns the payload of a QR code", async () => {
  const payload = "A:500000000*B:999999990*F:20260314*O:10.25";
  const { qrPayloads } = await readEvidence(await photographReceipt(await drawQrCode(payload), 20));
  expect(qrPayloads).toEqual([payload]);
});

describe("rereadLines", () => {
  let reading;
  let lineIndex;
  let secondEvidence;
  beforeAll(async () => {
    reading = await (await readerPromise).readDocument([receipt]);
    lineIndex = reading.evidence.pages[0].lines.findIndex((line) => line.text === "10.25");
    secondEvidence = await reading.rereadLines([{ pageIndex: 0, lineIndex }]);
  });

  test("adds alternatives to the given line only", () => {
    const rereadLines = secondEvidence.pages[0].lines.filter((line) => line.alternatives);
    expect(rereadLines).toMatchObject([
      { text: "10.25", alternatives: [{ text: "10.25" }, { text: "10.25" }] },
    ]);
  });

  test("leaves the first evidence unchanged", () => {
    expect(reading.evidence.pages[0].lines[lineIndex].alternatives).toBeUndefined();
  });
});
