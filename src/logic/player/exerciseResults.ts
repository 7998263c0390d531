import { getExerciseKey, getPlannedExercises, getSetCount } from '../exercises';
import { KIND_DEFINITIONS } from '../kinds';
import { countDoneSets } from '../metrics';
import type { Assignment } from '../model/assignment';
import type { ExerciseResult } from '../model/completion';
import type { Exercise, TaskContent, TaskKind } from '../model/taskContent';
import { omitNullish } from '../objects';
import { sortByValue } from '../sorting';

export const SET_FIELD_NAMES = ['reps', 'durationSec', 'weightKg'] as const;
export type SetFieldName = (typeof SET_FIELD_NAMES)[number];

/** The values that a player can change in each set of `exercise`. */
export function getSetFieldNames(exercise: Exercise, kind: TaskKind): SetFieldName[] {
  const isEditable: Record<SetFieldName, boolean> = {
    reps: exercise.reps !== undefined,
    durationSec: exercise.reps === undefined && exercise.durationSec !== undefined,
    weightKg:
      exercise.weightKg !== undefined ||
      (exercise.reps !== undefined && KIND_DEFINITIONS[kind].extraExerciseFields.includes('weightKg')),
  };
  return SET_FIELD_NAMES.filter((fieldName) => isEditable[fieldName]);
}

/** Changes whenever the kind, the exercises, their order or their amounts do. */
export function getPlanKey(content: TaskContent): string {
  const exerciseKeys = getPlannedExercises(content).map((exercise) => {
    const { sets, reps, durationSec, weightKg, restSec } = exercise;
    return [getExerciseKey(exercise), sets, reps, durationSec, weightKg, restSec].join();
  });
  return [content.kind, content.circuit?.rounds, ...exerciseKeys].join(';');
}

/** Every set with its planned values and not yet done. */
export function createPlannedResult(planned: Exercise): ExerciseResult {
  const { reps, durationSec, weightKg } = planned;
  return {
    planned,
    sets: Array.from({ length: getSetCount(planned) }, () => ({
      done: false,
      ...omitNullish({ reps, durationSec, weightKg }),
    })),
  };
}

/** The latest result of each exercise that was completed before `assignment`, by `getExerciseKey`. */
export function indexPreviousResults(
  assignment: Assignment,
  assignments: readonly Assignment[],
): Map<string, ExerciseResult> {
  const earlierAssignments = assignments.filter(
    ({ completedAt }) => completedAt !== null && completedAt < (assignment.completedAt ?? Infinity),
  );
  return new Map(
    sortByValue(earlierAssignments, ({ completedAt }) => completedAt)
      .flatMap(({ exerciseResults }) => exerciseResults)
      .filter((result) => countDoneSets(result) > 0)
      .map((result) => [getExerciseKey(result.planned), result]),
  );
}
