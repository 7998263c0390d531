import isEqual from 'fast-deep-equal';

import { SET_FIELD_NAMES, type SetFieldName } from './exerciseResults';
import type { SetPosition } from './sessionSteps';
import { getExerciseKey } from '../exercises';
import { KIND_DEFINITIONS } from '../kinds';
import type { CompletionReport } from '../model/completion';
import type { Exercise, TaskKind } from '../model/taskContent';
import { omitNullish } from '../objects';

export interface SetValues extends Record<SetFieldName, string> {
  done: boolean;
}

export interface ExerciseValues {
  planned: Exercise;
  sets: SetValues[];
  testValue: string;
}

/** A `CompletionReport` as a form holds it: typed numbers stay text. */
export interface ReportValues extends Pick<CompletionReport, 'effort' | 'note' | 'pain' | 'soreness'> {
  durationSec: string;
  /** What the guided session last wrote to `durationSec`. A duration that differs from it was typed. */
  measuredDurationSec?: number;
  exerciseResults: ExerciseValues[];
  runResult: { distanceM: string; movingSec: string };
}

/** A test has no checkbox: it is done when it has a value. */
export function isSetDone({ planned, sets, testValue }: ExerciseValues, setIndex: number): boolean {
  return planned.test ? testValue.trim() !== '' : sets[setIndex]?.done === true;
}

export function countSets(exercises: readonly ExerciseValues[]): { doneCount: number; totalCount: number } {
  const doneFlags = exercises.flatMap((exercise) =>
    exercise.sets.map((_set, setIndex) => isSetDone(exercise, setIndex)),
  );
  return { doneCount: doneFlags.filter(Boolean).length, totalCount: doneFlags.length };
}

/** True for a kind that reports a run. The task's duration is then the run's, not that of its exercises. */
export function hasRunResult(kind: TaskKind): boolean {
  return KIND_DEFINITIONS[kind].reportFields.includes('runResult');
}

function isRenamed(exercise: Exercise, renamedExercise: Exercise): boolean {
  const blankIdentity = { name: '', libraryId: '' };
  return isEqual({ ...exercise, ...blankIdentity }, { ...renamedExercise, ...blankIdentity });
}

/**
 * Fits a draft's exercises to a plan that staff may have edited since. An unchanged exercise keeps
 * all its values; a changed or renamed one keeps its test value and the sets already done.
 */
export function mergeDraftExercises(
  initialExercises: readonly ExerciseValues[],
  draftExercises: readonly ExerciseValues[],
): ExerciseValues[] {
  const unmatchedExercises = new Set(draftExercises);
  function takeDraft(isMatch: (draft: ExerciseValues) => boolean): ExerciseValues | undefined {
    const draft = [...unmatchedExercises].find(isMatch);
    if (draft) unmatchedExercises.delete(draft);
    return draft;
  }
  const matchedDrafts = initialExercises.map((initial) =>
    takeDraft(({ planned }) => getExerciseKey(planned) === getExerciseKey(initial.planned)),
  );
  return initialExercises.map((initial, index) => {
    const draft =
      matchedDrafts[index] ??
      takeDraft(
        (candidate) => candidate === draftExercises[index] && isRenamed(candidate.planned, initial.planned),
      );
    if (!draft) return initial;
    if (isEqual(draft.planned, initial.planned)) return draft;
    return {
      planned: initial.planned,
      sets: initial.sets.map((set, setIndex) => (draft.sets[setIndex]?.done ? draft.sets[setIndex] : set)),
      testValue: draft.testValue,
    };
  });
}

/** Lays `draft` over `initialValues`, except in fields that `kind` does not show: staff may have changed the kind. */
export function applyDraft(
  initialValues: ReportValues,
  draft: ReportValues | undefined,
  kind: TaskKind,
): ReportValues {
  if (!draft) return initialValues;
  return {
    ...initialValues,
    ...Object.fromEntries(
      KIND_DEFINITIONS[kind].reportFields.map((fieldName) => [fieldName, draft[fieldName]]),
    ),
    ...(!hasRunResult(kind) &&
      omitNullish({ durationSec: draft.durationSec, measuredDurationSec: draft.measuredDurationSec })),
    effort: draft.effort,
    note: draft.note,
    exerciseResults: mergeDraftExercises(initialValues.exerciseResults, draft.exerciseResults),
  };
}

/** The weight of the last set that is done before `setIndex`. */
function getCarriedWeight(sets: readonly SetValues[], setIndex: number): string | undefined {
  return sets
    .slice(0, setIndex)
    .filter((set) => set.done)
    .at(-1)?.weightKg;
}

/**
 * The weights that later sets take when `changes` are applied to the set at `changedIndex`. A set that is not
 * done follows the last done set before it, unless the player gave it a weight of its own.
 */
export function listCarriedWeights(
  sets: readonly SetValues[],
  changedIndex: number,
  changes: Partial<SetValues>,
  plannedWeight: string,
): { setIndex: number; weightKg: string }[] {
  const changedSets = sets.map((set, setIndex) => (setIndex === changedIndex ? { ...set, ...changes } : set));
  return sets.flatMap((set, setIndex) => {
    const previousWeight = getCarriedWeight(sets, setIndex) ?? plannedWeight;
    const weightKg = getCarriedWeight(changedSets, setIndex) ?? plannedWeight;
    const isUntouched = !set.done && (set.weightKg === previousWeight || set.weightKg === plannedWeight);
    return isUntouched && weightKg !== previousWeight ? [{ setIndex, weightKg }] : [];
  });
}

/** The sets that are not marked done and whose values differ from `initialValues`, other than by a carried weight. */
export function findEditedUncheckedSets(values: ReportValues, initialValues: ReportValues): SetPosition[] {
  return values.exerciseResults.flatMap(({ sets }, exerciseIndex) =>
    sets.flatMap((set, setIndex) => {
      const initialSet = initialValues.exerciseResults[exerciseIndex]?.sets[setIndex];
      const isWeightCarried = set.weightKg === getCarriedWeight(sets, setIndex);
      const isEdited = SET_FIELD_NAMES.some(
        (fieldName) =>
          set[fieldName] !== initialSet?.[fieldName] && !(fieldName === 'weightKg' && isWeightCarried),
      );
      return isEdited && !set.done ? [{ exerciseIndex, setIndex }] : [];
    }),
  );
}
