import type { Exercise, TaskContent } from './model/taskContent';
import { normalizeSearchText } from './text';

/** The exercises as a player does them: a circuit sets the rounds, work and rest of all but tests. */
export function getPlannedExercises({
  exercises,
  circuit,
}: Pick<TaskContent, 'exercises' | 'circuit'>): Exercise[] {
  if (!circuit) return exercises;
  return exercises.map((exercise) => {
    if (exercise.test) return exercise;
    const { reps: _reps, ...station } = exercise;
    return { ...station, sets: circuit.rounds, durationSec: circuit.workSec, restSec: circuit.restSec };
  });
}

/** True for a list of plain items, without sets, reps, times or tests. */
export function isChecklist(content: Pick<TaskContent, 'exercises' | 'circuit'>): boolean {
  return !getPlannedExercises(content).some(
    ({ sets, reps, durationSec, test }) => sets ?? reps ?? durationSec ?? test,
  );
}

export function getSetCount(exercise: Exercise): number {
  return exercise.sets ?? 1;
}

export function getSideCount(exercise: Exercise): number {
  return exercise.side === 'each' ? 2 : 1;
}

/**
 * Identifies an exercise across tasks, to compare attempts. It is a 32-bit FNV-1a hash because
 * 30 keys must fit into a 1 KiB `PlayerResult`.
 */
export function getExerciseKey(exercise: Exercise): string {
  const identity = `${exercise.libraryId ?? normalizeSearchText(exercise.name)}|${exercise.side ?? ''}|${exercise.test?.unit ?? ''}`;
  let hash = 0x811c9dc5;
  for (let index = 0; index < identity.length; index++) {
    hash = Math.imul(hash ^ identity.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(36);
}
