import { group, range } from 'd3-array';

import type { Occurrence } from '../model/assignment';
import type { Task } from '../model/task';
import { indexById } from '../objects';
import { addDays, getLocalDate, getLocalTime, getTimeMs, type LocalDate } from '../time';
import { canRestoreDate } from './taskActions';

export const DAYS_PER_WEEK = 7;

export interface PlannedDay {
  localDate: LocalDate;
  occurrences: Occurrence[];
}

/** Drops cancelled occurrences, except skipped dates that can still be restored. */
export function selectPlannedOccurrences(
  occurrences: readonly Occurrence[],
  tasks: readonly Task[],
  currentTimeMs: number,
): Occurrence[] {
  const tasksById = indexById(tasks);
  return occurrences.filter((occurrence) => {
    const task = tasksById.get(occurrence.taskId);
    return occurrence.cancelledAt === null || (task && canRestoreDate(task, occurrence, currentTimeMs));
  });
}

/** The seven days from `weekStart`. A moved occurrence is on the day of its `dueAt`, not of its `localDate`. */
export function groupByDay(
  occurrences: readonly Occurrence[],
  weekStart: LocalDate,
  timeZone: string,
): PlannedDay[] {
  const occurrencesByDate = group(occurrences, ({ dueAt }) => getLocalDate(dueAt, timeZone));
  return range(DAYS_PER_WEEK).map((dayIndex) => {
    const localDate = addDays(weekStart, dayIndex);
    return { localDate, occurrences: occurrencesByDate.get(localDate) ?? [] };
  });
}

/** The occurrences that `copyWeek` copies. */
export function selectCopyableOccurrences(occurrences: readonly Occurrence[]): Occurrence[] {
  return occurrences.filter(({ repeatDays, cancelledAt }) => repeatDays === null && cancelledAt === null);
}

/** The number of tasks that copying to the next `weekCount` weeks creates. No copy is due in the past. */
export function countCopies(
  occurrences: readonly Occurrence[],
  weekCount: number,
  timeZone: string,
  currentTimeMs: number,
): number {
  return occurrences
    .flatMap(({ dueAt }) =>
      range(1, weekCount + 1).map((weekOffset) =>
        getTimeMs(
          addDays(getLocalDate(dueAt, timeZone), weekOffset * DAYS_PER_WEEK),
          getLocalTime(dueAt, timeZone),
          timeZone,
        ),
      ),
    )
    .filter((copyDueAt) => copyDueAt > currentTimeMs).length;
}
