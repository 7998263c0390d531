import { range } from 'd3-array';

import type { ScheduleValues } from './formValues';
import type { TaskSchedule } from '../model/task';
import type { TeamClock } from '../planning/taskEdits';
import { expandSchedule, getGenerationEndDate, type ScheduledDate } from '../schedule';
import {
  addDays,
  countDaysBetween,
  getIsoWeekday,
  getLocalDate,
  getTimeMs,
  type LocalDate,
  MINUTE_MS,
} from '../time';

const DEFAULT_WEEK_COUNT = 4;
/** In order of preference. */
const DEFAULT_DUE_TIMES = ['18:00', '20:00', '22:00', '23:59'] as const;
const MIN_DEFAULT_LEAD_MS = 15 * MINUTE_MS;

/** 18:00 on `requestedDate`, or later that evening if 18:00 is too close; otherwise 18:00 tomorrow. */
export function getDefaultDueAt(
  requestedDate: LocalDate | null,
  timeZone: string,
  currentTimeMs: number,
): number {
  const candidates = requestedDate
    ? DEFAULT_DUE_TIMES.map((localTime) => getTimeMs(requestedDate, localTime, timeZone))
    : [];
  return (
    candidates.find((dueAt) => dueAt >= currentTimeMs + MIN_DEFAULT_LEAD_MS) ??
    getTimeMs(addDays(getLocalDate(currentTimeMs, timeZone), 1), DEFAULT_DUE_TIMES[0], timeZone)
  );
}

export function createScheduleValues({ dueAt, repeatDays, repeatUntil }: TaskSchedule): ScheduleValues {
  return { dueAt, isRepeating: repeatDays !== null, repeatDays, weekCount: DEFAULT_WEEK_COUNT, repeatUntil };
}

export function buildSchedule(values: ScheduleValues, timeZone: string): TaskSchedule {
  const { dueAt } = values;
  if (!values.isRepeating) return { dueAt, repeatDays: null, repeatUntil: null };
  const firstDate = getLocalDate(dueAt, timeZone);
  return {
    dueAt,
    repeatDays: values.repeatDays ?? [getIsoWeekday(firstDate)],
    repeatUntil: values.repeatUntil ?? addDays(firstDate, values.weekCount * 7 - 1),
  };
}

interface SchedulePreview {
  /** The upcoming dates that saving generates. */
  dates: ScheduledDate[];
  /** The number of dates beyond the generation period. */
  laterDateCount: number;
}

function countLaterDates(schedule: TaskSchedule, timeZone: string, currentTimeMs: number): number {
  const { repeatDays, repeatUntil } = schedule;
  if (!repeatDays || !repeatUntil) return 0;
  const firstDate = getLocalDate(schedule.dueAt, timeZone);
  const firstLaterDate = addDays(getGenerationEndDate(timeZone, currentTimeMs), 1);
  const startDate = firstDate > firstLaterDate ? firstDate : firstLaterDate;
  return range(countDaysBetween(startDate, repeatUntil) + 1).filter((dayOffset) =>
    repeatDays.includes(getIsoWeekday(addDays(startDate, dayOffset))),
  ).length;
}

export function previewSchedule(
  schedule: TaskSchedule,
  timeZone: string,
  currentTimeMs: number,
  skippedDates: readonly LocalDate[] = [],
): SchedulePreview {
  if (schedule.repeatDays?.length === 0) return { dates: [], laterDateCount: 0 };
  return {
    dates: expandSchedule(schedule, timeZone, currentTimeMs).filter(
      ({ dueAt, localDate }) => dueAt > currentTimeMs && !skippedDates.includes(localDate),
    ),
    laterDateCount: countLaterDates(schedule, timeZone, currentTimeMs),
  };
}

interface ScheduleIssue {
  field: keyof TaskSchedule;
  reason: 'dueInPast' | 'noWeekdays' | 'noDates';
}

/** With `isEditing`, a repeat may start in the past. */
export function findScheduleIssue(
  schedule: TaskSchedule,
  { timeZone, currentTimeMs, isEditing }: TeamClock & { isEditing: boolean },
): ScheduleIssue | null {
  if (schedule.repeatDays?.length === 0) return { field: 'repeatDays', reason: 'noWeekdays' };
  const canStartInPast = isEditing && schedule.repeatDays !== null;
  const firstDueAt = expandSchedule(schedule, timeZone, currentTimeMs)[0]?.dueAt ?? Infinity;
  if (firstDueAt <= currentTimeMs && !canStartInPast) return { field: 'dueAt', reason: 'dueInPast' };
  const { dates, laterDateCount } = previewSchedule(schedule, timeZone, currentTimeMs);
  return dates.length + laterDateCount === 0 ? { field: 'repeatUntil', reason: 'noDates' } : null;
}
