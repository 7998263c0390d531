import type { LiveQuery } from '@/firebase/liveQuery';
import {
  createAssignmentRunsQuery,
  createRunChartQuery,
  createRunQuery,
  createRunRouteQuery,
} from '@/firebase/queries/runs';
import { createRunHistoryQuery } from '@/firebase/queries/statistics';
import { ignoreError } from '@/logic/async';
import type { Run } from '@/logic/model/run';
import type { RunDocuments } from '@/logic/run/documents';
import type { RunRating } from '@/logic/run/rating';
import { getSession } from '@/store/session';
import { readCachedData, writeCachedData } from '@/sync/queryCache';

// The query cache holds only what a listener has received. These functions apply the user's own changes of
// a run to it, so that the run is available offline after it has left the upload queue.

/** A result of undefined writes nothing. The cache is optional, so a storage error is ignored. */
function updateCachedData<Data>(
  query: LiveQuery<Data>,
  updateData: (data: Data | undefined) => Data | undefined,
): Promise<void> {
  const { userId } = getSession();
  return readCachedData<Data>(userId, query)
    .then(updateData)
    .then((data) => (data === undefined ? undefined : writeCachedData(userId, query, data)))
    .catch(ignoreError);
}

/** Stores `documents` as the copies of `run`. null removes the run from the cache. */
export async function replaceCachedRun(
  { id, userId, assignmentId }: Run,
  documents: RunDocuments | null,
): Promise<void> {
  const [chart = null, route = null] = documents?.details ?? [];
  const replaceRun = (runs: Run[] = []) => [
    ...(documents ? [documents.run] : []),
    ...runs.filter((run) => run.id !== id),
  ];
  await Promise.all([
    updateCachedData(createRunQuery(id), () => documents?.run ?? null),
    updateCachedData(createRunChartQuery(id), () => chart),
    updateCachedData(createRunRouteQuery(id, 'route'), () => route),
    // All limits of the history share one cached copy.
    updateCachedData(createRunHistoryQuery({ userId, teamId: null }, 1), (page) => ({
      documents: replaceRun(page?.documents),
      readCount: page?.readCount ?? 0,
    })),
    assignmentId && updateCachedData(createAssignmentRunsQuery(userId, assignmentId), replaceRun),
  ]);
}

export function updateCachedRating(runId: string, rating: Partial<RunRating>): Promise<void> {
  return updateCachedData(createRunQuery(runId), (run) => run && { ...run, ...rating });
}
