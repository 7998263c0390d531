import type { Assignment } from '@/logic/model/assignment';
import { runSchema } from '@/logic/model/run';
import type { Membership } from '@/logic/model/team';
import { sortByValue } from '@/logic/sorting';
import type { Period } from '@/logic/statistics/periods';
import { BEST_FIELD_BY_DISTANCE, type BestDistanceM } from '@/logic/statistics/personalBests';
import { DAY_MS } from '@/logic/time';
import type { CollectionSource, QueryFilter } from '@/services/backend';

import { createCollectionQuery, createTeamCollectionQuery } from '../liveQuery';
import { createPageQuery } from '../pageQuery';
import { createOccurrenceRangeQuery } from './core';

/** Enough to find the best that the current one replaced. */
const FASTEST_RUN_COUNT = 5;

/** A query may make 10 look-ups. For each runner the rules look up the runner and, unless it is cached, the reader. */
const RUNNERS_PER_QUERY = 5;

/** A session counts in the week of its completion, which can be before or after the week it was due. */
const COMPLETION_MARGIN_MS = 14 * DAY_MS;

/** The periods of 7 and 30 days cover the same weeks, so they share their queries. */
function getAnalysisCacheName({ dayCount }: Period): string {
  return dayCount > 30 ? 'longAnalysis' : 'shortAnalysis';
}

/** Whose runs to read. Staff must name their team; a null `teamId` reads all of the user's own runs. */
export interface RunScope {
  userId: string;
  teamId: string | null;
}

function createRunsQuery(
  { userId, teamId }: RunScope,
  cacheName: string,
  { filters = [], ...constraints }: Pick<CollectionSource, 'filters' | 'orderBy' | 'limit'>,
) {
  const teamFilters: QueryFilter[] = teamId === null ? [] : [['teamId', '==', teamId]];
  return createCollectionQuery('runs', {
    ...constraints,
    schema: runSchema,
    teamId: teamId ?? undefined,
    filters: [...teamFilters, ['userId', '==', userId], ...filters],
    cacheName: [teamId, userId, cacheName].join(':'),
  });
}

export function createRunHistoryQuery(scope: RunScope, limit: number) {
  return createPageQuery(createRunsQuery(scope, 'history', { orderBy: ['endedAt', 'desc'], limit }));
}

export function createFastestRunsQuery(scope: RunScope, distanceM: BestDistanceM) {
  const field = BEST_FIELD_BY_DISTANCE[distanceM];
  return createRunsQuery(scope, field, {
    filters: [[field, '>', 0]],
    orderBy: [field, 'asc'],
    limit: FASTEST_RUN_COUNT,
  });
}

/** The occurrences behind Team Analysis. Their number does not depend on the size of the team. */
export function createAnalysisOccurrencesQuery(teamId: string, period: Period) {
  return createOccurrenceRangeQuery(
    teamId,
    period.weeksStartMs - COMPLETION_MARGIN_MS,
    period.endMs + COMPLETION_MARGIN_MS,
    getAnalysisCacheName(period),
  );
}

/** The free runs of `players`, who must be active, in the weeks of `period`. */
export function createFreeRunQueries(teamId: string, players: readonly Membership[], period: Period) {
  // In order of joining, a new player changes the last query only.
  const sortedIds = sortByValue(players, ({ joinedAt }) => joinedAt).map(({ userId }) => userId);
  return Array.from({ length: Math.ceil(sortedIds.length / RUNNERS_PER_QUERY) }, (_, queryIndex) => {
    const runnerIds = sortedIds.slice(queryIndex * RUNNERS_PER_QUERY, (queryIndex + 1) * RUNNERS_PER_QUERY);
    return createCollectionQuery('runs', {
      schema: runSchema,
      teamId,
      filters: [
        ['teamId', '==', teamId],
        ['userId', 'in', runnerIds],
        ['free', '==', true],
        ['endedAt', '>=', period.weeksStartMs],
      ],
      orderBy: ['endedAt', 'desc'],
      cacheName: [teamId, getAnalysisCacheName(period), queryIndex].join(':'),
    });
  });
}

/** A player's assignments due before `endMs` that are not cancelled, latest first. */
export function createEarlierAssignmentsQuery(
  teamId: string,
  playerId: string,
  endMs: number,
  limit: number,
) {
  return createPageQuery(
    createTeamCollectionQuery<Assignment>(teamId, 'assignments', {
      filters: [
        ['playerId', '==', playerId],
        ['cancelledAt', '==', null],
        ['dueAt', '<', endMs],
      ],
      orderBy: ['dueAt', 'desc'],
      limit,
      cacheName: `${playerId}:earlier`,
    }),
  );
}
