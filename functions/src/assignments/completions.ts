import { AppError } from '@/logic/errors';
import type { Assignment } from '@/logic/model/assignment';
import { documentIdSchema } from '@/logic/model/common';
import { isCompletedStatus } from '@/logic/status';

import type { ServerContext } from '../context';
import type { CallableHandler, DocumentEvent } from '../feature';
import { syncAssignment, syncReviews } from './syncAssignment';
import { createOccurrenceReconciler } from '../tasks/reconcile';

/** Edits pass over a completed assignment, so one whose completion was taken back catches up with its task. */
async function reconcileIfReopened(
  context: ServerContext,
  assignment: Assignment | undefined,
): Promise<void> {
  if (!assignment || isCompletedStatus(assignment.status)) return;
  const { teamId, taskId, occurrenceId } = assignment;
  await createOccurrenceReconciler(
    context,
    teamId,
    taskId,
  )(occurrenceId.slice(taskId.length + 1), { includesAllPlayers: true });
}

function requireAssignment(assignment: Assignment | undefined, assignmentId: string): Assignment {
  if (!assignment) throw new AppError('notFound', `assignmentId ${assignmentId} does not exist`);
  return assignment;
}

export async function applyCompletion(
  context: ServerContext,
  { params: { teamId = '', assignmentId = '' } }: DocumentEvent,
): Promise<void> {
  await reconcileIfReopened(context, await syncAssignment(context, teamId, assignmentId));
}

export async function applyReview(
  context: ServerContext,
  { params: { teamId = '' }, before, after }: DocumentEvent,
): Promise<void> {
  const assignmentId = documentIdSchema.safeParse((after ?? before)?.assignmentId).data;
  if (assignmentId) await syncReviews(context, teamId, assignmentId);
}

export const setStaffCompletion: CallableHandler<'setStaffCompletion'> = async (
  context,
  { teamId, assignmentId, completed, onTime },
) => {
  const getCompletedAt = ({ dueAt }: Assignment) =>
    Math.min(context.currentTimeMs, onTime ? dueAt : Infinity);
  const assignment = await syncAssignment(context, teamId, assignmentId, (stored) => ({
    ...stored,
    staffCompletion: completed ? (stored.staffCompletion ?? { completedAt: getCompletedAt(stored) }) : null,
  }));
  await reconcileIfReopened(context, requireAssignment(assignment, assignmentId));
};

export const setAssignmentExcused: CallableHandler<'setAssignmentExcused'> = async (
  context,
  { teamId, assignmentId, excused },
) => {
  const assignment = await syncAssignment(context, teamId, assignmentId, (stored) => ({
    ...stored,
    excusal: excused ? { absenceId: null, excusedAt: context.currentTimeMs } : null,
  }));
  requireAssignment(assignment, assignmentId);
  // An overdue assignment of an archived task or a former player is cancelled once it is no longer excused.
  if (!excused) await reconcileIfReopened(context, assignment);
};
