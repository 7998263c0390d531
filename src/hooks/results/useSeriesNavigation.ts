import { useMemo } from 'react';

import { createTaskQuery } from '@/firebase/queries/core';
import { createNextOccurrenceQuery } from '@/firebase/queries/results';
import type { Occurrence } from '@/logic/model/assignment';
import { getSeriesPosition } from '@/logic/results/series';

import { useActiveTeam } from '../useActiveTeam';
import { useLiveQuery } from '../useLiveQuery';
import { useEarlierOccurrences } from './useEarlierOccurrences';

/** The neighbouring dates of a repeat, and the position of `occurrence` among all of them. */
export function useSeriesNavigation(occurrence: Occurrence) {
  const { teamId, timeZone } = useActiveTeam();
  const { taskId, localDate } = occurrence;
  const isRepeat = occurrence.repeatDays !== null;
  const { data: task } = useLiveQuery(isRepeat ? createTaskQuery(teamId, taskId) : null);
  const previousOccurrences = useEarlierOccurrences(isRepeat ? occurrence : null);
  const { data: nextOccurrences } = useLiveQuery(isRepeat ? createNextOccurrenceQuery(occurrence) : null);
  const previousCount = previousOccurrences?.length;
  const seriesPosition = useMemo(
    () =>
      task && previousCount !== undefined
        ? getSeriesPosition(task, localDate, previousCount, timeZone)
        : undefined,
    [task, localDate, previousCount, timeZone],
  );
  return {
    previousOccurrenceId: previousOccurrences?.[0]?.id,
    nextOccurrenceId: nextOccurrences?.[0]?.id,
    seriesPosition,
  };
}
