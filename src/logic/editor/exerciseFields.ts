import type { ContentValues, ExerciseValues } from './formValues';
import { KIND_DEFINITIONS } from '../kinds';
import type { Exercise, TaskKind } from '../model/taskContent';

type ExerciseField = keyof Exercise;

const COMMON_FIELDS = ['name', 'libraryId', 'cue', 'sets', 'reps', 'durationSec'] as const;
const CIRCUIT_FIELDS = ['sets', 'reps', 'durationSec', 'restSec'] as const;

function getKindFields(kind: TaskKind): ExerciseField[] {
  return [...COMMON_FIELDS, ...KIND_DEFINITIONS[kind].extraExerciseFields];
}

/** Drops undefined values and the fields that `kind` does not have. */
export function restrictExercise(exercise: Exercise, kind: TaskKind): Exercise {
  const entries = getKindFields(kind).map((field) => [field, exercise[field]]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined)) as Exercise;
}

export type ExerciseContext = Pick<ContentValues, 'kind' | 'circuit'>;

export function hasCircuit({ kind, circuit }: ExerciseContext): boolean {
  return KIND_DEFINITIONS[kind].planField === 'circuit' && circuit.isEnabled;
}

export function isCircuitStation(exercise: ExerciseValues, context: ExerciseContext): boolean {
  return hasCircuit(context) && exercise.test === null;
}

/** The fields that the editor shows, validates and saves for `exercise`. */
export function getActiveExerciseFields(exercise: ExerciseValues, context: ExerciseContext): ExerciseField[] {
  const inactiveFields: readonly ExerciseField[] = isCircuitStation(exercise, context)
    ? CIRCUIT_FIELDS
    : [exercise.amountField === 'reps' ? 'durationSec' : 'reps'];
  return getKindFields(context.kind).filter((field) => !inactiveFields.includes(field));
}
