import { applyAbsences } from '@/logic/planning/diffAssignments';
import { addDays, getDayStartMs } from '@/logic/time';

import { runConcurrently } from '../concurrency';
import type { ServerContext } from '../context';
import { getTeamCollection, getTeamRef, readDocument, readDocuments } from '../documents';
import { syncAssignment } from './syncAssignment';
import { type AbsenceRange, cacheByChangeId, getRosterStateRef } from '../tasks/rosterState';

/** undefined if the team is deleted. */
async function readPlayerAbsences(context: ServerContext, teamId: string, playerId: string) {
  const [team, absences] = await Promise.all([
    readDocument(getTeamRef(context, teamId)),
    readDocuments(getTeamCollection(context, teamId, 'absences').where('playerId', '==', playerId)),
  ]);
  return team?.deletedAt === null ? { timeZone: team.timeZone, absences } : undefined;
}

/** Makes a player's assignments in a date range follow their absences, as of `changeId` or later. */
export async function syncExcusals(
  context: ServerContext,
  teamId: string,
  { playerId, startDate, endDate }: AbsenceRange,
  changeId: string,
): Promise<void> {
  const loadAbsences = cacheByChangeId(() => readPlayerAbsences(context, teamId, playerId));
  const timeZone = (await loadAbsences(changeId))?.timeZone;
  if (!timeZone) return;
  const assignments = await getTeamCollection(context, teamId, 'assignments')
    .where('playerId', '==', playerId)
    .where('dueAt', '>=', getDayStartMs(startDate, timeZone))
    .where('dueAt', '<', getDayStartMs(addDays(endDate, 1), timeZone))
    .select()
    .get();
  await runConcurrently(assignments.docs, ({ id }) =>
    syncAssignment(context, teamId, id, async (assignment, transaction) => {
      const rosterState = await readDocument(getRosterStateRef(context, teamId), transaction);
      const playerAbsences = await loadAbsences(rosterState?.changeId);
      return playerAbsences ? applyAbsences(assignment, playerAbsences, context.currentTimeMs) : assignment;
    }),
  );
}
