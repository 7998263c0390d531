import { useCallback } from 'react';

import { createRunHistoryQuery, type RunScope } from '@/firebase/queries/statistics';
import type { Run } from '@/logic/model/run';
import { sortByValue } from '@/logic/sorting';

import { useMappedResult } from '../useLiveQuery';
import { useOfflineFallback } from '../useOfflineFallback';
import { type PagedResult, usePagedQuery } from '../usePagedQuery';
import { usePendingWrites } from '../usePendingWrites';

const INITIAL_LIMIT = 30;
const NO_RUNS: Run[] = [];

/** The runs of `scope` back to `startMs` at least, latest first, with those that await upload. A null `scope` has none. */
export function useRunHistory(scope: RunScope | null, startMs = Infinity): PagedResult<Run> {
  const userId = scope?.userId;
  const pagedRuns = usePagedQuery(
    (limit) => scope && createRunHistoryQuery(scope, limit),
    INITIAL_LIMIT,
    (runs) => runs.every(({ endedAt }) => endedAt >= startMs),
  );
  const result = useMappedResult(
    usePendingWrites(useOfflineFallback(pagedRuns.result), 'runs'),
    useCallback(
      (runs: Run[]) =>
        sortByValue(
          runs.filter((run) => run.userId === userId),
          ({ endedAt }) => endedAt,
          'descending',
        ),
      [userId],
    ),
  );
  return { ...pagedRuns, result: scope ? result : { ...result, data: NO_RUNS } };
}
