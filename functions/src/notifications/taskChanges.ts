import { group } from 'd3-array';
import type { Query } from 'firebase-admin/firestore';

import type { Team } from '@/logic/model/team';
import {
  type AssignmentEdit,
  EDIT_FIELDS,
  findTaskChange,
  type TaskChange,
} from '@/logic/notifications/taskChanges';
import { getAssignmentId } from '@/logic/paths';

import { runConcurrently } from '../concurrency';
import type { ServerContext } from '../context';
import { getTeamCollection, getTeamRef, readDocument, readDocuments } from '../documents';
import type { Trigger } from '../feature';
import { deliverOnce, ensureDelivery } from './deliverOnce';
import { findRecipient, MESSAGE_LIFETIME_MS } from './recipients';

interface TaskEvent {
  team: Team;
  revision: number;
  /** Set if the event is the creation of a copy. */
  copyRequestId: string | null;
}

async function notifyPlayer(
  context: ServerContext,
  { team, revision, copyRequestId }: TaskEvent,
  playerId: string,
  { type, occurrence }: TaskChange,
): Promise<void> {
  const recipient = await findRecipient(context, team.id, playerId, 'notifyTaskChanges');
  if (!recipient) return;

  const { texts, sendMessage } = recipient;
  if (copyRequestId) {
    const key = `copiedWeek:${team.id}:${copyRequestId}:${playerId}`;
    await deliverOnce(context, { key }, () => sendMessage(texts.describeCopiedWeek(team.name)));
    return;
  }
  const isAssigned = playerId in occurrence.resultsByPlayerId;
  await ensureDelivery(context, { key: `task:${team.id}:${occurrence.taskId}:${revision}:${playerId}` }, () =>
    sendMessage({
      ...texts.describeTaskChange(type, occurrence, team),
      target: isAssigned ? { assignmentId: getAssignmentId(occurrence.id, playerId) } : {},
    }),
  );
}

async function readAssignmentEdits(
  context: ServerContext,
  teamId: string,
  taskId: string,
  previousRevision: number,
): Promise<AssignmentEdit[]> {
  if (previousRevision === 0) return [];
  return readDocuments(
    getTeamCollection(context, teamId, 'assignments')
      .where('taskId', '==', taskId)
      .where('editRevision', '>', previousRevision)
      .select(...EDIT_FIELDS) as Query<AssignmentEdit>,
  );
}

/** `reconciledRevision` increases once all assignments of an edit are written. */
export const notifyTaskChange: Trigger = {
  document: 'teams/{teamId}/tasks/{taskId}',
  async handleEvent(context, { params: { teamId = '', taskId = '' }, before, after }) {
    const { pushSender, currentTimeMs } = context;
    const revision = Number(after?.reconciledRevision ?? 0);
    const previousRevision = Number(before?.reconciledRevision ?? 0);
    if (!pushSender || revision <= previousRevision) return;
    const [team, task, edits, upcomingOccurrences] = await Promise.all([
      readDocument(getTeamRef(context, teamId)),
      readDocument(getTeamCollection(context, teamId, 'tasks').doc(taskId)),
      readAssignmentEdits(context, teamId, taskId, previousRevision),
      readDocuments(
        getTeamCollection(context, teamId, 'occurrences')
          .where('taskId', '==', taskId)
          .where('dueAt', '>', currentTimeMs)
          .orderBy('dueAt'),
      ),
    ]);
    if (!team || !task || task.updatedAt + MESSAGE_LIFETIME_MS < currentTimeMs) return;

    const event = {
      team,
      revision,
      previousRevision,
      upcomingOccurrences,
      copyRequestId: previousRevision === 0 ? task.copyRequestId : null,
    };
    const editsByPlayerId = group(edits, ({ playerId }) => playerId);
    const assignedIds = upcomingOccurrences.flatMap(({ resultsByPlayerId }) =>
      Object.keys(resultsByPlayerId),
    );
    await runConcurrently(new Set([...assignedIds, ...editsByPlayerId.keys()]), async (playerId) => {
      const change = findTaskChange(event, playerId, editsByPlayerId.get(playerId) ?? []);
      if (change) await notifyPlayer(context, event, playerId, change);
    });
  },
};
