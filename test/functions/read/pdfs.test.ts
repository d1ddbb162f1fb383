/** @jest-environment ./test/functions/read/nativeEnvironment.js */
import { degrees, setTextRenderingMode, TextRenderingMode } from "@cantoo/pdf-lib";
import { encode } from "uqr";

import {
  CAFE_ROWS,
  createBlankImage,
  drawQrCode,
  drawReceipt,
} from "@/test/fixtures/receiptImages";

import { createPdf } from "./createPdf";
import { readEvidence, readTexts } from "./readFiles";

const FULL_PAGE = { width: 400, height: 400 };
const QR_PAYLOAD = "BCD\n002\n1\nSCT\n\nNorthwind Studio";

async function drawScan(page, pdf) {
  page.drawImage(await pdf.embedPng(await drawReceipt(CAFE_ROWS)), FULL_PAGE);
}

function drawParagraph(page) {
  page.drawText("Payment is due within thirty days of this invoice.\n".repeat(6), {
    x: 20,
    y: 370,
  });
}

describe("a text layer", () => {
  test("is read exactly, without OCR", async () => {
    const file = await createPdf((page) => page.drawText("Crème brûlée 7,50 €", { x: 20, y: 300 }));
    expect((await readEvidence(file)).pages).toMatchObject([
      { source: "textLayer", lines: [{ text: "Crème brûlée 7,50 €", confidence: 1 }] },
    ]);
  });

  test("is split into lines at column gaps", async () => {
    const file = await createPdf((page) => page.drawText("Web design          450.00", { y: 300 }));
    expect(await readTexts(file)).toEqual(["Web design", "450.00"]);
  });

  test("has its origin at the top left of the crop box", async () => {
    const file = await createPdf((page) => {
      page.drawText("Total", { x: 120, y: 250 });
      page.setCropBox(100, 100, 200, 200);
    });
    const { box } = (await readEvidence(file)).pages[0].lines[0];
    expect(box.centerX - box.width / 2).toBeCloseTo(20, 0);
    expect(box.centerY).toBeCloseTo(46, -1);
  });

  test("follows the page's rotation", async () => {
    const file = await createPdf((page) => {
      page.drawText("Second", { x: 200, y: 50, rotate: degrees(90) });
      page.drawText("First", { x: 100, y: 50, rotate: degrees(90) });
      page.setRotation(degrees(90));
    });
    expect((await readEvidence(file)).pages).toMatchObject([
      { source: "textLayer", lines: [{ text: "First" }, { text: "Second" }] },
    ]);
  });

  test("is used when it is printed over a letterhead image", async () => {
    const file = await createPdf(async (page, pdf) => {
      page.drawImage(await pdf.embedPng(await createBlankImage(8, 8).png().toBuffer()), FULL_PAGE);
      drawParagraph(page);
    });
    expect((await readEvidence(file)).pages[0].source).toBe("textLayer");
  });
});

describe("a scanned page is read by OCR", () => {
  test("without a text layer", async () => {
    expect(await readTexts(await createPdf(drawScan))).toContain("10.25");
  });

  test("with invisible text over it", async () => {
    const file = await createPdf(async (page, pdf) => {
      await drawScan(page, pdf);
      page.pushOperators(setTextRenderingMode(TextRenderingMode.Invisible));
      drawParagraph(page);
    });
    expect(await readTexts(file)).toContain("10.25");
  });

  test("with text hidden under it", async () => {
    const file = await createPdf(async (page, pdf) => {
      drawParagraph(page);
      await drawScan(page, pdf);
    });
    expect(await readTexts(file)).toContain("10.25");
  });

  test("with a scanner's stamp on it", async () => {
    const file = await createPdf(async (page, pdf) => {
      await drawScan(page, pdf);
      page.drawText("Scanned with a phone", { x: 250, y: 5 });
    });
    expect(await readTexts(file)).toContain("10.25");
  });

  test("at the largest page size that PDF allows", async () => {
    const file = await createPdf(async (page, pdf) => {
      await drawScan(page, pdf);
      page.scale(36, 36);
    });
    expect(await readTexts(file)).toContain("10.25");
  });

  test("after a page with a text layer", async () => {
    const file = await createPdf(async (page, pdf) => {
      drawParagraph(page);
      await drawScan(pdf.addPage([400, 400]), pdf);
    });
    const { pages } = await readEvidence(file);
    expect(pages.map((page) => page.source)).toEqual(["textLayer", "ocr"]);
  });
});

describe("a QR code on a text page is read", () => {
  test("from an image", async () => {
    const file = await createPdf(async (page, pdf) => {
      drawParagraph(page);
      page.drawImage(await pdf.embedPng(await drawQrCode(QR_PAYLOAD)), { width: 90, height: 90 });
    });
    expect((await readEvidence(file)).qrPayloads).toEqual([QR_PAYLOAD]);
  });

  test("from one rectangle per module", async () => {
    const file = await createPdf((page) => {
      drawParagraph(page);
      for (const [row, modules] of encode(QR_PAYLOAD).data.entries()) {
        for (const [column, isDark] of modules.entries()) {
          if (isDark) page.drawSquare({ x: 30 + 3 * column, y: 150 - 3 * row, size: 3 });
        }
      }
    });
    expect((await readEvidence(file)).qrPayloads).toEqual([QR_PAYLOAD]);
  });
});

describe("attachments", () => {
  async function readAttachment(name, content) {
    const file = await createPdf(async (page, pdf) => {
      drawParagraph(page);
      await pdf.attach(Buffer.from(content), name);
    });
    return (await readEvidence(file)).embeddedXml;
  }

  test("an XML file is returned", async () => {
    expect(await readAttachment("factur-x.xml", "<Name>Müller</Name>")).toEqual([
      "<Name>Müller</Name>",
    ]);
  });

  test("a file of another type is ignored", async () => {
    expect(await readAttachment("hours.csv", "day,hours")).toEqual([]);
  });

  test("an XML file over 2 MiB is ignored", async () => {
    expect(await readAttachment("factur-x.xml", "<a/>".repeat(600_000))).toEqual([]);
  });
});
