import type { TFunction } from 'i18next';

import type { TaskSchedule } from '@/logic/model/task';
import { DAYS_PER_WEEK } from '@/logic/planner/week';
import { sortByValue } from '@/logic/sorting';
import { getLocalDate, type LocalDate } from '@/logic/time';

import type { Formatter } from './formatter';

function formatWeekdays(isoWeekdays: readonly number[], formatter: Formatter): string {
  return formatter.formatList(
    sortByValue(isoWeekdays, Number).map((isoWeekday) => formatter.formatWeekday(isoWeekday)),
  );
}

/** "Daily" or "Every Tue and Sat". */
export function describeRepeatDays(
  repeatDays: readonly number[],
  t: TFunction,
  formatter: Formatter,
): string {
  if (repeatDays.length === DAYS_PER_WEEK) return t('planner.card.daily');
  return t('planner.card.weekly', { days: formatWeekdays(repeatDays, formatter) });
}

/** "Sat, 16 Jan, 18:00" or "Tue and Sat at 18:00 until 9 Feb", in team time. */
export function describeSchedule(
  { dueAt, repeatDays, repeatUntil }: TaskSchedule,
  timeZone: string,
  t: TFunction,
  formatter: Formatter,
): string {
  if (!repeatDays || !repeatUntil) return describeTeamTime(dueAt, timeZone, formatter);
  return t('editor.summary.repeat', {
    days:
      repeatDays.length === DAYS_PER_WEEK ? t('planner.card.daily') : formatWeekdays(repeatDays, formatter),
    time: formatter.formatTime(dueAt, timeZone),
    endDate: formatter.formatDate(repeatUntil, 'dayMonth'),
  });
}

/** "11 Jan – 17 Jan", or "11 Jan" for one day. */
export function describeDateRange(startDate: LocalDate, endDate: LocalDate, formatter: Formatter): string {
  return [...new Set([startDate, endDate])]
    .map((localDate) => formatter.formatDate(localDate, 'dayMonth'))
    .join(' – ');
}

/** "Sat, 16 Jan, 18:00" in `timeZone`. */
export function describeTeamTime(timeMs: number, timeZone: string, formatter: Formatter): string {
  return `${formatter.formatDate(getLocalDate(timeMs, timeZone))}, ${formatter.formatTime(timeMs, timeZone)}`;
}
