import { greatest, group, min } from 'd3-array';

import type { IntervalBlock } from '../model/taskContent';

/** A last repetition that is slower than the first by more than this share counts as fading. */
export const FADE_THRESHOLD = 0.05;

export interface Repetition {
  /** The time of a distance interval, or the pace in seconds per km of a timed one. */
  valueSec: number;
  /** How much slower than the player's fastest repetition of the same length: 0.1 is 10%. */
  slowdown: number;
}

export interface IntervalAnalysis {
  /** One entry per planned work interval; undefined where it was not run or has no pace. */
  repetitions: (Repetition | undefined)[];
  /** Last over first repetition, minus 1, for the length that was run most often. */
  fade: number | undefined;
  verdict: 'held' | 'faded' | 'stopped' | undefined;
}

/** Only repetitions of equal length are compared, because a 200 m is meant to be faster than a 1,000 m. */
export function analyzeIntervals(
  intervalPaces: readonly (number | null)[] | undefined,
  blocks: readonly IntervalBlock[],
): IntervalAnalysis {
  const samples = blocks.map(({ workMeters, workSec }, index) => {
    const pace = intervalPaces?.[index];
    return pace
      ? { lengthKey: `${workMeters}:${workSec}`, valueSec: workMeters ? (pace * workMeters) / 1000 : pace }
      : undefined;
  });
  const samplesByLength = group(
    samples.filter((sample) => sample !== undefined),
    (sample) => sample.lengthKey,
  );
  const repetitions = samples.map((sample) => {
    if (!sample) return undefined;
    const { lengthKey, valueSec } = sample;
    const fastestSec = min(samplesByLength.get(lengthKey) ?? [], (other) => other.valueSec) ?? valueSec;
    return { valueSec, slowdown: valueSec / fastestSec - 1 };
  });

  const [firstSample, ...laterSamples] = greatest(samplesByLength.values(), ({ length }) => length) ?? [];
  const lastSample = laterSamples.at(-1);
  const fade =
    firstSample && lastSample && Math.round(100 * (lastSample.valueSec / firstSample.valueSec - 1)) / 100;
  if (intervalPaces && intervalPaces.length < blocks.length) return { repetitions, fade, verdict: 'stopped' };
  if (fade === undefined) return { repetitions, fade, verdict: undefined };
  return { repetitions, fade, verdict: fade > FADE_THRESHOLD ? 'faded' : 'held' };
}
