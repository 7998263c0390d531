import { range, sum } from 'd3-array';

import { getPlannedExercises, getSetCount } from '../exercises';
import type { Exercise, TaskContent } from '../model/taskContent';

/** Time to get into position before a timed step that no rest precedes. */
export const TRANSITION_SEC = 5;

/** One set of one planned exercise. */
export interface SetPosition {
  exerciseIndex: number;
  setIndex: number;
}

interface SessionSet extends SetPosition {
  exercise: Exercise;
  /** The sets of a station are the circuit's rounds. */
  isCircuitStation: boolean;
}

/** A step other than `work` has the position and side of the work step that follows it. */
export interface SessionStep extends SessionSet {
  type: 'prepare' | 'work' | 'sideChange' | 'rest';
  side: Exercise['side'];
  /** null for a step that the player ends: reps, a test or a checklist item. */
  durationSec: number | null;
}

type SessionContent = Pick<TaskContent, 'exercises' | 'circuit'>;

/** A circuit runs round by round at the index of its first station; its tests come before or after. */
function listSetPositions(exercises: Exercise[], isCircuit: boolean): SetPosition[] {
  const stationIndexes = isCircuit ? range(exercises.length).filter((index) => !exercises[index]?.test) : [];
  return exercises.flatMap((exercise, index) => {
    const stationOrder = stationIndexes.indexOf(index);
    if (stationOrder > 0) return [];
    const exerciseIndexes = stationOrder === 0 ? stationIndexes : [index];
    return range(getSetCount(exercise)).flatMap((setIndex) =>
      exerciseIndexes.map((exerciseIndex) => ({ exerciseIndex, setIndex })),
    );
  });
}

/** The countdown of one set and side; null for an exercise that the player ends. */
export function getWorkSec({ reps, test, durationSec }: Exercise): number | null {
  return reps || test ? null : (durationSec ?? null);
}

export function isSameSet(position: SetPosition, otherPosition: SetPosition | undefined): boolean {
  return (
    position.exerciseIndex === otherPosition?.exerciseIndex && position.setIndex === otherPosition.setIndex
  );
}

function buildSetSteps(set: SessionSet, precedingRestSec = 0): SessionStep[] {
  const workSec = getWorkSec(set.exercise);
  const hasSideChange = workSec !== null && set.exercise.side === 'each';
  const side = hasSideChange ? 'left' : set.exercise.side;
  const steps: SessionStep[] = [];
  if (precedingRestSec > 0) steps.push({ ...set, side, type: 'rest', durationSec: precedingRestSec });
  else if (workSec !== null) steps.push({ ...set, side, type: 'prepare', durationSec: TRANSITION_SEC });
  steps.push({ ...set, side, type: 'work', durationSec: workSec });
  if (hasSideChange) {
    steps.push(
      { ...set, side: 'right', type: 'sideChange', durationSec: TRANSITION_SEC },
      { ...set, side: 'right', type: 'work', durationSec: workSec },
    );
  }
  return steps;
}

/** The steps of a guided session in order, for all exercises or the one at `onlyExerciseIndex`. No rest follows the last set. */
export function buildSessionSteps(content: SessionContent, onlyExerciseIndex?: number): SessionStep[] {
  const exercises = getPlannedExercises(content);
  const isCircuit = content.circuit !== null;
  const sets = listSetPositions(exercises, isCircuit)
    .filter(({ exerciseIndex }) => exerciseIndex === (onlyExerciseIndex ?? exerciseIndex))
    .map((position) => {
      const exercise = exercises[position.exerciseIndex]!;
      return { ...position, exercise, isCircuitStation: isCircuit && !exercise.test };
    });
  return sets.flatMap((set, index) => buildSetSteps(set, sets[index - 1]?.exercise.restSec));
}

/** The length of a session whose steps are all timed; otherwise null. */
export function computePlannedSessionSec(content: SessionContent): number | null {
  const steps = buildSessionSteps(content);
  const isTimed = steps.length > 0 && steps.every((step) => step.durationSec !== null);
  return isTimed ? sum(steps, (step) => step.durationSec) : null;
}
