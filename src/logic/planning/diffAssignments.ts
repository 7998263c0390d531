import isEqual from 'fast-deep-equal';

import { findExcusingAbsence, resolveAssignees } from '../assignees';
import { getExerciseKey } from '../exercises';
import type { PlannedOccurrence } from './planOccurrences';
import type { Assignment, Occurrence } from '../model/assignment';
import type { Task } from '../model/task';
import type { Exercise, TaskContent } from '../model/taskContent';
import { type Absence, type Group, isActivePlayer, type Membership } from '../model/team';
import { omitNullish } from '../objects';
import { getOccurrenceId } from '../paths';
import {
  createAssignment,
  createPlayerResult,
  deriveAssignment,
  getDisplayStatus,
  isCompletedStatus,
  MISSED_AFTER_MS,
} from '../status';
import { getLocalDate } from '../time';

/** Bounds the size of an occurrence that is edited many times. */
const MAX_REPLACED_TEST_COUNT = 100;

export interface RosterSnapshot {
  timeZone: string;
  memberships: Membership[];
  groups: Group[];
  absences: Absence[];
}

export interface OccurrenceState {
  task: Task;
  /** undefined if the task's schedule does not have this date. */
  planned: PlannedOccurrence | undefined;
  stored: Occurrence | undefined;
  roster: RosterSnapshot;
  currentTimeMs: number;
}

/** Sets or clears the excusal that comes from an absence. One that staff gave this assignment alone stays. */
export function applyAbsences(
  assignment: Assignment,
  { absences, timeZone }: Pick<RosterSnapshot, 'absences' | 'timeZone'>,
  currentTimeMs: number,
): Assignment {
  const { playerId, taskContent, dueAt, excusal } = assignment;
  if (excusal?.absenceId === null || (!excusal && absences.length === 0)) return assignment;
  const absence = findExcusingAbsence(absences, playerId, taskContent.kind, getLocalDate(dueAt, timeZone));
  if (absence?.id === excusal?.absenceId) return assignment;
  return { ...assignment, excusal: absence ? { absenceId: absence.id, excusedAt: currentTimeMs } : null };
}

/** The players who should have an assignment if the occurrence is upcoming. */
export function getExpectedPlayerIds({ task, planned, roster }: OccurrenceState): string[] {
  return planned && !planned.skipped && !task.archived
    ? resolveAssignees(planned.assignees, roster.memberships, roster.groups)
    : [];
}

function listReplacedTests(stored: Occurrence | undefined, { exercises }: TaskContent): Exercise[] {
  const storedExercises = [...(stored?.replacedTests ?? []), ...(stored?.taskContent.exercises ?? [])];
  return storedExercises
    .filter((exercise) => exercise.test && !exercises.map(getExerciseKey).includes(getExerciseKey(exercise)))
    .slice(0, MAX_REPLACED_TEST_COUNT);
}

/** The occurrence as planned, or undefined if it is not to be assigned or its due time has passed. */
function buildUpcomingOccurrence({
  task,
  planned,
  stored,
  currentTimeMs,
}: OccurrenceState): Occurrence | undefined {
  if (!planned || planned.skipped || task.archived || planned.dueAt <= currentTimeMs) return undefined;
  if (stored?.cancelledAt === null && stored.dueAt <= currentTimeMs) return undefined;
  const { localDate, dueAt, taskContent, assignees } = planned;
  const { id: taskId, teamId, repeatDays, rescheduledFromId } = task;
  const id = getOccurrenceId(taskId, localDate);
  const replacedTests = listReplacedTests(stored, taskContent);
  return {
    id,
    teamId,
    taskId,
    localDate,
    dueAt,
    taskContent,
    assignees,
    repeatDays,
    ...omitNullish({ rescheduledFromId }),
    cancelReason: null,
    cancelledAt: null,
    resultsByPlayerId: {},
    ...(replacedTests.length > 0 && { replacedTests }),
  };
}

function assignPlayer(
  occurrence: Occurrence,
  playerId: string,
  assignment: Assignment | undefined,
  { roster, currentTimeMs }: OccurrenceState,
): Assignment {
  if (!assignment) return applyAbsences(createAssignment(occurrence, playerId), roster, currentTimeMs);
  if (isCompletedStatus(assignment.status)) return { ...assignment, cancelReason: null };
  const { dueAt, taskContent } = occurrence;
  const updatedAssignment = { ...assignment, dueAt, taskContent, cancelReason: null };
  const affectsExcusal = dueAt !== assignment.dueAt || taskContent.kind !== assignment.taskContent.kind;
  return affectsExcusal ? applyAbsences(updatedAssignment, roster, currentTimeMs) : updatedAssignment;
}

