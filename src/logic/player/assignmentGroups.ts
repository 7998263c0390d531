import type { Assignment } from '../model/assignment';
import { sortByValue } from '../sorting';
import { getDisplayStatus, isCompletedStatus } from '../status';

export const ASSIGNMENT_GROUP_NAMES = ['today', 'upcoming', 'overdue', 'done'] as const;
export type AssignmentGroupName = (typeof ASSIGNMENT_GROUP_NAMES)[number];
export type AssignmentGroups = Record<AssignmentGroupName, Assignment[]>;

function getGroupName(assignment: Assignment, currentTimeMs: number, dayEndMs: number): AssignmentGroupName {
  const status = getDisplayStatus(assignment);
  if (isCompletedStatus(status)) return 'done';
  if (assignment.dueAt < currentTimeMs) return status === 'excused' ? 'done' : 'overdue';
  return assignment.dueAt <= dayEndMs ? 'today' : 'upcoming';
}

/** `today` and `upcoming` are sorted earliest first, `overdue` and `done` latest first. */
export function groupAssignments(
  assignments: readonly Assignment[],
  currentTimeMs: number,
  dayEndMs: number,
): AssignmentGroups {
  const groups: AssignmentGroups = { today: [], upcoming: [], overdue: [], done: [] };
  for (const assignment of sortByValue(assignments, ({ completedAt, dueAt }) => completedAt ?? dueAt)) {
    groups[getGroupName(assignment, currentTimeMs, dayEndMs)].push(assignment);
  }
  groups.overdue.reverse();
  groups.done.reverse();
  return groups;
}

function isOpen(assignment: Assignment): boolean {
  return getDisplayStatus(assignment) === 'open';
}

/** The open assignment that is due next or, without one, the latest that is overdue but not yet missed. */
export function findNextAssignment({ today, upcoming, overdue }: AssignmentGroups): Assignment | undefined {
  return [...today, ...upcoming, ...overdue].find(isOpen);
}

/** The first open date of the same task that is due before `assignment` and not yet past due. */
export function findEarlierUpcomingAssignment(
  assignment: Assignment,
  assignments: readonly Assignment[],
  currentTimeMs: number,
): Assignment | undefined {
  return sortByValue(assignments, ({ dueAt }) => dueAt).find(
    (candidate) =>
      candidate.taskId === assignment.taskId &&
      isOpen(candidate) &&
      candidate.dueAt >= currentTimeMs &&
      candidate.dueAt < assignment.dueAt,
  );
}
