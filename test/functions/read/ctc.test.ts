import { ALPHABET } from "@/functions/src/read/ocr/alphabet";
import { decodeFrames } from "@/functions/src/read/ocr/ctcDecoder";
import { computeCtcLoss } from "@/functions/training/ctcLoss";

/** Each frame maps characters to probabilities; "" is the blank. */
function decodeProbabilities(...frames) {
  const rows = frames.flatMap((frame) => ALPHABET.map((character) => frame[character] ?? 0));
  return decodeFrames(Float32Array.from(rows));
}

describe("decodeFrames", () => {
  test("merges a character that spans several frames", () => {
    expect(decodeProbabilities({ 1: 1 }, { 0: 1 }, { 0: 1 }).text).toBe("10");
  });

  test("keeps a doubled character that a blank separates", () => {
    expect(decodeProbabilities({ 0: 1 }, { "": 1 }, { 0: 1 }).text).toBe("00");
  });

  test("collapses spaces and trims them at both ends", () => {
    const frames = [" ", "a", " ", "", " ", "b", " "].map((character) => ({ [character]: 1 }));
    expect(decodeProbabilities(...frames).text).toBe("a b");
  });

  test("takes confidence from the best frame of each character", () => {
    const reading = decodeProbabilities({ a: 0.6 }, { a: 1 }, { "": 0.7 }, { b: 0.5 });
    expect(reading).toEqual({ text: "ab", confidence: 0.75, minConfidence: 0.5 });
  });

  test("gives no confidence to an empty reading", () => {
    expect(decodeProbabilities({ "": 1 })).toEqual({ text: "", confidence: 0, minConfidence: 0 });
  });
});

describe("computeCtcLoss", () => {
  test("sums the three alignments of one label to two frames", () => {
    expect(computeCtcLoss(new Float32Array(4), 2, [1]).loss).toBeCloseTo(-Math.log(3 / 4));
  });

  test("returns null when a doubled label has no frame for its blank", () => {
    expect(computeCtcLoss(new Float32Array(4), 2, [1, 1])).toBeNull();
  });

  test("has a gradient that matches finite differences", () => {
    const logits = Float32Array.from({ length: 18 }, (_, index) => Math.sin(index));
    const { loss, gradient } = computeCtcLoss(logits, 3, [1, 1, 2]);
    gradient.forEach((expected, index) => {
      const shifted = computeCtcLoss(logits.with(index, logits[index] + 0.001), 3, [1, 1, 2]);
      expect((shifted.loss - loss) / 0.001).toBeCloseTo(expected, 2);
    });
  });
});
