import { group, range } from 'd3-array';

import {
  type AssigneeOptions,
  buildAssignees,
  createAssigneeValues,
  findEmptySelectionField,
} from '../editor/assigneeValues';
import type { Occurrence } from '../model/assignment';
import { addDays, getLocalDate, type LocalDate } from '../time';
import { canRestoreDate } from './taskActions';

export const DAYS_PER_WEEK = 7;

export interface PlannedDay {
  localDate: LocalDate;
  occurrences: Occurrence[];
}

/** Drops cancelled occurrences, except skipped dates that can still be restored. */
export function selectPlannedOccurrences(
  occurrences: readonly Occurrence[],
  currentTimeMs: number,
): Occurrence[] {
  return occurrences.filter(
    (occurrence) => occurrence.cancelledAt === null || canRestoreDate(occurrence, currentTimeMs),
  );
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

/** The one-off occurrences that are still assigned, each with the groups or players that the team still has. */
export function selectCopyableOccurrences(
  occurrences: readonly Occurrence[],
  options: AssigneeOptions,
): Occurrence[] {
  return occurrences.flatMap((occurrence) => {
    if (occurrence.repeatDays || occurrence.cancelReason) return [];
    const values = createAssigneeValues(occurrence.assignees);
    const assignees = buildAssignees(values, occurrence.taskContent.kind, options);
    return findEmptySelectionField(assignees) ? [] : { ...occurrence, assignees };
  });
}
