import { useCallback } from 'react';

import { createUnfinishedTasksQuery, createWeekOccurrencesQuery } from '@/firebase/queries/planner';
import type { Occurrence } from '@/logic/model/assignment';
import { DAYS_PER_WEEK, selectPlannedOccurrences } from '@/logic/planner/week';
import { addDays, getDayStartMs, getLocalDate, type LocalDate } from '@/logic/time';

import { useActiveTeam } from '../useActiveTeam';
import { useCurrentTime } from '../useCurrentTime';
import { type QueryResult, useLiveQuery, useMappedResult } from '../useLiveQuery';

/** The week's occurrences, earliest first. Those with a `cancelledAt` are skipped dates that can be restored. */
export function useWeekOccurrences(weekStart: LocalDate): QueryResult<Occurrence[]> {
  const { teamId, timeZone } = useActiveTeam();
  const currentTimeMs = useCurrentTime();
  const result = useLiveQuery(
    createWeekOccurrencesQuery(
      teamId,
      getDayStartMs(weekStart, timeZone),
      getDayStartMs(addDays(weekStart, DAYS_PER_WEEK), timeZone),
    ),
  );

  // Only its task tells a skipped date from a removed or archived one.
  const areTasksNeeded = result.data?.some(
    ({ cancelledAt, dueAt }) => cancelledAt !== null && dueAt > currentTimeMs,
  );
  const todayStartMs = getDayStartMs(getLocalDate(currentTimeMs, timeZone), timeZone);
  const { data: tasks } = useLiveQuery(
    areTasksNeeded ? createUnfinishedTasksQuery(teamId, todayStartMs) : null,
  );

  return useMappedResult(
    result,
    useCallback(
      (occurrences: Occurrence[]) => selectPlannedOccurrences(occurrences, tasks ?? [], currentTimeMs),
      [tasks, currentTimeMs],
    ),
  );
}
