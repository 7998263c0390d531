import { useMemo } from 'react';

import { createFastestRunsQuery, type RunScope } from '@/firebase/queries/statistics';
import { findPersonalBests, type PersonalBest } from '@/logic/statistics/personalBests';
import { useSyncState } from '@/store/syncState';
import { applyPendingWrites } from '@/sync/pendingWrites';

import { combineQueryResults, type QueryResult, useLiveQuery } from '../useLiveQuery';
import { useOfflineFallback } from '../useOfflineFallback';

/** Runs that await upload count too. There are none for a null `scope`, or offline without a cached copy. */
export function usePersonalBests(scope: RunScope | null): QueryResult<PersonalBest[]> {
  const userId = scope?.userId;
  const pendingItems = useSyncState((state) => state.pendingItems);
  const result = combineQueryResults({
    fastestOver1Km: useLiveQuery(scope && createFastestRunsQuery(scope, 1000)),
    fastestOver5Km: useLiveQuery(scope && createFastestRunsQuery(scope, 5000)),
  });
  const { fastestOver1Km, fastestOver5Km } = result.data ?? {};
  const data = useMemo(() => {
    if (userId === undefined) return [];
    if (!fastestOver1Km || !fastestOver5Km) return undefined;
    const runs = applyPendingWrites([...fastestOver1Km, ...fastestOver5Km], 'runs', pendingItems);
    return findPersonalBests(runs.filter((run) => run.userId === userId));
  }, [fastestOver1Km, fastestOver5Km, pendingItems, userId]);
  return useOfflineFallback({ ...result, data });
}
