import isEqual from 'fast-deep-equal';

import { LIMITS } from '../limits';
import type { Assignees, TaskSchedule } from '../model/task';
import type { Exercise, TaskContent } from '../model/taskContent';
import { mapValues, omitNullish } from '../objects';
import { getLocalDate, getLocalTime, getTimeMs } from '../time';
import type { TaskDefinition } from './taskEdits';

/** Two edits of `base`. Where they conflict, `preferred` applies. */
type Versions<Value> = Record<'base' | 'preferred' | 'other', Value>;
type ConflictListener = () => void;

function selectField<Source, Field extends keyof Source>(
  versions: Versions<Source>,
  field: Field,
): Versions<Source[Field]> {
  return mapValues(versions, (version) => version[field]);
}

function mergeValue<Value>(
  { base, preferred, other }: Versions<Value>,
  onConflict?: ConflictListener,
): Value {
  if (isEqual(preferred, base)) return other;
  if (!isEqual(other, base) && !isEqual(other, preferred)) onConflict?.();
  return preferred;
}

/** The key is the exercise's name and its index among the exercises of that name. */
function indexExercises(exercises: Exercise[]): Map<string, Exercise> {
  return new Map(
    exercises.map((exercise, index) => {
      const duplicateIndex = exercises.slice(0, index).filter(({ name }) => name === exercise.name).length;
      return [`${duplicateIndex}:${exercise.name}`, exercise];
    }),
  );
}

/** `reps`, `durationSec` and `test` exclude each other, so they are merged as one value. */
function mergeExercise(versions: Versions<Exercise>, onConflict?: ConflictListener): Exercise {
  const amounts = mapValues(versions, ({ reps, durationSec, test }) => ({ reps, durationSec, test }));
  const allFields = { ...versions.preferred, ...versions.other };
  const mergedFields = Object.keys(allFields).map((field) => [
    field,
    mergeValue(selectField(versions, field as keyof Exercise), onConflict),
  ]);
  return omitNullish({ ...Object.fromEntries(mergedFields), ...mergeValue(amounts, onConflict) }) as Exercise;
}

/** Merges the order and each exercise separately. An exercise that either edit removed stays removed. */
function mergeExercises(versions: Versions<Exercise[]>, onConflict?: ConflictListener): Exercise[] {
  const indexes = mapValues(versions, indexExercises);
  const keys = mapValues(indexes, (exercisesByKey) => [...exercisesByKey.keys()]);
  return [...new Set([...mergeValue(keys, onConflict), ...keys.other, ...keys.preferred])]
    .flatMap((key) => {
      const exercises = mapValues(indexes, (exercisesByKey) => exercisesByKey.get(key));
      const { base, preferred, other } = exercises;
      if (base && preferred && other) return mergeExercise({ base, preferred, other }, onConflict);
      const addedExercise = mergeValue(exercises, onConflict);
      return addedExercise && !base ? addedExercise : [];
    })
    .slice(0, LIMITS.exercisesPerTask);
}

export function mergeTaskContent(
  versions: Versions<TaskContent>,
  onConflict?: ConflictListener,
): TaskContent {
  const mergeField = <Field extends keyof TaskContent>(field: Field) =>
    mergeValue(selectField(versions, field), onConflict);
  const texts = { title: mergeField('title'), description: mergeField('description') };
  if (versions.preferred.kind !== versions.other.kind) {
    // The kind decides which plan and exercise fields are valid, so they are merged as one value.
    const plans = mapValues(versions, ({ title: _title, description: _description, ...plan }) => plan);
    return { ...texts, ...mergeValue(plans, onConflict) };
  }
  return {
    ...texts,
    kind: versions.preferred.kind,
    exercises: mergeExercises(selectField(versions, 'exercises'), onConflict),
    runPlan: mergeField('runPlan'),
    circuit: mergeField('circuit'),
    painLimit: mergeField('painLimit'),
  };
}

function mergeSchedule(
  versions: Versions<TaskSchedule>,
  timeZone: string,
  onConflict: ConflictListener,
): TaskSchedule {
  const mergePart = <Part>(selectPart: (schedule: TaskSchedule) => Part) =>
    mergeValue(mapValues(versions, selectPart), onConflict);
  const localDate = mergePart(({ dueAt }) => getLocalDate(dueAt, timeZone));
  const localTime = mergePart(({ dueAt }) => getLocalTime(dueAt, timeZone));
  // repeatDays and repeatUntil must both be set or both be null.
  const repeat =
    versions.preferred.repeatDays && versions.other.repeatDays
      ? {
          repeatDays: mergePart(({ repeatDays }) => repeatDays),
          repeatUntil: mergePart(({ repeatUntil }) => repeatUntil),
        }
      : mergePart(({ repeatDays, repeatUntil }) => ({ repeatDays, repeatUntil }));
  return { dueAt: getTimeMs(localDate, localTime, timeZone), ...repeat };
}

function getAssigneeIds(assignees: Assignees): string[] {
  if (assignees.type === 'team') return [];
  return assignees.type === 'groups' ? assignees.groupIds : assignees.playerIds;
}

/** Sorts `ids` as the server stores them. */
function createAssignees(type: Assignees['type'], ids: readonly string[]): Assignees {
  if (type === 'team') return { type };
  const sortedIds = [...ids].sort();
  return type === 'groups' ? { type, groupIds: sortedIds } : { type, playerIds: sortedIds };
}

/** Within one type of selection, applies the additions and removals of both edits unless that leaves nobody. */
function mergeAssignees(versions: Versions<Assignees>, onConflict: ConflictListener): Assignees {
  const { type } = versions.base;
  const ids = mapValues(versions, getAssigneeIds);
  const mergedIds = [...new Set([...ids.preferred, ...ids.other])].filter((id) =>
    mergeValue(mapValues(ids, (selectedIds) => selectedIds.includes(id))),
  );
  if (versions.preferred.type === type && versions.other.type === type && mergedIds.length > 0)
    return createAssignees(type, mergedIds);
  return mergeValue(
    mapValues(versions, (assignees) => createAssignees(assignees.type, getAssigneeIds(assignees))),
    onConflict,
  );
}

/** A three-way merge by field. `hasConflict` is true if both edits gave one field different new values. */
export function mergeDefinitions(
  versions: Versions<TaskDefinition>,
  timeZone: string,
): { definition: TaskDefinition; hasConflict: boolean } {
  let hasConflict = false;
  function recordConflict(): void {
    hasConflict = true;
  }
  const definition = {
    taskContent: mergeTaskContent(selectField(versions, 'taskContent'), recordConflict),
    schedule: mergeSchedule(selectField(versions, 'schedule'), timeZone, recordConflict),
    assignees: mergeAssignees(selectField(versions, 'assignees'), recordConflict),
  };
  return { definition, hasConflict };
}
