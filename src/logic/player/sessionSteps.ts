import { range, sum } from 'd3-array';

import { getPlannedExercises, getSetCount } from '../exercises';
import type { Exercise, TaskContent } from '../model/taskContent';

/** Time to get into position before a timed step that no rest precedes. */
const TRANSITION_SEC = 5;

/** One set of one planned exercise. */
export interface SetPosition {
  exerciseIndex: number;
  setIndex: number;
}

/** A step other than `work` has the position and side of the work step that follows it. */
export interface SessionStep extends SetPosition {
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

function buildSetSteps(exercise: Exercise, position: SetPosition, precedingRestSec = 0): SessionStep[] {
  const workSec = exercise.reps || exercise.test ? null : (exercise.durationSec ?? null);
  const hasSideChange = workSec !== null && exercise.side === 'each';
  const side = hasSideChange ? 'left' : exercise.side;
  const steps: SessionStep[] = [];
  if (precedingRestSec > 0) steps.push({ ...position, side, type: 'rest', durationSec: precedingRestSec });
  else if (workSec !== null) steps.push({ ...position, side, type: 'prepare', durationSec: TRANSITION_SEC });
  steps.push({ ...position, side, type: 'work', durationSec: workSec });
  if (hasSideChange) {
    steps.push(
      { ...position, side: 'right', type: 'sideChange', durationSec: TRANSITION_SEC },
      { ...position, side: 'right', type: 'work', durationSec: workSec },
    );
  }
  return steps;
}

/** The steps of a guided session in order. No rest follows the last set. */
export function buildSessionSteps(content: SessionContent): SessionStep[] {
  const exercises = getPlannedExercises(content);
  const positions = listSetPositions(exercises, content.circuit !== null);
  return positions.flatMap((position, index) => {
    const previousPosition = positions[index - 1];
    const precedingRestSec = previousPosition && exercises[previousPosition.exerciseIndex]?.restSec;
    return buildSetSteps(exercises[position.exerciseIndex]!, position, precedingRestSec);
  });
}

/** The length of a session whose steps are all timed; otherwise null. */
export function computePlannedSessionSec(content: SessionContent): number | null {
  const steps = buildSessionSteps(content);
  const isTimed = steps.length > 0 && steps.every((step) => step.durationSec !== null);
  return isTimed ? sum(steps, (step) => step.durationSec) : null;
}
