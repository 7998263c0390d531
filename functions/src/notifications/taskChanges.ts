import { LIMITS } from '@/logic/limits';
import type { Occurrence } from '@/logic/model/assignment';
import type { Task } from '@/logic/model/task';
import { taskContentSchema } from '@/logic/model/taskContent';
import type { Team } from '@/logic/model/team';
import { getAssignmentId } from '@/logic/paths';
import { DAY_MS } from '@/logic/time';

import { runConcurrently } from '../concurrency';
import type { ServerContext } from '../context';
import { getTeamCollection, getTeamRef, readDocument, readDocuments } from '../documents';
import type { Trigger } from '../feature';
import { deliverOnce } from './deliverOnce';
import { findRecipient, MESSAGE_LIFETIME_MS } from './recipients';

/** Equal for equal plans: parsing puts the keys of the content in a fixed order. */
function serializePlan(occurrences: Occurrence[]): string {
  return JSON.stringify(
    occurrences.map(({ dueAt, taskContent }) => [dueAt, taskContentSchema.safeParse(taskContent).data]),
  );
}

async function notifyPlayer(
  context: ServerContext,
  { team, task, upcomingOccurrences }: { team: Team; task: Task; upcomingOccurrences: Occurrence[] },
  playerId: string,
): Promise<void> {
  const occurrences = upcomingOccurrences.filter(({ resultsByPlayerId }) => playerId in resultsByPlayerId);
  const nextOccurrence = occurrences.find(
    ({ resultsByPlayerId }) => resultsByPlayerId[playerId]?.status === 'open',
  );
  if (!nextOccurrence) return;
  const recipient = await findRecipient(context, team.id, playerId, 'notifyTaskChanges');
  if (!recipient) return;

  const { texts, sendMessage } = recipient;
  const isCreated = task.revision === 1;
  if (isCreated && task.copyRequestId) {
    const key = `copiedWeek:${team.id}:${task.copyRequestId}:${playerId}`;
    await deliverOnce(context, { key }, () => sendMessage(texts.describeCopiedWeek(team.name)));
    return;
  }
  // With the plan as its version, an edit that leaves this player's dates and content alone is a duplicate.
  const identity = {
    key: `task:${team.id}:${task.id}:${playerId}`,
    version: serializePlan(occurrences),
    retentionMs: LIMITS.generationDays * DAY_MS,
  };
  await deliverOnce(context, identity, () =>
    sendMessage({
      ...texts.describeTaskChange(isCreated ? 'created' : 'changed', nextOccurrence, team),
      target: { assignmentId: getAssignmentId(nextOccurrence.id, playerId) },
    }),
  );
}

/** `reconciledRevision` increases once all assignments of an edit are written. */
export const notifyTaskChange: Trigger = {
  document: 'teams/{teamId}/tasks/{taskId}',
  async handleEvent(context, { params: { teamId = '', taskId = '' }, before, after }) {
    const { pushSender, currentTimeMs } = context;
    const revision = Number(after?.reconciledRevision ?? 0);
    if (!pushSender || revision <= Number(before?.reconciledRevision ?? 0)) return;
    const [team, task] = await Promise.all([
      readDocument(getTeamRef(context, teamId)),
      readDocument(getTeamCollection(context, teamId, 'tasks').doc(taskId)),
    ]);
    // A later revision has an event of its own.
    if (!team || task?.revision !== revision || task.updatedAt + MESSAGE_LIFETIME_MS < currentTimeMs) return;

    const upcomingOccurrences = await readDocuments(
      getTeamCollection(context, teamId, 'occurrences')
        .where('taskId', '==', taskId)
        .where('dueAt', '>', currentTimeMs)
        .orderBy('dueAt'),
    );
    const playerIds = new Set(
      upcomingOccurrences.flatMap(({ resultsByPlayerId }) => Object.keys(resultsByPlayerId)),
    );
    await runConcurrently(playerIds, (playerId) =>
      notifyPlayer(context, { team, task, upcomingOccurrences }, playerId),
    );
  },
};
