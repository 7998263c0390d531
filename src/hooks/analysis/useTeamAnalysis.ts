import { useMemo } from 'react';

import { createAnalysisOccurrencesQuery, createFreeRunQueries } from '@/firebase/queries/statistics';
import { flattenOccurrences } from '@/logic/results/datedResults';
import type { Period } from '@/logic/statistics/periods';
import { type AnalysisFilter, analyzeTeam } from '@/logic/statistics/teamAnalysis';

import { useActiveTeam } from '../useActiveTeam';
import { useCurrentTime } from '../useCurrentTime';
import { combineQueryResults, useLiveQuery } from '../useLiveQuery';
import { useMergedQueries } from '../useMergedQueries';
import { useRoster } from '../useRoster';

/** Rates need no runs, so `result` does not wait for them. Its volumes are complete once `freeRunsResult` has data. */
export function useTeamAnalysis(period: Period, { group, kind }: AnalysisFilter) {
  const { teamId } = useActiveTeam();
  const currentTimeMs = useCurrentTime();
  const result = combineQueryResults({
    roster: useRoster(),
    occurrences: useLiveQuery(createAnalysisOccurrencesQuery(teamId, period)),
  });
  const { roster, occurrences } = result.data ?? {};
  // `roster` is undefined until the occurrences have loaded too, so these many queries do not delay them.
  const freeRunsResult = useMergedQueries(createFreeRunQueries(teamId, roster?.players ?? [], period));
  const freeRuns = freeRunsResult.data;
  const data = useMemo(() => {
    if (!roster || !occurrences) return undefined;
    const records = { results: flattenOccurrences(occurrences), freeRuns };
    return analyzeTeam(roster.memberships, records, { period, filter: { group, kind }, currentTimeMs });
  }, [roster, occurrences, freeRuns, period, group, kind, currentTimeMs]);
  return { result: { ...result, data }, freeRunsResult };
}
