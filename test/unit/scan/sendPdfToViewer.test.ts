import { randomBytes } from "node:crypto";

import { MAX_UPLOAD_BYTES } from "@/contract/extraction";
import { resolveViewablePdf, sendPdfToViewer } from "@/src/actions/sendPdfToViewer";
import { createTestContext } from "@/test/doubles/testContext";

const FILE_URI = "media/receipt.pdf";

async function createContextWithPdf(bytes) {
  const context = await createTestContext();
  context.services.fileSystem.writeBytes(`document/${FILE_URI}`, bytes);
  return context;
}

test("a PDF of the maximum upload size is sent whole", async () => {
  const bytes = randomBytes(MAX_UPLOAD_BYTES);
  const context = await createContextWithPdf(bytes);
  const chunks = [];

  await sendPdfToViewer(context, await resolveViewablePdf(context, FILE_URI), ({ base64 }) =>
    chunks.push(Buffer.from(base64, "base64")),
  );

  expect(Buffer.concat(chunks).equals(bytes)).toBe(true);
});

test("a larger PDF is rejected", async () => {
  const context = await createContextWithPdf(Buffer.alloc(MAX_UPLOAD_BYTES + 1));

  await expect(resolveViewablePdf(context, FILE_URI)).rejects.toThrow(RangeError);
});

test("a missing file is rejected", async () => {
  const context = await createTestContext();

  await expect(resolveViewablePdf(context, FILE_URI)).rejects.toThrow(
    `fileUri "${FILE_URI}" does not exist`,
  );
});
