import type { Assignees, Task, TaskSchedule } from '../model/task';
import { pickTaskContent, type TaskContent } from '../model/taskContent';
import { expandSchedule } from '../schedule';
import type { LocalDate } from '../time';

/** What the Task Editor saves. */
export interface TaskInput {
  taskContent: TaskContent;
  schedule: TaskSchedule;
  assignees: Assignees;
}

export interface EditTarget {
  taskId: string;
  revision: number;
  /** The one date of a repeat that is edited; null for the whole task. */
  localDate: LocalDate | null;
  savedInput: TaskInput;
  /** Upcoming dates that stay skipped after saving. */
  skippedDates: LocalDate[];
  /** Upcoming dates whose own edits are dropped by saving. */
  overriddenDates: LocalDate[];
}

/** null if the task repeats and `localDate` is not one of its dates. A one-off task ignores `localDate`. */
export function getEditTarget(
  task: Task,
  localDate: LocalDate | null,
  timeZone: string,
  currentTimeMs: number,
): EditTarget | null {
  const { id: taskId, revision, dueAt, repeatDays, repeatUntil, assignees } = task;
  const taskContent = pickTaskContent(task);
  const occurrences = expandSchedule(task, timeZone, currentTimeMs).map((date) => ({
    ...date,
    ...task.overridesByLocalDate[date.localDate],
    hasOverride: Object.keys(task.overridesByLocalDate[date.localDate] ?? {}).some(
      (key) => key !== 'skipped',
    ),
  }));

  if (repeatDays && localDate === null) {
    const upcoming = occurrences.filter((occurrence) => occurrence.dueAt > currentTimeMs);
    return {
      taskId,
      revision,
      localDate,
      savedInput: { taskContent, schedule: { dueAt, repeatDays, repeatUntil }, assignees },
      skippedDates: upcoming.filter(({ skipped }) => skipped).map((occurrence) => occurrence.localDate),
      overriddenDates: upcoming
        .filter(({ skipped, hasOverride }) => hasOverride && !skipped)
        .map((occurrence) => occurrence.localDate),
    };
  }

  const occurrence = occurrences.find((candidate) => !repeatDays || candidate.localDate === localDate);
  if (!occurrence) return null;
  return {
    taskId,
    revision,
    localDate: repeatDays ? localDate : null,
    savedInput: {
      taskContent: occurrence.taskContent ?? taskContent,
      schedule: { dueAt: occurrence.dueAt, repeatDays: null, repeatUntil: null },
      assignees: occurrence.assignees ?? assignees,
    },
    skippedDates: [],
    overriddenDates: [],
  };
}
