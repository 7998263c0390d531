import { groups, max } from 'd3-array';

import { getExerciseKey } from '../exercises';
import type { Assignment } from '../model/assignment';
import type { ExerciseResult } from '../model/completion';
import type { ResultMetric } from '../results/resultMetrics';
import { sortByValue } from '../sorting';

/** A lifted weight is compared like a test that is measured in kilograms. */
const WEIGHT_TEST = { unit: 'kg', betterDirection: 'higher' } as const;

export interface ExerciseProgress {
  metric: Extract<ResultMetric, { key: 'test' }>;
  /** At least one, earliest first. */
  samples: { completedAt: number; value: number }[];
}

function getSampleValue({ planned, sets, testValue }: ExerciseResult): number | undefined {
  return planned.test ? testValue : max(sets, (set) => (set.done ? set.weightKg : undefined)) || undefined;
}

/** For each exercise, its test values or the heaviest set of each session. Most recently trained first. */
export function listExerciseProgress(
  assignments: readonly Assignment[],
  maxSampleCount: number,
): ExerciseProgress[] {
  const samples = sortByValue(assignments, ({ completedAt }) => completedAt, 'descending').flatMap(
    ({ completedAt, exerciseResults }) =>
      exerciseResults.flatMap((result) => {
        const value = getSampleValue(result);
        return completedAt === null || value === undefined
          ? []
          : { exercise: result.planned, completedAt, value };
      }),
  );
  return groups(samples, ({ exercise }) => getExerciseKey(exercise)).map(([exerciseKey, exerciseSamples]) => {
    const { exercise } = exerciseSamples[0]!;
    return {
      metric: { ...(exercise.test ?? WEIGHT_TEST), id: exerciseKey, key: 'test', exercise, exerciseKey },
      samples: exerciseSamples
        .slice(0, maxSampleCount)
        .map(({ completedAt, value }) => ({ completedAt, value }))
        .reverse(),
    };
  });
}
