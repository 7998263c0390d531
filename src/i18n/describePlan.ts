import type { TFunction } from 'i18next';

import type { Assignees } from '@/logic/model/task';
import type { Group } from '@/logic/model/team';
import { DAYS_PER_WEEK } from '@/logic/planner/week';
import { sortByValue } from '@/logic/sorting';
import { getLocalDate, type LocalDate } from '@/logic/time';

import type { Formatter } from './formatter';

/** "Daily" or "Every Tue and Sat". */
export function describeRepeatDays(
  repeatDays: readonly number[],
  t: TFunction,
  formatter: Formatter,
): string {
  if (repeatDays.length === DAYS_PER_WEEK) return t('planner.card.daily');
  const weekdayNames = sortByValue(repeatDays, Number).map((weekday) => formatter.formatWeekday(weekday));
  return t('planner.card.weekly', { days: formatter.formatList(weekdayNames) });
}

/** "Whole team", "Goalkeepers and Defence" or "3 players". Empty for groups while `groups` is undefined. */
export function describeAssignees(
  assignees: Assignees,
  groups: readonly Group[] | undefined,
  t: TFunction,
  formatter: Formatter,
): string {
  if (assignees.type === 'team') return t('planner.assignees.team');
  if (assignees.type === 'players') return t('common.playerCount', { count: assignees.playerIds.length });
  if (!groups) return '';
  const groupNames = groups.filter(({ id }) => assignees.groupIds.includes(id)).map(({ name }) => name);
  return formatter.formatList(groupNames) || t('planner.card.deletedGroup');
}

/** "11 Jan – 17 Jan". */
export function describeDateRange(startDate: LocalDate, endDate: LocalDate, formatter: Formatter): string {
  return `${formatter.formatDate(startDate, 'dayMonth')} – ${formatter.formatDate(endDate, 'dayMonth')}`;
}

/** "Sat, 16 Jan, 18:00" in `timeZone`. */
export function describeTeamTime(timeMs: number, timeZone: string, formatter: Formatter): string {
  return `${formatter.formatDate(getLocalDate(timeMs, timeZone))}, ${formatter.formatTime(timeMs, timeZone)}`;
}
