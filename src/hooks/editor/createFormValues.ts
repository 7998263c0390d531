import { formatNumberField } from '@/i18n/validation';
import { createAssigneeValues } from '@/logic/editor/assigneeValues';
import {
  type ContentValues,
  DEFAULT_TARGET_MINUTES,
  type ExerciseValues,
  type IntervalValues,
  type RunPlanValues,
  type TaskFormValues,
} from '@/logic/editor/formValues';
import { createScheduleValues } from '@/logic/editor/scheduleValues';
import {
  type Circuit,
  DEFAULT_PAIN_LIMIT,
  type Exercise,
  type IntervalBlock,
  type RunPlan,
  type TaskContent,
  type TaskKind,
} from '@/logic/model/taskContent';
import type { TaskDefinition } from '@/logic/planning/taskEdits';
import { getTargetSec } from '@/logic/runPlan';

import { suggestTitle } from './suggestTitle';
import { findTitlePattern } from './titlePattern';

const DEFAULT_KIND: TaskKind = 'strength';
const DEFAULT_CIRCUIT: Circuit = { rounds: 3, workSec: 30, restSec: 20 };
const DEFAULT_TARGET_METERS = 5000;
const DEFAULT_INTERVAL = { workMeters: 400, workSec: 60, restSec: 60 };
const DEFAULT_REPEATS = 4;

export function createExerciseValues(exercise: Exercise): ExerciseValues {
  const { name, libraryId, cue = '', sets = 1, reps, durationSec, side = null, test = null } = exercise;
  return {
    name,
    librarySource: libraryId ? { id: libraryId, name } : null,
    cue,
    sets,
    amountField: durationSec && !reps ? 'durationSec' : 'reps',
    reps: formatNumberField(reps, 'integer'),
    durationSec: formatNumberField(durationSec, 'seconds'),
    restSec: formatNumberField(exercise.restSec, 'seconds'),
    weightKg: formatNumberField(exercise.weightKg, 'kilograms'),
    side,
    test,
  };
}

function createIntervalValues({ workMeters, workSec, restSec }: IntervalBlock): IntervalValues {
  return {
    workField: workMeters ? 'workMeters' : 'workSec',
    workMeters: formatNumberField(workMeters ?? DEFAULT_INTERVAL.workMeters, 'meters'),
    workSec: formatNumberField(workSec ?? DEFAULT_INTERVAL.workSec, 'seconds'),
    restSec: formatNumberField(restSec, 'seconds'),
  };
}

function formatMinutesField(durationSec: number): string {
  return durationSec % 60 === 0 ? String(durationSec / 60) : formatNumberField(durationSec, 'minutes');
}

function createRunPlanValues(runPlan?: RunPlan | null): RunPlanValues {
  const targetSec = runPlan && getTargetSec(runPlan);
  const intervalPlan = runPlan?.intervals.length && !targetSec ? runPlan : null;
  const targetType = targetSec ? 'duration' : 'distance';
  return {
    type: intervalPlan ? 'intervals' : targetType,
    targetSec: formatMinutesField(targetSec ?? DEFAULT_TARGET_MINUTES * 60),
    targetMeters: formatNumberField(runPlan?.targetMeters ?? DEFAULT_TARGET_METERS, 'kilometers'),
    intervals: (intervalPlan?.intervals ?? [DEFAULT_INTERVAL]).map(createIntervalValues),
    repeats: intervalPlan?.repeats ?? DEFAULT_REPEATS,
  };
}

/** Fields that `taskContent` does not have get their defaults. */
export function createContentValues(taskContent?: TaskContent): ContentValues {
  const circuit = taskContent?.circuit ?? DEFAULT_CIRCUIT;
  const values = {
    kind: taskContent?.kind ?? DEFAULT_KIND,
    title: null,
    titlePattern: null,
    description: taskContent?.description ?? '',
    exercises: taskContent?.exercises.map(createExerciseValues) ?? [],
    runPlan: createRunPlanValues(taskContent?.runPlan),
    circuit: {
      isEnabled: Boolean(taskContent?.circuit),
      rounds: circuit.rounds,
      workSec: formatNumberField(circuit.workSec, 'seconds'),
      restSec: formatNumberField(circuit.restSec, 'seconds'),
    },
    painLimit: taskContent?.painLimit ?? DEFAULT_PAIN_LIMIT,
  };
  // A saved title that equals the suggestion, or names the run plan, keeps following the content.
  if (!taskContent || taskContent.title === suggestTitle(values)) return values;
  const titlePattern = findTitlePattern(taskContent);
  return { ...values, titlePattern, title: titlePattern ? null : taskContent.title };
}

export function createFormValues(
  definition: Pick<TaskDefinition, 'schedule'> & Partial<TaskDefinition>,
): TaskFormValues {
  return {
    taskContent: createContentValues(definition.taskContent),
    schedule: createScheduleValues(definition.schedule),
    assignees: createAssigneeValues(definition.assignees),
  };
}
