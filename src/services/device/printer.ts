import { printAsync, printToFileAsync } from "expo-print";

import type { Printer } from "@/src/services/interfaces/printer";

export const devicePrinter: Printer = {
  async createPdf(html, { width, height }) {
    const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
    return uri;
  },

  openPrintPreview: (uri) => printAsync({ uri }),
};
