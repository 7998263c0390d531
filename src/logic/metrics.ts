import { sum } from 'd3-array';

import { getExerciseKey, getSetCount, getSideCount } from './exercises';
import type { Metrics } from './model/assignment';
import type { CompletionReport, ExerciseResult, RunResult } from './model/completion';
import { omitNullish } from './objects';
import { getRunPlanTotals } from './runPlan';

/** Which way each comparable metric improves; null where neither is better. */
export const BETTER_DIRECTION_BY_METRIC = {
  distanceM: 'higher',
  paceSecPerKm: 'lower',
  planRatio: 'higher',
  durationSec: null,
  setsDone: 'higher',
  volumeKg: 'higher',
  exercisesDone: 'higher',
  pain: 'lower',
  soreness: 'lower',
} as const satisfies Partial<Record<keyof Metrics, 'higher' | 'lower' | null>>;

export type MetricKey = keyof typeof BETTER_DIRECTION_BY_METRIC;

/** Total time over total distance, in seconds per km; undefined if either is 0. */
export function computePace(segments: readonly { sec: number; meters: number }[]): number | undefined {
  const totalSec = sum(segments, (segment) => segment.sec);
  const totalMeters = sum(segments, (segment) => segment.meters);
  return totalSec > 0 && totalMeters > 0 ? (totalSec * 1000) / totalMeters : undefined;
}

function computeRunPlanRatio(runResult: RunResult, isRecorded: boolean): number | undefined {
  if (!runResult.planned) return undefined;
  const totals = getRunPlanTotals(runResult.planned);
  if (isRecorded && totals.workIntervalCount > 0)
    return runResult.workIntervals.length / totals.workIntervalCount;
  if (totals.workSec === 0) return runResult.distanceM / totals.workMeters;
  // Typed totals cannot be compared with a plan that mixes timed and distance blocks.
  return totals.workMeters === 0 ? runResult.movingSec / totals.workSec : undefined;
}

function computeRunMetrics(runResult: RunResult, isRecorded: boolean): Metrics {
  const { distanceM, movingSec, workIntervals } = runResult;
  const hasIntervals = workIntervals.length > 0;
  return omitNullish({
    distanceM,
    durationSec: movingSec,
    paceSecPerKm: computePace(hasIntervals ? workIntervals : [{ sec: movingSec, meters: distanceM }]),
    planRatio: computeRunPlanRatio(runResult, isRecorded),
    intervalPaces: hasIntervals
      ? workIntervals.map((interval) => computePace([interval]) ?? null)
      : undefined,
  });
}

export function countDoneSets(result: ExerciseResult): number {
  return result.sets.filter((set) => set.done).length;
}

/** Reps × weight over the sets done, twice for an exercise done on each side. */
function computeVolumeKg({ planned, sets }: ExerciseResult): number {
  return getSideCount(planned) * sum(sets, (set) => (set.done ? (set.reps ?? 0) * (set.weightKg ?? 0) : 0));
}

function computeExerciseMetrics(results: ExerciseResult[]): Metrics {
  const setsDone = sum(results, countDoneSets);
  const setsPlanned = sum(results, (result) => getSetCount(result.planned));
  const testEntries = results.flatMap(({ planned, testValue }) =>
    planned.test && testValue !== undefined ? [[getExerciseKey(planned), testValue] as const] : [],
  );
  return omitNullish({
    setsDone,
    setsPlanned,
    planRatio: setsDone / setsPlanned,
    exercisesDone: results.filter((result) => countDoneSets(result) >= getSetCount(result.planned)).length,
    exercisesPlanned: results.length,
    volumeKg: sum(results, computeVolumeKg) || undefined,
    testValues: testEntries.length > 0 ? Object.fromEntries(testEntries) : undefined,
  });
}

/** A run's plan ratio takes precedence over that of its accompanying exercises. */
export function computeMetrics(report: CompletionReport): Metrics {
  return {
    ...(report.exerciseResults.length > 0 && computeExerciseMetrics(report.exerciseResults)),
    ...(report.runResult && computeRunMetrics(report.runResult, report.runId !== null)),
    ...omitNullish({ durationSec: report.durationSec, pain: report.pain, soreness: report.soreness }),
  };
}
