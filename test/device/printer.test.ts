import { printAsync, printToFileAsync } from "expo-print";

import { devicePrinter } from "@/src/services/device/printer";

jest.mock("expo-print", () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: "file:///cache/Print/1.pdf", numberOfPages: 1 })),
}));

const A4 = { width: 595, height: 842 };

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

test("createPdf requests the paper size, unscaled text and no margins", async () => {
  await devicePrinter.createPdf("<p>Invoice</p>", A4);
  expect(printToFileAsync).toHaveBeenCalledWith({ html: "<p>Invoice</p>", ...A4, textZoom: 100 });
});

test("createPdf returns the file's URI", async () => {
  expect(await devicePrinter.createPdf("", A4)).toBe("file:///cache/Print/1.pdf");
});

test("openPrintPreview passes the PDF's URI", async () => {
  await devicePrinter.openPrintPreview("file:///invoice.pdf");
  expect(printAsync).toHaveBeenCalledWith({ uri: "file:///invoice.pdf" });
});

test("closing the print preview is not an error", async () => {
  printAsync.mockRejectedValueOnce(createCodedError("ERR_PRINT_INCOMPLETE"));
  await expect(devicePrinter.openPrintPreview("file:///invoice.pdf")).resolves.toBeUndefined();
});

test("any other print failure rejects", async () => {
  printAsync.mockRejectedValueOnce(createCodedError("ERR_INVALID_URL"));
  await expect(devicePrinter.openPrintPreview("file:///invoice.pdf")).rejects.toThrow(
    "ERR_INVALID_URL",
  );
});
