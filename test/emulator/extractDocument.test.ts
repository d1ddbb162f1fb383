import sharp from "sharp";

import { extractionResultSchema, MAX_UPLOAD_BYTES } from "@/contract/extraction";

import { FUNCTION_URL } from "./emulatorProject";
import { createSamplePdf, drawSampleReceipt, EXPECTED_RESULT } from "./sampleReceipt";
import { createExpectedError } from "../functions/http/createExpectedError";
import { createPriorityFields, sendRequest, uploadFiles } from "../functions/http/uploadFiles";
import { createFacturXXml } from "../functions/interpret/structured/invoiceXml";
import { createPlaySigner } from "../functions/proof/playSigner";

let photo;

beforeAll(async () => {
  photo = await drawSampleReceipt();
});

async function extractFiles(...files) {
  const { body } = await uploadFiles(FUNCTION_URL, files);
  expect(body.error).toBeUndefined();
  return extractionResultSchema.parse(body);
}

/** JPEG decoders ignore bytes after the end-of-image marker. */
function padPhoto(byteCount) {
  return Buffer.concat([photo], byteCount);
}

function drawBlankImage(edge) {
  const create = { width: edge, height: edge, channels: 3, background: "white" };
  return sharp({ create }).jpeg().toBuffer();
}

describe("extraction", () => {
  test("reads a photo", async () => {
    expect(await extractFiles(photo)).toMatchObject({
      ...EXPECTED_RESULT,
      suggestedCategory: "Meals",
      lineItems: [
        { description: "Latte", amount: 4.5 },
        { description: "Sandwich", amount: 8 },
      ],
    });
  });

  test("reads a photo of exactly 10 MiB", async () => {
    expect(await extractFiles(padPhoto(MAX_UPLOAD_BYTES))).toMatchObject(EXPECTED_RESULT);
  });

  test("reads five slices as one receipt", async () => {
    const metadata = await sharp(photo).metadata();
    const height = Math.floor(metadata.height / 5);
    const slices = [0, 1, 2, 3, 4].map((index) =>
      sharp(photo)
        .extract({ left: 0, top: index * height, width: metadata.width, height })
        .toBuffer(),
    );
    expect(await extractFiles(...(await Promise.all(slices)))).toMatchObject(EXPECTED_RESULT);
  });

  test("reads a PDF of five pages", async () => {
    expect(await extractFiles(await createSamplePdf({ pageCount: 5 }))).toMatchObject(
      EXPECTED_RESULT,
    );
  });

  test("reads the Factur-X attachment of a PDF", async () => {
    const result = await extractFiles(await createSamplePdf({ invoiceXml: createFacturXXml() }));
    expect(result).toMatchObject({
      vendor: "Encre & Café",
      lineItems: [{ description: "Toner noir" }],
    });
  });
});

describe("refusal", () => {
  test.each([
    ["an empty file", 400, "emptyFile", () => ""],
    ["one byte over 10 MiB", 413, "fileTooLarge", () => padPhoto(MAX_UPLOAD_BYTES + 1)],
    ["a text file", 415, "unsupportedType", () => "Total 13.50"],
    ["a truncated photo", 422, "corruptFile", () => photo.subarray(0, 1000)],
    ["a truncated PDF", 422, "corruptFile", () => "%PDF-1.7\n1 0 obj"],
    ["an encrypted PDF", 422, "passwordProtected", () => createSamplePdf({ password: "secret" })],
    ["a PDF of six pages", 422, "tooManyPages", () => createSamplePdf({ pageCount: 6 })],
    ["a 64-megapixel photo", 422, "tooManyPixels", () => drawBlankImage(8000)],
    ["a blank photo", 422, "nothingReadable", () => drawBlankImage(400)],
  ])("%s gets %i %s", async (_name, status, code, createFile) => {
    const response = await uploadFiles(FUNCTION_URL, [await createFile()]);
    expect(response).toMatchObject(createExpectedError(status, code));
  });

  test("a form without a file gets 400 badRequest", async () => {
    expect(await uploadFiles(FUNCTION_URL, [])).toMatchObject(
      createExpectedError(400, "badRequest"),
    );
  });

  test("a GET request gets 405 methodNotAllowed", async () => {
    const response = await sendRequest(FUNCTION_URL, { method: "GET" });
    expect(response).toMatchObject(createExpectedError(405, "methodNotAllowed"));
  });
});

test.each([
  ["the configured key", "pro", JSON.parse(process.env.TEST_PLAY_PROOF)],
  ["another key", "free", createPlaySigner().createProof()],
])("a proof signed with %s is served as %s", async (_name, expected, proof) => {
  const fields = createPriorityFields(proof);
  const { status, headers } = await uploadFiles(FUNCTION_URL, [await createSamplePdf()], {
    fields,
  });
  expect([status, headers.get("X-Scan-Priority")]).toEqual([200, expected]);
});
