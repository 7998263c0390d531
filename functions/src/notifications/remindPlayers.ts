import { AppError } from '@/logic/errors';
import { listPendingPlayerIds } from '@/logic/notifications/reminders';
import { getAssignmentId } from '@/logic/paths';
import { HOUR_MS } from '@/logic/time';

import { getTeamCollection, readDocument, readDocuments, readUser } from '../documents';
import type { CallableHandler } from '../feature';
import { deliverOnce } from './deliverOnce';
import { findRecipient } from './recipients';

/** A call that finds no recipient, or fails for all of them, does not use up the hour. */
export const remindPlayers: CallableHandler<'remindPlayers'> = async (
  context,
  { teamId, occurrenceId },
  caller,
) => {
  const [occurrence, sender, memberships] = await Promise.all([
    readDocument(getTeamCollection(context, teamId, 'occurrences').doc(occurrenceId)),
    readUser(context, caller.userId),
    readDocuments(getTeamCollection(context, teamId, 'memberships')),
  ]);
  if (!occurrence) throw new AppError('notFound', `occurrenceId ${occurrenceId} does not exist`);

  const playerIds = listPendingPlayerIds(occurrence, memberships);
  const recipients = (
    await Promise.all(
      playerIds.map((playerId) => findRecipient(context, teamId, playerId, 'reminderLeadMin')),
    )
  ).filter((recipient) => recipient !== undefined);
  if (recipients.length === 0) return { playerCount: playerIds.length, reachedCount: 0 };

  const identity = { key: `staffReminder:${teamId}:${occurrenceId}`, retentionMs: HOUR_MS };
  const reachedCount = await deliverOnce(context, identity, async () => {
    const results = await Promise.allSettled(
      recipients.map(({ user, texts, sendMessage }) =>
        sendMessage({
          ...texts.describeStaffReminder(occurrence.taskContent, sender?.displayName ?? caller.team.name),
          target: { assignmentId: getAssignmentId(occurrenceId, user.id) },
        }),
      ),
    );
    const sentCount = results.filter((result) => result.status === 'fulfilled' && result.value).length;
    const failure = results.find((result) => result.status === 'rejected');
    if (sentCount === 0 && failure)
      throw new AppError('unavailable', 'The push gateway accepted no message', { cause: failure.reason });
    return sentCount;
  });
  if (typeof reachedCount !== 'number')
    throw new AppError('rateLimited', `occurrenceId ${occurrenceId} allows one reminder per hour`);
  return { playerCount: playerIds.length, reachedCount };
};
