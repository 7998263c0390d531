import type { Assignment, Occurrence } from '../model/assignment';
import { getDisplayStatus, isCompletedStatus, MISSED_AFTER_MS } from '../status';

function isUncompleted({ resultsByPlayerId }: Occurrence, playerId: string): boolean {
  const result = resultsByPlayerId[playerId];
  return result !== undefined && !isCompletedStatus(result.status);
}

/**
 * The players that a reschedule of `occurrence` is for, former ones included. With the `previousCopy` of
 * an earlier reschedule that is not cancelled, only those who have not completed that one either.
 */
export function listUncompletedPlayerIds(occurrence: Occurrence, previousCopy?: Occurrence): string[] {
  return Object.keys(occurrence.resultsByPlayerId).filter(
    (playerId) =>
      isUncompleted(occurrence, playerId) &&
      (!isActiveCopy(previousCopy) || isUncompleted(previousCopy, playerId)),
  );
}

/** Archiving a copy that holds no result takes the reschedule back. */
export function isActiveCopy(copy: Occurrence | null | undefined): copy is Occurrence {
  return copy?.cancelledAt === null;
}

/** Excuses an overdue assignment, so that its player is not asked for it beside the copy. A missed one stays missed. */
export function excuseIfOverdue(assignment: Assignment, currentTimeMs: number): Assignment {
  const isOverdue =
    getDisplayStatus(assignment) === 'open' && currentTimeMs < assignment.dueAt + MISSED_AFTER_MS;
  return isOverdue
    ? { ...assignment, excusal: { absenceId: null, excusedAt: currentTimeMs, isRescheduled: true } }
    : assignment;
}
