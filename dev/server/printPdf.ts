import { type Browser, chromium } from "playwright-core";

import type { PageSetup } from "@/src/services/interfaces/printer";

import { getChromiumOptions } from "./chromium";

const POINTS_PER_INCH = 72;

let sharedBrowser: Promise<Browser> | undefined;

/** Launches Chromium on first use and keeps it running. */
export async function printPdf(html: string, pageSetup: PageSetup): Promise<Buffer> {
  sharedBrowser ??= chromium.launch(getChromiumOptions());
  return printPdfInBrowser(await sharedBrowser, html, pageSetup);
}

/** Prints `html` as expo-print would, with scripts and the network off. */
export async function printPdfInBrowser(
  browser: Browser,
  html: string,
  { width, height }: PageSetup,
): Promise<Buffer> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    return await page.pdf({
      width: `${width / POINTS_PER_INCH}in`,
      height: `${height / POINTS_PER_INCH}in`,
      printBackground: true,
    });
  } finally {
    await page.close();
  }
}
