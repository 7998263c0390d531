import type { Task } from '../model/task';
import { pickTaskContent } from '../model/taskContent';
import { planOccurrences } from '../planning/planOccurrences';
import { getOccurrenceDefinition, type TaskDefinition, type TeamClock } from '../planning/taskEdits';
import type { LocalDate } from '../time';

export interface EditTarget {
  taskId: string;
  revision: number;
  /** The one date of a repeat that is edited; null for the whole task. */
  localDate: LocalDate | null;
  savedDefinition: TaskDefinition;
  /** Upcoming dates that stay skipped after saving. */
  skippedDates: LocalDate[];
  /** Upcoming dates with their own content, assignees or due time, which saving can replace. */
  overriddenDates: LocalDate[];
}

/** null if the task repeats and `localDate` is not one of its dates. A one-off task ignores `localDate`. */
export function getEditTarget(
  task: Task,
  localDate: LocalDate | null,
  { timeZone, currentTimeMs }: TeamClock,
): EditTarget | null {
  const { id: taskId, revision, dueAt, repeatDays, repeatUntil, assignees } = task;
  const occurrences = [...planOccurrences(task, timeZone, currentTimeMs).values()];

  if (repeatDays && localDate === null) {
    const upcoming = occurrences.filter((occurrence) => occurrence.dueAt > currentTimeMs);
    return {
      taskId,
      revision,
      localDate,
      savedDefinition: {
        taskContent: pickTaskContent(task),
        schedule: { dueAt, repeatDays, repeatUntil },
        assignees,
      },
      skippedDates: upcoming.filter(({ skipped }) => skipped).map(({ scheduledDate }) => scheduledDate),
      overriddenDates: upcoming
        .filter((occurrence) => {
          const { skipped, ...changes } = task.overridesByLocalDate[occurrence.localDate] ?? {};
          return !skipped && Object.keys(changes).length > 0;
        })
        .map(({ scheduledDate }) => scheduledDate),
    };
  }

  const occurrence = occurrences.find((candidate) => !repeatDays || candidate.localDate === localDate);
  if (!occurrence) return null;
  return {
    taskId,
    revision,
    localDate: repeatDays ? localDate : null,
    savedDefinition: getOccurrenceDefinition(occurrence),
    skippedDates: [],
    overriddenDates: [],
  };
}
