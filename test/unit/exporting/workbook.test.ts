import JSZip from "jszip";
import { SaxesParser } from "saxes";

import { buildWorkbook } from "@/src/documents/workbook/buildWorkbook";
import { createBuiltInCategories } from "@/src/domain/category";
import { createCell, createSheet } from "@/src/domain/exporting/sheet";
import { buildExpense } from "@/test/fixtures/records";
import { readSheetRows } from "@/test/fixtures/workbooks";

import { createMonthsRequest, exportWorkbook } from "./exportWorkbook";

const JSZIP_CHUNK_LENGTH = 16_384;

/** Returns the text of each part by path. Throws on invalid UTF-8. */
async function readParts(bytes) {
  const zip = await JSZip.loadAsync(bytes);
  const parts = {};
  for (const [path, entry] of Object.entries(zip.files)) {
    parts[path] = new TextDecoder("utf-8", { fatal: true }).decode(await entry.async("uint8array"));
  }
  return parts;
}

async function exportWorksheet(fields) {
  const { workbook } = await exportWorkbook({ expenses: [buildExpense(fields)] });
  return workbook.getWorksheet("2026-04");
}

test("the header is bold, frozen and filters every row", async () => {
  const worksheet = await exportWorksheet();

  expect(worksheet.getCell("A1").font.bold).toBe(true);
  expect(worksheet.views).toMatchObject([{ state: "frozen", ySplit: 1 }]);
  expect(worksheet.autoFilter).toBe("A1:H2");
});

test("a column is wide enough for its longest amount", async () => {
  const worksheet = await exportWorksheet({ total: -99_999_999_999 });

  expect(worksheet.getColumn("G").width).toBeGreaterThan("-999,999,999.99".length + 3);
});

test("a row is tall enough for a note of three lines", async () => {
  const worksheet = await exportWorksheet({ notes: `Lunch\n${"word ".repeat(16)}` });

  expect(worksheet.getRow(2).height).toBe(3 * worksheet.properties.defaultRowHeight);
});

test.each([
  ["JPY", 2480, 2480, "#,##0"],
  ["EUR", 2480, 24.8, "#,##0.00"],
  ["KWD", 2480, 2.48, "#,##0.000"],
])(
  "fault case 8: in %s, %i minor units are the number %d",
  async (currency, total, value, numFmt) => {
    const cell = (await exportWorksheet({ currency, total })).getCell("G2");

    expect([cell.value, cell.numFmt]).toEqual([value, numFmt]);
  },
);

test("a date before Excel's calendar is written as text", async () => {
  const { workbook } = await exportWorkbook(
    { expenses: [buildExpense({ date: "1899-05-01" })] },
    createMonthsRequest(["1899-05"]),
  );

  expect(readSheetRows(workbook, "1899-05")).toMatchObject([{ Date: "1899-05-01" }]);
});

describe("with markup and control characters", () => {
  const expenses = [buildExpense({ vendor: "A&B <Café>", notes: "a\u000bb\u0000c\nd 🍕" })];

  test("fault case 17: every part is well-formed XML", async () => {
    const parts = await readParts((await exportWorkbook({ expenses })).bytes);

    expect(Object.keys(parts)).toHaveLength(8);
    for (const xml of Object.values(parts)) {
      expect(() => new SaxesParser({ xmlns: true }).write(xml).close()).not.toThrow();
    }
  });

  test("fault case 17: every style reference resolves", async () => {
    const xml = Object.values(await readParts((await exportWorkbook({ expenses })).bytes)).join("");
    const listNumbers = (pattern) =>
      [...xml.matchAll(new RegExp(`${pattern}="(\\d+)"`, "g"))].map(([, digits]) => Number(digits));

    for (const [attribute, table] of Object.entries({
      s: "cellXfs",
      fontId: "fonts",
      fillId: "fills",
      borderId: "borders",
    })) {
      expect(Math.max(...listNumbers(` ${attribute}`))).toBeLessThan(
        listNumbers(`<${table} count`)[0],
      );
    }
    expect(new Set(listNumbers("<xf numFmtId"))).toEqual(
      new Set([0, ...listNumbers("<numFmt numFmtId")]),
    );
  });

  test("fault case 17: only the control characters are removed", async () => {
    const { workbook } = await exportWorkbook({ expenses });

    expect(readSheetRows(workbook, "2026-04")).toMatchObject([
      { Vendor: "A&B <Café>", Notes: "abc\nd 🍕" },
    ]);
  });
});

test("fault case 18: text never becomes a formula, and a refund stays a number", async () => {
  const category = { id: "home", name: "@home", color: "#5C535D", builtIn: false };
  const { workbook } = await exportWorkbook({
    categories: [...createBuiltInCategories(), category],
    expenses: [
      buildExpense({ vendor: "=6*7", categoryId: category.id, notes: "+49 parking", total: -1250 }),
    ],
  });

  expect(readSheetRows(workbook, "2026-04")).toMatchObject([
    { Vendor: "=6*7", Category: "@home", Notes: "+49 parking", Total: -12.5 },
  ]);
});

test("text that looks like an Excel escape sequence is unchanged", async () => {
  const worksheet = await exportWorksheet({ notes: "order_x0041_" });

  expect(worksheet.getCell("H2").value).toBe("order_x0041_");
});

test("an emoji across jszip's chunk boundary is intact", async () => {
  async function buildSharedStrings(text) {
    const sheet = createSheet(
      "Sheet",
      [{ title: "Notes", getCell: (value) => createCell("text", value) }],
      [text],
    );
    return (await readParts(await buildWorkbook([sheet])))["xl/sharedStrings.xml"];
  }
  const paddingLength = JSZIP_CHUNK_LENGTH - 1 - (await buildSharedStrings("🍕")).indexOf("🍕");

  const xml = await buildSharedStrings(`${"x".repeat(paddingLength)}🍕`);

  expect(xml.indexOf("🍕")).toBe(JSZIP_CHUNK_LENGTH - 1);
});
