import type { TFunction } from 'i18next';

import type { AssigneeOptions } from '@/logic/editor/assigneeValues';
import type { Assignees, TaskSchedule } from '@/logic/model/task';

import { describeTeamTime } from './describePlan';
import type { Formatter } from './formatter';

/** "Sat, 16 Jan, 18:00" or "Tue and Sat at 18:00 until 9 Feb", in team time. */
export function describeSchedule(
  { dueAt, repeatDays, repeatUntil }: TaskSchedule,
  timeZone: string,
  t: TFunction,
  formatter: Formatter,
): string {
  if (!repeatDays || !repeatUntil) return describeTeamTime(dueAt, timeZone, formatter);
  const weekdayNames = repeatDays.map((isoWeekday) => formatter.formatWeekday(isoWeekday));
  return t('editor.summary.repeat', {
    days: repeatDays.length === 7 ? t('editor.summary.daily') : formatter.formatList(weekdayNames),
    time: formatter.formatTime(dueAt, timeZone),
    endDate: formatter.formatDate(repeatUntil, 'dayMonth'),
  });
}

/** The names of the selected groups or players, or "Whole team". */
export function getAssigneeNames(
  assignees: Assignees,
  { players, groups }: AssigneeOptions,
  t: TFunction,
): string[] {
  if (assignees.type === 'team') return [t('editor.assignees.types.team')];
  return assignees.type === 'groups'
    ? groups.filter(({ id }) => assignees.groupIds.includes(id)).map((group) => group.name)
    : players.filter(({ id }) => assignees.playerIds.includes(id)).map((player) => player.displayName);
}

const MAX_LISTED_NAMES = 4;

/** "Mia and Ada", or "Mia, Ada, Lea and 9 more". */
export function abbreviateNames(names: readonly string[], t: TFunction, formatter: Formatter): string {
  if (names.length <= MAX_LISTED_NAMES) return formatter.formatList(names);
  const listedNames = names.slice(0, MAX_LISTED_NAMES - 1);
  return formatter.formatList([
    ...listedNames,
    t('editor.summary.more', { nameCount: names.length - listedNames.length }),
  ]);
}
