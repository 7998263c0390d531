import { useMemo } from 'react';

import { createLateUploadOccurrencesQuery } from '@/firebase/queries/results';
import { indexById } from '@/logic/objects';
import { type Alert, findTeamAlerts } from '@/logic/results/alerts';
import { applyReviews } from '@/logic/results/localReviews';

import { useLocalReviews } from './useLocalReviews';
import { useAlertHistoryStartMs, useRecentOccurrences } from './useRecentOccurrences';
import { useActiveTeam } from '../useActiveTeam';
import { useCurrentTime } from '../useCurrentTime';
import { combineQueryResults, type QueryResult, useLiveQuery } from '../useLiveQuery';

/** Reads occurrences only, so its cost does not grow with the team. */
export function useTeamAlerts(): QueryResult<Alert[]> {
  const currentTimeMs = useCurrentTime();
  const localReviews = useLocalReviews();
  const result = combineQueryResults({
    recent: useRecentOccurrences(),
    older: useLiveQuery(createLateUploadOccurrencesQuery(useActiveTeam().teamId, useAlertHistoryStartMs())),
  });
  const { recent, older } = result.data ?? {};
  const data = useMemo(() => {
    if (!recent || !older) return undefined;
    const occurrences = [...indexById([...older, ...recent]).values()];
    return findTeamAlerts(
      occurrences.map((occurrence) => applyReviews(occurrence, localReviews)),
      currentTimeMs,
    );
  }, [recent, older, localReviews, currentTimeMs]);
  return { ...result, data };
}
