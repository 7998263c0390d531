import { useMemo } from 'react';

import { createAnalysisOccurrencesQuery, createFreeRunQueries } from '@/firebase/queries/statistics';
import { flattenOccurrences } from '@/logic/results/datedResults';
import type { Period } from '@/logic/statistics/periods';
import { type AnalysisFilter, analyzeTeam, type TeamAnalysis } from '@/logic/statistics/teamAnalysis';

import { useActiveTeam } from '../useActiveTeam';
import { useCurrentTime } from '../useCurrentTime';
import { combineQueryResults, type QueryResult, useLiveQuery } from '../useLiveQuery';
import { useMergedQueries } from '../useMergedQueries';
import { useRoster } from '../useRoster';

export function useTeamAnalysis(period: Period, { group, kind }: AnalysisFilter): QueryResult<TeamAnalysis> {
  const { teamId } = useActiveTeam();
  const currentTimeMs = useCurrentTime();
  const rosterResult = useRoster();
  const result = combineQueryResults({
    roster: rosterResult,
    occurrences: useLiveQuery(createAnalysisOccurrencesQuery(teamId, period)),
    freeRuns: useMergedQueries(createFreeRunQueries(teamId, rosterResult.data?.players ?? [], period)),
  });
  const { roster, occurrences, freeRuns } = result.data ?? {};
  const data = useMemo(() => {
    if (!roster || !occurrences || !freeRuns) return undefined;
    const records = { results: flattenOccurrences(occurrences), freeRuns };
    return analyzeTeam(roster.memberships, records, { period, filter: { group, kind }, currentTimeMs });
  }, [roster, occurrences, freeRuns, period, group, kind, currentTimeMs]);
  return { ...result, data };
}
