import { printAsync, printToFileAsync } from "expo-print";

import type { Printer } from "@/src/services/interfaces/printer";

/** iOS rejects with this code when the user closes the print preview without printing. */
const CANCELLED_ERROR_CODE = "ERR_PRINT_INCOMPLETE";

function isCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === CANCELLED_ERROR_CODE;
}

export const devicePrinter: Printer = {
  async createPdf(html, { width, height }) {
    // Without `textZoom`, Android scales the text by the phone's font size setting.
    const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
    return uri;
  },

  async openPrintPreview(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if (!isCancellation(error)) throw error;
    }
  },
};
