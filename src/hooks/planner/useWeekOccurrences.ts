import { useCallback } from 'react';

import { createWeekOccurrencesQuery } from '@/firebase/queries/planner';
import type { Occurrence } from '@/logic/model/assignment';
import { DAYS_PER_WEEK, selectPlannedOccurrences } from '@/logic/planner/week';
import { addDays, getDayStartMs, type LocalDate } from '@/logic/time';

import { useActiveTeam } from '../useActiveTeam';
import { useCurrentTime } from '../useCurrentTime';
import { type QueryResult, useLiveQuery, useMappedResult } from '../useLiveQuery';

/** The week's occurrences, earliest first, with the skipped dates that can still be restored. */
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
  return useMappedResult(
    result,
    useCallback(
      (occurrences: Occurrence[]) => selectPlannedOccurrences(occurrences, currentTimeMs),
      [currentTimeMs],
    ),
  );
}
