import { greatest } from 'd3-array';

import { createAssignmentRunsQuery } from '@/firebase/queries/runs';
import type { Assignment } from '@/logic/model/assignment';
import type { Run } from '@/logic/model/run';
import { hasRunResult } from '@/logic/player/reportValues';

import { useLiveQuery } from '../useLiveQuery';
import { useOfflineFallback } from '../useOfflineFallback';
import { usePendingWrites } from '../usePendingWrites';

/** The latest run that completed `assignment` before an undo, while the assignment has no run. */
export function useDetachedRun(assignment: Assignment): Run | undefined {
  const { id, playerId, runId, completionRevision, taskContent } = assignment;
  // It also listens while a run is attached, so that an undo made offline finds a cached copy.
  const canHaveRuns = hasRunResult(taskContent.kind) && completionRevision > 0;
  const result = useLiveQuery(canHaveRuns ? createAssignmentRunsQuery(playerId, id) : null);
  const { data: runs = [] } = usePendingWrites(useOfflineFallback(result), 'runs');
  if (runId !== null) return undefined;
  return greatest(
    runs.filter(({ assignmentId }) => assignmentId === id),
    ({ endedAt }) => endedAt,
  );
}
