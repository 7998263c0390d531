import type { TFunction } from 'i18next';

import type { AssigneeOptions } from '@/logic/editor/assigneeValues';
import { getPlannedExercises } from '@/logic/exercises';
import type { Exercise } from '@/logic/model/taskContent';
import type { TaskDefinition } from '@/logic/planning/taskEdits';
import { getLocalDate } from '@/logic/time';

import { describeSchedule, getAssigneeNames } from './describeAssignment';
import { describeExercise, describeRunPlan, joinParts } from './describeTask';
import type { Formatter } from './formatter';

export interface VersionRow {
  label: string;
  /** Empty if the version has no such value. */
  text: string;
}

/** Every value of a task as text. All versions have the same rows, so they compare by index. */
export function describeTaskVersion(
  { taskContent, schedule, assignees }: TaskDefinition,
  team: AssigneeOptions & { timeZone: string },
  t: TFunction,
  formatter: Formatter,
): VersionRow[] {
  const { title, kind, description, runPlan, circuit, painLimit } = taskContent;
  const describeFully = (exercise: Exercise) =>
    joinParts([
      exercise.name,
      describeExercise(exercise, t, formatter),
      exercise.test && t(`editor.test.betterDirections.${exercise.test.betterDirection}`),
      exercise.cue,
    ]);
  return [
    { label: t('editor.fields.title'), text: title },
    { label: t('editor.fields.kind'), text: t(`task.kinds.${kind}`) },
    { label: t('editor.fields.description'), text: description },
    { label: t('editor.fields.runPlan'), text: runPlan ? describeRunPlan(runPlan, t, formatter) : '' },
    {
      label: t('editor.fields.circuit'),
      text: circuit ? t('editor.circuit.roundCount', { count: circuit.rounds }) : '',
    },
    { label: t('editor.fields.painLimit'), text: String(painLimit ?? '') },
    {
      label: t('editor.fields.exercises'),
      text: getPlannedExercises(taskContent).map(describeFully).join('\n'),
    },
    { label: t('editor.schedule.title'), text: describeSchedule(schedule, team.timeZone, t, formatter) },
    {
      label: t('editor.schedule.startDate'),
      text: schedule.repeatDays ? formatter.formatDate(getLocalDate(schedule.dueAt, team.timeZone)) : '',
    },
    { label: t('editor.assignees.title'), text: formatter.formatList(getAssigneeNames(assignees, team, t)) },
  ];
}
