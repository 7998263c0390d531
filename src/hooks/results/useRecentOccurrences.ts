import { useMemo } from 'react';

import { createOccurrenceRangeQuery } from '@/firebase/queries/core';
import { createUpcomingOccurrencesQuery } from '@/firebase/queries/planner';
import type { Occurrence } from '@/logic/model/assignment';
import { indexById } from '@/logic/objects';
import { ALERT_HISTORY_DAYS } from '@/logic/results/alerts';
import { addDays, getDayStartMs } from '@/logic/time';

import { useActiveTeam } from '../useActiveTeam';
import { useCurrentDate } from '../useCurrentTime';
import { combineQueryResults, type QueryResult, useLiveQuery } from '../useLiveQuery';

export function useAlertHistoryStartMs(): number {
  const { timeZone } = useActiveTeam();
  return getDayStartMs(addDays(useCurrentDate(timeZone), -ALERT_HISTORY_DAYS), timeZone);
}

/** The occurrences of the last 14 days, and the upcoming ones, whose listener is the task list's. */
export function useRecentOccurrences(): QueryResult<Occurrence[]> {
  const { teamId, timeZone } = useActiveTeam();
  const startMs = useAlertHistoryStartMs();
  const todayStartMs = getDayStartMs(useCurrentDate(timeZone), timeZone);
  const result = combineQueryResults({
    past: useLiveQuery(createOccurrenceRangeQuery(teamId, startMs, todayStartMs, 'alerts')),
    upcoming: useLiveQuery(createUpcomingOccurrencesQuery(teamId, todayStartMs)),
  });
  const { past, upcoming } = result.data ?? {};
  // The two overlap after midnight, until both are renewed.
  const data = useMemo(
    () => past && upcoming && [...indexById([...past, ...upcoming]).values()],
    [past, upcoming],
  );
  return { ...result, data };
}