function getOccurrenceCancelReason({ task, planned }: OccurrenceState): Occurrence['cancelReason'] {
  if (task.archived) return 'archived';
  return planned?.skipped ? 'skipped' : 'removed';
}

/** History stays as it is. Only an overdue assignment is cancelled, or reinstated when its task is restored. */
function getPastCancelReason(
  assignment: Assignment,
  { task, roster, currentTimeMs }: OccurrenceState,
): Assignment['cancelReason'] {
  const isOverdue =
    currentTimeMs < assignment.dueAt + MISSED_AFTER_MS &&
    (getDisplayStatus(assignment) === 'open' || assignment.cancelReason !== null);
  if (!isOverdue || assignment.cancelReason === 'unassigned') return assignment.cancelReason;
  if (!roster.memberships.some((member) => member.userId === assignment.playerId && isActivePlayer(member)))
    return 'unassigned';
  return task.archived ? 'archived' : null;
}

/** Marks a changed assignment if the change comes from an edit of its task, for the message to its player. */
function recordEdit(
  assignment: Assignment,
  storedAssignment: Assignment | undefined,
  { revision, reconciledRevision }: Task,
): Assignment {
  if (reconciledRevision === 0 || reconciledRevision === revision) return assignment;
  const isAdded = assignment.cancelledAt === null && storedAssignment?.cancelledAt !== null;
  return { ...assignment, editRevision: revision, ...(isAdded && { assignedRevision: revision }) };
}

/**
 * Compares the assignments that one occurrence should have with `assignmentsByPlayerId`, whose keys
 * are the players to look at, and returns the documents that must be written.
 */
export function diffAssignments(
  state: OccurrenceState,
  assignmentsByPlayerId: ReadonlyMap<string, Assignment | undefined>,
): { occurrence?: Occurrence; assignments: Assignment[] } {
  const { task, stored, currentTimeMs } = state;
  const upcoming = buildUpcomingOccurrence(state);
  const baseOccurrence = upcoming ?? stored;
  if (!baseOccurrence) return { assignments: [] };
  const isPast = baseOccurrence.dueAt <= currentTimeMs;
  const expectedPlayerIds = new Set(getExpectedPlayerIds(state));

  function updateAssignment(playerId: string, assignment: Assignment | undefined): Assignment | undefined {
    if (upcoming && expectedPlayerIds.has(playerId))
      return assignPlayer(upcoming, playerId, assignment, state);
    if (!assignment) return undefined;
    if (isPast) return { ...assignment, cancelReason: getPastCancelReason(assignment, state) };
    return {
      ...assignment,
      cancelReason: task.archived ? (assignment.cancelReason ?? 'archived') : 'unassigned',
    };
  }

  const assignments: Assignment[] = [];
  const resultsByPlayerId = { ...stored?.resultsByPlayerId };
  for (const [playerId, storedAssignment] of assignmentsByPlayerId) {
    const updatedAssignment = updateAssignment(playerId, storedAssignment);
    if (!updatedAssignment) continue;
    const assignment = isCompletedStatus(updatedAssignment.status)
      ? updatedAssignment
      : deriveAssignment(updatedAssignment, null, currentTimeMs);
    if (isEqual(assignment, storedAssignment)) continue;
    assignments.push(recordEdit(assignment, storedAssignment, task));
    const result = createPlayerResult(assignment);
    if (result) resultsByPlayerId[playerId] = result;
    else delete resultsByPlayerId[playerId];
  }

  const isCancelled = !upcoming && Object.keys(resultsByPlayerId).length === 0;
  const occurrence = {
    ...baseOccurrence,
    resultsByPlayerId,
    cancelReason: upcoming || isPast ? baseOccurrence.cancelReason : getOccurrenceCancelReason(state),
    cancelledAt: isCancelled ? (baseOccurrence.cancelledAt ?? currentTimeMs) : null,
  };
  return isEqual(occurrence, stored) ? { assignments } : { occurrence, assignments };
}
