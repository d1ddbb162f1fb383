/** The value of each named feature: true or false, or a degree that multiplies its weight. */
export type Features<Name extends string> = Partial<Record<Name, boolean | number>>;

export function scoreFeatures<Name extends string>(
  features: Features<NoInfer<Name>>,
  weights: Record<Name, number>,
): number {
  let score = 0;
  for (const name in weights) score += Number(features[name] ?? 0) * weights[name];
  return score;
}

/** Returns the candidates from best to worst; equal scores keep their order. */
export function sortByScore<Candidate extends { score: number }>(
  candidates: readonly Candidate[],
): Candidate[] {
  return candidates.toSorted((first, second) => second.score - first.score);
}

/**
 * Sorts candidates from best to worst and turns their log-odds scores into probabilities.
 * `noneScore` is the score of the outcome that no candidate is right.
 */
export function addProbabilities<Candidate extends { score: number }>(
  candidates: readonly Candidate[],
  noneScore = -Infinity,
): (Candidate & { probability: number })[] {
  const sorted = sortByScore(candidates);
  const getOdds = (score: number) => Math.exp(score - (sorted[0]?.score ?? 0));
  const oddsSum = sorted.reduce((sum, { score }) => sum + getOdds(score), getOdds(noneScore));
  return sorted.map((candidate) => ({
    ...candidate,
    probability: getOdds(candidate.score) / oddsSum,
  }));
}

export function sumProbabilities<Candidate extends { probability: number }>(
  candidates: readonly Candidate[],
  predicate: (candidate: Candidate) => boolean,
): number {
  return Math.min(
    1,
    candidates.filter(predicate).reduce((sum, { probability }) => sum + probability, 0),
  );
}
