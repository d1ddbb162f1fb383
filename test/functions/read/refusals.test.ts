/** @jest-environment ./test/functions/read/nativeEnvironment.js */
import { deflateSync } from "node:zlib";

import { drawObject, PDFName, PDFString } from "@cantoo/pdf-lib";

import {
  CAFE_ROWS,
  createBlankImage,
  drawReceipt,
  photographReceipt,
} from "@/test/fixtures/receiptImages";

import { createPdf } from "./createPdf";
import { readEvidence } from "./readFiles";

function expectRefusal(files, code) {
  return expect(readEvidence(...files)).rejects.toMatchObject({ name: "ExtractionError", code });
}

/** Returns a small JPEG whose frame header declares the given size. */
async function createJpegWithDeclaredSize(width, height, { progressive = false } = {}) {
  const jpeg = await createBlankImage(8, 8).jpeg({ progressive }).toBuffer();
  const frameOffset = jpeg.indexOf(Buffer.from([0xff, progressive ? 0xc2 : 0xc0]));
  jpeg.writeUInt16BE(height, frameOffset + 5);
  jpeg.writeUInt16BE(width, frameOffset + 7);
  return jpeg;
}

function createTextPdf(pageCount) {
  return createPdf((page, pdf) => {
    page.drawText("Total 10.25");
    while (pdf.getPageCount() < pageCount) pdf.addPage().drawText("Terms");
  });
}

test("refuses an empty file", () => expectRefusal([new Uint8Array()], "emptyFile"));

test.each([
  ["plain text", "TOTAL 10.25"],
  ["SVG", '<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>'],
  ["HEIC", "\0\0\0\x18ftypheic\0\0\0\0mif1heic"],
])("refuses %s by its content", (_type, content) =>
  expectRefusal([Buffer.from(content)], "unsupportedType"),
);

test("refuses a PDF among image slices", async () => {
  await expectRefusal([await drawReceipt(CAFE_ROWS), await createTextPdf(1)], "unsupportedType");
});

test.each([20, 4000])("refuses a JPEG truncated to %i bytes", async (byteCount) => {
  const photo = await photographReceipt(await drawReceipt(CAFE_ROWS));
  await expectRefusal([photo.subarray(0, byteCount)], "corruptFile");
});

test("refuses a truncated PDF", async () => {
  await expectRefusal([(await createTextPdf(1)).subarray(0, 100)], "corruptFile");
});

test("refuses a PDF that needs a password", async () => {
  const file = await createPdf((_page, pdf) => pdf.encrypt({ userPassword: "secret" }));
  await expectRefusal([file], "passwordProtected");
});

test("accepts five pages", async () => {
  expect((await readEvidence(await createTextPdf(5))).pages).toHaveLength(5);
});

test("refuses six pages", async () => {
  await expectRefusal([await createTextPdf(6)], "tooManyPages");
});

test("refuses an image with too many pixels from its header", async () => {
  await expectRefusal([await createJpegWithDeclaredSize(9000, 9000)], "tooManyPixels");
});

test("refuses an image that is too wide", async () => {
  await expectRefusal([await createJpegWithDeclaredSize(60_000, 20)], "tooManyPixels");
});

test("refuses a progressive image at a lower pixel count", async () => {
  await expectRefusal(
    [await createJpegWithDeclaredSize(6000, 6000, { progressive: true })],
    "tooManyPixels",
  );
});

test("counts the pixels of all slices together", async () => {
  const slice = await createJpegWithDeclaredSize(6000, 6000);
  await expectRefusal([slice, slice], "tooManyPixels");
});

test("refuses a PDF whose image has too many pixels", async () => {
  const file = await createPdf((page, { context }) => {
    const image = context.stream("", { Subtype: "Image", Width: 30_000, Height: 30_000 });
    page.pushOperators(drawObject(page.node.newXObject("Image", context.register(image))));
  });
  await expectRefusal([file], "tooManyPixels");
});

describe("a PDF stream that inflates past the memory limit", () => {
  // PDFium logs its abort before it throws.
  beforeAll(() => jest.spyOn(console, "error").mockImplementation(() => undefined));

  const compressedBytes = deflateSync(Buffer.alloc(300 * 1024 * 1024), { level: 1 });
  const registerStream = (context) =>
    context.register(context.stream(compressedBytes, { Filter: "FlateDecode" }));
  const createPdfWithStreamAsContent = () =>
    createPdf((page, { context }) => page.node.set(PDFName.Contents, registerStream(context)));

  test("is refused as page content", async () => {
    await expectRefusal([await createPdfWithStreamAsContent()], "corruptFile");
  });

  test("is refused as an attachment", async () => {
    const file = await createPdf((_page, { catalog, context }) => {
      const name = PDFString.of("factur-x.xml");
      const attachment = { Type: "Filespec", F: name, EF: { F: registerStream(context) } };
      catalog.set(
        PDFName.of("Names"),
        context.obj({ EmbeddedFiles: { Names: [name, attachment] } }),
      );
    });
    await expectRefusal([file], "corruptFile");
  });

  test("does not affect the next document", async () => {
    await Promise.allSettled([readEvidence(await createPdfWithStreamAsContent())]);
    expect((await readEvidence(await createTextPdf(1))).pages[0].lines[0].text).toBe("Total 10.25");
  });
});
