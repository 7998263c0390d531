import { bisector, sum } from 'd3-array';

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export function clipRanges(ranges: readonly TimeRange[], bounds: TimeRange): TimeRange[] {
  return ranges
    .map(({ startMs, endMs }) => ({
      startMs: Math.max(startMs, bounds.startMs),
      endMs: Math.min(endMs, bounds.endMs),
    }))
    .filter(({ startMs, endMs }) => startMs < endMs);
}

/** The length of `range` outside `pauses`, which must not overlap each other. */
export function getUnpausedMs(range: TimeRange, pauses: readonly TimeRange[]): number {
  const pausedMs = sum(clipRanges(pauses, range), ({ startMs, endMs }) => endMs - startMs);
  return Math.max(0, range.endMs - range.startMs - pausedMs);
}

/** The last sample below `input` and the first at or above it. `samples` must be sorted by `inputKey`. */
export function findNeighbors<Key extends string, Sample extends Record<Key, number>>(
  samples: readonly Sample[],
  inputKey: Key,
  input: number,
): [Sample | undefined, Sample | undefined] {
  const index = bisector((sample: Sample): number => sample[inputKey]).left(samples, input);
  return [samples[index - 1], samples[index]];
}

/** Linear interpolation that is constant beyond both ends, and 0 without samples. */
export function interpolateSeries<Key extends string>(
  samples: readonly Record<NoInfer<Key>, number>[],
  inputKey: Key,
  outputKey: Key,
  input: number,
): number {
  const [before, after] = findNeighbors(samples, inputKey, input);
  if (!before || !after) return (before ?? after)?.[outputKey] ?? 0;
  const fraction = (input - before[inputKey]) / (after[inputKey] - before[inputKey]);
  return before[outputKey] + fraction * (after[outputKey] - before[outputKey]);
}

export function roundNumber(value: number, fractionDigits: number): number {
  return Number(value.toFixed(fractionDigits));
}

/** Durations are stored to a tenth of a second. */
export function convertToSec(durationMs: number): number {
  return roundNumber(durationMs / 1000, 1);
}
