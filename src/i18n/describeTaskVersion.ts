import type { TFunction } from 'i18next';

import type { AssigneeOptions } from '@/logic/editor/assigneeValues';
import type { Exercise, RunPlan } from '@/logic/model/taskContent';
import type { TaskDefinition } from '@/logic/planning/taskEdits';
import { getLocalDate } from '@/logic/time';

import { getAssigneeNames } from './describeAssignees';
import { describeSchedule } from './describeSchedule';
import { describeExercise, describeRunPlan, describeWork, joinParts } from './describeTask';
import type { Formatter } from './formatter';

export interface VersionRow {
  /** Unique within a version. */
  label: string;
  text?: string | null;
}

function describeRunPlanRows(runPlan: RunPlan, t: TFunction, formatter: Formatter): VersionRow[] {
  // describeRunPlan names the rest only for a single block.
  const blocks = runPlan.intervals.length > 1 ? runPlan.intervals : [];
  return [
    { label: t('editor.fields.runPlan'), text: describeRunPlan(runPlan, t, formatter) },
    ...blocks.map((block, index) => ({
      label: t('editor.runPlan.block', { position: index + 1 }),
      text: joinParts([
        describeWork(block, formatter),
        t('task.rest', { duration: formatter.formatSeconds(block.restSec) }),
      ]),
    })),
  ];
}

function describeExerciseRows(exercises: Exercise[], t: TFunction, formatter: Formatter): VersionRow[] {
  return exercises.flatMap((exercise, index) => [
    {
      label: t('editor.conflict.exercise', { position: index + 1 }),
      text: joinParts([
        exercise.name,
        describeExercise(exercise, t, formatter),
        exercise.test && t(`editor.test.betterDirections.${exercise.test.betterDirection}`),
      ]),
    },
    { label: t('editor.conflict.cue', { position: index + 1 }), text: exercise.cue },
  ]);
}

/** Every value of a task as text, title first, for comparing two versions by label. */
export function describeTaskVersion(
  { taskContent, schedule, assignees }: TaskDefinition,
  team: AssigneeOptions & { timeZone: string },
  t: TFunction,
  formatter: Formatter,
): VersionRow[] {
  const { title, kind, description, exercises, runPlan, circuit, painLimit } = taskContent;
  const station = circuit && {
    name: '',
    sets: circuit.rounds,
    durationSec: circuit.workSec,
    restSec: circuit.restSec,
  };
  const startDate = getLocalDate(schedule.dueAt, team.timeZone);
  return [
    { label: t('editor.fields.title'), text: title },
    { label: t('editor.fields.kind'), text: t(`task.kinds.${kind}`) },
    { label: t('editor.fields.description'), text: description },
    ...(runPlan ? describeRunPlanRows(runPlan, t, formatter) : []),
    { label: t('editor.fields.circuit'), text: station && describeExercise(station, t, formatter) },
    { label: t('editor.fields.painLimit'), text: painLimit?.toString() },
    ...describeExerciseRows(exercises, t, formatter),
    { label: t('editor.schedule.title'), text: describeSchedule(schedule, team.timeZone, t, formatter) },
    { label: t('editor.schedule.startDate'), text: schedule.repeatDays && formatter.formatDate(startDate) },
    { label: t('editor.assignees.title'), text: formatter.formatList(getAssigneeNames(assignees, team, t)) },
  ].filter((row) => row.text);
}
