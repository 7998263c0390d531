import type { CollectionReference, Transaction, WriteBatch } from 'firebase-admin/firestore';

import type { Assignment } from '@/logic/model/assignment';
import { getReminderWindow, isAwaitingCompletion } from '@/logic/notifications/reminders';
import { MINUTE_MS } from '@/logic/time';

import { runConcurrently } from '../concurrency';
import type { ServerContext } from '../context';
import { getTeamCollection, readDocuments } from '../documents';
import type { Trigger } from '../feature';
import { queryUserMemberships } from '../teams/memberships';

/** A change commits later than the time in its context, and the job may run in between. */
const COMMIT_DELAY_MS = 5 * MINUTE_MS;

/** Makes the reminder job look at an assignment whose reminder times it may already have passed. */
type ReminderCheck = Pick<Assignment, 'teamId' | 'playerId'> & { assignmentId: string };

export function getReminderCheckCollection({ firestore }: ServerContext) {
  return firestore.collection('reminderChecks') as CollectionReference<ReminderCheck>;
}

export function createReminderCheck({ id, teamId, playerId }: Assignment): ReminderCheck {
  return { teamId, playerId, assignmentId: id };
}

function getCheckWindow({ currentTimeMs }: ServerContext) {
  const { afterMs, untilMs } = getReminderWindow(currentTimeMs);
  return { afterMs, untilMs: untilMs + COMMIT_DELAY_MS };
}

/** Call in every commit that writes `assignment`. Adds a check only if it is open and close to its due time. */
export function requestReminderCheck(
  context: ServerContext,
  writer: Transaction | WriteBatch,
  assignment: Assignment,
): void {
  const { afterMs, untilMs } = getCheckWindow(context);
  const isInWindow = afterMs < assignment.dueAt && assignment.dueAt <= untilMs;
  if (context.pushSender && isInWindow && isAwaitingCompletion(assignment))
    writer.create(getReminderCheckCollection(context).doc(), createReminderCheck(assignment));
}

export const checkRemindersOfUser: Trigger = {
  document: 'users/{userId}',
  async handleEvent(context, { params: { userId = '' }, before, after }) {
    if (!context.pushSender || !after?.pushToken || !after.reminderLeadMin) return;
    if (after.pushToken === before?.pushToken && after.reminderLeadMin === before.reminderLeadMin) return;
    const { afterMs, untilMs } = getCheckWindow(context);
    const batch = context.firestore.batch();
    await runConcurrently(await readDocuments(queryUserMemberships(context, userId)), async ({ teamId }) => {
      const assignments = await readDocuments(
        getTeamCollection(context, teamId, 'assignments')
          .where('playerId', '==', userId)
          .where('dueAt', '>', afterMs)
          .where('dueAt', '<=', untilMs),
      );
      for (const assignment of assignments) requestReminderCheck(context, batch, assignment);
    });
    await batch.commit();
  },
};
