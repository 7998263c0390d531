import { useMemo } from 'react';

import { createEarlierAssignmentsQuery } from '@/firebase/queries/statistics';
import type { Assignment } from '@/logic/model/assignment';
import { indexById } from '@/logic/objects';
import { sortByValue } from '@/logic/sorting';
import { hasMissedAssignment } from '@/logic/statistics/streak';
import { addDays, getDayStartMs } from '@/logic/time';
import { useIsOffline } from '@/store/syncState';

import { useActiveTeam } from '../useActiveTeam';
import { useCurrentDate } from '../useCurrentTime';
import { combineQueryResults, type QueryResult } from '../useLiveQuery';
import { useOwnAssignments } from '../useOwnAssignments';
import { usePagedQuery } from '../usePagedQuery';

/** Equal to the task list's range, so both share one listener and one cached copy. */
const RECENT_DAY_COUNT = 30;
const INITIAL_LIMIT = 40;

export function useRecentStartMs(): number {
  const { timeZone } = useActiveTeam();
  return getDayStartMs(addDays(useCurrentDate(timeZone), -RECENT_DAY_COUNT), timeZone);
}

/**
 * Extends `recentResult`, a player's assignments from `useRecentStartMs` on, back to the start of the
 * current streak and to `startMs`. Latest first.
 */
export function useAssignmentHistory(
  playerId: string,
  recentResult: QueryResult<Assignment[]>,
  startMs?: number,
) {
  const { teamId } = useActiveTeam();
  const endMs = useRecentStartMs();
  const isOffline = useIsOffline();
  const recentAssignments = recentResult.data;
  const isStreakUnbroken = recentAssignments !== undefined && !hasMissedAssignment(recentAssignments);
  const needsEarlier = isStreakUnbroken || startMs !== undefined;
  const {
    result: earlierResult,
    hasMore,
    loadMore,
  } = usePagedQuery(
    (limit) => (needsEarlier ? createEarlierAssignmentsQuery(teamId, playerId, endMs, limit) : null),
    INITIAL_LIMIT,
    (assignments) =>
      (isStreakUnbroken && !hasMissedAssignment(assignments)) ||
      (startMs !== undefined && assignments.every(({ dueAt }) => dueAt >= startMs)),
  );
  const earlierAssignments = earlierResult.data;
  const isLoading = needsEarlier && earlierAssignments === undefined && !isOffline;
  const data = useMemo(() => {
    if (!recentAssignments || isLoading) return undefined;
    // Copies that were cached on different days overlap.
    const assignmentsById = indexById([...(earlierAssignments ?? []), ...recentAssignments]);
    return sortByValue([...assignmentsById.values()], ({ dueAt }) => dueAt, 'descending');
  }, [recentAssignments, earlierAssignments, isLoading]);
  return { result: { ...combineQueryResults({ recentResult, earlierResult }), data }, hasMore, loadMore };
}

export function useOwnAssignmentHistory(startMs?: number) {
  return useAssignmentHistory(useActiveTeam().userId, useOwnAssignments(RECENT_DAY_COUNT), startMs);
}
