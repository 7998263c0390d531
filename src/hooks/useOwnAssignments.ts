import { useCallback, useMemo } from 'react';

import { createPlayerAssignmentsQuery, createRecentCompletionsQuery } from '@/firebase/queries/assignments';
import { createAssignmentQuery } from '@/firebase/queries/core';
import type { Assignment } from '@/logic/model/assignment';
import type { CompletionReport } from '@/logic/model/completion';
import { indexById } from '@/logic/objects';
import { getTeamCollectionPath, getTeamDocumentPath } from '@/logic/paths';
import { createCompletion, deriveAssignment } from '@/logic/status';
import { addDays, getDayStartMs } from '@/logic/time';
import { useSyncState } from '@/store/syncState';
import { applyPendingWrites } from '@/sync/pendingWrites';
import type { UploadItem } from '@/sync/uploadQueue';

import { useActiveTeam } from './useActiveTeam';
import { useCurrentDate } from './useCurrentTime';
import { type QueryResult, useLiveQuery, useMappedResult } from './useLiveQuery';
import { useIsUploadPending } from './usePendingWrites';

const DEFAULT_HISTORY_DAYS = 30;

/** Returns a function that applies a completion which the server has not yet applied to its assignment. */
export function useCompletionOverlay(
  teamId: string | null,
  userId: string,
): (assignment: Assignment) => Assignment {
  const { data: uploadedCompletions } = useLiveQuery(
    teamId ? createRecentCompletionsQuery(teamId, userId) : null,
  );
  const pendingItems = useSyncState((state) => state.pendingItems);
  const completionsById = useMemo(
    () =>
      indexById(
        teamId
          ? applyPendingWrites(
              uploadedCompletions ?? [],
              getTeamCollectionPath(teamId, 'completions'),
              pendingItems,
            )
          : [],
      ),
    [uploadedCompletions, teamId, pendingItems],
  );
  return useCallback(
    (assignment) => {
      const completion = completionsById.get(assignment.id);
      return completion && completion.revision > assignment.completionRevision
        ? deriveAssignment(assignment, completion, Date.now())
        : assignment;
    },
    [completionsById],
  );
}

/** The player's upcoming assignments and those of the last `historyDays`, latest first, with local completions applied. */
export function useOwnAssignments(historyDays = DEFAULT_HISTORY_DAYS): QueryResult<Assignment[]> {
  const { teamId, userId, timeZone } = useActiveTeam();
  const startMs = getDayStartMs(addDays(useCurrentDate(timeZone), -historyDays), timeZone);
  const applyCompletion = useCompletionOverlay(teamId, userId);
  return useMappedResult(
    useLiveQuery(
      createPlayerAssignmentsQuery(
        teamId,
        userId,
        startMs,
        historyDays === DEFAULT_HISTORY_DAYS ? 'recent' : 'history',
      ),
    ),
    useCallback((assignments: Assignment[]) => assignments.map(applyCompletion), [applyCompletion]),
  );
}

/** One of the player's assignments. It comes from the task list if it is there, so it opens offline. */
export function useOwnAssignment(assignmentId: string): QueryResult<Assignment | null> {
  const { teamId, userId } = useActiveTeam();
  const listResult = useOwnAssignments();
  const listedAssignment = listResult.data?.find(({ id }) => id === assignmentId);
  const isUnlisted = listResult.data !== undefined && !listedAssignment;
  const applyCompletion = useCompletionOverlay(teamId, userId);
  const documentResult = useMappedResult(
    useLiveQuery(isUnlisted ? createAssignmentQuery(teamId, assignmentId) : null),
    useCallback(
      (assignment: Assignment | null) => assignment && applyCompletion(assignment),
      [applyCompletion],
    ),
  );
  return isUnlisted ? documentResult : { ...listResult, data: listedAssignment };
}

function getCompletionPath({ teamId, id }: Assignment): string {
  return getTeamDocumentPath(teamId, 'completions', id);
}

export function useIsCompletionPending(assignment: Assignment): boolean {
  return useIsUploadPending(getCompletionPath(assignment));
}

/** The upload queue item that completes, corrects or (with a null `report`) undoes an assignment. */
export function createCompletionUpload(
  assignment: Assignment,
  report: CompletionReport | null,
  completedAt?: number,
): UploadItem {
  const path = getCompletionPath(assignment);
  const data = createCompletion(assignment, report, Date.now(), completedAt);
  return { clientId: path, label: assignment.taskContent.title, writes: [{ type: 'set', path, data }] };
}
