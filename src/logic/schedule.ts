import { LIMITS } from './limits';
import type { TaskSchedule } from './model/task';
import { addDays, getIsoWeekday, getLocalDate, getLocalTime, getTimeMs, type LocalDate } from './time';

export interface ScheduledDate {
  localDate: LocalDate;
  dueAt: number;
}

/** The last date for which occurrences of a repeat exist at `currentTimeMs`. */
export function getGenerationEndDate(timeZone: string, currentTimeMs: number): LocalDate {
  return addDays(getLocalDate(currentTimeMs, timeZone), LIMITS.generationDays);
}

/**
 * The dates of a schedule from its first, past ones included, up to 60 days after `currentTimeMs`.
 * A repeat keeps its wall-clock time in `timeZone`. A one-off task has its date however far ahead.
 */
export function expandSchedule(
  { dueAt, repeatDays, repeatUntil }: Pick<TaskSchedule, 'dueAt'> & Partial<TaskSchedule>,
  timeZone: string,
  currentTimeMs: number,
): ScheduledDate[] {
  const firstDate = getLocalDate(dueAt, timeZone);
  if (!repeatDays?.length || !repeatUntil) return [{ localDate: firstDate, dueAt }];

  const localTime = getLocalTime(dueAt, timeZone);
  const generationEndDate = getGenerationEndDate(timeZone, currentTimeMs);
  const dates: ScheduledDate[] = [];
  for (
    let localDate = firstDate;
    localDate <= repeatUntil && localDate <= generationEndDate;
    localDate = addDays(localDate, 1)
  ) {
    if (repeatDays.includes(getIsoWeekday(localDate))) {
      dates.push({ localDate, dueAt: getTimeMs(localDate, localTime, timeZone) });
    }
  }
  return dates;
}
