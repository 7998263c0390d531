import { useMemo } from 'react';

import { createSeriesQuery } from '@/firebase/queries/results';
import type { Occurrence } from '@/logic/model/assignment';
import { buildSeriesGrid, type SeriesGrid } from '@/logic/results/series';

import { useCurrentTime } from '../useCurrentTime';
import { combineQueryResults, type QueryResult, useLiveQuery } from '../useLiveQuery';
import { usePlayerLabels } from './usePlayerLabels';

/** A series can be long, so it is read only while `isEnabled`. */
export function useSeriesGrid(
  { teamId, taskId, taskContent }: Occurrence,
  isEnabled: boolean,
): QueryResult<SeriesGrid> {
  const currentTimeMs = useCurrentTime();
  const result = combineQueryResults({
    occurrences: useLiveQuery(isEnabled ? createSeriesQuery(teamId, taskId) : null),
    getPlayerLabel: usePlayerLabels(),
  });
  const { occurrences, getPlayerLabel } = result.data ?? {};
  const data = useMemo(
    () =>
      occurrences &&
      getPlayerLabel &&
      buildSeriesGrid(occurrences, taskContent, getPlayerLabel, currentTimeMs),
    [occurrences, taskContent, getPlayerLabel, currentTimeMs],
  );
  return { ...result, data };
}
