import { useContext } from 'react';

import type { LiveQuery } from '@/firebase/liveQuery';
import { createMembershipsQuery } from '@/firebase/queries/core';
import { createRunChartQuery, createRunQuery, createRunRouteQuery } from '@/firebase/queries/runs';
import type { Run } from '@/logic/model/run';
import { useSyncState } from '@/store/syncState';

import { ActiveTeamContext } from '../useActiveTeam';
import { useCurrentUser } from '../useCurrentUser';
import { type QueryResult, useLiveQuery } from '../useLiveQuery';

/** Reads a document from the upload queue while it waits there: the rules refuse a listener on a missing run. */
function useQueuedDocument<Document>(query: LiveQuery<Document | null>): QueryResult<Document | null> {
  const pendingWrite = useSyncState(({ pendingItems }) =>
    pendingItems.flatMap(({ writes }) => writes).find(({ path }) => path === query.source.path),
  );
  const result = useLiveQuery(!pendingWrite || pendingWrite.type === 'merge' ? query : null);
  if (!pendingWrite) return result;
  if (pendingWrite.type === 'merge')
    return { ...result, data: result.data && { ...result.data, ...pendingWrite.data } };
  return { ...result, data: pendingWrite.type === 'delete' ? null : (pendingWrite.data as Document) };
}

function useStaffTeamId(): string | undefined {
  const activeTeam = useContext(ActiveTeamContext);
  return activeTeam?.isStaff ? activeTeam.teamId : undefined;
}

export function useSavedRun(runId: string) {
  return useQueuedDocument(createRunQuery(runId, useStaffTeamId()));
}

/** The owner gets the whole route. Staff get the trimmed one, or `forbidden` if the owner hides routes. */
export function useRunDetails(run: Run) {
  const staffTeamId = useStaffTeamId();
  const routeId = useCurrentUser().id === run.userId ? 'route' : 'staffRoute';
  return {
    chartResult: useQueuedDocument(createRunChartQuery(run.id, staffTeamId)),
    routeResult: useQueuedDocument(createRunRouteQuery(run.id, routeId, staffTeamId)),
  };
}

export function useRunnerName({ teamId, userId }: Run): string | undefined {
  const { data: memberships } = useLiveQuery(teamId ? createMembershipsQuery(teamId) : null);
  return memberships?.find((membership) => membership.userId === userId)?.displayName;
}
