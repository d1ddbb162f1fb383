import axios from "axios";

import { DEV_SERVER_URL } from "@/dev/addresses";
import type { Printer } from "@/src/services/interfaces/printer";

export const browserPrinter: Printer = {
  async createPdf(html, page) {
    const { data } = await axios.post<Blob>(
      `${DEV_SERVER_URL}/print`,
      { html, page },
      { responseType: "blob" },
    );
    return URL.createObjectURL(data);
  },

  async openPrintPreview(pdfUri) {
    const bytes = await (await fetch(pdfUri)).arrayBuffer();
    window.open(URL.createObjectURL(new Blob([bytes], { type: "application/pdf" })));
  },
};
