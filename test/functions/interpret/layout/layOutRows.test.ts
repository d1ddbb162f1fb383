import { layOutRows } from "@/functions/src/interpret/layout/layOutRows";

import { createPage } from "../createEvidence";

const ITEMS = [
  ["Espresso", "2.50"],
  ["Croissant", "3.10"],
  ["Orange juice", "4.20"],
  ["Yoghurt", "1.90"],
  ["Total", "11.70"],
  ["Cash", "20.00"],
];
const EXPECTED_TEXTS = ITEMS.map((cells) => cells.join("\t"));

function layOutTransformed(transformBox) {
  const page = createPage(ITEMS.map(([label, price]) => label.padEnd(34) + price.padStart(6)));
  const lines = page.lines
    .map((line) => ({ ...line, box: { ...line.box, ...transformBox(line.box) } }))
    .reverse();
  return layOutRows([{ ...page, lines }]).map(({ text }) => text);
}

test.each([0, 0.15, -0.15])("pairs labels and prices on a page rotated by %d radians", (angle) => {
  const texts = layOutTransformed(({ centerX, centerY }) => ({
    centerX: centerX * Math.cos(angle) - centerY * Math.sin(angle),
    centerY: centerX * Math.sin(angle) + centerY * Math.cos(angle),
    angle,
  }));
  expect(texts).toEqual(EXPECTED_TEXTS);
});

test("pairs labels and prices across a skew that the boxes' angles do not show", () => {
  const texts = layOutTransformed(({ centerX, centerY }) => ({
    centerY: centerY + 0.037 * centerX,
  }));
  expect(texts).toEqual(EXPECTED_TEXTS);
});

test("measures heights relative to the body text", () => {
  const rows = layOutRows([createPage([{ text: "BAKERY", scale: 2 }, "Bread", "Cake"])]);
  expect(rows.map(({ height }) => height)).toEqual([2, 1, 1]);
});

test("numbers rows across pages", () => {
  const rows = layOutRows([createPage(["First"]), createPage(["Second"])]);
  expect(rows).toMatchObject([
    { index: 0, pageIndex: 0 },
    { index: 1, pageIndex: 1 },
  ]);
});
