import { ALPHABET, BLANK_INDEX, SPACE_INDEX } from "./alphabet";
import type { Reading } from "../../evidence";

/** Greedy CTC decoding of `probabilities`, which has one row of `ALPHABET.length` per frame. */
export function decodeFrames(probabilities: Float32Array): Reading {
  let text = "";
  const characterProbabilities: number[] = [];
  let previousIndex = BLANK_INDEX;
  for (let offset = 0; offset < probabilities.length; offset += ALPHABET.length) {
    const frame = probabilities.subarray(offset, offset + ALPHABET.length);
    const classIndex = findMostLikelyClass(frame);
    const probability = frame[classIndex] ?? 0;
    const isRepeat = classIndex === previousIndex;
    if (!isRepeat) text += ALPHABET[classIndex];
    if (classIndex !== BLANK_INDEX && classIndex !== SPACE_INDEX) {
      const earlierProbability = isRepeat ? (characterProbabilities.pop() ?? 0) : 0;
      characterProbabilities.push(Math.max(earlierProbability, probability));
    }
    previousIndex = classIndex;
  }

  if (characterProbabilities.length === 0) return { text: "", confidence: 0, minConfidence: 0 };
  const probabilitySum = characterProbabilities.reduce((sum, probability) => sum + probability);
  return {
    text: text.replace(/ +/g, " ").trim(),
    confidence: probabilitySum / characterProbabilities.length,
    minConfidence: Math.min(...characterProbabilities),
  };
}

function findMostLikelyClass(frame: Float32Array): number {
  let bestIndex = 0;
  for (let index = 1; index < frame.length; index++) {
    if ((frame[index] ?? 0) > (frame[bestIndex] ?? 0)) bestIndex = index;
  }
  return bestIndex;
}
