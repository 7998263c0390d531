import { moveTaskToTimeZone } from '@/logic/planning/taskEdits';

import type { ServerContext } from '../context';
import { getTeamCollection, getTeamRef, readDocument, readDocuments } from '../documents';
import { createCurrentTasksQuery, markRosterChanged, reconcileTeam } from './rosterChanges';
import { createNextRevision } from './storeTask';

/** Sets the team's time zone. Upcoming dates keep their wall-clock time. */
export async function changeTeamTimeZone(
  context: ServerContext,
  teamId: string,
  timeZone: string,
): Promise<void> {
  const teamRef = getTeamRef(context, teamId);
  const clock = { timeZone, currentTimeMs: context.currentTimeMs };
  const isChanged = await context.firestore.runTransaction(async (transaction) => {
    const team = await readDocument(teamRef, transaction);
    if (!team || team.timeZone === timeZone) return false;
    for (const task of await readDocuments(createCurrentTasksQuery(context, teamId), transaction)) {
      transaction.set(
        getTeamCollection(context, teamId, 'tasks').doc(task.id),
        createNextRevision(moveTaskToTimeZone(task, team.timeZone, clock), clock),
      );
    }
    transaction.update(teamRef, { timeZone });
    markRosterChanged(context, teamId, transaction);
    return true;
  });
  if (isChanged) await reconcileTeam(context, teamId);
}
