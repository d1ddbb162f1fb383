import { mergeLogo } from "@/functions/src/read/ocr/logos";
import { chooseWidthScale, limitToFrameBudget } from "@/functions/src/read/ocr/recognitionPlan";

function createBox(width, centerY = 50) {
  return { centerX: 500, centerY, width, height: 48, angle: 0 };
}

function createLine(text, box, confidence = 0.99) {
  return { text, box, confidence, minConfidence: confidence };
}

describe("chooseWidthScale", () => {
  const createSample = (characterWidth) =>
    Array(7).fill(createLine("0123456789", createBox(10 * characterWidth)));

  test("compresses the long lines of a wide typeface", () => {
    expect(chooseWidthScale(createBox(800), createSample(24))).toBeLessThan(1);
  });

  test("does not compress a line as short as an amount", () => {
    expect(chooseWidthScale(createBox(120), createSample(24))).toBe(1);
  });

  test("stretches a condensed typeface", () => {
    expect(chooseWidthScale(createBox(800), createSample(12))).toBeGreaterThan(1);
  });

  test("keeps the width when the sample is too small", () => {
    expect(chooseWidthScale(createBox(800), createSample(24).slice(0, 2))).toBe(1);
  });
});

describe("limitToFrameBudget", () => {
  const amountBox = createBox(120);
  const denseBoxes = [...Array(60).fill(createBox(1600)), amountBox];

  test("keeps all of a dense first page", () => {
    expect(limitToFrameBudget(denseBoxes, 0)).toHaveLength(61);
  });

  test("drops long lines before amounts on a dense later page", () => {
    const boxes = limitToFrameBudget(denseBoxes, 1);
    expect(boxes).toHaveLength(25);
    expect(boxes).toContain(amountBox);
  });
});

describe("mergeLogo", () => {
  const address = createLine("14 Mill Lane", createBox(300, 150));
  const logo = createLine("NORTHWIND", createBox(400));

  test("adds a logo above the other lines", () => {
    expect(mergeLogo([address], logo)).toEqual([logo, address]);
  });

  test("replaces the logo's fragments", () => {
    expect(mergeLogo([createLine("RTH", createBox(120)), address], logo)).toEqual([logo, address]);
  });

  test("replaces a doubtful reading of the same length", () => {
    expect(mergeLogo([createLine("NQRTHWIN0", createBox(400), 0.7)], logo)).toEqual([logo]);
  });

  test("ignores an illegible logo", () => {
    expect(mergeLogo([address], createLine("NQRTHVV", createBox(400), 0.5))).toEqual([address]);
  });

  test("ignores an emblem that was read as one more letter", () => {
    expect(mergeLogo([logo], createLine("O NORTHWIND", createBox(520)))).toEqual([logo]);
  });
});
