import { BLANK_INDEX } from "../src/read/ocr/alphabet";

/**
 * Connectionist temporal classification: the negative log-likelihood of `labels` over all of their
 * alignments to the frames, and its gradient. `logits` has one row of `classCount` per frame.
 * Returns null if no alignment exists. Float64 does not underflow on lines of this length.
 */
export function computeCtcLoss(logits: Float32Array, classCount: number, labels: number[]) {
  const frames = Array.from({ length: logits.length / classCount }, (_, index) =>
    computeSoftmax(logits.subarray(index * classCount, (index + 1) * classCount)),
  );
  const states = [BLANK_INDEX, ...labels.flatMap((label) => [label, BLANK_INDEX])];
  const forward = sumPathsIntoStates(frames, states);
  const backward = sumPathsIntoStates(frames.toReversed(), states.toReversed())
    .map((row) => row.reverse())
    .reverse();

  const gradient = new Float32Array(logits.length);
  let likelihood = 0;
  for (const [frameIndex, frame] of frames.entries()) {
    const occupancies = states.map(
      (label, state) =>
        (forward[frameIndex]?.[state] ?? 0) *
        (frame[label] ?? 0) *
        (backward[frameIndex]?.[state] ?? 0),
    );
    likelihood = occupancies.reduce((sum, occupancy) => sum + occupancy);
    if (likelihood === 0) return null;
    const frameGradient = frame.slice();
    states.forEach((label, state) => {
      frameGradient[label] = (frameGradient[label] ?? 0) - (occupancies[state] ?? 0) / likelihood;
    });
    gradient.set(frameGradient, frameIndex * classCount);
  }
  return { loss: -Math.log(likelihood), gradient };
}

/** For each frame and state, the probability of all paths that arrive there, before it emits. */
function sumPathsIntoStates(frames: number[][], states: number[]): number[][] {
  let arrivals: number[] = states.map((_, state) => (state < 2 ? 1 : 0));
  return frames.map((frame) => {
    const currentArrivals = arrivals;
    const emitted = states.map(
      (label, state) => (currentArrivals[state] ?? 0) * (frame[label] ?? 0),
    );
    arrivals = emitted.map((staying, state) => {
      const advancing = state >= 1 ? emitted[state - 1] : 0;
      const skippingBlank =
        state >= 2 && states[state] !== states[state - 2] ? emitted[state - 2] : 0;
      return staying + (advancing ?? 0) + (skippingBlank ?? 0);
    });
    return currentArrivals;
  });
}

function computeSoftmax(logits: Float32Array): number[] {
  const exponentials: number[] = [];
  for (const logit of logits) exponentials.push(Math.exp(logit));
  const total = exponentials.reduce((sum, value) => sum + value);
  return exponentials.map((value) => value / total);
}
