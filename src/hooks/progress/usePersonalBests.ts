import { useMemo } from 'react';

import { createFastestRunsQuery, type RunScope } from '@/firebase/queries/statistics';
import { findPersonalBests, type PersonalBest } from '@/logic/statistics/personalBests';
import { useSyncState } from '@/store/syncState';
import { applyPendingWrites } from '@/sync/pendingWrites';

import { combineQueryResults, type QueryResult, useLiveQuery } from '../useLiveQuery';

/** Runs that await upload count too. */
export function usePersonalBests(scope: RunScope): QueryResult<PersonalBest[]> {
  const { userId } = scope;
  const pendingItems = useSyncState((state) => state.pendingItems);
  const result = combineQueryResults({
    fastestOver1Km: useLiveQuery(createFastestRunsQuery(scope, 1000)),
    fastestOver5Km: useLiveQuery(createFastestRunsQuery(scope, 5000)),
  });
  const { fastestOver1Km, fastestOver5Km } = result.data ?? {};
  const data = useMemo(() => {
    if (!fastestOver1Km || !fastestOver5Km) return undefined;
    const runs = applyPendingWrites([...fastestOver1Km, ...fastestOver5Km], 'runs', pendingItems);
    return findPersonalBests(runs.filter((run) => run.userId === userId));
  }, [fastestOver1Km, fastestOver5Km, pendingItems, userId]);
  return { ...result, data };
}
