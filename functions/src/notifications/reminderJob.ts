import type { Query } from 'firebase-admin/firestore';

import type { Assignment } from '@/logic/model/assignment';
import {
  DUE_REMINDER_LIFETIME_MS,
  listReminders,
  MAX_REMINDER_LEAD_MS,
} from '@/logic/notifications/reminders';

import { runForEachDocument } from '../concurrency';
import type { ServerContext } from '../context';
import { getTeamCollection, readDocument } from '../documents';
import { deliverOnce } from './deliverOnce';
import { findRecipient } from './recipients';

async function sendCurrentReminder(context: ServerContext, assignment: Assignment): Promise<void> {
  const { currentTimeMs } = context;
  const { id: assignmentId, teamId, playerId, dueAt } = assignment;
  const recipient = await findRecipient(context, teamId, playerId, 'reminderLeadMin');
  if (!recipient) return;
  const reminder = listReminders(assignment, recipient.user.reminderLeadMin).find(
    ({ sendAt, expiresAt }) => sendAt <= currentTimeMs && currentTimeMs < expiresAt,
  );
  if (!reminder) return;

  // The trigger may not have applied a fresh completion to the assignment yet.
  const completion = await readDocument(getTeamCollection(context, teamId, 'completions').doc(assignmentId));
  if (completion && !completion.undone) return;

  await deliverOnce(context, { key: `reminder:${teamId}:${assignmentId}:${dueAt}:${reminder.stage}` }, () =>
    recipient.sendMessage({
      ...recipient.texts.describeReminder(assignment, currentTimeMs),
      target: { assignmentId },
      expiresAt: reminder.expiresAt,
    }),
  );
}

/**
 * Sends the reminders that are due for `assignments`, by default all teams'. Nothing is scheduled
 * ahead, so a changed lead time or due time needs no rescheduling, and the next run retries a failure.
 */
export async function sendReminders(
  context: ServerContext,
  assignments: Query = context.firestore.collectionGroup('assignments'),
): Promise<void> {
  if (!context.pushSender) return;
  const query = assignments
    .where('status', '==', 'open')
    .where('cancelledAt', '==', null)
    .where('excusal', '==', null)
    .where('dueAt', '>', context.currentTimeMs - DUE_REMINDER_LIFETIME_MS)
    .where('dueAt', '<=', context.currentTimeMs + MAX_REMINDER_LEAD_MS) as Query<Assignment>;
  await runForEachDocument(query, (snapshot) => sendCurrentReminder(context, snapshot.data()));
}
