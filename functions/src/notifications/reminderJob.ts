import type { Query } from 'firebase-admin/firestore';

import type { Assignment } from '@/logic/model/assignment';
import { listElapsedWindows, listReminders } from '@/logic/notifications/reminders';

import { runAllSteps, runForEachDocument } from '../concurrency';
import type { ServerContext } from '../context';
import { getTeamCollection, readDocument, readUser } from '../documents';
import { deliverOnce } from './deliverOnce';
import { resolveRecipient } from './recipients';
import { createReminderCheck, getReminderCheckCollection } from './reminderChecks';

/** Many teams choose the same due time, and a reminder is mostly waiting for Firestore and the gateway. */
const REMINDER_CONCURRENCY = 100;

/**
 * Sends the assignment's current reminder if it fell due after `checkedUntil`. Resolves to false while
 * another run is sending it, since that run may fail.
 */
async function sendCurrentReminder(
  context: ServerContext,
  assignment: Assignment,
  checkedUntil = 0,
): Promise<boolean> {
  const { currentTimeMs } = context;
  const { id: assignmentId, teamId, playerId, dueAt } = assignment;
  const user = await readUser(context, playerId);
  const reminder = listReminders(assignment, user?.reminderLeadMin ?? 0).find(
    ({ sendAt, expiresAt }) => checkedUntil < sendAt && sendAt <= currentTimeMs && currentTimeMs < expiresAt,
  );
  const recipient = reminder && (await resolveRecipient(context, teamId, user, 'reminderLeadMin'));
  if (!recipient) return true;

  // The trigger may not have applied a fresh completion to the assignment yet.
  const completion = await readDocument(getTeamCollection(context, teamId, 'completions').doc(assignmentId));
  if (completion && !completion.undone) return true;

  const key = `reminder:${teamId}:${assignmentId}:${dueAt}:${reminder.stage}`;
  const outcome = await deliverOnce(context, { key }, () =>
    recipient.sendMessage({
      ...recipient.texts.describeReminder(assignment, currentTimeMs),
      target: { assignmentId },
      expiresAt: reminder.expiresAt,
    }),
  );
  return outcome !== 'pending';
}

/**
 * Sends the reminders of `assignments` that fell due after `checkedUntil`. Each one that fails is left
 * to the next run as a reminder check. Resolves to the errors of those.
 */
export async function sendReminders(
  context: ServerContext,
  assignments: Query,
  checkedUntil = 0,
): Promise<unknown[]> {
  const errors: unknown[] = [];
  for (const { afterMs, untilMs } of listElapsedWindows(checkedUntil, context.currentTimeMs)) {
    const query = assignments
      .where('status', '==', 'open')
      .where('cancelledAt', '==', null)
      .where('excusal', '==', null)
      .where('dueAt', '>', afterMs)
      .where('dueAt', '<=', untilMs) as Query<Assignment>;
    await runForEachDocument(
      query,
      async (snapshot) => {
        const assignment = snapshot.data();
        const isSettled = await sendCurrentReminder(context, assignment, checkedUntil).catch(
          (error: unknown) => void errors.push(error),
        );
        if (!isSettled) await getReminderCheckCollection(context).add(createReminderCheck(assignment));
      },
      REMINDER_CONCURRENCY,
    );
  }
  return errors;
}

async function sendElapsedReminders(context: ServerContext): Promise<void> {
  const { firestore, currentTimeMs } = context;
  const stateRef = firestore.doc('jobStates/sendReminders');
  const checkedUntil: number | undefined = (await readDocument(stateRef))?.checkedUntil;
  const errors = await sendReminders(context, firestore.collectionGroup('assignments'), checkedUntil);
  await stateRef.set({ checkedUntil: currentTimeMs });
  if (errors.length > 0)
    throw new AggregateError(errors, `sendCurrentReminder failed for ${errors.length} assignments`);
}

function runReminderChecks(context: ServerContext): Promise<void> {
  return runForEachDocument(
    getReminderCheckCollection(context),
    async (check) => {
      const { teamId, assignmentId } = check.data();
      const assignment = await readDocument(
        getTeamCollection(context, teamId, 'assignments').doc(assignmentId),
      );
      if (!assignment || (await sendCurrentReminder(context, assignment))) await check.ref.delete();
    },
    REMINDER_CONCURRENCY,
  );
}

export async function runReminderJob(context: ServerContext): Promise<void> {
  if (!context.pushSender) return;
  await runAllSteps([() => runReminderChecks(context), () => sendElapsedReminders(context)]);
}
