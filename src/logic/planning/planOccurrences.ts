import type { Occurrence } from '../model/assignment';
import type { Task } from '../model/task';
import { pickTaskContent } from '../model/taskContent';
import { expandSchedule } from '../schedule';
import type { LocalDate } from '../time';

export interface PlannedOccurrence extends Pick<
  Occurrence,
  'localDate' | 'dueAt' | 'taskContent' | 'assignees'
> {
  /** The date of the schedule that this occurrence stands for. */
  scheduledDate: LocalDate;
  skipped: boolean;
}

/** The task's dates with their overrides applied, past and skipped ones included, by `localDate`. */
export function planOccurrences(
  task: Task,
  timeZone: string,
  currentTimeMs: number,
): Map<LocalDate, PlannedOccurrence> {
  const taskContent = pickTaskContent(task);
  return new Map(
    expandSchedule(task, timeZone, currentTimeMs).map(({ localDate: scheduledDate, dueAt }) => {
      const localDate = task.localDatesByScheduledDate[scheduledDate] ?? scheduledDate;
      const override = task.overridesByLocalDate[localDate];
      return [
        localDate,
        {
          localDate,
          scheduledDate,
          dueAt,
          taskContent,
          assignees: task.assignees,
          skipped: false,
          ...override,
        },
      ];
    }),
  );
}

/** Gives the scheduled date `toDate` the occurrence id that `fromDate` had, and the reverse. */
export function swapOccurrenceIds(task: Task, fromDate: LocalDate, toDate: LocalDate): Task {
  const localDates = task.localDatesByScheduledDate;
  const swappedDates = {
    ...localDates,
    [toDate]: localDates[fromDate] ?? fromDate,
    [fromDate]: localDates[toDate] ?? toDate,
  };
  const movedEntries = Object.entries(swappedDates).filter(
    ([scheduledDate, localDate]) => scheduledDate !== localDate,
  );
  return { ...task, localDatesByScheduledDate: Object.fromEntries(movedEntries) };
}
