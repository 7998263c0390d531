import type { Assignment } from '@/logic/model/assignment';
import { completionSchema } from '@/logic/model/completion';

import { createTeamCollectionQuery } from '../liveQuery';

const RECENT_COMPLETION_COUNT = 20;

/** A player's assignments due from `startMs` on that are not cancelled, latest first. */
export function createPlayerAssignmentsQuery(
  teamId: string,
  playerId: string,
  startMs: number,
  cacheName: string,
) {
  return createTeamCollectionQuery<Assignment>(teamId, 'assignments', {
    filters: [
      ['playerId', '==', playerId],
      ['cancelledAt', '==', null],
      ['dueAt', '>=', startMs],
    ],
    orderBy: ['dueAt', 'desc'],
    cacheName: `${playerId}:${cacheName}`,
  });
}

/** Covers the time between a completion's upload and the trigger that applies it to the assignment. */
export function createRecentCompletionsQuery(teamId: string, playerId: string) {
  return createTeamCollectionQuery(teamId, 'completions', {
    schema: completionSchema,
    filters: [['playerId', '==', playerId]],
    orderBy: ['revision', 'desc'],
    limit: RECENT_COMPLETION_COUNT,
  });
}
