import { median, sum } from 'd3-array';

import { getExerciseKey, getPlannedExercises, getSetCount, getSideCount } from '../exercises';
import { KIND_DEFINITIONS } from '../kinds';
import { BETTER_DIRECTION_BY_METRIC, type MetricKey } from '../metrics';
import type { Occurrence, PlayerResult } from '../model/assignment';
import { DEFAULT_PAIN_LIMIT, type Exercise, type TaskContent, type TestUnit } from '../model/taskContent';
import { indexById } from '../objects';
import { getRunPlanTotals, getTargetSec } from '../runPlan';
import { sortByValue } from '../sorting';

/** Something that results are compared by: a computed metric, the effort, or one measured test. */
export type ResultMetric = { id: string; betterDirection: 'higher' | 'lower' | null } & (
  { key: MetricKey | 'effort' } | { key: 'test'; exercise: Exercise; exerciseKey: string; unit: TestUnit }
);

type MeasuredResult = Pick<PlayerResult, 'metrics'> & { effort?: number | null };

export function createResultMetric(key: MetricKey | 'effort'): ResultMetric {
  return { id: key, key, betterDirection: key === 'effort' ? null : BETTER_DIRECTION_BY_METRIC[key] };
}

function listTestMetrics(exercises: readonly Exercise[]): ResultMetric[] {
  const metrics = exercises.flatMap((exercise): ResultMetric[] => {
    if (!exercise.test) return [];
    const exerciseKey = getExerciseKey(exercise);
    return [{ ...exercise.test, id: `test:${exerciseKey}`, key: 'test', exercise, exerciseKey }];
  });
  return [...indexById(metrics).values()];
}

const EXERCISE_METRIC_KEYS: readonly MetricKey[] = ['setsDone', 'exercisesDone', 'volumeKg'];

/** The metrics that a task can produce, most telling first: its tests, those of its kind, then effort. */
export function listTaskMetrics({ kind, exercises, runPlan }: TaskContent): ResultMetric[] {
  const hasExercises = exercises.length > 0;
  const metricKeys = KIND_DEFINITIONS[kind].metricKeys.filter(
    (key) => hasExercises || (key === 'planRatio' ? runPlan !== null : !EXERCISE_METRIC_KEYS.includes(key)),
  );
  if (runPlan && getTargetSec(runPlan)) metricKeys.push('durationSec');
  return [...listTestMetrics(exercises), ...[...metricKeys, 'effort' as const].map(createResultMetric)];
}

/** The task's metrics, with the replaced tests that any result has a value for after its own tests. */
export function listOccurrenceMetrics({
  taskContent,
  replacedTests = [],
  resultsByPlayerId,
}: Occurrence): ResultMetric[] {
  const results = Object.values(resultsByPlayerId);
  const replacedMetrics = listTestMetrics(replacedTests).filter((metric) => hasMetricValue(results, metric));
  return sortByValue([...listTaskMetrics(taskContent), ...replacedMetrics], ({ key }) =>
    key === 'test' ? 0 : 1,
  );
}

function hasMetricValue(results: readonly MeasuredResult[], metric: ResultMetric): boolean {
  return results.some((result) => getMetricValue(result, metric) !== undefined);
}

export function getMetricValue(result: MeasuredResult, metric: ResultMetric): number | undefined {
  if (metric.key === 'test') return result.metrics?.testValues?.[metric.exerciseKey];
  return metric.key === 'effort' ? (result.effort ?? undefined) : result.metrics?.[metric.key];
}

/** The number of sets or exercises that the player was given; undefined for other metrics. */
export function getPlannedCount({ metrics }: MeasuredResult, { key }: ResultMetric): number | undefined {
  if (key === 'setsDone') return metrics?.setsPlanned;
  return key === 'exercisesDone' ? metrics?.exercisesPlanned : undefined;
}

/** The first of `metrics` that any result has a value for, so that a bodyweight session is not ranked by volume. */
export function selectKeyMetric(
  metrics: readonly ResultMetric[],
  results: readonly MeasuredResult[],
): ResultMetric {
  return (
    metrics.find((metric) => hasMetricValue(results, metric)) ?? metrics[0] ?? createResultMetric('effort')
  );
}

/** The median of the known values; undefined if there is none. */
export function computeMedian(results: readonly MeasuredResult[], metric: ResultMetric): number | undefined {
  return median(results, (result) => getMetricValue(result, metric));
}

export function getPainLimit(taskContent: TaskContent): number {
  return taskContent.painLimit ?? DEFAULT_PAIN_LIMIT;
}

function computePlannedVolumeKg(exercise: Exercise): number {
  return getSideCount(exercise) * getSetCount(exercise) * (exercise.reps ?? 0) * (exercise.weightKg ?? 0);
}

/** The value that the task prescribes (for pain, its limit); undefined if it prescribes none. */
export function getMetricTarget(metric: ResultMetric, taskContent: TaskContent): number | undefined {
  const exercises = getPlannedExercises(taskContent);
  switch (metric.key) {
    case 'distanceM': {
      const totals = taskContent.runPlan && getRunPlanTotals(taskContent.runPlan);
      return totals?.workSec === 0 ? totals.workMeters : undefined;
    }
    case 'planRatio':
      return 1;
    case 'setsDone':
      return sum(exercises, getSetCount);
    case 'exercisesDone':
      return exercises.length;
    case 'volumeKg':
      return sum(exercises, computePlannedVolumeKg) || undefined;
    case 'durationSec':
      if (taskContent.runPlan) return getTargetSec(taskContent.runPlan);
      return exercises.length > 0 && exercises.every((exercise) => exercise.durationSec)
        ? sum(
            exercises,
            (exercise) => getSideCount(exercise) * getSetCount(exercise) * (exercise.durationSec ?? 0),
          )
        : undefined;
    case 'pain':
      return getPainLimit(taskContent);
    default:
      return undefined;
  }
}

/** The smallest difference that a screen shows, in the metric's stored unit. */
const RESOLUTION_BY_METRIC: Partial<Record<ResultMetric['key'], number>> = {
  distanceM: 10,
  paceSecPerKm: 1,
  durationSec: 1,
  volumeKg: 1,
};
const DEFAULT_RESOLUTION = 0.01;

export interface MetricChange {
  /** Current minus previous value. */
  difference: number;
  trend: 'better' | 'worse' | 'neutral';
}

/** Compares the values as displayed, so that the change always agrees with the two figures. */
export function computeMetricChange(
  metric: ResultMetric,
  value: number | undefined,
  previousValue: number | undefined,
): MetricChange | undefined {
  if (value === undefined || previousValue === undefined) return undefined;
  const resolution = RESOLUTION_BY_METRIC[metric.key] ?? DEFAULT_RESOLUTION;
  const difference = (Math.round(value / resolution) - Math.round(previousValue / resolution)) * resolution;
  if (difference === 0 || metric.betterDirection === null) return { difference, trend: 'neutral' };
  return { difference, trend: difference > 0 === (metric.betterDirection === 'higher') ? 'better' : 'worse' };
}
