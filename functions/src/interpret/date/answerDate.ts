import { DATE_WEIGHTS, MIN_DATE_SCORE, NO_DATE_SCORE } from "../../data/weights";
import { DOUBT_FACTOR, type FieldAnswer } from "../fieldAnswer";
import type { Cell } from "../layout/row";
import { estimateReadConfidence, isClearlyRead } from "../readConfidence";
import { addProbabilities, scoreFeatures, sortByScore } from "../scoring";
import { guessYearlessDate } from "./guessYearlessDate";
import { proposeDates } from "./proposeDates";
import type { StructuredFacts } from "../structured/structuredFacts";
import { resemblesDate } from "../tag/findDates";
import type { TaggedDocument } from "../tag/taggedDocument";

const MAX_CANDIDATE_COUNT = 40;
const MILLISECONDS_PER_DAY = 86_400_000;
/** Receipts are kept for about ten years, so only a greater age suggests a misread year. */
const MAX_PLAUSIBLE_AGE_YEARS = 15;

export function answerDate(
  document: TaggedDocument,
  facts: StructuredFacts[],
  today: string,
): FieldAnswer<string> {
  const candidates = sortByScore(proposeDates(document)).slice(0, MAX_CANDIDATE_COUNT);
  const dates = new Set([...facts, ...candidates].flatMap(({ date }) => date ?? []));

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
      excessAgeYears: Math.max(0, ageInDays / 365 - MAX_PLAUSIBLE_AGE_YEARS),
    };
    const score = (occurrences[0]?.score ?? 0) + scoreFeatures(features, DATE_WEIGHTS);
    const isRepaired = occurrences.every((occurrence) => occurrence.isRepaired);
    return { date, cells, isRepaired, features, score };
  });

  const [best] = addProbabilities(scoredDates, NO_DATE_SCORE);
  if (!best || best.score < MIN_DATE_SCORE) {
    return {
      value: guessYearlessDate(document, today),
      confidence: 0,
      sourceCells: listDateLikeCells(document),
    };
  }
  const isContradicted =
    best.cells.length === 0 && candidates.some(({ cell }) => isClearlyRead(cell));
  const isImplausible = best.features.isFuture || (best.isRepaired && !best.features.isStructured);
  const readConfidence = best.features.isStructured ? 1 : estimateReadConfidence(best.cells);
  return {
    value: best.date,
    confidence:
      best.probability * (isContradicted || isImplausible ? DOUBT_FACTOR : readConfidence),
    sourceCells: best.cells,
  };
}

function listDateLikeCells({ rows }: TaggedDocument): Cell[] {
  return rows.flatMap(({ cells }) => cells.filter(({ text }) => resemblesDate(text))).slice(0, 3);
}
