import { useCallback } from 'react';

import type { Occurrence } from '@/logic/model/assignment';
import { type Alert, findTeamAlerts } from '@/logic/results/alerts';
import { applyReviews } from '@/logic/results/localReviews';

import { useCurrentTime } from '../useCurrentTime';
import { type QueryResult, useMappedResult } from '../useLiveQuery';
import { useLocalReviews } from './useLocalReviews';
import { useRecentOccurrences } from './useRecentOccurrences';

/** Reads only the occurrences that Tasks shows anyway, so its cost does not grow with the team. */
export function useTeamAlerts(): QueryResult<Alert[]> {
  const currentTimeMs = useCurrentTime();
  const localReviews = useLocalReviews();
  return useMappedResult(
    useRecentOccurrences(),
    useCallback(
      (occurrences: Occurrence[]) =>
        findTeamAlerts(
          occurrences.map((occurrence) => applyReviews(occurrence, localReviews)),
          currentTimeMs,
        ),
      [localReviews, currentTimeMs],
    ),
  );
}
