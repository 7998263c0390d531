import { KIND_DEFINITIONS } from '../kinds';
import type { Exercise, TaskKind } from '../model/taskContent';

export type ExerciseField = keyof Exercise;

const COMMON_FIELDS = ['name', 'libraryId', 'cue', 'sets', 'reps', 'durationSec'] as const;

/** The fields that an exercise can have in a task of `kind`. */
export function getExerciseFields(kind: TaskKind): ExerciseField[] {
  return [...COMMON_FIELDS, ...KIND_DEFINITIONS[kind].extraExerciseFields];
}

/** Drops undefined values and the fields that `kind` does not have. */
export function restrictExercise(exercise: Exercise, kind: TaskKind): Exercise {
  const entries = getExerciseFields(kind).map((field) => [field, exercise[field]]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined)) as Exercise;
}
