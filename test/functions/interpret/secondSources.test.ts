import { interpretEvidence } from "@/functions/src/interpret/interpretEvidence";

import { createEvidence, createPage, type RowInput } from "./createEvidence";
import { interpretText, OPTIONS } from "./interpretText";

describe("a fiscal QR code", () => {
  const qrPayloads = [
    "A:599999993*B:999999990*C:PT*D:FS*E:N*F:20261103*G:FS 1/7*H:0*I1:PT*I7:20.00*I8:4.60*N:4.60*O:24.60*Q:abcd*R:1",
  ];

  test("fills the fields that the print lacks", () => {
    const result = interpretText("Loja Azul", { qrPayloads });
    expect(result).toMatchObject({ date: "2026-11-03", currency: "EUR", tax: 4.6, total: 24.6 });
    expect(result.confidence).toBeGreaterThan(0.95);
  });

  test("wins over a different printed total, which is flagged", () => {
    const result = interpretText("Total  29,60", { qrPayloads });
    expect(result.total).toBe(24.6);
    expect(result.uncertain).toContain("total");
  });

  test("wins over a different printed date, which is flagged", () => {
    const result = interpretText("Data 08/11/2026\nTotal  24,60", { qrPayloads });
    expect(result.date).toBe("2026-11-03");
    expect(result.uncertain).toContain("date");
  });

  test("yields to the printed tax where its own is computed from a rate", () => {
    const result = interpretText("Summe  10,05\nNetto  8,38\nMwSt 20%  1,67", {
      qrPayloads: ["_R1-AT1_K1_7_2026-11-09T12:41:07_10,05_0,00_0,00_0,00_0,00_YQ==_1_Yg==_Yw=="],
    });
    expect(result.tax).toBe(1.67);
  });
});

describe("a second reading", () => {
  function interpretRows(rows: RowInput[], alternativeByText: Record<string, string> = {}) {
    const evidence = createEvidence(rows);
    const { lines } = evidence.pages[0];
    for (const line of lines.filter(({ text }) => text in alternativeByText)) {
      line.alternatives = [
        { text: alternativeByText[line.text], confidence: 0.9, minConfidence: 0.9 },
      ];
    }
    const { result, linesToReread } = interpretEvidence(evidence, OPTIONS);
    return { result, rereadTexts: linesToReread.map(({ lineIndex }) => lines[lineIndex].text) };
  }
  const HEADER = ["14 March 2026", "Subtotal  41.00", "Tax  3.28"];

  test("is not requested when the sums agree", () => {
    expect(interpretRows([...HEADER, "Total  44.28"]).rereadTexts).toEqual([]);
  });

  test("is requested for the amounts of a sum that disagrees", () => {
    const { rereadTexts } = interpretRows([...HEADER, "Total  44.78"]);
    expect(rereadTexts.toSorted()).toEqual(["3.28", "41.00", "44.78"]);
  });

  test("is never requested for a text layer", () => {
    const pages = [createPage([...HEADER, "Total  44.78"], "textLayer")];
    expect(interpretEvidence(createEvidence([], { pages }), OPTIONS).linesToReread).toEqual([]);
  });

  test("replaces a total when it satisfies the sum", () => {
    const { result } = interpretRows([...HEADER, "Total  44.78"], { "44.78": "44.28" });
    expect(result.total).toBe(44.28);
    expect(result.uncertain).not.toContain("total");
  });

  test("does not replace a total that satisfies the sum", () => {
    const { result } = interpretRows([...HEADER, "Total  44.28"], { "44.28": "44.78" });
    expect(result.total).toBe(44.28);
  });

  test("is requested for a date with a misread digit", () => {
    expect(interpretRows(["44/03/2026", "Total  9.00"]).rereadTexts).toContain("44/03/2026");
  });

  test("supplies a date that the first reading lost", () => {
    const { result } = interpretRows(["44/03/2026", "Total  9.00"], { "44/03/2026": "14/03/2026" });
    expect(result.date).toBe("2026-03-14");
  });

  describe("when there is none", () => {
    test("a faint total is corrected by the sum and flagged", () => {
      const { result } = interpretRows([...HEADER, { text: "Total  44.78", confidence: 0.5 }]);
      expect(result.total).toBe(44.28);
      expect(result.uncertain).toContain("total");
    });

    test("a clearly read total is kept and flagged", () => {
      const { result } = interpretRows([...HEADER, "Total  44.78"]);
      expect(result.total).toBe(44.78);
      expect(result.uncertain).toContain("total");
    });
  });
});
