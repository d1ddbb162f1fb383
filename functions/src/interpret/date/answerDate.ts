import { DATE_WEIGHTS, NO_DATE_SCORE } from "../../data/weights";
import type { FieldAnswer } from "../fieldAnswer";
import { estimateReadConfidence } from "../readConfidence";
import { addProbabilities, scoreFeatures, sortByScore } from "../scoring";
import type { StructuredFacts } from "../structured/structuredFacts";
import type { TaggedDocument } from "../tag/taggedDocument";
import { proposeDates } from "./proposeDates";

const MAX_CANDIDATE_COUNT = 40;
const MILLISECONDS_PER_DAY = 86_400_000;
/** Receipts are kept for ten years, so only a greater age suggests a misread year. */
const PLAUSIBLE_AGE_YEARS = 15;

export function answerDate(
  document: TaggedDocument,
  facts: StructuredFacts[],
  today: string,
): FieldAnswer<string> {
  const candidates = sortByScore(proposeDates(document)).slice(0, MAX_CANDIDATE_COUNT);
  const dates = new Set([
    ...facts.flatMap(({ date }) => date ?? []),
    ...candidates.map(({ date }) => date),
  ]);

  const scoredDates = [...dates].map((date) => {
    const occurrences = candidates.filter((candidate) => candidate.date === date);
    const cells = [...new Set(occurrences.map(({ cell }) => cell))];
    const ageInDays = (Date.parse(today) - Date.parse(date)) / MILLISECONDS_PER_DAY;
    const features = {
      isStructured: facts.some((fact) => fact.date === date),
      isInStructuredMonth: facts.some(({ month }) => month === date.slice(0, 7)),
      isRepeated: cells.length > 1,
      // The user's day may be one ahead of the server's.
      isFuture: ageInDays < -1,
      ageYears: Math.max(0, ageInDays / 365),
      excessAgeYears: Math.max(0, ageInDays / 365 - PLAUSIBLE_AGE_YEARS),
    };
    return {
      date,
      cells,
      features,
      score: (occurrences[0]?.score ?? 0) + scoreFeatures(features, DATE_WEIGHTS),
    };
  });

  const [best] = addProbabilities([...scoredDates, { date: null, score: NO_DATE_SCORE }]);
  if (!best?.date) return { value: null, confidence: 0 };
  const readConfidence = best.features.isStructured ? 1 : estimateReadConfidence(best.cells);
  return {
    value: best.date,
    confidence: best.features.isFuture ? 0 : best.probability * readConfidence,
    sourceCells: best.cells,
  };
}
